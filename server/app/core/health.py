from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from app.core.dependencies import SessionDep
from app.core.schemas import ResponseModel

router = APIRouter(tags=["health"])


class Health(ResponseModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: SessionDep) -> Health:
    await session.exec(select(1))
    return Health(status="ok")
