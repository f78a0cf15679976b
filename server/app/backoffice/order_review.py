"""The evidence on which an operator decides an order."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.backoffice.diagram import DistanceDiagram, build_diagram
from app.catalog.models import Product
from app.core.database import RowDict, fetch_rows, select_columns
from app.core.schemas import GeoPoint
from app.deliveries.models import ProofOfDelivery
from app.orders.models import Order, OrderEvent, OrderLine, OrderStatus
from app.points.models import PointTransaction, Tier, Wallet
from app.points.rules import calculate_line_points, get_tier_rule
from app.users.models import USER_DISPLAY_NAME, User

RECENT_DELIVERY_COUNT = 100
# The largest difference between captured_at and the server's times that the page does not report.
CLOCK_TOLERANCE = timedelta(minutes=15)


@dataclass(frozen=True)
class Party:
    user: User
    name: str | None
    # What was awarded, or before completion what would be awarded now.
    tier: Tier | None
    multiplier: Decimal | None
    points: int


@dataclass(frozen=True)
class OrderReview:
    lines: list[RowDict]
    base_points: int
    requester: Party
    dealer: Party
    events: list[OrderEvent]
    pod: ProofOfDelivery | None
    diagram: DistanceDiagram | None
    dealer_deliveries: list[RowDict]


async def list_lines(session: AsyncSession, order_id: UUID) -> list[RowDict]:
    statement = (
        select_columns(
            OrderLine.product_line,
            OrderLine.spec,
            OrderLine.quantity_kg,
            OrderLine.points_per_tonne,
            col(Product.name_en).label("product_name"),
        )
        .join_from(OrderLine, Product)
        .where(col(OrderLine.order_id) == order_id)
        .order_by(col(OrderLine.line_index))
    )
    return [
        {**line, "points": calculate_line_points(line["quantity_kg"], line["points_per_tonne"])}
        for line in await fetch_rows(session, statement)
    ]


async def load_party(
    session: AsyncSession, order_id: UUID, user_id: UUID, base_points: int
) -> Party:
    users = select(User, USER_DISPLAY_NAME, Wallet).join(Wallet).where(User.id == user_id)
    user, name, wallet = (await session.exec(users)).one()
    award = await session.scalar(
        select(PointTransaction).filter_by(order_id=order_id, user_id=user_id)
    )
    if award is not None:
        return Party(user, name, award.tier, award.multiplier, award.points)
    rule = get_tier_rule(wallet.lifetime_points)
    points = 0 if wallet.is_closed else rule.apply_multiplier(base_points)
    return Party(user, name, rule.tier, rule.multiplier, points)


async def list_recent_deliveries(session: AsyncSession, dealer_id: UUID) -> list[RowDict]:
    """Return the dealer's latest orders that received a POD or were flagged for lack of one."""
    statement = (
        select_columns(Order.order_number, Order.status, Order.flag_reasons, Order.requester_id)
        .where(
            col(Order.dealer_id) == dealer_id,
            col(Order.dispatched_at).is_not(None),
            col(Order.status) != OrderStatus.DISPATCHED,
        )
        .order_by(col(Order.dispatched_at).desc())
        .limit(RECENT_DELIVERY_COUNT)
    )
    return await fetch_rows(session, statement)


def build_pod_diagram(order: Order, pod: ProofOfDelivery | None) -> DistanceDiagram | None:
    """Return None without a POD, without a location, and after the pins were erased."""
    if pod is None or pod.captured_lat is None or order.site_lat is None:
        return None
    return build_diagram(
        GeoPoint.model_validate({"lat": order.site_lat, "lng": order.site_lng}),
        GeoPoint.model_validate({"lat": pod.captured_lat, "lng": pod.captured_lng}),
        pod.accuracy_m or 0,
    )


async def load_order_review(session: AsyncSession, order: Order) -> OrderReview:
    lines = await list_lines(session, order.id)
    base_points = sum(line["points"] for line in lines)
    events = select(OrderEvent).where(OrderEvent.order_id == order.id).order_by(col(OrderEvent.id))
    # A POD that was committed after `order` was read belongs to the next page load.
    pod = await session.get(ProofOfDelivery, order.id) if order.pod_received_at else None
    return OrderReview(
        lines=lines,
        base_points=base_points,
        requester=await load_party(session, order.id, order.requester_id, base_points),
        dealer=await load_party(session, order.id, order.dealer_id, base_points),
        events=list(await session.exec(events)),
        pod=pod,
        diagram=build_pod_diagram(order, pod),
        dealer_deliveries=await list_recent_deliveries(session, order.dealer_id),
    )
