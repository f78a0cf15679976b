from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time, get_start_of_today
from app.core.settings import Settings
from app.gateways.media import MediaStore
from app.users.schemas import UserProfile
from dev.demo.users import DemoUser

WORKDAY_START = timedelta(hours=9, minutes=40)


@dataclass(frozen=True)
class Step:
    """A service call, and the time that the clock shows while it runs."""

    time: datetime
    run: Callable[[AsyncSession], Awaitable[None]]


@dataclass(frozen=True)
class DemoContext:
    settings: Settings
    media: MediaStore
    profiles: dict[DemoUser, UserProfile] = field(default_factory=dict)


def calculate_start_time(days_ago: float) -> datetime:
    """Recent events count back from now; older ones start in working hours."""
    origin = get_current_time() if days_ago < 2 else get_start_of_today() + WORKDAY_START
    return origin - timedelta(days=days_ago)
