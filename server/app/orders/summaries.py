"""Order lists. Each is one statement, built once for each party and combination of filters."""

from datetime import timedelta
from functools import lru_cache

from sqlmodel import String, UTCDateTime, and_, bindparam, cast, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_start_of_today
from app.core.database import (
    ColumnSelect,
    RowDict,
    aggregate_json,
    build_json_object,
    is_in_result,
    select_columns,
)
from app.core.pagination import fetch_page, limit_to_page, paginate_newest_first
from app.orders.models import (
    COUNTERPARTY_ID,
    PARTY_ID,
    Actor,
    Order,
    OrderLine,
    OrderStatus,
    has_status,
)
from app.orders.rules import compute_project_key
from app.orders.schemas import OrderPage, OrderQuery
from app.orders.search import build_search_condition, build_search_params
from app.orders.transitions import get_party, list_allowed_actions
from app.users.models import USER_DISPLAY_NAME, User
from app.users.schemas import UserProfile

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
SELECT_PARTY = select(
    build_json_object(User.id, User.role, USER_DISPLAY_NAME.label("display_name"))
)

DISPATCH_DAY_START = bindparam("dispatch_day_start", type_=UTCDateTime)
# Without the upper bound, a prepared plan expects many matches and ignores the index.
IS_DISPATCHED_ON_DAY = and_(
    col(Order.dispatched_at) >= DISPATCH_DAY_START,
    col(Order.dispatched_at) < DISPATCH_DAY_START + timedelta(days=1),
)
# Keyed by the parameter whose presence enables the condition.
FILTER_CONDITIONS = {
    "project_key": col(Order.project_key) == bindparam("project_key"),
    "dispatch_day_start": IS_DISPATCHED_ON_DAY,
}


def select_summaries(party: Actor) -> ColumnSelect:
    """Select the orders in which the user given as `user_id` is `party`."""
    return select_columns(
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
        col(Order.pod_received_at).is_not(None).label("has_pod"),
        Order.created_at,
        Order.updated_at,
        SELECT_LINES.label("lines"),
        SELECT_PARTY.where(User.id == COUNTERPARTY_ID[party]).label("counterparty"),
    ).where(PARTY_ID[party] == bindparam("user_id"))


def build_point(lat: float | None, lng: float | None) -> RowDict | None:
    return None if lat is None else {"lat": lat, "lng": lng}


def build_summary_fields(row: RowDict, party: Actor) -> RowDict:
    """Convert a row of select_summaries into the fields of an OrderSummary."""
    return {
        **row,
        "site_pin": build_point(row["site_lat"], row["site_lng"]),
        "allowed_actions": list_allowed_actions(row["status"], party, has_pod=row["has_pod"]),
    }


def build_filter_params(query: OrderQuery) -> RowDict:
    params = build_search_params(query.search) if query.search else {}
    if query.project_name or query.without_project:
        params["project_key"] = compute_project_key(query.project_name)
    if query.dispatched_today:
        params["dispatch_day_start"] = get_start_of_today()
    return params


@lru_cache
def build_page_statement(
    party: Actor, statuses: frozenset[OrderStatus], param_names: frozenset[str]
) -> ColumnSelect:
    conditions = [condition for name, condition in FILTER_CONDITIONS.items() if name in param_names]
    if statuses:
        conditions.append(has_status(*statuses))
    if "search_pattern" in param_names:
        # Find the page's order numbers first, and read the other columns for those alone.
        matches = select_columns(Order.order_number).where(
            PARTY_ID[party] == bindparam("user_id"), build_search_condition(party), *conditions
        )
        conditions = [is_in_result(Order.order_number, limit_to_page(matches, Order.order_number))]
    return paginate_newest_first(select_summaries(party).where(*conditions), Order.order_number)


async def list_orders(session: AsyncSession, user: UserProfile, query: OrderQuery) -> OrderPage:
    party = get_party(user.role)
    params = build_filter_params(query)
    statement = build_page_statement(party, frozenset(query.status), frozenset(params))
    rows, next_cursor = await fetch_page(session, statement, query, user_id=user.id, **params)
    items = [build_summary_fields(row, party) for row in rows]
    return OrderPage.model_validate({"items": items, "next_cursor": next_cursor})
