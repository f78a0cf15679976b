"""Operator accounts, which only the command line changes."""

import re

from pwdlib import PasswordHash
from sqlmodel import delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.backoffice.models import Operator, OperatorSession
from app.core.inputs import MAX_NAME_LENGTH

USERNAME_PATTERN = re.compile(r"[a-z0-9._@-]{2,64}")
MIN_PASSWORD_LENGTH = 12

password_hasher = PasswordHash.recommended()


class OperatorAccountError(Exception):
    pass


def normalize_username(text: str) -> str:
    return text.strip().lower()


def hash_password(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise OperatorAccountError(f"password must be at least {MIN_PASSWORD_LENGTH} characters")
    return password_hasher.hash(password)


async def find_operator(session: AsyncSession, username: str) -> Operator | None:
    username = normalize_username(username)
    if not USERNAME_PATTERN.fullmatch(username):
        return None
    return (await session.exec(select(Operator).where(Operator.username == username))).first()


async def get_operator(session: AsyncSession, username: str) -> Operator:
    operator = await find_operator(session, username)
    if operator is None:
        raise OperatorAccountError(f"username {username!r} does not exist")
    return operator


async def list_operators(session: AsyncSession) -> list[Operator]:
    return list(await session.exec(select(Operator).order_by(Operator.username)))


async def create_operator(
    session: AsyncSession, username: str, name: str, password: str
) -> Operator:
    username, name = normalize_username(username), name.strip()
    if not USERNAME_PATTERN.fullmatch(username):
        raise OperatorAccountError("username must be 2 to 64 letters, digits or . _ @ -")
    if not 0 < len(name) <= MAX_NAME_LENGTH:
        raise OperatorAccountError(f"name must be 1 to {MAX_NAME_LENGTH} characters")
    if await find_operator(session, username):
        raise OperatorAccountError(f"username {username!r} already exists")
    operator = Operator(username=username, name=name, password_hash=hash_password(password))
    session.add(operator)
    await session.flush()
    return operator


async def revoke_sessions(session: AsyncSession, operator: Operator) -> None:
    await session.exec(delete(OperatorSession).filter_by(operator_id=operator.id))


async def reset_password(session: AsyncSession, username: str, password: str) -> None:
    operator = await get_operator(session, username)
    operator.password_hash = hash_password(password)
    await revoke_sessions(session, operator)


async def disable_operator(session: AsyncSession, username: str) -> None:
    operator = await get_operator(session, username)
    operator.is_disabled = True
    await revoke_sessions(session, operator)


async def enable_operator(session: AsyncSession, username: str) -> None:
    operator = await get_operator(session, username)
    operator.is_disabled = False
