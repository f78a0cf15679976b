"""The lists of orders and redemptions that wait for an operator, oldest first."""

from datetime import datetime, timedelta
from enum import StrEnum, auto
from operator import itemgetter
from typing import Annotated

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import ColumnElement
from sqlmodel import and_, col, func, not_, or_, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from app.catalog.models import Product
from app.core.clock import get_current_time
from app.core.database import RowDict, fetch_rows, select_columns
from app.core.pagination import (
    MAX_BIGINT,
    SEQUENCE_SORT_KEY,
    Page,
    PageQuery,
    decode_cursor,
    split_page,
)
from app.deliveries.models import ProofOfDelivery
from app.orders.models import Order, OrderLine, OrderStatus
from app.redemptions.models import Redemption, RedemptionStatus
from app.redemptions.settlement import get_stage
from app.users.models import USER_DISPLAY_NAME, User

MISSING_POD_DELAY = timedelta(days=7)
# Counting stops one past this, so that a backlog does not slow every page.
MAX_QUEUE_COUNT = 999

DISPATCH_SORT_KEY: TypeAdapter[tuple[datetime, int]] = TypeAdapter(
    tuple[AwareDatetime, Annotated[int, Field(ge=0, le=MAX_BIGINT)]]
)


class OrderQueue(StrEnum):
    FLAGGED = auto()
    MISSING_POD = auto()


class RedemptionQueue(StrEnum):
    HELD = auto()
    MANUAL = auto()
    UNRESOLVED = auto()
    AUTOMATIC = auto()


# The redemption queues that need an operator.
WAITING_QUEUES = [RedemptionQueue.HELD, RedemptionQueue.MANUAL, RedemptionQueue.UNRESOLVED]

SELECT_ORDER_ROWS = (
    select_columns(
        Order.order_number,
        Order.status,
        Order.flag_reasons,
        Order.line_count,
        Order.total_quantity_kg,
        Order.vehicle_number,
        Order.dispatched_at,
        Order.pod_received_at,
        Order.created_at,
        OrderLine.product_line,
        col(Product.name_en).label("product_name"),
        ProofOfDelivery.distance_m,
        select(USER_DISPLAY_NAME).where(User.id == Order.requester_id).label("requester_name"),
        select(USER_DISPLAY_NAME).where(User.id == Order.dealer_id).label("dealer_name"),
    )
    .join_from(Order, OrderLine, and_(OrderLine.order_id == Order.id, OrderLine.line_index == 0))
    .join(Product, col(Product.id) == OrderLine.product_id)
    .outerjoin(ProofOfDelivery, col(ProofOfDelivery.order_id) == Order.id)
)

SELECT_REDEMPTION_ROWS = select_columns(
    Redemption.id,
    Redemption.sequence_number,
    Redemption.kind,
    Redemption.points,
    Redemption.rupees,
    Redemption.status,
    Redemption.requires_review,
    Redemption.next_attempt_at,
    Redemption.attempt_count,
    Redemption.created_at,
    User.role,
    User.city,
    USER_DISPLAY_NAME.label("user_name"),
).join_from(Redemption, User)


def build_order_condition(queue: OrderQueue) -> ColumnElement[bool]:
    if queue is OrderQueue.FLAGGED:
        return col(Order.status) == OrderStatus.FLAGGED
    return and_(
        Order.status == OrderStatus.DISPATCHED,
        col(Order.dispatched_at) <= get_current_time() - MISSING_POD_DELAY,
    )


def build_redemption_condition(
    queue: RedemptionQueue, *, has_provider: bool
) -> ColumnElement[bool]:
    is_pending = col(Redemption.status) == RedemptionStatus.PENDING
    is_processing = col(Redemption.status) == RedemptionStatus.PROCESSING
    is_payable = and_(is_pending, not_(Redemption.requires_review))
    is_retrying = and_(is_processing, col(Redemption.next_attempt_at).is_not(None))
    awaits_outcome = and_(is_processing, col(Redemption.next_attempt_at).is_(None))
    is_claimed = and_(awaits_outcome, Redemption.attempt_count == 0)
    match queue:
        case RedemptionQueue.HELD:
            return and_(is_pending, Redemption.requires_review)
        case RedemptionQueue.MANUAL:
            return is_claimed if has_provider else or_(is_claimed, is_payable)
        case RedemptionQueue.UNRESOLVED:
            return and_(awaits_outcome, Redemption.attempt_count > 0)
        case RedemptionQueue.AUTOMATIC:
            return or_(is_retrying, is_payable) if has_provider else is_retrying


def select_capped_count(name: str, condition: ColumnElement[bool]) -> ColumnElement[int]:
    matches = select(1).where(condition).limit(MAX_QUEUE_COUNT + 1).subquery()
    return select(func.count()).select_from(matches).label(name)


async def count_queues(session: AsyncSession, *, has_provider: bool) -> dict[str, int]:
    """Return each queue's size by its value, and the sum of WAITING_QUEUES as "redemptions"."""
    conditions = {queue.value: build_order_condition(queue) for queue in OrderQueue}
    for queue in RedemptionQueue:
        conditions[queue.value] = build_redemption_condition(queue, has_provider=has_provider)
    counts = [select_capped_count(name, condition) for name, condition in conditions.items()]
    [row] = await fetch_rows(session, select_columns(*counts))
    return {**row, "redemptions": sum(row[queue] for queue in WAITING_QUEUES)}


async def list_order_queue(
    session: AsyncSession, queue: OrderQueue, query: PageQuery
) -> Page[RowDict]:
    """Sort by dispatch time, so that a POD that arrives late does not move an order to the end."""
    sort_columns = (col(Order.dispatched_at), col(Order.order_number))
    statement = SELECT_ORDER_ROWS.where(build_order_condition(queue)).order_by(*sort_columns)
    if query.cursor:
        sort_key = decode_cursor(query.cursor, DISPATCH_SORT_KEY)
        statement = statement.where(tuple_(*sort_columns) > sort_key)
    rows = await fetch_rows(session, statement.limit(query.limit + 1))
    items, next_cursor = split_page(rows, query.limit, itemgetter("dispatched_at", "order_number"))
    return Page(items=items, next_cursor=next_cursor)


async def list_redemption_queue(
    session: AsyncSession, queues: list[RedemptionQueue], query: PageQuery, *, has_provider: bool
) -> Page[RowDict]:
    sequence_number = col(Redemption.sequence_number)
    conditions = [build_redemption_condition(queue, has_provider=has_provider) for queue in queues]
    statement = SELECT_REDEMPTION_ROWS.where(or_(*conditions)).order_by(sequence_number)
    if query.cursor:
        sort_key = decode_cursor(query.cursor, SEQUENCE_SORT_KEY)
        statement = statement.where(sequence_number > sort_key)
    rows = await fetch_rows(session, statement.limit(query.limit + 1))
    rows = [{**row, "stage": get_stage(Redemption(**row))} for row in rows]
    items, next_cursor = split_page(rows, query.limit, itemgetter("sequence_number"))
    return Page(items=items, next_cursor=next_cursor)
