from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from pydantic import BaseModel, Field
from sqlmodel import and_, col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.backoffice.actions import ActionHandler, ActionHandlers, RecordChangedError
from app.backoffice.audit import list_history
from app.backoffice.context import PageContextDep
from app.backoffice.formatting import format_count
from app.backoffice.forms import ActionForm, InvalidFormError, WholeNumber
from app.backoffice.models import OperatorAction as Action
from app.backoffice.queues import SELECT_ORDER_ROWS
from app.core.database import RowDict, add_columns
from app.core.dependencies import SettingsDep
from app.core.errors import ApiError, ErrorCode
from app.core.pagination import Page, PageQuery, fetch_page, paginate_newest_first
from app.orders.models import PARTY_ID, Order
from app.orders.transitions import get_party
from app.points.models import PointTransaction
from app.points.queries import get_wallet, list_transactions
from app.points.service import adjust_points, lock_wallet
from app.redemptions.service import list_redemptions
from app.users.models import Role, User
from app.users.service import lock_user, set_dealer_unlisted, set_user_verified

MAX_ADJUSTMENT_POINTS = 1_000_000
SECTION_PAGE_SIZE = 10

router = APIRouter(prefix="/accounts")


class SectionCursors(BaseModel):
    orders_cursor: str | None = None
    ledger_cursor: str | None = None
    redemptions_cursor: str | None = None
    history_cursor: str | None = None


class AdjustmentForm(ActionForm):
    points: WholeNumber = Field(ge=1, le=MAX_ADJUSTMENT_POINTS)


async def add_points(session: AsyncSession, user_id: UUID, form: AdjustmentForm) -> str:
    await adjust_points(session, user_id, form.points, form.reason)
    return format_count(form.points, "point")


async def deduct_points(session: AsyncSession, user_id: UUID, form: AdjustmentForm) -> str:
    wallet = await lock_wallet(session, user_id)
    if form.points > wallet.balance and not wallet.is_closed:
        balance = format_count(wallet.balance, "point")
        raise InvalidFormError({"points": f"The balance is only {balance}."})
    await adjust_points(session, user_id, -form.points, form.reason)
    return format_count(form.points, "point")


async def set_verified(
    session: AsyncSession, user_id: UUID, _form: ActionForm, *, is_verified: bool
) -> None:
    user = await lock_user(session, user_id)
    if user.is_verified == is_verified:
        raise RecordChangedError
    await set_user_verified(session, user_id, is_verified=is_verified)


async def set_unlisted(
    session: AsyncSession, user_id: UUID, _form: ActionForm, *, is_unlisted: bool
) -> None:
    user = await lock_user(session, user_id)
    if user.role is not Role.DEALER or user.is_unlisted == is_unlisted:
        raise RecordChangedError
    await set_dealer_unlisted(session, user_id, is_unlisted=is_unlisted)


HANDLERS: ActionHandlers = {
    Action.ADD_POINTS: ActionHandler(AdjustmentForm, add_points),
    Action.DEDUCT_POINTS: ActionHandler(AdjustmentForm, deduct_points),
    Action.VERIFY_ACCOUNT: ActionHandler(ActionForm, partial(set_verified, is_verified=True)),
    Action.UNVERIFY_ACCOUNT: ActionHandler(ActionForm, partial(set_verified, is_verified=False)),
    Action.UNLIST_DEALER: ActionHandler(ActionForm, partial(set_unlisted, is_unlisted=True)),
    Action.RELIST_DEALER: ActionHandler(ActionForm, partial(set_unlisted, is_unlisted=False)),
}


def build_query(cursor: str | None) -> PageQuery:
    return PageQuery(cursor=cursor, limit=SECTION_PAGE_SIZE)


async def list_orders(session: AsyncSession, user: User, query: PageQuery) -> Page[RowDict]:
    is_award = and_(PointTransaction.order_id == Order.id, PointTransaction.user_id == user.id)
    statement = paginate_newest_first(
        add_columns(SELECT_ORDER_ROWS, col(PointTransaction.points).label("awarded_points"))
        .outerjoin(PointTransaction, is_award)
        .where(PARTY_ID[get_party(user.role)] == user.id),
        Order.order_number,
    )
    rows, next_cursor = await fetch_page(session, statement, query)
    return Page(items=rows, next_cursor=next_cursor)


@router.get("/{user_id}")
async def show_account(
    context: PageContextDep,
    settings: SettingsDep,
    user_id: UUID,
    cursors: Annotated[SectionCursors, Query()],
) -> Response:
    session = context.session
    user = await session.get(User, user_id)
    if user is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"User {user_id} does not exist")
    return await context.render_page(
        "accounts/detail.html",
        user=user,
        wallet=await get_wallet(session, user_id),
        orders=await list_orders(session, user, build_query(cursors.orders_cursor)),
        ledger=await list_transactions(session, user_id, build_query(cursors.ledger_cursor)),
        redemptions=await list_redemptions(
            session, user_id, build_query(cursors.redemptions_cursor)
        ),
        history=await list_history(session, user_id, cursors.history_cursor),
        threshold_points=settings.review_threshold_points,
        verified_threshold_points=settings.verified_review_threshold_points,
    )


@router.post("/{user_id}")
async def change_account(context: PageContextDep, settings: SettingsDep, user_id: UUID) -> Response:
    if await context.save_form(HANDLERS, user_id):
        return context.reload_page()
    return await show_account(context, settings, user_id, SectionCursors())
