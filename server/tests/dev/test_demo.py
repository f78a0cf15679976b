import pytest
from sqlmodel import select

from app.core.database import open_database
from app.orders.models import FlagReason, Order, OrderStatus
from app.points.models import Wallet
from app.points.rules import get_tier_rule
from app.redemptions.models import Redemption, RedemptionStatus
from app.users.models import User
from dev.demo.loader import load_demo_data
from dev.gateways import DirectoryMediaStore
from tests.support.database import create_test_database


@pytest.fixture(scope="module")
async def demo_settings(tmp_path_factory):
    with create_test_database("demo") as settings:
        await load_demo_data(settings, DirectoryMediaStore(tmp_path_factory.mktemp("media")))
        yield settings


async def fetch_all(settings, statement):
    async with open_database(settings) as session_factory, session_factory() as session:
        return (await session.exec(statement)).all()


async def test_every_order_status_is_present(demo_settings):
    assert set(await fetch_all(demo_settings, select(Order.status))) == set(OrderStatus)


async def test_every_flag_reason_is_present(demo_settings):
    reason_lists = await fetch_all(demo_settings, select(Order.flag_reasons))

    assert set().union(*reason_lists) == set(FlagReason)


async def test_every_redemption_status_is_present(demo_settings):
    assert set(await fetch_all(demo_settings, select(Redemption.status))) == set(RedemptionStatus)


async def test_users_span_three_tiers(demo_settings):
    statement = select(Wallet.lifetime_points).join(User).order_by(User.phone)

    tiers = [get_tier_rule(points).tier for points in await fetch_all(demo_settings, statement)]

    assert tiers == ["silver", "gold", "gold", "bronze", "bronze"]


async def test_orders_awaiting_proof_share_one_pin(demo_settings):
    statement = select(Order.site_lat, Order.site_lng).where(Order.status == "dispatched")

    assert set(await fetch_all(demo_settings, statement)) == {(26.4499, 80.3319)}


async def test_second_load_changes_nothing(demo_settings, tmp_path):
    statement = select(Wallet.balance).order_by(Wallet.user_id)
    balances = await fetch_all(demo_settings, statement)

    await load_demo_data(demo_settings, DirectoryMediaStore(tmp_path))

    assert await fetch_all(demo_settings, statement) == balances
