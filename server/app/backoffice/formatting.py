"""Template filters: Indian digit grouping, and times in the programme's time zone."""

from datetime import date, datetime, timedelta
from decimal import Decimal

from babel import dates, numbers

from app.core.clock import PROGRAM_TIME_ZONE, get_current_time
from app.points.rules import KG_PER_TONNE

LOCALE = "en_IN"
METRES_PER_KILOMETRE = 1000
# Half the equator. Only a phone's reported accuracy, which has no upper limit, can exceed it.
MAX_DISPLAYED_DISTANCE_M = 20_040_000
DURATION_UNITS = {
    "day": timedelta(days=1),
    "hour": timedelta(hours=1),
    "minute": timedelta(minutes=1),
}


def format_number(value: float | Decimal) -> str:
    return numbers.format_decimal(value, locale=LOCALE)


def format_signed_number(value: int) -> str:
    return ("\N{MINUS SIGN}" if value < 0 else "+") + format_number(abs(value))


def format_count(count: int, noun: str) -> str:
    return f"{format_number(count)} {noun}{'' if count == 1 else 's'}"


def format_rupees(rupees: Decimal) -> str:
    return numbers.format_currency(rupees, "INR", locale=LOCALE).removesuffix(".00")


def format_weight(quantity_kg: Decimal) -> str:
    """Use tonnes where three decimal places hold the exact quantity."""
    if quantity_kg >= KG_PER_TONNE and quantity_kg % 1 == 0:
        return f"{format_number(quantity_kg / KG_PER_TONNE)}\N{NO-BREAK SPACE}t"
    return f"{format_number(quantity_kg)}\N{NO-BREAK SPACE}kg"


def format_distance(distance_m: float, limit_m: int) -> str:
    """A distance beyond `limit_m` never rounds down to it: 300.2 m reads "301 m"."""
    rounded_m = round(min(distance_m, MAX_DISPLAYED_DISTANCE_M))
    if distance_m > limit_m and rounded_m == limit_m:
        rounded_m += 1
    if rounded_m < METRES_PER_KILOMETRE:
        return f"{rounded_m}\N{NO-BREAK SPACE}m"
    return f"{format_number(round(rounded_m / METRES_PER_KILOMETRE, 1))}\N{NO-BREAK SPACE}km"


def format_phone(phone: str) -> str:
    return f"{phone[:3]} {phone[3:8]} {phone[8:]}"


def format_date(value: date) -> str:
    if isinstance(value, datetime):
        value = value.astimezone(PROGRAM_TIME_ZONE)
    return dates.format_date(value, "d MMM y", LOCALE)


def format_time(value: datetime) -> str:
    time_of_day = dates.format_datetime(value, "h:mm a", PROGRAM_TIME_ZONE, LOCALE).lower()
    return f"{format_date(value)}, {time_of_day} IST"


def format_duration(duration: timedelta) -> str:
    """Round down to days at most; Babel's format_timedelta would show 10 days as "1 week"."""
    for noun, unit in DURATION_UNITS.items():
        if duration >= unit:
            return format_count(duration // unit, noun)
    return "under a minute"


def format_age(value: datetime) -> str:
    return f"{format_duration(get_current_time() - value)} ago"


FILTERS = {
    "age": format_age,
    "count_of": format_count,
    "date": format_date,
    "distance": format_distance,
    "duration": format_duration,
    "number": format_number,
    "phone": format_phone,
    "rupees": format_rupees,
    "signed": format_signed_number,
    "time": format_time,
    "weight": format_weight,
}
