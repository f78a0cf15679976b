import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from app.core.database import open_database
from app.core.error_handlers import DATABASE_UNAVAILABLE_ERRORS
from app.core.settings import DatabaseSettings, load_settings

ResultT = TypeVar("ResultT")


def run_in_transaction(function: Callable[..., Awaitable[ResultT]], *args: str) -> ResultT:
    """Run `function(session, *args)` for a CLI command, on the database at DATABASE_URL."""

    async def call_function() -> ResultT:
        settings = load_settings(DatabaseSettings)
        async with open_database(settings) as session_factory, session_factory.begin() as session:
            return await function(session, *args)

    try:
        with asyncio.Runner(loop_factory=asyncio.SelectorEventLoop) as runner:
            return runner.run(call_function())
    except DATABASE_UNAVAILABLE_ERRORS as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(f"Cannot reach PostgreSQL at DATABASE_URL: {cause}") from None
