import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from app.account_deletion.router import router as account_deletion_router
from app.auth.router import router as auth_router
from app.backoffice.app_factory import mount_back_office
from app.catalog.router import router as catalog_router
from app.core.database import open_database
from app.core.error_handlers import register_error_handlers
from app.core.errors import ErrorResponse
from app.core.health import router as health_router
from app.core.settings import Settings
from app.core.tasks import run_in_background
from app.dashboards.router import router as dashboards_router
from app.deliveries.router import router as deliveries_router
from app.gateways import Gateways
from app.live_updates.listener import UpdateListener
from app.live_updates.router import router as live_updates_router
from app.notifications.router import router as notifications_router
from app.orders.router import router as orders_router
from app.points.router import router as points_router
from app.program_rules.router import router as program_rules_router
from app.redemptions.router import router as redemptions_router
from app.users.router import router as users_router

MAX_JSON_BODY_BYTES = 64 * 1024

API_ROUTERS = (
    auth_router,
    users_router,
    account_deletion_router,
    catalog_router,
    program_rules_router,
    dashboards_router,
    orders_router,
    deliveries_router,
    points_router,
    redemptions_router,
    notifications_router,
    live_updates_router,
    health_router,
)


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    # Otherwise each full garbage collection stops all requests to scan the imported modules.
    gc.freeze()
    async with open_database(app.state.settings) as session_factory:
        app.state.session_factory = session_factory
        app.state.update_listener = UpdateListener(app.state.settings)
        async with run_in_background(app.state.update_listener.listen_forever()):
            yield


def create_unconfigured_app() -> FastAPI:
    """The routes without settings or gateways, which is enough for the OpenAPI document."""
    app = FastAPI(
        title="Sariya Saathi API",
        version="1.0.0",
        lifespan=lifespan,
        # Also disables /docs and /redoc, which load scripts from another host.
        openapi_url=None,
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    register_error_handlers(app)
    for router in API_ROUTERS:
        app.include_router(
            router,
            max_body_size=MAX_JSON_BODY_BYTES,
            responses={
                413: {"description": "Body too large", "content": {"text/plain": {}}},
                "4XX": {"model": ErrorResponse},
                "5XX": {"model": ErrorResponse},
            },
        )
    return app


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    app = create_unconfigured_app()
    app.state.settings = settings
    app.state.gateways = gateways
    mount_back_office(app, settings)
    return app
