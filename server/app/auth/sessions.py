from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlmodel import bindparam, col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import AuthSession
from app.core.clock import get_current_time
from app.core.database import fetch_row, select_columns
from app.core.errors import ApiError, ErrorCode
from app.core.settings import Settings
from app.core.signing import compute_digest
from app.live_updates.schemas import Resource
from app.live_updates.service import publish_update
from app.users.models import User
from app.users.schemas import UserProfile

SESSION_LIFETIME = timedelta(days=90)
JWT_ALGORITHM = "HS256"

SELECT_CALLER = (
    select_columns(
        AuthSession.phone,
        User.id,
        User.role,
        User.name,
        User.business_name,
        User.city,
        User.pin_code,
        User.language,
        User.is_verified,
        User.created_at,
    )
    .outerjoin_from(AuthSession, User, col(User.phone) == AuthSession.phone)
    .where(col(AuthSession.id) == bindparam("session_id"))
)


@dataclass(frozen=True)
class Caller:
    session_id: UUID
    phone: str
    profile: UserProfile | None

    def require_profile(self) -> UserProfile:
        if self.profile is None:
            raise ApiError(ErrorCode.PROFILE_REQUIRED, "Create a profile with POST /me first")
        return self.profile


def derive_token_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(compute_digest(settings, "key", "session-token"), JWT_ALGORITHM)


def create_session_token(session: AsyncSession, settings: Settings, phone: str) -> str:
    auth_session = AuthSession(phone=phone, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(auth_session)
    claims = {"sid": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, derive_token_key(settings), JWT_ALGORITHM)


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> Caller:
    try:
        claims = jwt.decode(token, derive_token_key(settings), [JWT_ALGORITHM])
    except jwt.InvalidTokenError:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The token is invalid or expired") from None
    session_id = UUID(claims["sid"])
    row = await fetch_row(session, SELECT_CALLER, session_id=session_id)
    if row is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The session was revoked")
    return Caller(session_id, row["phone"], UserProfile(**row) if row["id"] else None)


async def revoke_session(session: AsyncSession, caller: Caller) -> None:
    """End the caller's session. Its push token is deleted by cascade."""
    await session.exec(delete(AuthSession).where(col(AuthSession.id) == caller.session_id))
    if caller.profile is not None:
        await publish_update(session, [caller.profile.id], Resource.PROFILE)


async def revoke_all_sessions(session: AsyncSession, user: UserProfile) -> None:
    await session.exec(delete(AuthSession).where(col(AuthSession.phone) == user.phone))
    await publish_update(session, [user.id], Resource.PROFILE)
