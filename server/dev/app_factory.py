import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.app_factory import create_app
from app.core.logging import configure_logging
from app.core.tasks import run_in_background
from app.job_processing import JobContext
from app.jobs import JOBS
from dev.gateways import create_stand_in_gateways
from dev.router import router as dev_router
from dev.settings import DevSettings

logger = logging.getLogger(__name__)

JOB_INTERVAL_SECONDS = 1


async def run_jobs_forever(context: JobContext) -> None:
    while True:
        await asyncio.sleep(JOB_INTERVAL_SECONDS)
        try:
            for job in JOBS:
                await job.run(context)
        except Exception:
            logger.exception("Job run failed")


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    context = JobContext(app.state.session_factory, app.state.gateways)
    async with run_in_background(run_jobs_forever(context)):
        yield


def create_dev_app() -> FastAPI:
    configure_logging()
    logging.getLogger("dev").setLevel(logging.INFO)
    settings = DevSettings()
    app = create_app(settings, create_stand_in_gateways(settings.get_media_directory()))
    app.include_router(dev_router)
    # FastAPI runs a router's lifespan inside the app's own.
    app.include_router(APIRouter(lifespan=lifespan))
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
