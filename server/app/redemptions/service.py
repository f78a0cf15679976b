from uuid import UUID

from sqlmodel import bindparam, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time, get_start_of_today
from app.core.database import fetch_row, select_columns
from app.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError
from app.core.pagination import PageQuery, fetch_page, paginate_newest_first
from app.core.settings import Settings
from app.live_updates.schemas import Resource
from app.live_updates.service import publish_update
from app.points.models import TransactionType
from app.points.service import lock_wallet, post_transaction, require_balance
from app.redemptions.models import Redemption, RedemptionStatus
from app.redemptions.rules import DAILY_LIMIT, REVIEW_WINDOW, RUPEES_PER_POINT
from app.redemptions.schemas import RedemptionCreate, RedemptionPage, RedemptionPublic
from app.users.models import User
from app.users.schemas import UserProfile

IS_OWN = col(Redemption.user_id) == bindparam("user_id")
IS_UNFAILED_SINCE = (
    col(Redemption.status) != RedemptionStatus.FAILED,
    col(Redemption.created_at) >= bindparam("since"),
)

SELECT_REDEMPTIONS = select_columns(
    *(getattr(Redemption, field_name) for field_name in RedemptionPublic.model_fields)
).where(IS_OWN)
SELECT_BY_ID = SELECT_REDEMPTIONS.where(col(Redemption.id) == bindparam("id"))
SELECT_BY_KEY = SELECT_REDEMPTIONS.where(col(Redemption.idempotency_key) == bindparam("key"))
SELECT_PAGE = paginate_newest_first(SELECT_REDEMPTIONS, Redemption.sequence_number)
COUNT_REDEMPTIONS = select(func.count()).where(IS_OWN, *IS_UNFAILED_SINCE)

SELECT_PHONE_DIGEST = select(User.phone_digest).where(col(User.id) == bindparam("user_id"))
# Includes deleted accounts that had the same phone.
SUM_PHONE_POINTS = (
    select(func.coalesce(func.sum(Redemption.points), 0))
    .join(User)
    .where(col(User.phone_digest).in_(SELECT_PHONE_DIGEST.correlate(None)), *IS_UNFAILED_SINCE)
)


def validate_catalog_choices(settings: Settings, details: dict[str, str]) -> None:
    choices_by_key = {"mobileOperator": settings.mobile_operators, "brand": settings.voucher_brands}
    for key, choices in choices_by_key.items():
        if key in details and details[key] not in choices:
            message = f"must be one of {', '.join(choices)}"
            raise InvalidFieldError(f"details.{key}", FieldErrorCode.INVALID, message)


async def count_remaining_today(session: AsyncSession, user_id: UUID) -> int:
    params = {"user_id": user_id, "since": get_start_of_today()}
    used_count = (await session.exec(COUNT_REDEMPTIONS, params=params)).one()
    return max(DAILY_LIMIT - used_count, 0)


async def sum_recent_redeemed_points(session: AsyncSession, user_id: UUID) -> int:
    params = {"user_id": user_id, "since": get_current_time() - REVIEW_WINDOW}
    return (await session.exec(SUM_PHONE_POINTS, params=params)).one()


def get_review_threshold(settings: Settings, *, is_verified: bool) -> int:
    if is_verified:
        return settings.verified_review_threshold_points
    return settings.review_threshold_points


async def create_redemption(
    session: AsyncSession,
    settings: Settings,
    user: UserProfile,
    request: RedemptionCreate,
    idempotency_key: str,
) -> RedemptionPublic:
    """Deduct the points and queue the payout, unless `idempotency_key` already names one."""
    # Every check below is its own statement after this lock, so it sees all earlier redemptions.
    wallet = await lock_wallet(session, user.id)
    if row := await fetch_row(session, SELECT_BY_KEY, user_id=user.id, key=idempotency_key):
        return RedemptionPublic(**row)

    details = request.details.model_dump(by_alias=True)
    validate_catalog_choices(settings, details)
    require_balance(wallet, request.points)
    if await count_remaining_today(session, user.id) == 0:
        raise ApiError(
            ErrorCode.REDEMPTION_LIMIT_REACHED, f"The limit is {DAILY_LIMIT} redemptions a day"
        )

    total_points = request.points + await sum_recent_redeemed_points(session, user.id)
    requires_review = total_points > get_review_threshold(settings, is_verified=user.is_verified)
    redemption = Redemption(
        user_id=user.id,
        idempotency_key=idempotency_key,
        kind=request.kind,
        points=request.points,
        rupees=request.points * RUPEES_PER_POINT,
        details=details,
        requires_review=requires_review,
        next_attempt_at=None if requires_review else get_current_time(),
    )
    session.add(redemption)
    await session.flush()
    post_transaction(
        session, wallet, TransactionType.REDEEM, -request.points, redemption_id=redemption.id
    )
    await publish_update(session, [user.id], Resource.WALLET, Resource.REDEMPTIONS)
    return RedemptionPublic.model_validate(redemption, from_attributes=True)


async def get_redemption(
    session: AsyncSession, user_id: UUID, redemption_id: UUID
) -> RedemptionPublic:
    row = await fetch_row(session, SELECT_BY_ID, user_id=user_id, id=redemption_id)
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The redemption does not exist")
    return RedemptionPublic(**row)


async def list_redemptions(
    session: AsyncSession, user_id: UUID, query: PageQuery
) -> RedemptionPage:
    rows, next_cursor = await fetch_page(session, SELECT_PAGE, query, user_id=user_id)
    return RedemptionPage.model_validate({"items": rows, "next_cursor": next_cursor})
