"""Every change to a wallet. Lock order: user, then order or redemption, then wallets by user_id."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import bindparam, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError
from app.live_updates.schemas import Resource
from app.live_updates.service import publish_update
from app.notifications.models import Notification, NotificationType
from app.points.models import PointTransaction, TransactionType, Wallet
from app.points.rules import get_tier_rule

FORFEIT_REASON = "Account deleted"

# populate_existing replaces totals that the session loaded before it held the lock.
LOCK_WALLETS = (
    select(Wallet)
    .where(col(Wallet.user_id).in_(bindparam("user_ids", expanding=True)))
    .order_by(col(Wallet.user_id))
    .with_for_update()
    .execution_options(populate_existing=True)
)


async def open_wallet(session: AsyncSession, user_id: UUID) -> None:
    await session.exec(insert(Wallet).values(user_id=user_id).on_conflict_do_nothing())


async def lock_wallets(session: AsyncSession, user_ids: list[UUID]) -> Sequence[Wallet]:
    return (await session.exec(LOCK_WALLETS, params={"user_ids": user_ids})).all()


async def lock_wallet(session: AsyncSession, user_id: UUID) -> Wallet:
    [wallet] = await lock_wallets(session, [user_id])
    return wallet


def require_balance(wallet: Wallet, points: int) -> None:
    if points > wallet.balance:
        message = f"points must not exceed the balance of {wallet.balance}"
        raise ApiError(ErrorCode.INSUFFICIENT_BALANCE, message)


def post_transaction(
    session: AsyncSession,
    locked_wallet: Wallet,
    transaction_type: TransactionType,
    points: int,
    **columns: Any,
) -> None:
    """Append a ledger row, with any further `columns`, and apply it to the wallet's totals."""
    require_balance(locked_wallet, -points)
    locked_wallet.balance += points
    if transaction_type is TransactionType.EARN:
        locked_wallet.lifetime_points += points
    session.add(
        PointTransaction(
            user_id=locked_wallet.user_id, type=transaction_type, points=points, **columns
        )
    )


def credit_order(
    session: AsyncSession, locked_wallet: Wallet, order_id: UUID, base_points: int
) -> None:
    user_id = locked_wallet.user_id
    rule = get_tier_rule(locked_wallet.lifetime_points)
    points = rule.apply_multiplier(base_points)
    post_transaction(
        session,
        locked_wallet,
        TransactionType.EARN,
        points,
        order_id=order_id,
        tier=rule.tier,
        multiplier=rule.multiplier,
    )
    if points > 0:
        session.add(
            Notification(
                user_id=user_id,
                type=NotificationType.POINTS_AWARDED,
                order_id=order_id,
                points=points,
            )
        )
    new_tier = get_tier_rule(locked_wallet.lifetime_points).tier
    if new_tier is not rule.tier:
        session.add(
            Notification(user_id=user_id, type=NotificationType.TIER_REACHED, tier=new_tier)
        )


async def award_order_points(
    session: AsyncSession, order_id: UUID, user_ids: list[UUID], base_points: int
) -> None:
    for wallet in await lock_wallets(session, user_ids):
        if not wallet.is_closed:
            credit_order(session, wallet, order_id, base_points)


async def adjust_points(session: AsyncSession, user_id: UUID, points: int, reason: str) -> None:
    """Change a balance by the signed `points`. Lifetime points and tier are unaffected."""
    if points == 0:
        raise InvalidFieldError("points", FieldErrorCode.INVALID, "must not be 0")
    wallet = await lock_wallet(session, user_id)
    if wallet.is_closed:
        raise ApiError(ErrorCode.NOT_FOUND, f"User {user_id} is deleted")
    post_transaction(session, wallet, TransactionType.ADJUST, points, reason=reason)
    session.add(Notification(user_id=user_id, type=NotificationType.POINTS_ADJUSTED, points=points))
    await publish_update(session, [user_id], Resource.WALLET, Resource.NOTIFICATIONS)


def forfeit_balance(session: AsyncSession, locked_wallet: Wallet) -> None:
    if locked_wallet.balance > 0:
        points = -locked_wallet.balance
        post_transaction(
            session, locked_wallet, TransactionType.ADJUST, points, reason=FORFEIT_REASON
        )


async def reverse_redemption(
    session: AsyncSession, user_id: UUID, redemption_id: UUID, points: int
) -> None:
    wallet = await lock_wallet(session, user_id)
    post_transaction(session, wallet, TransactionType.REVERSAL, points, redemption_id=redemption_id)
    if wallet.is_closed:
        forfeit_balance(session, wallet)


async def close_wallet(session: AsyncSession, user_id: UUID) -> None:
    wallet = await lock_wallet(session, user_id)
    wallet.is_closed = True
    forfeit_balance(session, wallet)
