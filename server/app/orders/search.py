"""Text search within one user's orders. It reads only an index, and each counterparty once."""

import re

from sqlalchemy import ColumnElement
from sqlmodel import bindparam, col, func, or_, select

from app.core.database import RowDict, is_in_result
from app.core.inputs import convert_digits_to_ascii
from app.orders.models import COUNTERPARTY_ID, PARTY_ID, Actor, Order
from app.users.models import USER_DISPLAY_NAME, User

# A subquery, so that PostgreSQL lower-cases the pattern once; ILIKE does it for every row.
LOWER_CASE_PATTERN = select(func.lower(bindparam("search_pattern"))).scalar_subquery()


def parse_order_number(search: str) -> int | None:
    match = re.fullmatch(
        r"(?:order|ऑर्डर)? ?#? ?([0-9]{1,15})", convert_digits_to_ascii(search), re.I
    )
    return int(match[1]) if match else None


def build_search_params(search: str) -> RowDict:
    escaped_search = re.sub(r"[\\%_]", r"\\\g<0>", search)
    return {"search_pattern": f"%{escaped_search}%", "search_number": parse_order_number(search)}


def build_search_condition(party: Actor) -> ColumnElement[bool]:
    counterparty_ids = (
        select(COUNTERPARTY_ID[party]).where(PARTY_ID[party] == bindparam("user_id")).distinct()
    )
    matching_counterparty_ids = select(User.id).where(
        is_in_result(User.id, counterparty_ids),
        func.lower(USER_DISPLAY_NAME).like(LOWER_CASE_PATTERN),
    )
    return or_(
        col(Order.order_number) == bindparam("search_number"),
        col(Order.search_text).like(LOWER_CASE_PATTERN),
        COUNTERPARTY_ID[party].in_(matching_counterparty_ids),
    )
