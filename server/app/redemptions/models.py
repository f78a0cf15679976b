from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import BigInteger, Field, Index, UniqueConstraint, text

from app.core.clock import get_current_time
from app.core.models import TableModel, create_enum_type, create_sequence_field


class RedemptionKind(StrEnum):
    RECHARGE = auto()
    VOUCHER = auto()
    BANK_TRANSFER = auto()


class RedemptionStatus(StrEnum):
    PENDING = auto()
    PROCESSING = auto()
    PAID = auto()
    FAILED = auto()


SETTLED_STATUSES = (RedemptionStatus.PAID, RedemptionStatus.FAILED)


class Redemption(TableModel, table=True):
    __tablename__ = "redemptions"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "user_id", "sequence_number"),
        Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
        Index(
            "ix_redemptions_unsettled",
            "sequence_number",
            postgresql_where=text("status IN ('pending', 'processing')"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    sequence_number: int = create_sequence_field()
    user_id: UUID = Field(foreign_key="users.id")
    idempotency_key: str
    kind: RedemptionKind = Field(sa_type=create_enum_type(RedemptionKind))
    points: int = Field(sa_type=BigInteger)
    rupees: Decimal = Field(max_digits=14, decimal_places=2)
    # camelCase keys, as the app sent them and the provider receives them. Empty after erasure.
    details: dict[str, str] = Field(sa_type=JSONB, repr=False)
    status: RedemptionStatus = Field(
        default=RedemptionStatus.PENDING, sa_type=create_enum_type(RedemptionStatus)
    )
    requires_review: bool
    # When the payout job takes the row next. Null while it is held or is an operator's to settle.
    next_attempt_at: datetime | None
    attempt_count: int = 0
    processing_since: datetime | None = None
    provider_ref: str | None = None
    voucher_code: str | None = Field(default=None, repr=False)
    failure_reason: str | None = None
    created_at: datetime = Field(default_factory=get_current_time)
    updated_at: datetime = Field(default_factory=get_current_time)
