from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.points.rules import TIER_RULES, calculate_line_points, get_tier_rule
from tests.support.cases import parametrize_shared_cases


@parametrize_shared_cases("points")
def test_order_points_match_the_shared_table(case):
    [rule] = [rule for rule in TIER_RULES if rule.tier == case["tier"]]

    base_points = sum(
        calculate_line_points(Decimal(str(line["quantityKg"])), line["pointsPerTonne"])
        for line in case["lines"]
    )

    assert rule.apply_multiplier(base_points) == case["expectedPoints"]


@given(grams=st.integers(1, 100_000_000), rate=st.integers(0, 10_000))
def test_line_points_equal_integer_arithmetic(grams, rate):
    assert calculate_line_points(Decimal(grams) / 1000, rate) == grams * rate // 1_000_000


@given(base_points=st.integers(0, 10_000_000))
def test_silver_multiplier_equals_integer_arithmetic(base_points):
    assert get_tier_rule(5_000).apply_multiplier(base_points) == base_points * 11 // 10


@pytest.mark.parametrize(
    ("lifetime_points", "expected_tier"),
    [
        (0, "bronze"),
        (4_999, "bronze"),
        (5_000, "silver"),
        (19_999, "silver"),
        (20_000, "gold"),
        (49_999, "gold"),
        (50_000, "platinum"),
    ],
)
def test_tier_follows_lifetime_points(lifetime_points, expected_tier):
    assert get_tier_rule(lifetime_points).tier == expected_tier
