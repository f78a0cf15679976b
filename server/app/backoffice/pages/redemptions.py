from functools import partial
from uuid import UUID

from fastapi import APIRouter, Response
from sqlmodel import case, col, desc, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.backoffice.actions import ActionHandler, ActionHandlers
from app.backoffice.audit import list_history
from app.backoffice.context import PageContextDep
from app.backoffice.forms import ActionForm
from app.backoffice.models import OperatorAction as Action
from app.backoffice.queues import (
    WAITING_QUEUES,
    RedemptionQueue,
    count_queues,
    list_redemption_queue,
)
from app.core.database import RowDict, fetch_rows, select_columns
from app.core.dependencies import SettingsDep
from app.core.errors import ApiError, ErrorCode
from app.core.inputs import Name, OptionalName
from app.core.pagination import PageQuery
from app.gateways.payout import PayoutOutcome, PayoutResult
from app.orders.models import Order
from app.points.models import PointTransaction
from app.points.queries import get_wallet
from app.redemptions import settlement
from app.redemptions.models import Redemption, RedemptionKind
from app.redemptions.service import get_review_threshold, sum_recent_redeemed_points
from app.users.models import USER_DISPLAY_NAME, User

RECENT_AWARD_COUNT = 100

router = APIRouter(prefix="/redemptions")


class PaymentForm(ActionForm):
    provider_ref: Name


class VoucherForm(ActionForm):
    voucher_code: Name
    provider_ref: OptionalName = None


async def release_redemption(session: AsyncSession, redemption_id: UUID, _form: ActionForm) -> None:
    await settlement.release_redemption(session, redemption_id)


async def reject_redemption(session: AsyncSession, redemption_id: UUID, form: ActionForm) -> None:
    await settlement.reject_redemption(session, redemption_id, form.reason)


async def claim_redemption(
    session: AsyncSession, redemption_id: UUID, _form: ActionForm, *, has_provider: bool
) -> None:
    await settlement.claim_redemption(session, redemption_id, has_provider=has_provider)


async def record_payment(session: AsyncSession, redemption_id: UUID, form: ActionForm) -> None:
    references = form.model_dump(include={"provider_ref", "voucher_code"})
    result = PayoutResult(outcome=PayoutOutcome.PAID, **references)
    await settlement.settle_manually(session, redemption_id, result)


async def record_failure(session: AsyncSession, redemption_id: UUID, form: ActionForm) -> None:
    result = PayoutResult(outcome=PayoutOutcome.FAILED, failure_reason=form.reason)
    await settlement.settle_manually(session, redemption_id, result)


def build_handlers(kind: RedemptionKind, *, has_provider: bool) -> ActionHandlers:
    payment_form_class = VoucherForm if kind is RedemptionKind.VOUCHER else PaymentForm
    return {
        Action.RELEASE_REDEMPTION: ActionHandler(ActionForm, release_redemption),
        Action.REJECT_REDEMPTION: ActionHandler(ActionForm, reject_redemption),
        Action.CLAIM_REDEMPTION: ActionHandler(
            ActionForm, partial(claim_redemption, has_provider=has_provider)
        ),
        Action.RECORD_PAYMENT: ActionHandler(payment_form_class, record_payment),
        Action.RECORD_FAILURE: ActionHandler(ActionForm, record_failure),
    }


async def get_redemption(session: AsyncSession, redemption_id: UUID) -> Redemption:
    redemption = await session.get(Redemption, redemption_id)
    if redemption is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Redemption {redemption_id} does not exist")
    return redemption


async def sum_awards_by_counterparty(session: AsyncSession, user_id: UUID) -> list[RowDict]:
    """Total the user's latest awards by the order's other party, largest first."""
    counterparty_id = case(
        (col(Order.dealer_id) == user_id, Order.requester_id), else_=Order.dealer_id
    )
    awards = (
        select(counterparty_id.label("counterparty_id"), PointTransaction.points)
        .join_from(PointTransaction, Order)
        .where(PointTransaction.user_id == user_id)
        .order_by(col(PointTransaction.sequence_number).desc())
        .limit(RECENT_AWARD_COUNT)
        .subquery()
    )
    statement = (
        select_columns(
            User.id,
            USER_DISPLAY_NAME.label("name"),
            func.count().label("order_count"),
            func.sum(awards.c.points).label("points"),
        )
        .join_from(awards, User, col(User.id) == awards.c.counterparty_id)
        .group_by(col(User.id))
        .order_by(desc("points"))
    )
    return await fetch_rows(session, statement)


@router.get("")
async def list_redemptions(
    context: PageContextDep, queue: RedemptionQueue | None = None, cursor: str | None = None
) -> Response:
    """Without `queue`, show the first one that has work."""
    if queue is None:
        counts = await count_queues(context.session, has_provider=context.has_provider)
        queue = next((name for name in WAITING_QUEUES if counts[name]), RedemptionQueue.HELD)
    page = await list_redemption_queue(
        context.session, [queue], PageQuery(cursor=cursor), has_provider=context.has_provider
    )
    return await context.render_page("redemptions/list.html", queue=queue, page=page)


@router.get("/{redemption_id}")
async def show_redemption(
    context: PageContextDep, settings: SettingsDep, redemption_id: UUID
) -> Response:
    session = context.session
    redemption = await get_redemption(session, redemption_id)
    user = await session.get_one(User, redemption.user_id)
    return await context.render_page(
        "redemptions/detail.html",
        redemption=redemption,
        stage=settlement.get_stage(redemption),
        has_provider=context.has_provider,
        user=user,
        wallet=await get_wallet(session, user.id),
        redeemed_points=await sum_recent_redeemed_points(session, user.id),
        threshold_points=get_review_threshold(settings, is_verified=user.is_verified),
        counterparties=await sum_awards_by_counterparty(session, user.id),
        history=await list_history(session, redemption_id),
    )


@router.post("/{redemption_id}")
async def change_redemption(
    context: PageContextDep, settings: SettingsDep, redemption_id: UUID
) -> Response:
    redemption = await get_redemption(context.session, redemption_id)
    handlers = build_handlers(redemption.kind, has_provider=context.has_provider)
    if await context.save_form(handlers, redemption_id):
        return context.reload_page()
    return await show_redemption(context, settings, redemption_id)
