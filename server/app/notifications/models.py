from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import BigInteger, Field, Index, text

from app.core.clock import get_current_time
from app.core.models import TableModel, create_enum_type, create_sequence_field
from app.points.models import Tier


class NotificationType(StrEnum):
    ORDER_REQUESTED = auto()
    ORDER_ACCEPTED = auto()
    ORDER_DECLINED = auto()
    ORDER_DISPATCHED = auto()
    ORDER_DELIVERED = auto()
    ORDER_FLAGGED = auto()
    ORDER_COMPLETED = auto()
    ORDER_CANCELLED = auto()
    POINTS_AWARDED = auto()
    POINTS_ADJUSTED = auto()
    TIER_REACHED = auto()
    REDEMPTION_PAID = auto()
    REDEMPTION_FAILED = auto()


class DevicePlatform(StrEnum):
    ANDROID = auto()
    IOS = auto()


class Notification(TableModel, table=True):
    """Holds no text, so it follows the reader's language and keeps no deleted user's name."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "sequence_number"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT is_read")),
        Index(None, "push_due_at", postgresql_where=text("push_due_at IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    sequence_number: int = create_sequence_field()
    user_id: UUID = Field(foreign_key="users.id")
    type: NotificationType = Field(sa_type=create_enum_type(NotificationType))
    order_id: UUID | None = Field(default=None, foreign_key="orders.id")
    redemption_id: UUID | None = Field(default=None, foreign_key="redemptions.id")
    points: int | None = Field(default=None, sa_type=BigInteger)
    tier: Tier | None = Field(default=None, sa_type=create_enum_type(Tier))
    is_read: bool = False
    # Null once the push is sent or abandoned.
    push_due_at: datetime | None = Field(default_factory=get_current_time)
    push_attempt_count: int = 0
    created_at: datetime = Field(default_factory=get_current_time)


class Device(TableModel, table=True):
    __tablename__ = "devices"

    push_token: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    auth_session_id: UUID = Field(foreign_key="auth_sessions.id", ondelete="CASCADE", index=True)
    platform: DevicePlatform = Field(sa_type=create_enum_type(DevicePlatform))
