from app.core.schemas import DecimalNumber, ResponseModel
from app.points.models import Tier
from app.redemptions.models import RedemptionKind


class TierRulePublic(ResponseModel):
    tier: Tier
    min_lifetime_points: int
    multiplier: DecimalNumber


class VerificationRules(ResponseModel):
    max_distance_m: int
    max_accuracy_m: int


class OrderRules(ResponseModel):
    max_line_count: int
    max_quantity_kg: int
    max_preferred_date_days: int
    auto_complete_hours: int


class TextLimits(ResponseModel):
    name: int
    spec: int
    address: int
    note: int
    vehicle_number: int


class RedemptionRules(ResponseModel):
    kinds: list[RedemptionKind]
    min_points: int
    daily_limit: int
    preset_points: list[int]
    mobile_operators: list[str]
    voucher_brands: list[str]


class ProgramRules(ResponseModel):
    tiers: list[TierRulePublic]
    rupees_per_point: DecimalNumber
    helpline_phone: str
    verification: VerificationRules
    orders: OrderRules
    text_limits: TextLimits
    redemption: RedemptionRules
