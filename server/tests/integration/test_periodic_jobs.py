"""The jobs that run once a minute. A restart runs them at once, so no test waits a minute."""

import psycopg
import pytest

from tests.integration.support.steps import generate_phone
from tests.integration.support.waiting import wait_until
from tests.support.orders import get_order, post_action, post_pod, upload_photos
from tests.support.points import get_balance


@pytest.fixture
def database(settings):
    with psycopg.connect(str(settings.database_url), autocommit=True) as connection:
        yield connection


async def restart_worker(deployment):
    await deployment.worker.terminate()
    await deployment.worker.start()


async def test_delivery_completes_after_48_hours(create_order, mistri, database, deployment):
    order = await create_order("delivered")
    database.execute(
        "UPDATE orders SET pod_received_at = now() - interval '49 hours' WHERE id = %s",
        [order["id"]],
    )

    await restart_worker(deployment)

    assert await wait_until(lambda: get_balance(mistri)) == 100


async def test_deleted_requesters_address_is_erased(
    create_order, mistri, dealer, database, deployment
):
    order = await create_order("completed")
    await mistri.delete("/me")
    select_erased_user = "SELECT FROM users WHERE id = %s AND erased_at IS NOT NULL"

    await restart_worker(deployment)
    await wait_until(lambda: database.execute(select_erased_user, [mistri.user_id]).rowcount)

    assert (await get_order(dealer, order))["address"] is None


async def test_closed_order_keeps_only_its_pod_photo(
    create_order, mistri, dealer, services, deployment
):
    order = await create_order("dispatched")
    [unattached_key] = await upload_photos(dealer, order)
    [attached_key] = await upload_photos(dealer, order)
    await post_pod(dealer, order, [attached_key])
    await post_action(mistri, order, "confirm")

    await restart_worker(deployment)
    await wait_until(lambda: not services.media.has_object(unattached_key))

    assert services.media.has_object(attached_key)


async def test_expired_codes_are_deleted(client, database, deployment):
    await client.post_json("/auth/code", phone=generate_phone())
    database.execute("UPDATE sign_in_codes SET created_at = now() - interval '2 hours'")

    await restart_worker(deployment)

    assert await wait_until(lambda: database.execute("SELECT FROM sign_in_codes").rowcount == 0)
