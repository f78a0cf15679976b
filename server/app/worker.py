"""Production job runner: arq app.worker.WorkerSettings"""

import asyncio
import logging
from contextlib import AsyncExitStack
from dataclasses import replace
from typing import Any

from arq.connections import RedisSettings
from arq.cron import CronJob, cron
from redis import exceptions as redis_errors
from redis.asyncio.retry import Retry
from redis.backoff import ConstantBackoff

import app.models  # noqa: F401
from app.core.database import open_database
from app.core.jobs import JobContext
from app.core.logging import configure_logging
from app.core.settings import ProductionSettings, load_settings
from app.gateways import create_gateways
from app.jobs import JOBS, Job

UNLIMITED_RETRIES = -1

settings = load_settings(ProductionSettings)


async def open_job_context(ctx: dict[str, Any]) -> None:
    configure_logging()
    # arq has its own handler, and at INFO it logs two lines for every run.
    arq_logger = logging.getLogger("arq")
    arq_logger.propagate = False
    arq_logger.setLevel(logging.WARNING)

    ctx["exit_stack"] = AsyncExitStack()
    session_factory = await ctx["exit_stack"].enter_async_context(open_database(settings))
    ctx["job_context"] = JobContext(session_factory, create_gateways(settings))


async def close_job_context(ctx: dict[str, Any]) -> None:
    await ctx["exit_stack"].aclose()


def schedule_job(job: Job) -> CronJob:
    run_lock = asyncio.Lock()

    async def run_unless_running(ctx: dict[str, Any], *_args: Any, **_kwargs: Any) -> None:
        # Overlapping runs of one slow job would fill the worker's slots and starve the others.
        if not run_lock.locked():
            async with run_lock:
                await job.run(ctx["job_context"])

    seconds = set(range(0, 60, job.interval_seconds))
    return cron(run_unless_running, name=job.run.__name__, second=seconds, run_at_startup=True)


class WorkerSettings:
    cron_jobs = tuple(schedule_job(job) for job in JOBS)
    on_startup = open_job_context
    on_shutdown = close_job_context
    redis_settings = replace(
        RedisSettings.from_dsn(str(settings.redis_url)),
        ssl_check_hostname=True,
        # Without these two, the worker exits when Redis restarts.
        retry=Retry(ConstantBackoff(1), UNLIMITED_RETRIES),
        retry_on_error=[redis_errors.ConnectionError, redis_errors.TimeoutError, OSError],
    )
