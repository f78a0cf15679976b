from dataclasses import asdict

from fastapi import APIRouter

from app.core import inputs
from app.core.dependencies import SettingsDep
from app.deliveries import verification
from app.orders import rules as order_rules
from app.points.rules import TIER_RULES
from app.program_rules.schemas import (
    OrderRules,
    ProgramRules,
    RedemptionRules,
    TextLimits,
    TierRulePublic,
    VerificationRules,
)
from app.redemptions import rules as redemption_rules
from app.redemptions.models import RedemptionKind

router = APIRouter(tags=["catalog"])


@router.get("/program-rules")
async def get_program_rules(settings: SettingsDep) -> ProgramRules:
    """The limits that the app explains and checks offline. Needs no token."""
    return ProgramRules(
        tiers=[TierRulePublic(**asdict(rule)) for rule in TIER_RULES],
        rupees_per_point=redemption_rules.RUPEES_PER_POINT,
        helpline_phone=settings.helpline_phone,
        verification=VerificationRules(
            max_distance_m=verification.MAX_DISTANCE_M, max_accuracy_m=verification.MAX_ACCURACY_M
        ),
        orders=OrderRules(
            max_line_count=order_rules.MAX_LINE_COUNT,
            max_quantity_kg=order_rules.MAX_QUANTITY_KG,
            max_preferred_date_days=order_rules.MAX_PREFERRED_DATE_DAYS,
            auto_complete_hours=order_rules.AUTO_COMPLETE_HOURS,
        ),
        text_limits=TextLimits(
            name=inputs.MAX_NAME_LENGTH,
            spec=inputs.MAX_SPEC_LENGTH,
            address=inputs.MAX_ADDRESS_LENGTH,
            note=inputs.MAX_NOTE_LENGTH,
            vehicle_number=inputs.MAX_VEHICLE_NUMBER_LENGTH,
        ),
        redemption=RedemptionRules(
            kinds=list(RedemptionKind),
            min_points=redemption_rules.MIN_POINTS,
            daily_limit=redemption_rules.DAILY_LIMIT,
            preset_points=list(redemption_rules.PRESET_POINTS),
            mobile_operators=settings.mobile_operators,
            voucher_brands=settings.voucher_brands,
        ),
    )
