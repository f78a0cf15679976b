import math
from dataclasses import dataclass

from app.core.schemas import GeoPoint
from app.orders.models import FlagReason

EARTH_RADIUS_M = 6_371_008.8
MAX_DISTANCE_M = 300
MAX_ACCURACY_M = 100


@dataclass(frozen=True)
class Verdict:
    distance_m: float | None
    flag_reasons: list[FlagReason]


def calculate_distance_m(start: GeoPoint, end: GeoPoint) -> float:
    start_lat, end_lat = math.radians(start.lat), math.radians(end.lat)
    lng_difference = math.radians(end.lng - start.lng)
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat) * math.cos(end_lat) * math.sin(lng_difference / 2) ** 2
    )
    # Rounding can push the haversine of antipodal points above 1, outside the domain of asin.
    return 2 * EARTH_RADIUS_M * math.asin(math.sqrt(min(haversine, 1)))


def find_exceeded_limits(distance_m: float, accuracy_m: float | None) -> list[FlagReason]:
    flag_reasons = []
    if distance_m > MAX_DISTANCE_M:
        flag_reasons.append(FlagReason.DISTANCE_EXCEEDED)
    if accuracy_m is None or accuracy_m > MAX_ACCURACY_M:
        flag_reasons.append(FlagReason.LOW_ACCURACY)
    return flag_reasons


def verify_location(
    site_pin: GeoPoint,
    captured_pin: GeoPoint | None,
    accuracy_m: float | None,
    *,
    is_mock_location: bool,
) -> Verdict:
    if captured_pin is None:
        return Verdict(None, [FlagReason.LOCATION_UNAVAILABLE])
    distance_m = calculate_distance_m(site_pin, captured_pin)
    if is_mock_location:
        return Verdict(distance_m, [FlagReason.MOCK_LOCATION])
    return Verdict(distance_m, find_exceeded_limits(distance_m, accuracy_m))
