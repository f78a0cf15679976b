from uuid import UUID

from sqlmodel import bindparam, col, desc, func, select, true
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import RowDict, fetch_row, fetch_rows, select_columns
from app.core.errors import ApiError, ErrorCode
from app.core.pagination import PageQuery, fetch_page, paginate_newest_first
from app.dashboards.schemas import ProjectDetail, ProjectPage, StatusCounts
from app.orders.models import ACTIVE_STATUSES, Order, OrderLine, OrderStatus, Project, has_status
from app.orders.rules import compute_project_key
from app.points.models import PointTransaction

STATUS_COUNT_COLUMNS = [
    func.count().filter(has_status(status)).label(status.value) for status in ACTIVE_STATUSES
]
COUNTS_TOWARD_QUANTITY = ~has_status(OrderStatus.DECLINED, OrderStatus.CANCELLED)

SELECT_EARNED_POINTS = select(PointTransaction.points).where(
    PointTransaction.order_id == Order.id, PointTransaction.user_id == Order.requester_id
)
QUANTITY_SUM = func.sum(Order.total_quantity_kg).filter(COUNTS_TOWARD_QUANTITY)
# LATERAL aggregates only the projects of the requested page.
PROJECT_TOTALS = (
    select_columns(
        func.count().label("order_count"),
        func.coalesce(QUANTITY_SUM, 0).label("total_quantity_kg"),
        func.coalesce(func.sum(SELECT_EARNED_POINTS.scalar_subquery()), 0).label("points"),
        *STATUS_COUNT_COLUMNS,
    )
    .where(Order.requester_id == Project.requester_id, Order.project_key == Project.project_key)
    .lateral()
)
SELECT_PROJECTS = (
    select_columns(Project.name, *PROJECT_TOTALS.columns)
    .join_from(Project, PROJECT_TOTALS, true())
    .where(col(Project.requester_id) == bindparam("user_id"))
)
SELECT_PROJECT = SELECT_PROJECTS.where(col(Project.project_key) == bindparam("project_key"))
SELECT_PROJECT_PAGE = paginate_newest_first(SELECT_PROJECTS, Project.last_order_number)

SELECT_LINE_TOTALS = (
    select_columns(OrderLine.product_line, func.sum(OrderLine.quantity_kg).label("quantity_kg"))
    .join(Order)
    .where(
        col(Order.requester_id) == bindparam("user_id"),
        col(Order.project_key) == bindparam("project_key"),
        COUNTS_TOWARD_QUANTITY,
    )
    .group_by(col(OrderLine.product_line))
    .order_by(desc("quantity_kg"), col(OrderLine.product_line))
)


def build_project_fields(row: RowDict) -> RowDict:
    return {**row, "status_counts": StatusCounts(**row)}


async def list_projects(session: AsyncSession, user_id: UUID, query: PageQuery) -> ProjectPage:
    rows, next_cursor = await fetch_page(session, SELECT_PROJECT_PAGE, query, user_id=user_id)
    items = [build_project_fields(row) for row in rows]
    return ProjectPage.model_validate({"items": items, "next_cursor": next_cursor})


async def get_project_detail(
    session: AsyncSession, user_id: UUID, project_name: str | None
) -> ProjectDetail:
    params = {"user_id": user_id, "project_key": compute_project_key(project_name)}
    row = await fetch_row(session, SELECT_PROJECT, **params)
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, "No order has this projectName")
    line_totals = await fetch_rows(session, SELECT_LINE_TOTALS, **params)
    return ProjectDetail(**build_project_fields(row), line_totals=line_totals)
