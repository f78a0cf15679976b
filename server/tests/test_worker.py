import asyncio
import runpy

from app.jobs import Job


async def test_run_is_skipped_while_the_previous_run_continues(production_environment):
    started_contexts = []

    async def run_slow_job(context):
        started_contexts.append(context)
        await asyncio.sleep(0)

    schedule_job = runpy.run_module("app.worker")["schedule_job"]
    cron_job = schedule_job(Job(run_slow_job, interval_seconds=5))

    await asyncio.gather(
        *(cron_job.coroutine({"job_context": name}) for name in ("first", "second"))
    )

    assert started_contexts == ["first"]
