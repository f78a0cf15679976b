import logging
import math
import secrets
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.messages import build_code_message
from app.auth.models import SignInCode, SignInThrottle
from app.auth.schemas import CodeRequest, CodeVerification, SignInResult
from app.auth.sessions import create_session_token
from app.core.clock import get_current_time
from app.core.errors import ApiError, ErrorCode
from app.core.settings import Settings
from app.core.signing import compute_digest, compute_phone_digest
from app.gateways.mail import MailDeliveryError, MailGateway
from app.users.models import User

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=5)
RESEND_INTERVAL = timedelta(seconds=30)
SEND_LIMIT_WINDOW = timedelta(hours=1)
LOCK_DURATION = timedelta(minutes=15)
MAX_FAILURE_COUNT = 5


def compute_code_digest(settings: Settings, phone: str, code: str) -> str:
    return compute_digest(settings, "sign-in-code", f"{phone}:{code}")


def refuse_until(retry_at: datetime, code: ErrorCode, message: str) -> None:
    """Raise a 429 if `retry_at` is in the future."""
    remaining_seconds = math.ceil((retry_at - get_current_time()).total_seconds())
    if remaining_seconds > 0:
        raise ApiError(code, message, retry_after_seconds=remaining_seconds)


def refuse_locked_phone(throttle: SignInThrottle) -> None:
    if throttle.locked_until is not None:
        refuse_until(
            throttle.locked_until,
            ErrorCode.PHONE_LOCKED,
            f"The phone is locked after {MAX_FAILURE_COUNT} incorrect codes",
        )


async def lock_throttle(session: AsyncSession, phone_digest: str) -> SignInThrottle:
    now = get_current_time()
    result = await session.exec(
        insert(SignInThrottle)
        .values(phone_digest=phone_digest, updated_at=now)
        .on_conflict_do_update(index_elements=["phone_digest"], set_={"updated_at": now})
        .returning(SignInThrottle)
    )
    throttle: SignInThrottle = result.scalar_one()
    return throttle


async def list_recent_codes(session: AsyncSession, phone_digest: str) -> Sequence[SignInCode]:
    """Return the phone's codes within SEND_LIMIT_WINDOW, newest first."""
    result = await session.exec(
        select(SignInCode)
        .where(SignInCode.phone_digest == phone_digest)
        .where(SignInCode.created_at > get_current_time() - SEND_LIMIT_WINDOW)
        .order_by(col(SignInCode.created_at).desc())
    )
    return result.all()


async def check_phone_limits(session: AsyncSession, phone_digest: str, hourly_limit: int) -> None:
    codes = await list_recent_codes(session, phone_digest)
    if len(codes) >= hourly_limit:
        refuse_until(
            codes[hourly_limit - 1].created_at + SEND_LIMIT_WINDOW,
            ErrorCode.CODE_SEND_LIMIT,
            f"The limit is {hourly_limit} codes an hour for one phone",
        )
    if unused_codes := [code for code in codes if not code.is_used]:
        refuse_until(
            unused_codes[0].created_at + RESEND_INTERVAL,
            ErrorCode.CODE_RESEND_TOO_SOON,
            f"The previous code is less than {RESEND_INTERVAL.seconds} seconds old",
        )


async def check_address_limit(
    session: AsyncSession, client_address: str, hourly_limit: int
) -> None:
    oldest_counted_at = await session.scalar(
        select(SignInCode.created_at)
        .where(SignInCode.client_address == client_address)
        .order_by(col(SignInCode.created_at).desc())
        .offset(hourly_limit - 1)
        .limit(1)
    )
    if oldest_counted_at is not None:
        refuse_until(
            oldest_counted_at + SEND_LIMIT_WINDOW,
            ErrorCode.CODE_SEND_LIMIT,
            f"The limit is {hourly_limit} codes an hour for one client address",
        )


async def send_code(
    session: AsyncSession,
    settings: Settings,
    mail: MailGateway,
    request: CodeRequest,
    client_address: str,
) -> None:
    phone_digest = compute_phone_digest(settings, request.phone)
    refuse_locked_phone(await lock_throttle(session, phone_digest))
    await check_phone_limits(session, phone_digest, settings.hourly_code_limit_per_phone)
    await check_address_limit(session, client_address, settings.hourly_code_limit_per_address)

    code = f"{secrets.randbelow(1_000_000):06}"
    stored_code = SignInCode(
        phone_digest=phone_digest,
        code_digest=compute_code_digest(settings, request.phone, code),
        client_address=client_address,
    )
    session.add(stored_code)
    # Release the connection, so that a slow mail server cannot exhaust the pool.
    await session.commit()
    try:
        await mail.send_message(build_code_message(settings, request.phone, code, request.language))
    except MailDeliveryError as error:
        logger.error("Sign-in code not sent: %s", error)
        # An unsent code must not delay the retry or count toward a limit.
        await session.delete(stored_code)
        await session.commit()
        raise ApiError(ErrorCode.CODE_DELIVERY_FAILED, "The code could not be sent") from error


def record_failure(throttle: SignInThrottle) -> None:
    throttle.failure_count += 1
    if throttle.failure_count == MAX_FAILURE_COUNT:
        throttle.failure_count = 0
        throttle.locked_until = get_current_time() + LOCK_DURATION


async def verify_code(
    session: AsyncSession, settings: Settings, request: CodeVerification
) -> SignInResult:
    throttle = await lock_throttle(session, compute_phone_digest(settings, request.phone))
    refuse_locked_phone(throttle)

    codes = await list_recent_codes(session, throttle.phone_digest)
    valid_since = get_current_time() - CODE_LIFETIME
    valid_digests = {
        code.code_digest for code in codes if not code.is_used and code.created_at > valid_since
    }
    digest = compute_code_digest(settings, request.phone, request.code)
    if digest not in valid_digests:
        if not valid_digests or any(code.code_digest == digest for code in codes):
            raise ApiError(ErrorCode.CODE_EXPIRED, "The code is expired or already used")
        record_failure(throttle)
        # Raising rolls the transaction back, so the count is committed first.
        await session.commit()
        refuse_locked_phone(throttle)
        raise ApiError(
            ErrorCode.CODE_INCORRECT,
            "The code is incorrect",
            attempts_left=MAX_FAILURE_COUNT - throttle.failure_count,
        )

    throttle.failure_count = 0
    for code in codes:
        code.is_used = True
    user_id = await session.scalar(select(User.id).where(User.phone == request.phone))
    token = create_session_token(session, settings, request.phone)
    return SignInResult(token=token, is_new=user_id is None)
