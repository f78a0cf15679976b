from typing import Annotated, Literal

from pydantic import Field

from app.catalog.models import ProductLine
from app.core.inputs import OptionalName
from app.core.pagination import Page
from app.core.schemas import DecimalNumber, RequestModel, ResponseModel
from app.orders.schemas import OrderSummary
from app.points.schemas import TransactionPublic, WalletPublic
from app.users.models import Role


class StatusCounts(ResponseModel):
    requested: int
    accepted: int
    dispatched: int
    delivered: int
    flagged: int


class ProjectQuery(RequestModel):
    project_name: OptionalName = None


class ProjectSummary(ResponseModel):
    name: str | None = Field(description="Null for the group of orders without a project.")
    order_count: int
    total_quantity_kg: DecimalNumber = Field(description="Without declined and cancelled orders.")
    points: int
    status_counts: StatusCounts


class ProjectPage(Page[ProjectSummary]):
    pass


class LineTotal(ResponseModel):
    product_line: ProductLine
    quantity_kg: DecimalNumber


class ProjectDetail(ProjectSummary):
    line_totals: list[LineTotal]


class DashboardBase(ResponseModel):
    wallet: WalletPublic
    unread_notification_count: int
    has_orders: bool
    status_counts: StatusCounts


class RequesterDashboard(DashboardBase):
    awaiting_confirmation: list[OrderSummary]
    recent_transactions: list[TransactionPublic]


class MistriDashboard(RequesterDashboard):
    role: Literal[Role.MISTRI]


class ArchitectDashboard(RequesterDashboard):
    role: Literal[Role.ARCHITECT]
    projects: list[ProjectSummary]
    project_count: int = Field(description="The number of items that GET /projects lists.")


class DealerDashboard(DashboardBase):
    role: Literal[Role.DEALER]
    dispatched_today_count: int
    awaiting_proof: list[OrderSummary]
    to_dispatch: list[OrderSummary]


Dashboard = Annotated[
    MistriDashboard | ArchitectDashboard | DealerDashboard, Field(discriminator="role")
]
