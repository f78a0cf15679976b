from contextlib import AsyncExitStack
from datetime import datetime
from itertools import count

import hypothesis
import pytest
import time_machine
from sqlmodel import insert, select

from app.app_factory import create_app
from app.catalog.models import Product
from app.job_processing import JobContext
from app.models import metadata
from dev.database import connect_to_server
from dev.gateways import create_stand_in_gateways
from dev.settings import DevSettings
from tests.support.client import ApiClient, register_user
from tests.support.database import create_test_database
from tests.support.orders import create_order_in_status
from tests.support.races import fill_connection_pool
from tests.support.settings import PRODUCTION_SETTINGS

# 11:30 in Asia/Kolkata.
START_TIME = datetime.fromisoformat("2027-08-17T06:00:00Z")

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


def pytest_sessionstart():
    """Exit with one line if DATABASE_URL is unreachable, before the worker processes start."""
    try:
        with connect_to_server(DevSettings()):
            pass
    except SystemExit as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
def settings():
    with create_test_database("api") as database_settings:
        yield database_settings


@pytest.fixture
def production_environment(monkeypatch):
    for name, value in PRODUCTION_SETTINGS.items():
        monkeypatch.setenv(name.upper(), value)


@pytest.fixture(scope="session")
async def running_app(settings):
    app = create_app(settings, gateways=None)
    async with app.router.lifespan_context(app):
        await fill_connection_pool(app.state.session_factory)
        yield app


@pytest.fixture(scope="session")
async def initial_products(running_app):
    async with running_app.state.session_factory() as session:
        return [product.model_dump() for product in await session.exec(select(Product))]


@pytest.fixture
def clock():
    """Frozen at START_TIME until a test moves it."""
    with time_machine.travel(START_TIME.timestamp(), tick=False) as traveller:
        yield traveller


@pytest.fixture
def gateways(tmp_path):
    return create_stand_in_gateways(tmp_path)


@pytest.fixture
async def app(running_app, initial_products, gateways, clock):
    """The app with fresh gateways, and a database that holds only the products."""
    running_app.state.gateways = gateways
    async with running_app.state.session_factory.begin() as session:
        for table in reversed(metadata.sorted_tables):
            await session.exec(table.delete())
        await session.exec(insert(Product), params=initial_products)
    return running_app


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
def job_context(session_factory, gateways):
    return JobContext(session_factory, gateways)


@pytest.fixture
def call_service(session_factory):
    """Run a service function in a transaction of its own, as an operator's request would."""

    async def call_in_transaction(function, *args, **kwargs):
        async with session_factory.begin() as session:
            return await function(session, *args, **kwargs)

    return call_in_transaction


@pytest.fixture
async def client(app):
    async with ApiClient(app) as anonymous_client:
        yield anonymous_client


@pytest.fixture
async def create_user(app, gateways):
    """Register a user through the API, and return a client that is signed in as them."""
    phones = (f"+91{number}" for number in count(9_800_000_001))
    async with AsyncExitStack() as stack:

        async def create_user_client(role, phone=None, **profile):
            user_client = await stack.enter_async_context(ApiClient(app))
            await register_user(user_client, gateways, phone or next(phones), role, **profile)
            return user_client

        yield create_user_client


@pytest.fixture
async def mistri(create_user):
    return await create_user("mistri", "+919000000001", name="Ramesh Kumar")


@pytest.fixture
async def architect(create_user):
    return await create_user("architect", "+919000000002", name="Anjali Mehra")


@pytest.fixture
async def dealer(create_user):
    return await create_user("dealer", "+919000000003", businessName="Gupta Steel")


@pytest.fixture
def create_order(mistri, dealer):
    """Create the mistri's order of 2,000 kg of rebar from the dealer, and take it to `status`."""

    async def create_mistri_order(status="requested", **overrides):
        return await create_order_in_status(mistri, dealer, status, **overrides)

    return create_mistri_order
