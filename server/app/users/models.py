from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import Field, Index, case, col, text

from app.core.clock import get_current_time
from app.core.models import TableModel, create_enum_type


class Role(StrEnum):
    MISTRI = auto()
    DEALER = auto()
    ARCHITECT = auto()


class Language(StrEnum):
    EN = auto()
    HI = auto()


class User(TableModel, table=True):
    __tablename__ = "users"
    __table_args__ = (
        # Partial, so that PostgreSQL does not treat phone as a key: erasing a key would block
        # the foreign-key checks of concurrent transactions and deadlock with them.
        Index(None, "phone", unique=True, postgresql_where=text("phone IS NOT NULL")),
        Index(None, "role", "pin_code"),
        Index(
            "ix_users_awaiting_erasure",
            "id",
            postgresql_where=text("deleted_at IS NOT NULL AND erased_at IS NULL"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # phone, name and business_name are null after account deletion.
    phone: str | None
    # Outlives deletion, so that registering again does not reset the redemption review total.
    phone_digest: str = Field(index=True)
    role: Role = Field(sa_type=create_enum_type(Role))
    name: str | None
    business_name: str | None = None
    city: str
    pin_code: str
    language: Language = Field(sa_type=create_enum_type(Language))
    is_verified: bool = False
    is_unlisted: bool = False
    created_at: datetime = Field(default_factory=get_current_time)
    deleted_at: datetime | None = None
    # Set once none of a deleted user's orders and redemptions holds personal data.
    erased_at: datetime | None = None


USER_DISPLAY_NAME = case(
    (col(User.role) == Role.DEALER, col(User.business_name)), else_=col(User.name)
)
