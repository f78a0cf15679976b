import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.core.schemas import GeoPoint
from app.deliveries.verification import calculate_distance_m, find_exceeded_limits, verify_location
from tests.support.cases import parametrize_shared_cases

POINTS = st.builds(GeoPoint, lat=st.floats(-90, 90), lng=st.floats(-180, 180))


@parametrize_shared_cases("verification")
def test_verdict_matches_the_shared_table(case):
    verdict = verify_location(
        GeoPoint(**case["sitePin"]),
        case["capturedPin"] and GeoPoint(**case["capturedPin"]),
        case["accuracyM"],
        is_mock_location=case["isMockLocation"],
    )

    assert verdict.distance_m == pytest.approx(case["expectedDistanceM"], abs=0.01)
    assert verdict.flag_reasons == case["expectedFlagReasons"]


@parametrize_shared_cases("verificationLimits")
def test_limits_are_inclusive(case):
    assert find_exceeded_limits(case["distanceM"], case["accuracyM"]) == case["expectedFlagReasons"]


@given(POINTS, POINTS)
def test_distance_is_symmetric(start, end):
    assert calculate_distance_m(start, end) == pytest.approx(calculate_distance_m(end, start))


@given(POINTS, POINTS, POINTS)
def test_distance_satisfies_the_triangle_inequality(start, middle, end):
    indirect_m = calculate_distance_m(start, middle) + calculate_distance_m(middle, end)

    assert calculate_distance_m(start, end) <= indirect_m + 1


@given(lat=st.floats(-90, 90), lng=st.floats(0, 180))
def test_antipode_is_half_a_circumference_away(lat, lng):
    distance_m = calculate_distance_m(GeoPoint(lat=lat, lng=lng), GeoPoint(lat=-lat, lng=lng - 180))

    assert distance_m == pytest.approx(20_015_114, abs=1)
