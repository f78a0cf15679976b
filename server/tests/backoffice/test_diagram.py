import pytest

from app.backoffice.diagram import Circle, build_diagram
from app.core.schemas import GeoPoint
from tests.support.orders import PIN_AT_800_M, SITE_PIN

SITE = GeoPoint(**SITE_PIN)


def test_both_circles_fit_at_one_scale():
    diagram = build_diagram(SITE, GeoPoint(**PIN_AT_800_M), accuracy_m=100)

    assert (diagram.site, diagram.capture) == (Circle(0, 54, 54), Circle(0, -90, 18))


@pytest.mark.parametrize(
    ("lat_offset", "lng_offset", "expected"),
    [(0.01, 0, "north"), (0, 0.01, "east"), (-0.01, 0, "south"), (-0.01, -0.01, "south-west")],
)
def test_direction_is_the_nearest_compass_point(lat_offset, lng_offset, expected):
    captured_pin = GeoPoint(lat=SITE.lat + lat_offset, lng=SITE.lng + lng_offset)

    assert build_diagram(SITE, captured_pin, accuracy_m=0).direction == expected
