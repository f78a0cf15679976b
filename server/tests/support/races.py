import asyncio
from contextlib import AsyncExitStack
from unittest.mock import patch

from sqlmodel import text
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import POOL_SIZE

TIMEOUT_SECONDS = 10
COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def fill_connection_pool(session_factory):
    """Without open connections, one request would finish while the other is still connecting."""
    async with AsyncExitStack() as stack:
        for _ in range(POOL_SIZE):
            session = await stack.enter_async_context(session_factory())
            await session.connection()


async def wait_until_blocked_or_done(app, task):
    while not task.done():
        async with app.state.session_factory() as session:
            if await session.scalar(COUNT_BLOCKED_CONNECTIONS):
                return


async def race_requests(app, first_request, second_request):
    """Start `second_request` while `first_request` holds its locks and has not yet committed."""
    commit = AsyncSession.commit
    commit_reached, commit_allowed = asyncio.Event(), asyncio.Event()

    async def pause_commit(session):
        commit_reached.set()
        await commit_allowed.wait()
        await commit(session)

    async with asyncio.timeout(TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:
        with patch.object(AsyncSession, "commit", pause_commit):
            first_task = tasks.create_task(first_request)
            await commit_reached.wait()
        second_task = tasks.create_task(second_request)
        await wait_until_blocked_or_done(app, second_task)
        commit_allowed.set()
    return first_task.result(), second_task.result()
