"""Erases what deletion had to keep: the data of open orders and of unsettled redemptions."""

from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.deliveries.models import ProofOfDelivery, UnattachedPhoto
from app.job_processing import JobContext, process_due_rows
from app.orders.models import CLOSED_STATUSES, Actor, Order, OrderEvent, Project
from app.orders.rules import NO_PROJECT_KEY
from app.redemptions.models import SETTLED_STATUSES, Redemption
from app.users.models import User


async def erase_order(session: AsyncSession, order: Order) -> None:
    order.address = order.note = order.project_name = None
    order.site_lat = order.site_lng = None
    order.project_key = NO_PROJECT_KEY
    await session.exec(
        update(OrderEvent)
        .where(col(OrderEvent.order_id) == order.id, col(OrderEvent.actor) == Actor.REQUESTER)
        .values(reason=None)
    )
    if pod := await session.get(ProofOfDelivery, order.id):
        # Detaching hands the photos to delete_unattached_photos, which retries the media store.
        session.add_all(UnattachedPhoto(key=key, order_id=order.id) for key in pod.photo_keys)
        pod.photo_keys = []
        pod.captured_lat = pod.captured_lng = pod.note = None


async def erase_closed_orders(session: AsyncSession, user_id: UUID) -> int:
    """Return the number of orders that must wait, because they are still open."""
    result = await session.exec(
        select(Order).where(Order.requester_id == user_id, col(Order.address).is_not(None))
    )
    open_count = 0
    for order in result.all():
        if order.status in CLOSED_STATUSES:
            await erase_order(session, order)
        else:
            open_count += 1
    return open_count


async def erase_settled_redemptions(session: AsyncSession, user_id: UUID) -> int:
    """Return the number of redemptions that must wait, because they are unsettled."""
    result = await session.exec(select(Redemption).where(Redemption.user_id == user_id))
    unsettled_count = 0
    for redemption in result.all():
        if redemption.status in SETTLED_STATUSES:
            redemption.details = {}
            redemption.voucher_code = None
        else:
            unsettled_count += 1
    return unsettled_count


async def erase_user_data(session: AsyncSession, user: User) -> None:
    await session.exec(delete(Project).where(col(Project.requester_id) == user.id))
    open_order_count = await erase_closed_orders(session, user.id)
    unsettled_count = await erase_settled_redemptions(session, user.id)
    if open_order_count == 0 and unsettled_count == 0:
        user.erased_at = get_current_time()


async def erase_deleted_accounts(context: JobContext) -> None:
    await process_due_rows(
        context,
        User,
        col(User.deleted_at).is_not(None),
        col(User.erased_at).is_(None),
        # Newest first, or accounts that wait for an open order could fill every run.
        order_by=col(User.deleted_at).desc(),
        process_row=erase_user_data,
    )
