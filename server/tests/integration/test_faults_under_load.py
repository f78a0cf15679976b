"""Six mistris and two dealers work concurrently, once under each kind of fault.

Each mistri completes three orders of 500 points and redeems 400 points after each, which makes
126 writes in all.
"""

import asyncio
from types import SimpleNamespace
from unittest.mock import patch

import pytest

from tests.integration.support.database import drop_database_connections
from tests.integration.support.load import RetryingTransport, run_mixed_load
from tests.integration.support.services import suspend_server
from tests.integration.support.waiting import wait_until
from tests.support.orders import get_order
from tests.support.points import get_balance

WORKER_KILL_COUNT = 3
MEDIA_OUTAGE_SECONDS = 1


async def kill_worker_during_payouts(worker, providers):
    """Kill it each time that the provider has decided a new payout and not yet answered."""
    response_allowed, payout_decided = asyncio.Event(), asyncio.Event()

    async def withhold_response():
        payout_decided.set()
        await response_allowed.wait()

    with patch.object(providers, "before_payout_response", withhold_response):
        try:
            for _ in range(WORKER_KILL_COUNT):
                await wait_until(payout_decided.is_set)
                worker.kill()
                payout_decided.clear()
                await worker.start()
        finally:
            response_allowed.set()


async def run_with_kills(mistris_by_dealer, deployment, services):
    async def kill_api():
        deployment.api.kill()
        await deployment.api.start()

    async with asyncio.TaskGroup() as task_group:
        task_group.create_task(kill_worker_during_payouts(deployment.worker, services.providers))
        transport = RetryingTransport(kill_api, fault_interval=29)
        return await run_mixed_load(mistris_by_dealer, transport)


async def run_with_dropped_connections(mistris_by_dealer, settings):
    async def drop_connections():
        await asyncio.to_thread(drop_database_connections, settings)

    transport = RetryingTransport(drop_connections, fault_interval=11)
    return await run_mixed_load(mistris_by_dealer, transport)


async def run_with_media_outages(mistris_by_dealer, services):
    outage_lock = asyncio.Lock()

    async def suspend_media_store():
        async with outage_lock:
            with suspend_server(services.media):
                await asyncio.sleep(MEDIA_OUTAGE_SECONDS)

    transport = RetryingTransport(suspend_media_store, fault_interval=43)
    return await run_mixed_load(mistris_by_dealer, transport)


@pytest.fixture(scope="module", params=["kills", "dropped connections", "media outages"])
async def load(request, create_user, deployment, services, settings):
    mistris_by_dealer = {}
    for _ in range(2):
        dealer = await create_user("dealer")
        mistris_by_dealer[dealer] = [await create_user("mistri") for _ in range(3)]
    match request.param:
        case "kills":
            histories = await run_with_kills(mistris_by_dealer, deployment, services)
        case "dropped connections":
            histories = await run_with_dropped_connections(mistris_by_dealer, settings)
        case "media outages":
            histories = await run_with_media_outages(mistris_by_dealer, services)
    return SimpleNamespace(dealers=list(mistris_by_dealer), histories=histories)


def list_ids_newest_first(records):
    return [record["id"] for record in reversed(records)]


async def test_stored_orders_are_the_acknowledged_ones(load):
    for history in load.histories:
        stored_ids = await history.user.list_values("/orders", "id")

        assert stored_ids == list_ids_newest_first(history.orders)


async def test_stored_redemptions_are_the_acknowledged_ones(load):
    for history in load.histories:
        stored_ids = await history.user.list_values("/redemptions", "id")

        assert stored_ids == list_ids_newest_first(history.redemptions)


async def test_each_transition_is_recorded_once(load):
    for history in load.histories:
        for order in history.orders:
            events = (await get_order(history.user, order))["events"]

            statuses = [event["status"] for event in events]
            assert statuses == ["requested", "accepted", "dispatched", "delivered", "completed"]


async def test_no_point_is_lost_or_doubled(load):
    assert [await get_balance(history.user) for history in load.histories] == [700] * 6
    assert [await get_balance(dealer) for dealer in load.dealers] == [4_500] * 2


async def test_each_accepted_payout_is_made_once(load, services):
    for history in load.histories:
        paid_amounts = list(map(services.providers.list_paid_amounts, history.redemptions))

        assert paid_amounts == [[10_000], [], [10_000]]


async def test_audit_reports_nothing(load, deployment):
    result = await deployment.run_module("app.cli", "audit-ledger")

    assert result == (0, "The ledger is consistent.")
