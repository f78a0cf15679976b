"""The periodic jobs. Their pending work is rows in PostgreSQL, so a missed run loses nothing."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from app.account_deletion.jobs import erase_deleted_accounts
from app.auth.jobs import delete_expired_credentials
from app.deliveries.jobs import delete_unattached_photos
from app.job_processing import JobContext
from app.notifications.jobs import send_due_pushes
from app.orders.jobs import complete_due_orders
from app.redemptions.jobs import pay_due_redemptions


@dataclass(frozen=True)
class Job:
    run: Callable[[JobContext], Awaitable[None]]
    # A divisor of 60, because the worker schedules by the second of the minute.
    interval_seconds: int


JOBS = (
    Job(pay_due_redemptions, interval_seconds=5),
    Job(complete_due_orders, interval_seconds=60),
    Job(send_due_pushes, interval_seconds=2),
    Job(erase_deleted_accounts, interval_seconds=60),
    Job(delete_unattached_photos, interval_seconds=60),
    Job(delete_expired_credentials, interval_seconds=60),
)
