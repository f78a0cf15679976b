from functools import cache
from uuid import UUID

from sqlmodel import bindparam, col, exists, func, not_, select, true
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_start_of_today
from app.core.database import ColumnSelect, RowDict, add_columns, fetch_rows, select_columns
from app.core.pagination import PageQuery
from app.dashboards.projects import STATUS_COUNT_COLUMNS, list_projects
from app.dashboards.schemas import (
    ArchitectDashboard,
    Dashboard,
    DealerDashboard,
    MistriDashboard,
    StatusCounts,
)
from app.notifications.models import Notification
from app.orders.models import (
    ACTIVE_STATUSES,
    PARTY_ID,
    Actor,
    Order,
    OrderStatus,
    Project,
    has_status,
)
from app.orders.summaries import IS_DISPATCHED_ON_DAY, build_summary_fields, select_summaries
from app.points.models import Wallet
from app.points.queries import build_wallet, list_transactions
from app.users.models import Role
from app.users.schemas import UserProfile

PREVIEW_ORDER_COUNT = {Actor.REQUESTER: 3, Actor.DEALER: 5}
RECENT_TRANSACTIONS_QUERY = PageQuery(limit=5)
RECENT_PROJECTS_QUERY = PageQuery(limit=3)

COUNT_UNREAD_NOTIFICATIONS = select(func.count()).where(
    col(Notification.user_id) == bindparam("user_id"), not_(col(Notification.is_read))
)
COUNT_PROJECTS = select(func.count()).where(col(Project.requester_id) == bindparam("user_id"))
COUNT_DISPATCHES = select(func.count()).where(
    col(Order.dealer_id) == bindparam("user_id"), IS_DISPATCHED_ON_DAY
)


def select_totals(party: Actor) -> ColumnSelect:
    """Select one row with the wallet and the counts that every dashboard shows."""
    is_own_order = PARTY_ID[party] == bindparam("user_id")
    status_counts = (
        select_columns(*STATUS_COUNT_COLUMNS)
        .where(is_own_order, has_status(*ACTIVE_STATUSES))
        .subquery()
    )
    return (
        select_columns(
            Wallet.balance,
            Wallet.lifetime_points,
            COUNT_UNREAD_NOTIFICATIONS.label("unread_notification_count"),
            exists().where(is_own_order).label("has_orders"),
            *status_counts.columns,
        )
        .join_from(Wallet, status_counts, true())
        .where(col(Wallet.user_id) == bindparam("user_id"))
    )


SELECT_MISTRI_TOTALS = select_totals(Actor.REQUESTER)
SELECT_ARCHITECT_TOTALS = add_columns(SELECT_MISTRI_TOTALS, COUNT_PROJECTS.label("project_count"))
SELECT_DEALER_TOTALS = add_columns(
    select_totals(Actor.DEALER), COUNT_DISPATCHES.label("dispatched_today_count")
)


@cache
def build_preview_statement(party: Actor, status: OrderStatus) -> ColumnSelect:
    """Sort accepted orders by preferred_date, and the others by updated_at, earliest first."""
    sort_column = Order.preferred_date if status is OrderStatus.ACCEPTED else Order.updated_at
    return (
        select_summaries(party)
        .where(has_status(status))
        .order_by(col(sort_column), col(Order.order_number))
        .limit(PREVIEW_ORDER_COUNT[party])
    )


async def list_preview_orders(
    session: AsyncSession, user_id: UUID, party: Actor, status: OrderStatus, totals: RowDict
) -> list[RowDict]:
    if totals[status] == 0:
        return []
    rows = await fetch_rows(session, build_preview_statement(party, status), user_id=user_id)
    return [build_summary_fields(row, party) for row in rows]


async def fetch_totals(session: AsyncSession, statement: ColumnSelect, **params: object) -> RowDict:
    [row] = await fetch_rows(session, statement, **params)
    return {**row, "wallet": build_wallet(row), "status_counts": StatusCounts(**row)}


async def fetch_requester_fields(
    session: AsyncSession, user_id: UUID, totals_statement: ColumnSelect
) -> RowDict:
    totals = await fetch_totals(session, totals_statement, user_id=user_id)
    transactions = await list_transactions(session, user_id, RECENT_TRANSACTIONS_QUERY)
    delivered_orders = await list_preview_orders(
        session, user_id, Actor.REQUESTER, OrderStatus.DELIVERED, totals
    )
    return {
        **totals,
        "awaiting_confirmation": delivered_orders,
        "recent_transactions": transactions.items,
    }


async def get_mistri_dashboard(session: AsyncSession, user_id: UUID) -> MistriDashboard:
    fields = await fetch_requester_fields(session, user_id, SELECT_MISTRI_TOTALS)
    return MistriDashboard(**fields, role=Role.MISTRI)


async def get_architect_dashboard(session: AsyncSession, user_id: UUID) -> ArchitectDashboard:
    fields = await fetch_requester_fields(session, user_id, SELECT_ARCHITECT_TOTALS)
    projects = await list_projects(session, user_id, RECENT_PROJECTS_QUERY)
    return ArchitectDashboard(**fields, role=Role.ARCHITECT, projects=projects.items)


async def get_dealer_dashboard(session: AsyncSession, user_id: UUID) -> DealerDashboard:
    totals = await fetch_totals(
        session, SELECT_DEALER_TOTALS, user_id=user_id, dispatch_day_start=get_start_of_today()
    )
    dispatched_orders = await list_preview_orders(
        session, user_id, Actor.DEALER, OrderStatus.DISPATCHED, totals
    )
    accepted_orders = await list_preview_orders(
        session, user_id, Actor.DEALER, OrderStatus.ACCEPTED, totals
    )
    return DealerDashboard(
        **totals, role=Role.DEALER, awaiting_proof=dispatched_orders, to_dispatch=accepted_orders
    )


async def get_dashboard(session: AsyncSession, user: UserProfile) -> Dashboard:
    match user.role:
        case Role.MISTRI:
            return await get_mistri_dashboard(session, user.id)
        case Role.ARCHITECT:
            return await get_architect_dashboard(session, user.id)
        case Role.DEALER:
            return await get_dealer_dashboard(session, user.id)
