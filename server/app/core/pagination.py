"""Keyset pagination: a cursor is the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable
from operator import itemgetter
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from sqlmodel import bindparam
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import ColumnSelect, RowDict, add_columns, fetch_rows
from app.core.errors import FieldErrorCode, InvalidFieldError
from app.core.schemas import RequestModel, ResponseModel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
MAX_BIGINT = 2**63 - 1

ANY_SORT_KEY: TypeAdapter[Any] = TypeAdapter(Any)
SEQUENCE_SORT_KEY: TypeAdapter[int] = TypeAdapter(Annotated[int, Field(ge=0, le=MAX_BIGINT)])

ItemT = TypeVar("ItemT")
SortKeyT = TypeVar("SortKeyT")


class PageQuery(RequestModel):
    cursor: str | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(sort_key: object) -> str:
    return urlsafe_b64encode(ANY_SORT_KEY.dump_json(sort_key)).decode()


def decode_cursor(cursor: str, sort_key_type: TypeAdapter[SortKeyT]) -> SortKeyT:
    try:
        return sort_key_type.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidFieldError(
            "cursor", FieldErrorCode.INVALID, "must be a nextCursor of this list"
        ) from None


def split_page(
    rows: list[RowDict], limit: int, get_sort_key: Callable[[RowDict], object]
) -> tuple[list[RowDict], str | None]:
    """Split the result of a query for `limit` + 1 rows into a page and the next cursor."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], encode_cursor(get_sort_key(rows[limit - 1]))


def limit_to_page(statement: ColumnSelect, sequence_column: Any) -> ColumnSelect:
    return (
        statement.where(sequence_column < bindparam("sort_key"))
        .order_by(sequence_column.desc())
        .limit(bindparam("row_count"))
    )


def paginate_newest_first(statement: ColumnSelect, sequence_column: Any) -> ColumnSelect:
    """Prepare `statement` for fetch_page."""
    return limit_to_page(add_columns(statement, sequence_column.label("sort_key")), sequence_column)


async def fetch_page(
    session: AsyncSession, statement: ColumnSelect, query: PageQuery, **params: Any
) -> tuple[list[RowDict], str | None]:
    """Run a statement from paginate_newest_first; return its rows and the next cursor."""
    sort_key = decode_cursor(query.cursor, SEQUENCE_SORT_KEY) if query.cursor else MAX_BIGINT
    rows = await fetch_rows(
        session, statement, sort_key=sort_key, row_count=query.limit + 1, **params
    )
    return split_page(rows, query.limit, itemgetter("sort_key"))
