"""Each dependency stops and restarts, while the API process keeps running."""

import asyncio

import psycopg
import pytest

from app.core.tasks import run_in_background
from tests.integration.support.database import drop_blocked_connections, suspend_database
from tests.integration.support.services import suspend_server
from tests.integration.support.steps import generate_phone, wait_for_settlement
from tests.integration.support.waiting import wait_until
from tests.support.client import get_error, start_session
from tests.support.orders import create_image, post_action, post_photos
from tests.support.points import create_redemption, list_ledger

SERVICE_UNAVAILABLE = (503, "service_unavailable")
# Long enough for the worker's reconnection attempts to be refused.
REDIS_OUTAGE_SECONDS = 3


async def restart_after_watch_error(worker):
    """arq exits if Redis disconnects inside a WATCH; a supervisor restarts it."""
    await wait_until(lambda: not worker.is_running() and "WatchError" in worker.read_log())
    await worker.start()


async def test_code_request_during_a_mail_outage_is_a_503(client, services):
    with suspend_server(services.mail):
        response = await client.post("/auth/code", json={"phone": generate_phone()})

    assert get_error(response) == (503, "code_delivery_failed")


async def test_retry_after_a_mail_outage_signs_in(client, services):
    phone = generate_phone()
    with suspend_server(services.mail):
        await client.post("/auth/code", json={"phone": phone})

    assert (await start_session(client, services, phone))["isNew"] is True


async def test_upload_during_a_media_outage_is_a_503(create_order, dealer, services):
    order = await create_order("dispatched")

    with suspend_server(services.media):
        response = await post_photos(dealer, order, create_image())

    assert get_error(response) == SERVICE_UNAVAILABLE


async def test_photo_is_unavailable_only_during_a_media_outage(create_order, client, services):
    [url] = (await create_order("delivered"))["pod"]["photoUrls"]

    with suspend_server(services.media):
        assert get_error(await client.get(url)) == SERVICE_UNAVAILABLE

    assert (await client.get(url)).status_code == 200


async def test_api_is_unavailable_only_during_a_database_outage(mistri, settings):
    with suspend_database(settings):
        assert get_error(await mistri.get("/dashboard")) == SERVICE_UNAVAILABLE

    assert (await mistri.get("/dashboard")).status_code == 200


async def test_worker_resumes_after_a_database_outage(funded_mistri, deployment, settings):
    log_offset = len(deployment.worker.read_log())
    with suspend_database(settings):
        await wait_until(lambda: "OperationalError" in deployment.worker.read_log()[log_offset:])

    redemption = await create_redemption(funded_mistri, 400)

    assert (await wait_for_settlement(funded_mistri, redemption))["status"] == "paid"


@pytest.fixture
async def interrupted_confirm(create_order, mistri, settings):
    """The order and response of a confirm that lost its connection just before the award."""
    order = await create_order("delivered")
    async with await psycopg.AsyncConnection.connect(str(settings.database_url)) as connection:
        await connection.execute(
            "SELECT FROM wallets WHERE user_id = %s FOR UPDATE", [mistri.user_id]
        )
        response, _ = await asyncio.gather(
            post_action(mistri, order, "confirm"),
            wait_until(lambda: drop_blocked_connections(settings)),
        )
    return order, response


async def test_connection_lost_in_a_transaction_is_a_503(interrupted_confirm):
    _, response = interrupted_confirm

    assert get_error(response) == SERVICE_UNAVAILABLE


async def test_retry_after_a_lost_connection_awards_once(interrupted_confirm, mistri):
    order, _ = interrupted_confirm

    await post_action(mistri, order, "confirm")

    assert await list_ledger(mistri) == [("earn", 100)]


async def test_order_completes_during_a_redis_outage(create_order, deployment):
    deployment.redis.kill()

    assert (await create_order("completed"))["status"] == "completed"


async def test_jobs_catch_up_after_a_redis_outage(funded_mistri, deployment):
    deployment.redis.kill()
    await asyncio.sleep(REDIS_OUTAGE_SECONDS)
    redemption = await create_redemption(funded_mistri, 400)

    await deployment.redis.start()

    async with run_in_background(restart_after_watch_error(deployment.worker)):
        assert (await wait_for_settlement(funded_mistri, redemption))["status"] == "paid"
