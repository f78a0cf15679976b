from fastapi import APIRouter

from app.auth.dependencies import CurrentUser
from app.core.dependencies import PageQueryDep, SessionDep
from app.points import queries
from app.points.schemas import TransactionPage, WalletPublic

router = APIRouter(prefix="/wallet", tags=["points"])


@router.get("")
async def get_wallet(session: SessionDep, user: CurrentUser) -> WalletPublic:
    return await queries.get_wallet(session, user.id)


@router.get("/transactions")
async def list_transactions(
    session: SessionDep, user: CurrentUser, query: PageQueryDep
) -> TransactionPage:
    return await queries.list_transactions(session, user.id, query)
