import asyncio

import pytest

from tests.integration.support.steps import open_socket, wait_for_settlement
from tests.integration.support.waiting import TIMEOUT_SECONDS, wait_until
from tests.support.points import create_redemption


@pytest.fixture
async def second_api(deployment):
    api = deployment.add_api()
    await api.start()
    yield api
    api.kill()


@pytest.fixture
def stopped_workers(deployment):
    """Two workers. Each runs every job when it starts, so both compete for a backlog."""
    deployment.worker.kill()
    second_worker = deployment.add_worker()
    yield [deployment.worker, second_worker]
    second_worker.kill()


async def test_update_reaches_a_socket_of_another_api_process(
    second_api, open_client, create_order, dealer
):
    async with open_socket(await open_client(second_api), dealer) as socket:
        await create_order()

        message = await socket.receive_json(TIMEOUT_SECONDS)

    assert "orders" in message["resources"]


async def test_two_workers_request_each_payout_once(stopped_workers, funded_mistri, services):
    redemptions = [await create_redemption(funded_mistri, 400) for _ in range(3)]

    await asyncio.gather(*(worker.start() for worker in stopped_workers))
    for redemption in redemptions:
        await wait_for_settlement(funded_mistri, redemption)

    assert list(map(services.providers.count_payout_requests, redemptions)) == [1, 1, 1]


async def test_two_workers_send_each_push_once(stopped_workers, create_order, dealer, services):
    def list_pushed_order_ids():
        return [push["data"]["orderId"] for push in services.providers.list_pushes(dealer)]

    order_ids = [(await create_order())["id"] for _ in range(20)]

    await asyncio.gather(*(worker.start() for worker in stopped_workers))
    await wait_until(lambda: set(list_pushed_order_ids()) == set(order_ids))
    await asyncio.gather(*(worker.terminate() for worker in stopped_workers))

    assert len(list_pushed_order_ids()) == 20
