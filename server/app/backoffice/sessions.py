"""Operator sign-in, its attempt limits, and the sessions that it creates."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.backoffice.models import Operator, OperatorSession
from app.backoffice.models import OperatorSignInAttempt as Attempt
from app.backoffice.operators import find_operator, normalize_username, password_hasher
from app.core.clock import get_current_time
from app.core.settings import Settings
from app.core.signing import compute_digest

SESSION_LIFETIME = timedelta(hours=12)
ATTEMPT_WINDOW = timedelta(minutes=15)
MAX_ATTEMPTS_PER_USERNAME = 5
MAX_ATTEMPTS_PER_ADDRESS = 30
ATTEMPT_LOCK_ID = 1

# One thread, because each Argon2 hash allocates 64 MB.
hashing_executor = ThreadPoolExecutor(max_workers=1)


class InvalidCredentialsError(Exception):
    pass


class AttemptLimitError(Exception):
    pass


@dataclass(frozen=True)
class SignedInOperator:
    id: UUID
    name: str
    session_id: UUID


async def record_attempt(session: AsyncSession, username_digest: str, client_address: str) -> None:
    # The lock keeps concurrent attempts from all reading a count below the limit.
    await session.exec(select(func.pg_advisory_xact_lock(ATTEMPT_LOCK_ID)))
    now = get_current_time()
    await session.exec(delete(Attempt).where(col(Attempt.created_at) <= now - ATTEMPT_WINDOW))
    await session.exec(delete(OperatorSession).where(col(OperatorSession.expires_at) <= now))
    counts = select(
        func.count().filter(col(Attempt.username_digest) == username_digest),
        func.count().filter(col(Attempt.client_address) == client_address),
    )
    username_count, address_count = (await session.exec(counts)).one()
    if username_count >= MAX_ATTEMPTS_PER_USERNAME or address_count >= MAX_ATTEMPTS_PER_ADDRESS:
        raise AttemptLimitError
    session.add(Attempt(username_digest=username_digest, client_address=client_address))


def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Takes as long as a verification, so that timing does not reveal which usernames exist.
        password_hasher.hash(password)
        return False
    return password_hasher.verify(password, password_hash)


async def create_session(
    session: AsyncSession, settings: Settings, username: str, password: str, client_address: str
) -> UUID:
    username_digest = compute_digest(settings, "operator-username", normalize_username(username))
    await record_attempt(session, username_digest, client_address)
    operator = await find_operator(session, username)
    password_hash = operator.password_hash if operator else None
    # Stores the attempt even if sign-in fails, and releases the connection while Argon2 runs.
    await session.commit()

    is_correct = await asyncio.get_running_loop().run_in_executor(
        hashing_executor, verify_password, password, password_hash
    )
    if operator is None or not is_correct:
        raise InvalidCredentialsError
    # The account may have been reset or disabled during the verification.
    await session.refresh(operator, with_for_update={"key_share": True})
    if operator.is_disabled or operator.password_hash != password_hash:
        raise InvalidCredentialsError

    await session.exec(delete(Attempt).where(col(Attempt.username_digest) == username_digest))
    expires_at = get_current_time() + SESSION_LIFETIME
    operator_session = OperatorSession(operator_id=operator.id, expires_at=expires_at)
    session.add(operator_session)
    return operator_session.id


async def authenticate_session(session: AsyncSession, session_id: UUID) -> SignedInOperator | None:
    result = await session.exec(
        select(Operator.id, Operator.name)
        .join(OperatorSession)
        .where(OperatorSession.id == session_id, OperatorSession.expires_at > get_current_time())
    )
    row = result.first()
    return SignedInOperator(*row, session_id) if row else None


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await session.exec(delete(OperatorSession).where(col(OperatorSession.id) == session_id))
