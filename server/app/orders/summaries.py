"""Order lists. Each is one statement, built once for each party and combination of filters."""

import re
from functools import cache
from typing import Any

from sqlmodel import String, bindparam, cast, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_start_of_today
from app.core.database import ColumnSelect, RowDict, aggregate_json, select_columns
from app.core.inputs import convert_digits_to_ascii
from app.core.pagination import fetch_page, paginate_newest_first
from app.orders.models import Actor, Order, OrderLine
from app.orders.rules import compute_project_key
from app.orders.schemas import OrderPage, OrderQuery
from app.orders.transitions import get_party, list_allowed_actions
from app.users.models import USER_DISPLAY_NAME, User
from app.users.schemas import UserProfile

PARTY_ID = {Actor.REQUESTER: col(Order.requester_id), Actor.DEALER: col(Order.dealer_id)}
COUNTERPARTY_ID = {Actor.REQUESTER: col(Order.dealer_id), Actor.DEALER: col(Order.requester_id)}

SELECT_LINES = select(
    aggregate_json(
        OrderLine.product_id,
        OrderLine.product_line,
        OrderLine.spec,
        # As text, because a JSON number would be parsed into a binary float.
        cast(OrderLine.quantity_kg, String).label("quantity_kg"),
        OrderLine.points_per_tonne,
        order_by=OrderLine.line_index,
    )
).where(OrderLine.order_id == Order.id)

# Keyed by the parameter whose presence switches the condition on.
FILTER_CONDITIONS = {
    "statuses": col(Order.status).in_(bindparam("statuses", expanding=True)),
    "project_key": col(Order.project_key) == bindparam("project_key"),
    "dispatched_since": col(Order.dispatched_at) >= bindparam("dispatched_since"),
    "search_pattern": or_(
        col(Order.order_number) == bindparam("search_number"),
        col(Order.address).ilike(bindparam("search_pattern")),
        col(Order.project_name).ilike(bindparam("search_pattern")),
        USER_DISPLAY_NAME.ilike(bindparam("search_pattern")),
    ),
}


def select_summaries(party: Actor) -> ColumnSelect:
    """Select the orders in which the user given as `user_id` is `party`."""
    return (
        select_columns(
            Order.id,
            Order.order_number,
            Order.status,
            Order.requester_id,
            Order.dealer_id,
            Order.address,
            Order.pin_code,
            Order.site_lat,
            Order.site_lng,
            Order.preferred_date,
            Order.project_name,
            Order.note,
            Order.pod_received_at,
            Order.created_at,
            Order.updated_at,
            SELECT_LINES.label("lines"),
            col(User.id).label("counterparty_id"),
            col(User.role).label("counterparty_role"),
            USER_DISPLAY_NAME.label("counterparty_name"),
        )
        .join_from(Order, User, col(User.id) == COUNTERPARTY_ID[party])
        .where(PARTY_ID[party] == bindparam("user_id"))
    )


def build_point(lat: float | None, lng: float | None) -> RowDict | None:
    return None if lat is None else {"lat": lat, "lng": lng}


def build_summary_fields(row: RowDict, party: Actor) -> RowDict:
    """Convert a row of select_summaries into the fields of an OrderSummary."""
    has_pod = row["pod_received_at"] is not None
    return {
        **row,
        "site_pin": build_point(row["site_lat"], row["site_lng"]),
        "counterparty": {
            "id": row["counterparty_id"],
            "role": row["counterparty_role"],
            "display_name": row["counterparty_name"],
        },
        "allowed_actions": list_allowed_actions(row["status"], party, has_pod=has_pod),
    }


def parse_order_number(search: str) -> int | None:
    match = re.fullmatch(
        r"(?:order|ऑर्डर)? ?#? ?([0-9]{1,15})", convert_digits_to_ascii(search), re.I
    )
    return int(match[1]) if match else None


def build_filter_params(query: OrderQuery) -> dict[str, Any]:
    params: dict[str, Any] = {}
    if query.status:
        params["statuses"] = query.status
    if query.project_name or query.without_project:
        params["project_key"] = compute_project_key(query.project_name)
    if query.dispatched_today:
        params["dispatched_since"] = get_start_of_today()
    if query.search:
        escaped_search = re.sub(r"[\\%_]", r"\\\g<0>", query.search)
        params["search_pattern"] = f"%{escaped_search}%"
        params["search_number"] = parse_order_number(query.search)
    return params


@cache
def build_page_statement(party: Actor, param_names: frozenset[str]) -> ColumnSelect:
    conditions = [condition for name, condition in FILTER_CONDITIONS.items() if name in param_names]
    return paginate_newest_first(select_summaries(party).where(*conditions), Order.order_number)


async def list_orders(session: AsyncSession, user: UserProfile, query: OrderQuery) -> OrderPage:
    party = get_party(user.role)
    params = build_filter_params(query)
    statement = build_page_statement(party, frozenset(params))
    rows, next_cursor = await fetch_page(session, statement, query, user_id=user.id, **params)
    items = [build_summary_fields(row, party) for row in rows]
    return OrderPage.model_validate({"items": items, "next_cursor": next_cursor})
