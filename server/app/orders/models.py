from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement
from sqlmodel import (
    ARRAY,
    BigInteger,
    Column,
    Computed,
    Field,
    Index,
    String,
    UniqueConstraint,
    col,
    literal_column,
    text,
)

from app.catalog.models import ProductLine
from app.core.clock import get_current_time
from app.core.models import TableModel, create_enum_type, create_sequence_field


class OrderStatus(StrEnum):
    REQUESTED = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    DISPATCHED = auto()
    DELIVERED = auto()
    FLAGGED = auto()
    COMPLETED = auto()
    CANCELLED = auto()


CLOSED_STATUSES = (OrderStatus.COMPLETED, OrderStatus.DECLINED, OrderStatus.CANCELLED)
ACTIVE_STATUSES = tuple(status for status in OrderStatus if status not in CLOSED_STATUSES)


class OrderAction(StrEnum):
    ACCEPT = auto()
    DECLINE = auto()
    DISPATCH = auto()
    CANCEL = auto()
    SUBMIT_POD = auto()
    CONFIRM = auto()
    DISPUTE = auto()
    # Taken by an operator or the system, never by a party.
    COMPLETE = auto()
    FLAG_MISSING_POD = auto()


class Actor(StrEnum):
    REQUESTER = auto()
    DEALER = auto()
    OPERATOR = auto()
    SYSTEM = auto()


class FlagReason(StrEnum):
    DISTANCE_EXCEEDED = auto()
    LOW_ACCURACY = auto()
    LOCATION_UNAVAILABLE = auto()
    MOCK_LOCATION = auto()
    DISPUTED = auto()
    POD_MISSING = auto()


# A search holds no line break, so it never matches across the two columns.
SEARCH_TEXT_EXPRESSION = "lower(address || chr(10) || coalesce(project_name, ''))"


def create_active_index(party_column: str) -> Index:
    """Keeps the Active tab and the dashboard's counts independent of a party's history."""
    return Index(
        f"ix_orders_{party_column}_active",
        party_column,
        "order_number",
        postgresql_include=["status"],
        postgresql_where=text(
            "status IN ('requested', 'accepted', 'dispatched', 'delivered', 'flagged')"
        ),
    )


class Order(TableModel, table=True):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("order_number"),
        UniqueConstraint("requester_id", "idempotency_key"),
        # The included columns let a search read a party's orders without visiting the table.
        Index(
            None, "requester_id", "order_number", postgresql_include=["dealer_id", "search_text"]
        ),
        Index(
            None, "dealer_id", "order_number", postgresql_include=["requester_id", "search_text"]
        ),
        Index(None, "requester_id", "status", "order_number"),
        Index(None, "requester_id", "project_key", "order_number"),
        Index(None, "dealer_id", "status", "order_number"),
        Index(None, "dealer_id", "dispatched_at"),
        create_active_index("requester_id"),
        create_active_index("dealer_id"),
        Index(
            "ix_orders_awaiting_completion",
            "status",
            "updated_at",
            postgresql_where=text("status IN ('dispatched', 'delivered', 'flagged')"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    order_number: int = create_sequence_field(start=1001)
    requester_id: UUID = Field(foreign_key="users.id")
    dealer_id: UUID = Field(foreign_key="users.id")
    idempotency_key: str
    status: OrderStatus = Field(sa_type=create_enum_type(OrderStatus))
    flag_reasons: list[FlagReason] = Field(
        default_factory=list, sa_type=ARRAY(create_enum_type(FlagReason))
    )
    # address and the site's coordinates are null after erasure.
    address: str | None
    site_lat: float | None
    site_lng: float | None
    pin_code: str
    preferred_date: date
    project_name: str | None
    project_key: str
    search_text: str | None = Field(
        default=None, sa_column=Column(String, Computed(SEARCH_TEXT_EXPRESSION, persisted=True))
    )
    note: str | None
    decline_reason: str | None = None
    vehicle_number: str | None = None
    # Totals of the order's lines, which never change.
    line_count: int
    total_quantity_kg: Decimal = Field(max_digits=9, decimal_places=3)
    dispatched_at: datetime | None = None
    pod_received_at: datetime | None = None
    created_at: datetime = Field(default_factory=get_current_time)
    updated_at: datetime = Field(default_factory=get_current_time)

    def get_party_ids(self) -> dict[Actor, UUID]:
        return {Actor.REQUESTER: self.requester_id, Actor.DEALER: self.dealer_id}


PARTY_ID = {Actor.REQUESTER: col(Order.requester_id), Actor.DEALER: col(Order.dealer_id)}
COUNTERPARTY_ID = {Actor.REQUESTER: col(Order.dealer_id), Actor.DEALER: col(Order.requester_id)}


def has_status(*statuses: OrderStatus) -> ColumnElement[bool]:
    """Use literals: with bound parameters, a prepared plan ignores each status's selectivity."""
    return col(Order.status).in_([literal_column(f"'{status.value}'") for status in statuses])


class OrderLine(TableModel, table=True):
    __tablename__ = "order_lines"

    order_id: UUID = Field(foreign_key="orders.id", primary_key=True)
    line_index: int = Field(primary_key=True)
    product_id: UUID = Field(foreign_key="products.id")
    spec: str
    quantity_kg: Decimal = Field(max_digits=9, decimal_places=3)
    # Copied from the product when the order is requested.
    product_line: ProductLine = Field(sa_type=create_enum_type(ProductLine))
    points_per_tonne: int


class OrderEvent(TableModel, table=True):
    __tablename__ = "order_events"

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    order_id: UUID = Field(foreign_key="orders.id", index=True)
    status: OrderStatus = Field(sa_type=create_enum_type(OrderStatus))
    actor: Actor = Field(sa_type=create_enum_type(Actor))
    # Null for the event that creates the order.
    action: OrderAction | None = Field(default=None, sa_type=create_enum_type(OrderAction))
    reason: str | None = None
    created_at: datetime


class Project(TableModel, table=True):
    """A requester's orders with one `project_key`. The empty key groups those without a project."""

    __tablename__ = "projects"
    __table_args__ = (Index(None, "requester_id", "last_order_number"),)

    requester_id: UUID = Field(foreign_key="users.id", primary_key=True)
    project_key: str = Field(primary_key=True)
    # The spelling of the project's first order.
    name: str | None
    last_order_number: int = Field(sa_type=BigInteger)
