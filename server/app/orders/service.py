"""Status changes. Each locks the order's row before it reads the status."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import bindparam, col, insert, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.database import execute_statement
from app.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError
from app.live_updates.schemas import Resource
from app.live_updates.service import publish_update
from app.notifications.models import Notification, NotificationType
from app.orders.models import (
    Actor,
    FlagReason,
    Order,
    OrderAction,
    OrderEvent,
    OrderLine,
    OrderStatus,
)
from app.orders.transitions import ACTOR_PERMISSIONS, TRANSITIONS, get_party, list_allowed_actions
from app.points.rules import calculate_line_points
from app.points.service import award_order_points
from app.users.schemas import UserProfile

INSERT_EVENT = insert(OrderEvent)
INSERT_NOTIFICATIONS = insert(Notification)
SELECT_LINE_RATES = select(col(OrderLine.quantity_kg), OrderLine.points_per_tonne).where(
    col(OrderLine.order_id) == bindparam("order_id")
)
# populate_existing replaces a status that the session loaded before it held the lock.
LOCK_ORDER = (
    select(Order)
    .where(col(Order.id) == bindparam("order_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def require_own_order(order: Order | None, user: UserProfile) -> Order:
    if order is None or user.id not in order.get_party_ids().values():
        raise ApiError(ErrorCode.NOT_FOUND, "The order does not exist")
    return order


def require_allowed_action(order: Order, actor: Actor, action: OrderAction) -> None:
    has_pod = order.pod_received_at is not None
    if action not in list_allowed_actions(order.status, actor, has_pod=has_pod):
        raise ApiError(ErrorCode.ORDER_CHANGED, f"Status {order.status} does not allow {action}")


async def lock_order(session: AsyncSession, order_id: UUID) -> Order:
    order = await session.scalar(LOCK_ORDER, {"order_id": order_id})
    if order is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The order does not exist")
    return order


async def record_event(
    session: AsyncSession,
    order: Order,
    actor: Actor,
    action: OrderAction | None = None,
    reason: str | None = None,
) -> None:
    """Add the order's new status to its timeline, and notify each party that did not cause it."""
    event = {
        "order_id": order.id,
        "status": order.status,
        "actor": actor,
        "action": action,
        "reason": reason,
        "created_at": order.updated_at,
    }
    await execute_statement(session, INSERT_EVENT, event)
    party_ids = order.get_party_ids()
    notification_type = NotificationType(f"order_{order.status}")
    notifications = [
        {"user_id": user_id, "type": notification_type, "order_id": order.id}
        for party, user_id in party_ids.items()
        if party is not actor
    ]
    await execute_statement(session, INSERT_NOTIFICATIONS, notifications)
    resources = [Resource.ORDERS, Resource.NOTIFICATIONS]
    if order.status is OrderStatus.COMPLETED:
        resources.append(Resource.WALLET)
    await publish_update(session, list(party_ids.values()), *resources)


async def calculate_base_points(session: AsyncSession, order_id: UUID) -> int:
    lines = await session.exec(SELECT_LINE_RATES, params={"order_id": order_id})
    return sum(calculate_line_points(quantity_kg, rate) for quantity_kg, rate in lines)


async def apply_transition(
    session: AsyncSession,
    locked_order: Order,
    actor: Actor,
    action: OrderAction,
    *,
    reason: str | None = None,
    vehicle_number: str | None = None,
    flag_reasons: Sequence[FlagReason] = (),
) -> None:
    order = locked_order
    require_allowed_action(order, actor, action)
    transition = TRANSITIONS[order.status, actor][action]
    if transition.requires_reason and not reason:
        raise InvalidFieldError("reason", FieldErrorCode.REQUIRED, f"is required to {action}")

    if transition.flag_reason:
        flag_reasons = [transition.flag_reason]
    order.flag_reasons = [*order.flag_reasons, *flag_reasons]
    order.status = OrderStatus.FLAGGED if flag_reasons else transition.target
    order.updated_at = get_current_time()
    match action:
        case OrderAction.DECLINE:
            order.decline_reason = reason
        case OrderAction.DISPATCH:
            order.dispatched_at = order.updated_at
            order.vehicle_number = vehicle_number
        case OrderAction.SUBMIT_POD:
            order.pod_received_at = order.updated_at
    await record_event(session, order, actor, action, reason)

    if order.status is OrderStatus.COMPLETED:
        party_ids = list(order.get_party_ids().values())
        base_points = await calculate_base_points(session, order.id)
        await award_order_points(session, order.id, party_ids, base_points)


async def has_taken_action(
    session: AsyncSession, order_id: UUID, actor: Actor, action: OrderAction
) -> bool:
    event_id = await session.scalar(
        select(OrderEvent.id).where(
            OrderEvent.order_id == order_id, OrderEvent.actor == actor, OrderEvent.action == action
        )
    )
    return event_id is not None


async def apply_party_action(
    session: AsyncSession,
    user: UserProfile,
    order_id: UUID,
    action: OrderAction,
    *,
    reason: str | None = None,
    vehicle_number: str | None = None,
) -> None:
    """Apply a requester's or dealer's action. Repeating one's own action changes nothing."""
    order = require_own_order(await lock_order(session, order_id), user)
    party = get_party(user.role)
    if (party, action) not in ACTOR_PERMISSIONS:
        raise ApiError(ErrorCode.FORBIDDEN, f"A {party} cannot {action} an order")
    is_stale = action not in TRANSITIONS.get((order.status, party), {})
    if is_stale and await has_taken_action(session, order_id, party, action):
        return
    await apply_transition(
        session, order, party, action, reason=reason, vehicle_number=vehicle_number
    )


async def apply_operator_action(
    session: AsyncSession, order_id: UUID, action: OrderAction, reason: str
) -> None:
    """Complete or cancel a flagged order, or flag a dispatched one whose POD never came."""
    order = await lock_order(session, order_id)
    await apply_transition(session, order, Actor.OPERATOR, action, reason=reason)
