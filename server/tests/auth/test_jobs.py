from datetime import timedelta

import pytest
from sqlmodel import func, select

from app.auth.jobs import delete_expired_credentials
from app.auth.models import AuthSession, SignInCode, SignInThrottle


@pytest.mark.parametrize(
    ("model", "age", "expected_row_count"),
    [
        (SignInCode, timedelta(minutes=59), 1),
        (SignInCode, timedelta(minutes=61), 0),
        (SignInThrottle, timedelta(hours=23), 1),
        (SignInThrottle, timedelta(hours=25), 0),
        (AuthSession, timedelta(days=89), 1),
        (AuthSession, timedelta(days=91), 0),
    ],
)
async def test_only_expired_rows_are_deleted(
    mistri, job_context, clock, model, age, expected_row_count
):
    clock.shift(age)

    await delete_expired_credentials(job_context)

    async with job_context.session_factory() as session:
        assert await session.scalar(select(func.count()).select_from(model)) == expected_row_count
