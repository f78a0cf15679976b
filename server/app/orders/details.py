"""One order as one of its parties sees it, read in one statement."""

from datetime import datetime
from decimal import Decimal
from functools import cache
from uuid import UUID

from sqlmodel import and_, bindparam, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import ColumnSelect, RowDict, add_columns, aggregate_json, fetch_row
from app.core.errors import ApiError, ErrorCode
from app.core.signing import MediaUrlSigner
from app.deliveries.models import ProofOfDelivery
from app.orders.models import (
    ACTIVE_STATUSES,
    COUNTERPARTY_ID,
    PARTY_ID,
    Actor,
    Order,
    OrderEvent,
    OrderStatus,
)
from app.orders.rules import AUTO_COMPLETE_DELAY
from app.orders.schemas import LinePoints, OrderDetail, OrderPoints, PodPublic
from app.orders.summaries import build_point, build_summary_fields, select_summaries
from app.orders.transitions import get_party
from app.points.models import PointTransaction, Wallet
from app.points.rules import calculate_line_points, get_tier_rule
from app.users.models import User
from app.users.schemas import UserProfile

STATUSES_WITH_PHONE = set(ACTIVE_STATUSES) - {OrderStatus.REQUESTED}

SELECT_EVENTS = select(
    aggregate_json(
        OrderEvent.status,
        OrderEvent.actor,
        OrderEvent.reason,
        OrderEvent.created_at,
        order_by=OrderEvent.id,
    )
).where(OrderEvent.order_id == Order.id)


@cache
def build_detail_statement(party: Actor) -> ColumnSelect:
    reader_id = PARTY_ID[party]
    is_readers_award = and_(
        col(PointTransaction.order_id) == Order.id, col(PointTransaction.user_id) == reader_id
    )
    return (
        add_columns(
            select_summaries(party),
            Order.decline_reason,
            Order.vehicle_number,
            Order.flag_reasons,
            Order.pod_received_at,
            select(User.phone).where(User.id == COUNTERPARTY_ID[party]).label("phone"),
            SELECT_EVENTS.label("events"),
            ProofOfDelivery.photo_keys,
            ProofOfDelivery.captured_lat,
            ProofOfDelivery.captured_lng,
            ProofOfDelivery.accuracy_m,
            ProofOfDelivery.distance_m,
            ProofOfDelivery.is_mock_location,
            col(ProofOfDelivery.note).label("pod_note"),
            ProofOfDelivery.captured_at,
            Wallet.lifetime_points,
            col(PointTransaction.points).label("awarded_points"),
            col(PointTransaction.tier).label("awarded_tier"),
            col(PointTransaction.multiplier).label("awarded_multiplier"),
        )
        .join(Wallet, col(Wallet.user_id) == reader_id)
        .outerjoin(ProofOfDelivery, col(ProofOfDelivery.order_id) == Order.id)
        .outerjoin(PointTransaction, is_readers_award)
        .where(col(Order.id) == bindparam("order_id"))
    )


def build_pod(row: RowDict, signer: MediaUrlSigner) -> PodPublic | None:
    if row["pod_received_at"] is None:
        return None
    return PodPublic(
        photo_keys=row["photo_keys"],
        photo_urls=[signer.create_url(key) for key in row["photo_keys"]],
        captured_pin=build_point(row["captured_lat"], row["captured_lng"]),
        accuracy_m=row["accuracy_m"],
        distance_m=row["distance_m"],
        is_mock_location=row["is_mock_location"],
        note=row["pod_note"],
        captured_at=row["captured_at"],
        received_at=row["pod_received_at"],
    )


def build_line_points(line: RowDict) -> LinePoints:
    points = calculate_line_points(Decimal(line["quantity_kg"]), line["points_per_tonne"])
    return LinePoints(**line, points=points)


def build_order_points(row: RowDict) -> OrderPoints:
    lines = [build_line_points(line) for line in row["lines"]]
    base_points = sum(line.points for line in lines)
    rule = get_tier_rule(row["lifetime_points"])
    is_awarded = row["awarded_points"] is not None
    return OrderPoints(
        lines=lines,
        base_points=base_points,
        tier=row["awarded_tier"] if is_awarded else rule.tier,
        multiplier=row["awarded_multiplier"] if is_awarded else rule.multiplier,
        total_points=row["awarded_points"] if is_awarded else rule.apply_multiplier(base_points),
        is_awarded=is_awarded,
    )


def get_auto_complete_time(row: RowDict) -> datetime | None:
    is_delivered = row["status"] is OrderStatus.DELIVERED
    return row["pod_received_at"] + AUTO_COMPLETE_DELAY if is_delivered else None


async def get_order_detail(
    session: AsyncSession, user: UserProfile, order_id: UUID, signer: MediaUrlSigner
) -> OrderDetail:
    party = get_party(user.role)
    statement = build_detail_statement(party)
    row = await fetch_row(session, statement, user_id=user.id, order_id=order_id)
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The order does not exist")
    return OrderDetail(
        **build_summary_fields(row, party),
        counterparty_phone=row["phone"] if row["status"] in STATUSES_WITH_PHONE else None,
        auto_complete_at=get_auto_complete_time(row),
        pod=build_pod(row, signer),
        points=build_order_points(row),
    )
