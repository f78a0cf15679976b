from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, WithJsonSchema

from app.catalog.models import ProductLine
from app.core.inputs import (
    Address,
    OptionalName,
    OptionalNote,
    OptionalVehicleNumber,
    PinCode,
    Spec,
)
from app.core.pagination import Page, PageQuery
from app.core.schemas import DecimalNumber, GeoPoint, RequestModel, ResponseModel
from app.orders.models import Actor, FlagReason, OrderAction, OrderStatus
from app.orders.rules import MAX_LINE_COUNT, MAX_QUANTITY_KG
from app.points.models import Tier
from app.users.models import Role

QuantityKg = Annotated[
    Decimal,
    Field(gt=0, le=MAX_QUANTITY_KG, decimal_places=3),
    WithJsonSchema({"type": "number", "exclusiveMinimum": 0, "maximum": MAX_QUANTITY_KG}),
]


class OrderLineCreate(RequestModel):
    product_id: UUID
    spec: Spec
    quantity_kg: QuantityKg


class OrderCreate(RequestModel):
    dealer_id: UUID
    lines: list[OrderLineCreate] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    address: Address
    pin_code: PinCode | None = Field(default=None, description="Defaults to the profile's.")
    site_pin: GeoPoint
    preferred_date: date
    project_name: OptionalName = None
    note: OptionalNote = None


class OrderReason(RequestModel):
    reason: OptionalNote = None


class OrderDispatch(RequestModel):
    vehicle_number: OptionalVehicleNumber = None


class OrderQuery(PageQuery):
    status: list[OrderStatus] = Field(default=[], max_length=len(OrderStatus))
    project_name: OptionalName = None
    without_project: bool = False
    dispatched_today: bool = False
    search: OptionalName = None


class OrderLinePublic(ResponseModel):
    product_id: UUID
    product_line: ProductLine
    spec: str
    quantity_kg: DecimalNumber
    points_per_tonne: int


class OrderParty(ResponseModel):
    id: UUID
    role: Role
    display_name: str | None = Field(description="Null for a deleted user.")


class OrderSummary(ResponseModel):
    id: UUID
    order_number: int
    status: OrderStatus
    requester_id: UUID
    dealer_id: UUID
    lines: list[OrderLinePublic]
    address: str | None
    pin_code: str
    site_pin: GeoPoint | None
    preferred_date: date
    project_name: str | None
    note: str | None
    counterparty: OrderParty
    allowed_actions: list[OrderAction]
    created_at: datetime
    updated_at: datetime


class OrderPage(Page[OrderSummary]):
    pass


class OrderEventPublic(ResponseModel):
    status: OrderStatus
    actor: Actor
    reason: str | None
    created_at: datetime


class PodPublic(ResponseModel):
    photo_keys: list[str]
    photo_urls: list[str]
    captured_pin: GeoPoint | None
    accuracy_m: float | None
    distance_m: float | None
    is_mock_location: bool
    note: str | None
    captured_at: datetime
    received_at: datetime


class LinePoints(ResponseModel):
    product_line: ProductLine
    quantity_kg: DecimalNumber
    points_per_tonne: int
    points: int


class OrderPoints(ResponseModel):
    """The reader's estimate at their current tier until completion, then what was awarded."""

    lines: list[LinePoints]
    base_points: int
    tier: Tier
    multiplier: DecimalNumber
    total_points: int
    is_awarded: bool


class OrderDetail(OrderSummary):
    decline_reason: str | None
    vehicle_number: str | None
    counterparty_phone: str | None
    flag_reasons: list[FlagReason]
    auto_complete_at: datetime | None
    events: list[OrderEventPublic]
    pod: PodPublic | None
    points: OrderPoints
