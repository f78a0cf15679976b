import asyncio
import runpy

import pytest

from app.jobs import Job

pytestmark = pytest.mark.usefixtures("production_environment")


async def test_fourth_overlapping_run_is_skipped():
    started_indexes = []

    async def run_slow_job(run_index):
        started_indexes.append(run_index)
        await asyncio.sleep(0)

    schedule_job = runpy.run_module("app.worker")["schedule_job"]
    cron_job = schedule_job(Job(run_slow_job, interval_seconds=5))

    await asyncio.gather(*(cron_job.coroutine({"job_context": index}) for index in range(4)))

    assert started_indexes == [0, 1, 2]


@pytest.mark.parametrize("encoded_password", ["a%2Fb%3D", "a%2Fb="])
def test_redis_password_is_decoded(monkeypatch, encoded_password):
    monkeypatch.setenv("REDIS_URL", f"redis://:{encoded_password}@127.0.0.1")

    assert runpy.run_module("app.worker")["WorkerSettings"].redis_settings.password == "a/b="


def test_weak_secret_is_refused(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "secret")

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        runpy.run_module("app.worker")
