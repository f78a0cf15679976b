"""Every timestamp comes from here, not from SQL now(), so that one clock governs all rules."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

PROGRAM_TIME_ZONE = ZoneInfo("Asia/Kolkata")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_current_date() -> date:
    return datetime.now(PROGRAM_TIME_ZONE).date()


def get_start_of_today() -> datetime:
    return datetime.combine(get_current_date(), time.min, PROGRAM_TIME_ZONE)
