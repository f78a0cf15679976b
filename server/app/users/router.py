from typing import Annotated

from fastapi import APIRouter, Query

from app.auth.dependencies import CurrentCaller, CurrentRequester, CurrentUser
from app.core.dependencies import SessionDep, SettingsDep
from app.points.service import open_wallet
from app.users import dealers, service
from app.users.pin_code_areas import find_pin_code_area
from app.users.schemas import (
    DealerPage,
    DealerQuery,
    PinCodeArea,
    PinCodeQuery,
    UserCreate,
    UserProfile,
    UserUpdate,
)

router = APIRouter(tags=["users"])


@router.post("/me")
async def create_profile(
    session: SessionDep, settings: SettingsDep, caller: CurrentCaller, body: UserCreate
) -> UserProfile:
    user = await service.create_user(session, settings, caller.phone, body)
    await open_wallet(session, user.id)
    return user


@router.get("/me")
async def get_profile(user: CurrentUser) -> UserProfile:
    return user


@router.patch("/me")
async def update_profile(session: SessionDep, user: CurrentUser, body: UserUpdate) -> UserProfile:
    return await service.update_user(session, user.id, body)


@router.get("/dealers")
async def list_dealers(
    session: SessionDep, user: CurrentRequester, query: Annotated[DealerQuery, Query()]
) -> DealerPage:
    """Dealers in the district of `pinCode` (by default the caller's), same PIN code first."""
    return await dealers.list_dealers(session, query.pin_code or user.pin_code, query)


@router.get("/pin-code-area")
async def get_pin_code_area(
    user: CurrentRequester, query: Annotated[PinCodeQuery, Query()]
) -> PinCodeArea:
    """Where `pinCode` (by default the caller's) lies, so that a map can start there."""
    return find_pin_code_area(query.pin_code or user.pin_code)
