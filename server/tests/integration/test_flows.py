from io import BytesIO

from PIL import Image

from tests.integration.support.services import CLOSED_ACCOUNT_NUMBER
from tests.integration.support.steps import generate_phone, wait_for_settlement
from tests.integration.support.waiting import wait_until
from tests.support.client import start_session
from tests.support.orders import create_image, post_pod, upload_photos
from tests.support.points import BANK_DETAILS, create_redemption, get_balance


async def test_code_sent_by_smtp_signs_in(client, services):
    result = await start_session(client, services, generate_phone())

    assert result["isNew"] is True


async def test_completed_order_awards_both_parties(create_order, mistri, dealer):
    await create_order("completed")

    assert [await get_balance(mistri), await get_balance(dealer)] == [100, 100]


async def test_signed_urls_serve_the_uploaded_photos(create_order, dealer, client):
    order = await create_order("dispatched")
    photo_keys = await upload_photos(dealer, order, create_image((40, 30)), create_image((30, 40)))

    pod = (await post_pod(dealer, order, photo_keys)).json()["pod"]

    contents = [(await client.get(url)).content for url in pod["photoUrls"]]
    assert [Image.open(BytesIO(content)).size for content in contents] == [(40, 30), (30, 40)]


async def test_new_order_is_pushed_to_the_dealer(create_order, dealer, services):
    order = await create_order()

    [push] = await wait_until(lambda: services.providers.list_pushes(dealer))

    assert push["data"] == {"type": "order_requested", "orderId": order["id"], "redemptionId": None}


async def test_redemption_is_paid_by_the_provider(funded_mistri, services):
    redemption = await create_redemption(funded_mistri, 800)

    settled_redemption = await wait_for_settlement(funded_mistri, redemption)

    assert (settled_redemption["status"], settled_redemption["providerRef"]) == ("paid", "UTR123")
    assert services.providers.list_paid_amounts(redemption) == [20_000]


async def test_refused_payout_restores_the_balance(funded_mistri):
    details = BANK_DETAILS | {"accountNumber": CLOSED_ACCOUNT_NUMBER}
    redemption = await create_redemption(funded_mistri, 800, details=details)

    await wait_for_settlement(funded_mistri, redemption)

    assert await get_balance(funded_mistri) == 2_000
