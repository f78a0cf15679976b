from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, Index

from app.core.clock import get_current_time
from app.core.models import TableModel


class SignInCode(TableModel, table=True):
    """A code that was sent. The row outlives the code's expiry to count toward send limits."""

    __tablename__ = "sign_in_codes"
    __table_args__ = (Index(None, "client_address", "created_at"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    phone_digest: str = Field(index=True)
    code_digest: str
    client_address: str
    is_used: bool = False
    created_at: datetime = Field(default_factory=get_current_time)


class SignInThrottle(TableModel, table=True):
    """A phone's wrong attempts. Its row lock serializes the sign-in requests of that phone."""

    __tablename__ = "sign_in_throttles"

    phone_digest: str = Field(primary_key=True)
    failure_count: int = 0
    locked_until: datetime | None = None
    updated_at: datetime


class AuthSession(TableModel, table=True):
    """Proof that a client verified `phone`, which may have no profile yet."""

    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    phone: str = Field(index=True)
    expires_at: datetime = Field(index=True)
