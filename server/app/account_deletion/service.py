from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.sessions import revoke_all_sessions
from app.core.clock import get_current_time
from app.live_updates.schemas import Resource
from app.live_updates.service import publish_update
from app.orders.models import ACTIVE_STATUSES, PARTY_ID, Actor, Order, OrderAction, OrderStatus
from app.orders.service import apply_transition
from app.orders.transitions import get_party
from app.points.service import close_wallet
from app.users.schemas import UserProfile
from app.users.service import lock_user

CANCEL_UNDISPATCHED = {
    OrderStatus.REQUESTED: OrderAction.CANCEL,
    OrderStatus.ACCEPTED: OrderAction.CANCEL,
}
ACTIONS_ON_DELETION = {
    Actor.REQUESTER: CANCEL_UNDISPATCHED,
    # A deleted dealer can submit no POD, so an operator decides their dispatched orders.
    Actor.DEALER: {**CANCEL_UNDISPATCHED, OrderStatus.DISPATCHED: OrderAction.FLAG_MISSING_POD},
}


async def resolve_active_orders(session: AsyncSession, user: UserProfile) -> None:
    party = get_party(user.role)
    action_by_status = ACTIONS_ON_DELETION[party]
    orders = await session.exec(
        select(Order)
        .where(PARTY_ID[party] == user.id, col(Order.status).in_(ACTIVE_STATUSES))
        .order_by(col(Order.id))
        .with_for_update(key_share=True)
    )
    for order in orders.all():
        if action := action_by_status.get(order.status):
            await apply_transition(session, order, Actor.SYSTEM, action)
        else:
            # The other party's open screen still shows the name and phone.
            await publish_update(session, list(order.get_party_ids().values()), Resource.ORDERS)


async def delete_account(session: AsyncSession, profile: UserProfile) -> None:
    # The user's row is locked first: order creation waits on it, and then sees the deletion.
    user = await lock_user(session, profile.id)
    user.phone = user.name = user.business_name = None
    user.deleted_at = get_current_time()
    await resolve_active_orders(session, profile)
    await close_wallet(session, profile.id)
    await revoke_all_sessions(session, profile)
