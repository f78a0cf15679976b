from datetime import datetime
from uuid import UUID

from app.catalog.models import ProductLine
from app.core.pagination import Page
from app.core.schemas import DecimalNumber, ResponseModel
from app.points.models import Tier, TransactionType
from app.redemptions.models import RedemptionKind


class WalletPublic(ResponseModel):
    balance: int
    lifetime_points: int
    tier: Tier


class TransactionOrder(ResponseModel):
    order_number: int
    product_line: ProductLine
    line_count: int
    total_quantity_kg: DecimalNumber


class TransactionRedemption(ResponseModel):
    kind: RedemptionKind
    rupees: DecimalNumber


class TransactionPublic(ResponseModel):
    id: UUID
    type: TransactionType
    points: int
    created_at: datetime
    order_id: UUID | None
    redemption_id: UUID | None
    reason: str | None
    order: TransactionOrder | None
    redemption: TransactionRedemption | None


class TransactionPage(Page[TransactionPublic]):
    pass
