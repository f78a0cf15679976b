from datetime import timedelta

import pytest

from app.account_deletion.jobs import erase_deleted_accounts
from app.orders.models import OrderStatus
from tests.backoffice.browser import get_text, list_texts, parse_html
from tests.support.client import read_json
from tests.support.orders import post_pod
from tests.support.points import set_lifetime_points


async def open_order(operator, order):
    return await operator.get(f"/orders/{order['orderNumber']}")


@pytest.mark.parametrize("status", OrderStatus)
async def test_page_opens_in_every_status(operator, create_order, status):
    response = await open_order(operator, await create_order(status))

    assert get_text(response, ".subtitle .badge") == status.capitalize()


async def test_page_shows_the_location_evidence(operator, create_order):
    response = await open_order(operator, await create_order("flagged"))

    assert list_texts(response, ".location dd") == [
        "800 m",
        "30 m",
        "26.449900, 80.331900",
        "26.457095, 80.331900",
        "17 Aug 2027, 11:30 am IST",
        "17 Aug 2027, 11:30 am IST",
    ]


async def test_page_shows_the_dealers_note(operator, create_order):
    response = await open_order(operator, await create_order("flagged"))

    assert get_text(response, "blockquote") == "Road closed"


async def test_photo_url_serves_the_photo(operator, create_order):
    response = await open_order(operator, await create_order("flagged"))

    photo = await operator.get(parse_html(response).select_one(".photos img")["src"])

    assert photo.headers["Content-Type"] == "image/jpeg"


async def test_flagged_share_counts_deliveries_only(operator, create_order):
    for status in ["completed", "completed", "delivered", "dispatched", "declined"]:
        await create_order(status)

    response = await open_order(operator, await create_order("flagged"))

    assert "25% flagged: 1 of the last 4" in get_text(response)


async def test_points_at_stake_use_each_partys_tier(operator, create_order, dealer, call_service):
    await call_service(set_lifetime_points, dealer, 20_000)

    response = await open_order(operator, await create_order("flagged"))

    assert list_texts(response, ".totals dd") == ["+100", "+125"]


async def test_awarded_points_ignore_a_later_tier(operator, create_order, dealer, call_service):
    order = await create_order("completed")
    await call_service(set_lifetime_points, dealer, 20_000)

    assert list_texts(await open_order(operator, order), ".totals dd") == ["+100", "+100"]


async def test_deleted_party_has_no_points_at_stake(operator, create_order, mistri):
    order = await create_order("flagged")
    await mistri.delete("/me")

    assert list_texts(await open_order(operator, order), ".totals dd") == ["+0", "+100"]


async def test_erased_order_shows_a_notice(operator, create_order, mistri, job_context):
    order = await create_order("completed")
    await mistri.delete("/me")
    await erase_deleted_accounts(job_context)

    assert "The photos and pins were erased" in get_text(await open_order(operator, order))


@pytest.mark.parametrize(
    ("pod_fields", "expected"),
    [
        ({"capturedPin": None}, "No position"),
        ({"accuracyM": None}, "GPS accuracy Limit 100 m Unknown"),
        ({"accuracyM": 100.2}, "GPS accuracy Limit 100 m 101 m"),
        ({"accuracyM": 1e308}, "20,040 km"),
        ({"isMockLocation": True}, "120 m, faked"),
        ({"capturedAt": "1970-01-01T00:00:00Z"}, "dated before the dispatch"),
        ({"capturedAt": "2099-12-31T23:59:59Z"}, "dated after it was received"),
    ],
)
async def test_page_describes_an_unusual_pod(operator, create_order, dealer, pod_fields, expected):
    order = read_json(await post_pod(dealer, await create_order("dispatched"), **pod_fields))

    assert expected in get_text(await open_order(operator, order))


async def test_page_shows_the_delay_of_an_offline_pod(operator, create_order, dealer, clock):
    order = await create_order("dispatched")
    clock.shift(timedelta(hours=5))
    await post_pod(dealer, order, capturedAt="2027-08-17T08:00:00Z")

    assert "Received 3 hours after the photo" in get_text(await open_order(operator, order))
