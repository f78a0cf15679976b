from operator import itemgetter
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Label
from sqlmodel import any_, bindparam, col, func, not_, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import fetch_rows, select_columns
from app.core.inputs import Name
from app.core.pagination import PageQuery, decode_cursor, split_page
from app.users.districts import find_nearby_pin_codes, is_nearby
from app.users.models import Role, User
from app.users.schemas import DealerPage

SORT_COLUMNS: tuple[Label[Any], ...] = (
    (col(User.pin_code) != bindparam("site_pin_code")).label("has_other_pin_code"),
    col(User.is_verified).is_(False).label("is_unverified"),
    col(User.business_name).label("business_name"),
    col(User.id).label("id"),
)
SORT_KEY = TypeAdapter(tuple[bool, bool, Name, UUID])
get_sort_key = itemgetter(*(column.name for column in SORT_COLUMNS))

# One string, because binding about a thousand array elements costs more than the query.
NEARBY_PIN_CODES = func.string_to_array(bindparam("nearby_pin_codes"), ",")
SELECT_DEALERS = (
    select_columns(*SORT_COLUMNS, User.city, User.pin_code, User.is_verified)
    .where(
        col(User.role) == Role.DEALER,
        col(User.pin_code) == any_(NEARBY_PIN_CODES),
        col(User.deleted_at).is_(None),
        not_(col(User.is_unlisted)),
    )
    .order_by(*SORT_COLUMNS)
    .limit(bindparam("row_count"))
)


def is_dealer_available(user: User, site_pin_code: str) -> bool:
    return (
        user.role is Role.DEALER
        and user.deleted_at is None
        and not user.is_unlisted
        and is_nearby(site_pin_code, user.pin_code)
    )


async def list_dealers(session: AsyncSession, site_pin_code: str, query: PageQuery) -> DealerPage:
    statement = SELECT_DEALERS
    if query.cursor:
        statement = statement.where(tuple_(*SORT_COLUMNS) > decode_cursor(query.cursor, SORT_KEY))
    rows = await fetch_rows(
        session,
        statement,
        site_pin_code=site_pin_code,
        nearby_pin_codes=",".join(find_nearby_pin_codes(site_pin_code)),
        row_count=query.limit + 1,
    )
    rows, next_cursor = split_page(rows, query.limit, get_sort_key)
    return DealerPage.model_validate({"items": rows, "next_cursor": next_cursor})
