from datetime import date
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import bindparam, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.catalog.service import list_products
from app.core.clock import get_current_date
from app.core.database import RowDict, execute_statement
from app.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError
from app.orders.models import Actor, Order, OrderLine, OrderStatus, Project
from app.orders.rules import MAX_PREFERRED_DATE_DAYS, compute_project_key
from app.orders.schemas import OrderCreate, OrderLineCreate
from app.orders.service import record_event
from app.users.dealers import is_dealer_available
from app.users.models import User
from app.users.schemas import UserProfile

SELECT_ORDER_ID_BY_KEY = select(Order.id).where(
    col(Order.requester_id) == bindparam("requester_id"),
    col(Order.idempotency_key) == bindparam("idempotency_key"),
)
# FOR SHARE makes a concurrent account deletion wait for the new order, and then cancel it.
LOCK_PARTIES = (
    select(User)
    .where(col(User.id).in_([bindparam("requester_id"), bindparam("dealer_id")]))
    .order_by(col(User.id))
    .with_for_update(read=True)
)
INSERT_ORDER = (
    insert(Order)
    .on_conflict_do_nothing(index_elements=["requester_id", "idempotency_key"])
    .returning(Order)
    # Binds the parameters as they are; the default treats them as a bulk insert, which is slower.
    .execution_options(dml_strategy="orm")
)
INSERT_LINES = insert(OrderLine)
UPSERT_PROJECT = insert(Project).on_conflict_do_update(
    index_elements=["requester_id", "project_key"],
    set_={"last_order_number": insert(Project).excluded.last_order_number},
)


def validate_preferred_date(preferred_date: date) -> None:
    days_ahead = (preferred_date - get_current_date()).days
    if days_ahead < 0:
        raise InvalidFieldError(
            "preferredDate", FieldErrorCode.DATE_IN_PAST, "must be today or later in Asia/Kolkata"
        )
    if days_ahead > MAX_PREFERRED_DATE_DAYS:
        raise InvalidFieldError(
            "preferredDate",
            FieldErrorCode.DATE_TOO_FAR,
            f"must be within {MAX_PREFERRED_DATE_DAYS} days",
            MAX_PREFERRED_DATE_DAYS,
        )


async def lock_parties(
    session: AsyncSession, requester_id: UUID, dealer_id: UUID, site_pin_code: str
) -> None:
    params = {"requester_id": requester_id, "dealer_id": dealer_id}
    users = {user.id: user for user in await session.exec(LOCK_PARTIES, params=params)}
    if users[requester_id].deleted_at is not None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The account is deleted")
    if dealer_id not in users or not is_dealer_available(users[dealer_id], site_pin_code):
        raise InvalidFieldError(
            "dealerId",
            FieldErrorCode.DEALER_UNAVAILABLE,
            f"must be a dealer listed for pinCode {site_pin_code}",
        )


async def build_line_rows(session: AsyncSession, lines: list[OrderLineCreate]) -> list[RowDict]:
    products = {product.id: product for product in await list_products(session) if product.active}
    rows = []
    for index, line in enumerate(lines):
        product = products.get(line.product_id)
        if product is None:
            raise InvalidFieldError(
                f"lines.{index}.productId",
                FieldErrorCode.PRODUCT_UNAVAILABLE,
                "must be an active product",
            )
        rows.append(
            {
                **line.model_dump(),
                "line_index": index,
                "product_line": product.line,
                "points_per_tonne": product.points_per_tonne,
            }
        )
    return rows


async def upsert_project(session: AsyncSession, order: Order) -> None:
    project = {
        "requester_id": order.requester_id,
        "project_key": order.project_key,
        "name": order.project_name,
        "last_order_number": order.order_number,
    }
    await execute_statement(session, UPSERT_PROJECT, project)


async def create_order(
    session: AsyncSession, requester: UserProfile, request: OrderCreate, idempotency_key: str
) -> UUID:
    """Store the order, unless `idempotency_key` already names one; return its ID."""
    key = {"requester_id": requester.id, "idempotency_key": idempotency_key}
    if order_id := await session.scalar(SELECT_ORDER_ID_BY_KEY, key):
        return order_id

    pin_code = request.pin_code or requester.pin_code
    validate_preferred_date(request.preferred_date)
    await lock_parties(session, requester.id, request.dealer_id, pin_code)
    line_rows = await build_line_rows(session, request.lines)

    order_row = {
        **key,
        **request.model_dump(exclude={"lines", "site_pin"}),
        "status": OrderStatus.REQUESTED,
        "pin_code": pin_code,
        "site_lat": request.site_pin.lat,
        "site_lng": request.site_pin.lng,
        "project_key": compute_project_key(request.project_name),
        "line_count": len(request.lines),
        "total_quantity_kg": sum(line.quantity_kg for line in request.lines),
    }
    order = await session.scalar(INSERT_ORDER, order_row)
    if order is None:
        # A concurrent request with the same key committed first.
        return (await session.exec(SELECT_ORDER_ID_BY_KEY, params=key)).one()

    line_rows = [{**row, "order_id": order.id} for row in line_rows]
    await execute_statement(session, INSERT_LINES, line_rows)
    await upsert_project(session, order)
    await record_event(session, order, Actor.REQUESTER)
    return order.id
