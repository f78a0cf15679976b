from uuid import UUID

from fastapi import APIRouter

from app.auth.dependencies import CurrentUser
from app.core.dependencies import IdempotencyKey, PageQueryDep, SessionDep, SettingsDep
from app.redemptions import service
from app.redemptions.schemas import (
    RedemptionAllowance,
    RedemptionCreate,
    RedemptionPage,
    RedemptionPublic,
)

router = APIRouter(prefix="/redemptions", tags=["redemptions"])


@router.post("")
async def create_redemption(
    session: SessionDep,
    settings: SettingsDep,
    user: CurrentUser,
    idempotency_key: IdempotencyKey,
    body: RedemptionCreate,
) -> RedemptionPublic:
    return await service.create_redemption(session, settings, user, body, idempotency_key)


@router.get("")
async def list_redemptions(
    session: SessionDep, user: CurrentUser, query: PageQueryDep
) -> RedemptionPage:
    return await service.list_redemptions(session, user.id, query)


@router.get("/allowance")
async def get_redemption_allowance(session: SessionDep, user: CurrentUser) -> RedemptionAllowance:
    remaining_today = await service.count_remaining_today(session, user.id)
    return RedemptionAllowance(remaining_today=remaining_today)


@router.get("/{redemption_id}")
async def get_redemption(
    session: SessionDep, user: CurrentUser, redemption_id: UUID
) -> RedemptionPublic:
    return await service.get_redemption(session, user.id, redemption_id)
