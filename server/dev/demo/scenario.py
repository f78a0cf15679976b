"""The types in which the demo history is written."""

from dataclasses import dataclass

from app.catalog.models import ProductLine
from app.orders.models import OrderStatus
from app.redemptions.models import RedemptionKind, RedemptionStatus
from dev.demo.users import GUPTA, DemoUser

# Product line, size, and quantity in kg.
DemoLine = tuple[ProductLine, str, int]


@dataclass(frozen=True)
class DemoSite:
    requester: DemoUser
    project_name: str | None
    address: str
    lat: float
    lng: float


@dataclass(frozen=True)
class DemoPod:
    # None means that the phone had no location.
    distance_m: float | None = 42
    accuracy_m: float | None = 12
    is_mock_location: bool = False
    note: str | None = None
    photo_count: int = 1


@dataclass(frozen=True, eq=False)
class DemoOrder:
    days_ago: float
    site: DemoSite
    lines: list[DemoLine]
    status: OrderStatus = OrderStatus.COMPLETED
    dealer: DemoUser = GUPTA
    # None on a flagged order means that an operator flagged it because no POD came.
    pod: DemoPod | None = DemoPod()
    # Of the decline, cancellation, dispute or operator's flag.
    reason: str | None = None
    note: str | None = None
    lead_days: int = 1


@dataclass(frozen=True, eq=False)
class DemoRedemption:
    days_ago: float
    user: DemoUser
    kind: RedemptionKind
    points: int
    status: RedemptionStatus = RedemptionStatus.PAID
    # For a processing one: the provider never answered. Otherwise an operator claimed it.
    is_unresolved: bool = False
