from uuid import UUID

from sqlmodel import bindparam, col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.backoffice.models import AuditEntry, Operator
from app.catalog.models import Product
from app.core.database import RowDict, add_columns, select_columns
from app.core.pagination import Page, PageQuery, fetch_page, paginate_newest_first
from app.orders.models import Order
from app.redemptions.models import Redemption
from app.users.models import USER_DISPLAY_NAME, User

AUDIT_PAGE_SIZE = 8

SELECT_ENTRIES = select_columns(
    AuditEntry.action,
    AuditEntry.record_id,
    AuditEntry.reason,
    AuditEntry.detail,
    AuditEntry.created_at,
    AuditEntry.operator_id,
    col(Operator.name).label("operator_name"),
).join_from(AuditEntry, Operator)

SELECT_HISTORY_PAGE = paginate_newest_first(
    SELECT_ENTRIES.where(col(AuditEntry.record_id) == bindparam("record_id")), AuditEntry.id
)

SELECT_ACTIVITY_PAGE = paginate_newest_first(
    add_columns(
        SELECT_ENTRIES,
        Order.order_number,
        col(Product.name_en).label("product_name"),
        Redemption.kind,
        Redemption.rupees,
        USER_DISPLAY_NAME.label("user_name"),
    )
    .outerjoin(Order, col(Order.id) == AuditEntry.record_id)
    .outerjoin(Product, col(Product.id) == AuditEntry.record_id)
    .outerjoin(Redemption, col(Redemption.id) == AuditEntry.record_id)
    .outerjoin(User, col(User.id) == AuditEntry.record_id),
    AuditEntry.id,
)


async def list_history(
    session: AsyncSession, record_id: UUID, cursor: str | None = None
) -> Page[RowDict]:
    """Return the operators' actions on one record, newest first."""
    query = PageQuery(cursor=cursor, limit=AUDIT_PAGE_SIZE)
    rows, next_cursor = await fetch_page(session, SELECT_HISTORY_PAGE, query, record_id=record_id)
    return Page(items=rows, next_cursor=next_cursor)


async def list_activity(session: AsyncSession, cursor: str | None) -> Page[RowDict]:
    """Return the actions on all records, newest first, with the columns that name each record."""
    query = PageQuery(cursor=cursor, limit=AUDIT_PAGE_SIZE)
    rows, next_cursor = await fetch_page(session, SELECT_ACTIVITY_PAGE, query)
    return Page(items=rows, next_cursor=next_cursor)
