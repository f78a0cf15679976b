from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import BigInteger, Field, Index, col, text

from app.core.clock import get_current_time
from app.core.models import TableModel, create_enum_type
from app.orders.models import Order
from app.redemptions.models import Redemption


class Operator(TableModel, table=True):
    __tablename__ = "operators"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    username: str = Field(unique=True)
    name: str
    password_hash: str = Field(repr=False)
    is_disabled: bool = False
    created_at: datetime = Field(default_factory=get_current_time)


class OperatorSession(TableModel, table=True):
    """The session cookie holds this row's ID, so deleting the row revokes the cookie."""

    __tablename__ = "operator_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    operator_id: UUID = Field(foreign_key="operators.id")
    expires_at: datetime


class OperatorSignInAttempt(TableModel, table=True):
    """An attempt that failed or is in progress. The username need not exist."""

    __tablename__ = "operator_sign_in_attempts"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # A keyed hash, because a password is sometimes typed into the username field.
    username_digest: str
    client_address: str
    created_at: datetime = Field(default_factory=get_current_time)


class OperatorAction(StrEnum):
    COMPLETE_ORDER = auto()
    CANCEL_ORDER = auto()
    FLAG_ORDER = auto()
    ADD_POINTS = auto()
    DEDUCT_POINTS = auto()
    VERIFY_ACCOUNT = auto()
    UNVERIFY_ACCOUNT = auto()
    UNLIST_DEALER = auto()
    RELIST_DEALER = auto()
    CHANGE_RATE = auto()
    ACTIVATE_PRODUCT = auto()
    DEACTIVATE_PRODUCT = auto()
    RELEASE_REDEMPTION = auto()
    REJECT_REDEMPTION = auto()
    CLAIM_REDEMPTION = auto()
    RECORD_PAYMENT = auto()
    RECORD_FAILURE = auto()


class AuditEntry(TableModel, table=True):
    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "record_id", "id"),)

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    operator_id: UUID = Field(foreign_key="operators.id")
    action: OperatorAction = Field(sa_type=create_enum_type(OperatorAction))
    # The order, user, product or redemption that `action` changed.
    record_id: UUID
    reason: str
    # The values that changed, where `action` does not imply them.
    detail: str | None = None
    idempotency_key: str = Field(unique=True)
    created_at: datetime = Field(default_factory=get_current_time)


# Indexes that only the operators' queues use.
Index(
    "ix_orders_operator_queue",
    col(Order.status),
    col(Order.dispatched_at),
    col(Order.order_number),
    postgresql_where=text("status IN ('dispatched', 'flagged')"),
)
Index(
    "ix_redemptions_held", col(Redemption.sequence_number), postgresql_where=text("requires_review")
)
Index(
    "ix_redemptions_processing",
    col(Redemption.sequence_number),
    postgresql_where=text("status = 'processing'"),
)
