"""Production job runner: arq app.worker.WorkerSettings"""

import asyncio
import logging
from contextlib import AsyncExitStack
from dataclasses import replace
from typing import Any
from urllib.parse import unquote

from arq.connections import RedisSettings
from arq.cron import CronJob, cron
from pydantic import RedisDsn
from redis import exceptions as redis_errors
from redis.asyncio.retry import Retry
from redis.backoff import ConstantBackoff

from app.core.database import open_database
from app.core.logging import configure_logging
from app.core.settings import ProductionSettings, load_settings
from app.gateways import create_gateways
from app.job_processing import JobContext
from app.jobs import JOBS, Job

UNLIMITED_RETRIES = -1
# A later run takes new rows while an earlier one waits for a hanging provider call. The limit
# keeps one slow job from filling the worker's slots.
MAX_RUNS_PER_JOB = 3
# With arq's default, `arq --check` would pass for an hour after the worker died.
HEALTH_CHECK_INTERVAL_SECONDS = 30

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
    semaphore = asyncio.Semaphore(MAX_RUNS_PER_JOB)

    async def run_within_limit(ctx: dict[str, Any], *_args: Any, **_kwargs: Any) -> None:
        if not semaphore.locked():
            async with semaphore:
                await job.run(ctx["job_context"])

    seconds = set(range(0, 60, job.interval_seconds))
    return cron(run_within_limit, name=job.run.__name__, second=seconds, run_at_startup=True)


def create_redis_settings(url: RedisDsn) -> RedisSettings:
    return replace(
        RedisSettings.from_dsn(str(url)),
        # from_dsn leaves the credentials percent-encoded.
        username=url.username and unquote(url.username),
        password=url.password and unquote(url.password),
        ssl_check_hostname=True,
        # Without these two, the worker exits when Redis restarts.
        retry=Retry(ConstantBackoff(1), UNLIMITED_RETRIES),
        retry_on_error=[redis_errors.ConnectionError, redis_errors.TimeoutError, OSError],
    )


class WorkerSettings:
    cron_jobs = tuple(schedule_job(job) for job in JOBS)
    max_jobs = len(JOBS) * MAX_RUNS_PER_JOB
    health_check_interval = HEALTH_CHECK_INTERVAL_SECONDS
    on_startup = open_job_context
    on_shutdown = close_job_context
    redis_settings = create_redis_settings(settings.redis_url)
