from datetime import timedelta

from sqlmodel import col, delete

from app.auth.models import AuthSession, SignInCode, SignInThrottle
from app.auth.service import SEND_LIMIT_WINDOW
from app.core.clock import get_current_time
from app.job_processing import JobContext

THROTTLE_RETENTION = timedelta(days=1)


async def delete_expired_credentials(context: JobContext) -> None:
    now = get_current_time()
    statements = [
        delete(SignInCode).where(col(SignInCode.created_at) < now - SEND_LIMIT_WINDOW),
        delete(SignInThrottle).where(col(SignInThrottle.updated_at) < now - THROTTLE_RETENTION),
        delete(AuthSession).where(col(AuthSession.expires_at) < now),
    ]
    for statement in statements:
        async with context.session_factory.begin() as session:
            await session.exec(statement)
