import math
from dataclasses import dataclass
from decimal import Decimal

from app.points.models import Tier

KG_PER_TONNE = 1000


@dataclass(frozen=True)
class TierRule:
    tier: Tier
    min_lifetime_points: int
    multiplier: Decimal

    def apply_multiplier(self, base_points: int) -> int:
        return math.floor(base_points * self.multiplier)


TIER_RULES = (
    TierRule(Tier.BRONZE, 0, Decimal("1.0")),
    TierRule(Tier.SILVER, 5_000, Decimal("1.1")),
    TierRule(Tier.GOLD, 20_000, Decimal("1.25")),
    TierRule(Tier.PLATINUM, 50_000, Decimal("1.5")),
)


def get_tier_rule(lifetime_points: int) -> TierRule:
    return [rule for rule in TIER_RULES if rule.min_lifetime_points <= lifetime_points][-1]


def calculate_line_points(quantity_kg: Decimal, points_per_tonne: int) -> int:
    return math.floor(quantity_kg * points_per_tonne / KG_PER_TONNE)
