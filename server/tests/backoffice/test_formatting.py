from datetime import datetime, timedelta
from decimal import Decimal

import pytest

from app.backoffice import formatting


@pytest.mark.parametrize(("rupees", "expected"), [("250000.00", "₹2,50,000"), ("12.5", "₹12.50")])
def test_rupees_use_indian_grouping(rupees, expected):
    assert formatting.format_rupees(Decimal(rupees)) == expected


@pytest.mark.parametrize(
    ("quantity_kg", "expected"),
    [("850.000", "850 kg"), ("2300.000", "2.3 t"), ("1000.5", "1,000.5 kg")],
)
def test_weight_is_exact(quantity_kg, expected):
    assert formatting.format_weight(Decimal(quantity_kg)).split() == expected.split()


@pytest.mark.parametrize(
    ("distance_m", "expected"), [(300, "300 m"), (300.2, "301 m"), (2440, "2.4 km")]
)
def test_distance_agrees_with_the_verdict(distance_m, expected):
    assert formatting.format_distance(distance_m, 300).split() == expected.split()


def test_date_changes_at_midnight_ist():
    assert formatting.format_date(datetime.fromisoformat("2027-08-17T18:30:00Z")) == "18 Aug 2027"


@pytest.mark.parametrize(
    ("seconds", "expected"), [(59, "under a minute"), (3600, "1 hour"), (900_000, "10 days")]
)
def test_duration_rounds_down(seconds, expected):
    assert formatting.format_duration(timedelta(seconds=seconds)) == expected
