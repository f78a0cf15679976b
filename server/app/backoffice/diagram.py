"""Geometry of the distance diagram, which is drawn to scale with north at the top."""

import math
from dataclasses import dataclass

from app.core.schemas import GeoPoint
from app.deliveries.verification import MAX_DISTANCE_M, calculate_distance_m

# In SVG units. The origin is the diagram's centre.
DRAWING_DIAMETER = 216
COMPASS_POINTS = (
    "north",
    "north-east",
    "east",
    "south-east",
    "south",
    "south-west",
    "west",
    "north-west",
)


@dataclass(frozen=True)
class Circle:
    x: float
    y: float
    radius: float


@dataclass(frozen=True)
class DistanceDiagram:
    # The site pin with the distance limit, and the captured pin with its accuracy.
    site: Circle
    capture: Circle
    direction: str


def calculate_bearing(start: GeoPoint, end: GeoPoint) -> float:
    """Return the direction between two nearby points in radians, clockwise from north."""
    east_offset = (end.lng - start.lng) * math.cos(math.radians(start.lat))
    return math.atan2(east_offset, end.lat - start.lat)


def build_diagram(site_pin: GeoPoint, captured_pin: GeoPoint, accuracy_m: float) -> DistanceDiagram:
    distance_m = calculate_distance_m(site_pin, captured_pin)
    bearing = calculate_bearing(site_pin, captured_pin)
    # The extent of both circles along the axis that runs from the site through the captured pin.
    start_m = min(-MAX_DISTANCE_M, distance_m - accuracy_m)
    end_m = max(MAX_DISTANCE_M, distance_m + accuracy_m)
    scale = DRAWING_DIAMETER / (end_m - start_m)

    def build_circle(position_m: float, radius_m: float) -> Circle:
        offset = (position_m - (start_m + end_m) / 2) * scale
        return Circle(
            x=round(offset * math.sin(bearing), 1),
            y=round(-offset * math.cos(bearing), 1),
            radius=round(radius_m * scale, 1),
        )

    compass_index = round(bearing / math.tau * len(COMPASS_POINTS)) % len(COMPASS_POINTS)
    return DistanceDiagram(
        site=build_circle(0, MAX_DISTANCE_M),
        capture=build_circle(distance_m, accuracy_m),
        direction=COMPASS_POINTS[compass_index],
    )
