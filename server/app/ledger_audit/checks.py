"""The ledger's invariants, each as one statement that selects the IDs of its violations.

One statement reads one snapshot, so concurrent writes cause no false findings.
"""

from typing import Any

from sqlmodel import and_, case, col, exists, func, not_, or_

from app.core.database import ColumnSelect, select_columns
from app.orders.models import Order, OrderLine, OrderStatus
from app.points.models import PointTransaction, TransactionType, Wallet
from app.points.rules import KG_PER_TONNE
from app.redemptions.models import Redemption, RedemptionStatus
from app.users.models import User

TRANSACTION_COUNT = func.count(col(PointTransaction.id))
POINTS_SUM = func.coalesce(func.sum(PointTransaction.points), 0)
IS_EARN = col(PointTransaction.type) == TransactionType.EARN


def select_wallet_mismatches(wallet_total: Any, *transaction_conditions: Any) -> ColumnSelect:
    sums = (
        select_columns(PointTransaction.user_id, POINTS_SUM.label("points"))
        .where(*transaction_conditions)
        .group_by(col(PointTransaction.user_id))
        .subquery()
    )
    return (
        select_columns(User.id)
        .outerjoin(Wallet)
        .outerjoin(sums, sums.c.user_id == User.id)
        .where(func.coalesce(sums.c.points, 0).is_distinct_from(wallet_total))
    )


def select_award_count_mismatches(party_id: Any) -> ColumnSelect:
    is_award = and_(PointTransaction.order_id == Order.id, PointTransaction.user_id == party_id)
    # A party whose account was deleted before completion gets no award.
    is_missing = and_(TRANSACTION_COUNT == 0, not_(col(Wallet.is_closed)))
    return (
        select_columns(Order.id)
        .join_from(Order, Wallet, col(Wallet.user_id) == party_id)
        .outerjoin(PointTransaction, is_award)
        .where(Order.status == OrderStatus.COMPLETED)
        .group_by(col(Order.id), col(Wallet.is_closed))
        .having(or_(is_missing, TRANSACTION_COUNT > 1))
    )


def select_unearned_awards() -> ColumnSelect:
    is_earned = exists().where(
        col(Order.id) == PointTransaction.order_id,
        col(Order.status) == OrderStatus.COMPLETED,
        col(PointTransaction.user_id).in_([Order.requester_id, Order.dealer_id]),
    )
    return select_columns(PointTransaction.id).where(IS_EARN, not_(is_earned))


def select_award_amount_mismatches() -> ColumnSelect:
    line_points = func.floor(OrderLine.quantity_kg * OrderLine.points_per_tonne / KG_PER_TONNE)
    base = (
        select_columns(OrderLine.order_id, func.sum(line_points).label("points"))
        .group_by(col(OrderLine.order_id))
        .subquery()
    )
    expected_points = func.floor(base.c.points * PointTransaction.multiplier)
    return (
        select_columns(PointTransaction.id)
        .join(base, base.c.order_id == PointTransaction.order_id)
        .where(expected_points.is_distinct_from(PointTransaction.points))
    )


def select_redemption_mismatches(
    transaction_type: TransactionType, expected_count: Any, points_per_row: Any
) -> ColumnSelect:
    is_match = and_(
        PointTransaction.redemption_id == Redemption.id, PointTransaction.type == transaction_type
    )
    expected_sum = expected_count * points_per_row
    return (
        select_columns(Redemption.id)
        .outerjoin(PointTransaction, is_match)
        .group_by(col(Redemption.id))
        .having(or_(expected_count != TRANSACTION_COUNT, expected_sum != POINTS_SUM))
    )


def select_transactions_without_redemption() -> ColumnSelect:
    has_redemption = exists().where(
        col(Redemption.id) == PointTransaction.redemption_id,
        col(Redemption.user_id) == PointTransaction.user_id,
    )
    return select_columns(PointTransaction.id).where(
        col(PointTransaction.type).in_([TransactionType.REDEEM, TransactionType.REVERSAL]),
        not_(has_redemption),
    )


CHECKS = {
    "Users whose balance is not the sum of their transactions": select_wallet_mismatches(
        Wallet.balance
    ),
    "Users whose lifetime points are not the sum of their awards": select_wallet_mismatches(
        Wallet.lifetime_points, IS_EARN
    ),
    "Deleted users with a balance": select_columns(Wallet.user_id).where(
        col(Wallet.is_closed), Wallet.balance != 0
    ),
    "Completed orders without exactly one award to the requester": select_award_count_mismatches(
        Order.requester_id
    ),
    "Completed orders without exactly one award to the dealer": select_award_count_mismatches(
        Order.dealer_id
    ),
    "Awards without a completed order of their user": select_unearned_awards(),
    "Awards whose points differ from the formula": select_award_amount_mismatches(),
    "Redemptions not deducted exactly once in full": select_redemption_mismatches(
        TransactionType.REDEEM, expected_count=1, points_per_row=-col(Redemption.points)
    ),
    "Redemptions whose reversals do not match their status": select_redemption_mismatches(
        TransactionType.REVERSAL,
        expected_count=case((col(Redemption.status) == RedemptionStatus.FAILED, 1), else_=0),
        points_per_row=Redemption.points,
    ),
    "Deductions and reversals without a redemption of their user": (
        select_transactions_without_redemption()
    ),
}
