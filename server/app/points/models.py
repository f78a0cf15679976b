from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import BigInteger, CheckConstraint, Field, Index, UniqueConstraint

from app.core.clock import get_current_time
from app.core.models import TableModel, create_enum_type, create_sequence_field


class Tier(StrEnum):
    BRONZE = auto()
    SILVER = auto()
    GOLD = auto()
    PLATINUM = auto()


class TransactionType(StrEnum):
    EARN = auto()
    REDEEM = auto()
    REVERSAL = auto()
    ADJUST = auto()


class Wallet(TableModel, table=True):
    """The running totals of a user's ledger. The tier follows from `lifetime_points`."""

    __tablename__ = "wallets"
    __table_args__ = (CheckConstraint("balance >= 0", name="balance_not_negative"),)

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    balance: int = Field(default=0, sa_type=BigInteger)
    lifetime_points: int = Field(default=0, sa_type=BigInteger)
    # Set by account deletion. It is on this row so that the wallet's lock covers it.
    is_closed: bool = False


class PointTransaction(TableModel, table=True):
    """A row of the append-only ledger."""

    __tablename__ = "point_transactions"
    __table_args__ = (
        UniqueConstraint("order_id", "user_id"),
        UniqueConstraint("redemption_id", "type"),
        CheckConstraint("(type = 'earn') = (order_id IS NOT NULL)", name="only_earn_has_order"),
        Index(None, "user_id", "sequence_number"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    sequence_number: int = create_sequence_field()
    user_id: UUID = Field(foreign_key="users.id")
    type: TransactionType = Field(sa_type=create_enum_type(TransactionType))
    points: int = Field(sa_type=BigInteger)
    order_id: UUID | None = Field(default=None, foreign_key="orders.id")
    redemption_id: UUID | None = Field(default=None, foreign_key="redemptions.id")
    # The tier and multiplier that applied to an `earn` row.
    tier: Tier | None = Field(default=None, sa_type=create_enum_type(Tier))
    multiplier: Decimal | None = Field(default=None, max_digits=4, decimal_places=2)
    reason: str | None = None
    created_at: datetime = Field(default_factory=get_current_time)
