from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any, cast

import psycopg
from pydantic_core import from_json
from sqlalchemy import ColumnElement, CursorResult, Executable, Function, event
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlmodel import any_, col, func, literal_column
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select, SelectOfScalar

from app.core.settings import DatabaseSettings

POOL_SIZE = 16
POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 5
# Without it, a statement sent to an unreachable host waits for minutes of retransmissions.
TCP_USER_TIMEOUT_MS = 10_000

SessionFactory = async_sessionmaker[AsyncSession]
ColumnSelect = Select[*tuple[Any, ...]]
RowDict = dict[str, Any]


def remove_error_detail(context: ExceptionContext) -> None:
    """Drop PostgreSQL's DETAIL line, which quotes the row's values, from a database error."""
    error = context.original_exception
    if isinstance(error, psycopg.Error) and error.diag.message_primary:
        error.args = (error.diag.message_primary,)
        if context.sqlalchemy_exception is not None:
            context.sqlalchemy_exception.args = error.args


@asynccontextmanager
async def open_database(settings: DatabaseSettings) -> AsyncIterator[SessionFactory]:
    engine = create_async_engine(
        str(settings.database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "tcp_user_timeout": TCP_USER_TIMEOUT_MS,
        },
    )
    event.listen(engine.sync_engine, "handle_error", remove_error_detail)
    try:
        yield async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)
    finally:
        await engine.dispose()


def select_columns(*columns: Any) -> ColumnSelect:
    """SQLModel's select(), whose signature stops at four columns, for any number of them."""
    return Select(*columns)


def add_columns(statement: ColumnSelect, *columns: Any) -> ColumnSelect:
    """Select.add_columns, which is annotated to return SQLAlchemy's Select, not SQLModel's."""
    return cast("ColumnSelect", statement.add_columns(*columns))


def build_json_object(*columns: Any) -> Function[Any]:
    """Build a JSON object keyed by column name."""
    keys_and_values: list[ColumnElement[Any]] = []
    for column in columns:
        keys_and_values += [literal_column(f"'{column.key}'"), column]
    return func.json_build_object(*keys_and_values)


def aggregate_json(*columns: Any, order_by: Any) -> ColumnElement[Any]:
    """Aggregate child rows into a JSON array of objects."""
    return func.json_agg(build_json_object(*columns)).aggregate_order_by(order_by)


def is_in_result(column: Any, statement: ColumnSelect | SelectOfScalar[Any]) -> ColumnElement[bool]:
    """Like IN, but PostgreSQL always runs `statement` first and then looks up each value."""
    return col(column) == any_(func.array(statement.correlate(None).scalar_subquery()))


async def execute_statement(
    session: AsyncSession, statement: Executable, params: RowDict | list[RowDict]
) -> CursorResult[Any]:
    """Run a statement that loads no entities on the session's connection, which skips the ORM."""
    await session.flush()
    connection = await session.connection()
    return await connection.execute(statement, params)


async def fetch_rows(
    session: AsyncSession, statement: ColumnSelect, **params: Any
) -> list[RowDict]:
    result = await execute_statement(session, statement, params)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


async def fetch_row(
    session: AsyncSession, statement: ColumnSelect, **params: Any
) -> RowDict | None:
    rows = await fetch_rows(session, statement, **params)
    return rows[0] if rows else None
