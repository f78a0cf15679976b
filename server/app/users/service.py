from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError
from app.core.settings import Settings
from app.core.signing import compute_phone_digest
from app.live_updates.schemas import Resource
from app.live_updates.service import publish_update
from app.users.models import Role, User
from app.users.schemas import UserCreate, UserProfile, UserUpdate


def validate_business_name(user: User) -> None:
    if user.role is Role.DEALER and user.business_name is None:
        raise InvalidFieldError("businessName", FieldErrorCode.REQUIRED, "is required for a dealer")


async def create_user(
    session: AsyncSession, settings: Settings, phone: str, profile: UserCreate
) -> UserProfile:
    """Register `phone`. A retry with the same role returns the stored profile."""
    new_user = User(
        phone=phone, phone_digest=compute_phone_digest(settings, phone), **profile.model_dump()
    )
    validate_business_name(new_user)
    await session.exec(insert(User).values(new_user.model_dump()).on_conflict_do_nothing())
    user = (await session.exec(select(User).where(User.phone == phone))).first()
    if user is None or user.role is not profile.role:
        raise ApiError(ErrorCode.PROFILE_EXISTS, "This phone is registered with another role")
    return UserProfile.model_validate(user, from_attributes=True)


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    user = await session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None or user.deleted_at is not None:
        raise ApiError(ErrorCode.NOT_FOUND, f"User {user_id} does not exist")
    return user


async def update_user(session: AsyncSession, user_id: UUID, changes: UserUpdate) -> UserProfile:
    user = await lock_user(session, user_id)
    user.sqlmodel_update(changes.model_dump(exclude_none=True))
    if "business_name" in changes.model_fields_set:
        user.business_name = changes.business_name
    validate_business_name(user)
    await publish_update(session, [user_id], Resource.PROFILE)
    return UserProfile.model_validate(user, from_attributes=True)


async def set_user_verified(session: AsyncSession, user_id: UUID, *, is_verified: bool) -> None:
    user = await lock_user(session, user_id)
    user.is_verified = is_verified
    await publish_update(session, [user_id], Resource.PROFILE)


async def set_dealer_unlisted(session: AsyncSession, dealer_id: UUID, *, is_unlisted: bool) -> None:
    dealer = await lock_user(session, dealer_id)
    dealer.is_unlisted = is_unlisted
