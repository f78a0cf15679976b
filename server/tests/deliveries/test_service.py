import asyncio
from unittest.mock import AsyncMock, patch
from uuid import UUID

import pytest

from app.gateways.media import MediaStoreUnavailableError
from app.orders.models import OrderAction
from app.orders.service import apply_operator_action
from tests.support.client import get_error, get_field_errors, read_json
from tests.support.orders import (
    PIN_AT_800_M,
    SITE_PIN,
    create_image,
    post_photos,
    post_pod,
    upload_photos,
)


async def test_two_photos_at_120_m_deliver_the_order(dealer, order):
    photo_keys = await upload_photos(dealer, order, create_image(), create_image())

    result = read_json(await post_pod(dealer, order, photo_keys))

    assert (result["status"], result["pod"]["photoKeys"]) == ("delivered", photo_keys)


async def test_server_computes_the_distance(dealer, order):
    result = read_json(await post_pod(dealer, order, distanceM=0))

    assert result["pod"]["distanceM"] == pytest.approx(120, abs=0.01)


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"capturedPin": PIN_AT_800_M, "note": "Road closed"}, "distance_exceeded"),
        ({"accuracyM": 100.1}, "low_accuracy"),
        ({"accuracyM": None}, "low_accuracy"),
        ({"capturedPin": None, "accuracyM": None}, "location_unavailable"),
        ({"capturedPin": SITE_PIN, "accuracyM": 5, "isMockLocation": True}, "mock_location"),
    ],
)
async def test_failed_verification_flags_the_order(dealer, order, overrides, expected_reason):
    result = read_json(await post_pod(dealer, order, **overrides))

    assert (result["status"], result["flagReasons"]) == ("flagged", [expected_reason])


async def test_missing_location_gets_the_default_note(dealer, order):
    pod = read_json(await post_pod(dealer, order, capturedPin=None))["pod"]

    assert (pod["accuracyM"], pod["distanceM"], pod["note"]) == (None, None, "location unavailable")


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"capturedPin": PIN_AT_800_M, "note": " "}, {"note": "required"}),
        ({"photoKeys": []}, {"photoKeys": "required"}),
        ({"photoKeys": ["a", "b", "c", "d"]}, {"photoKeys": ("too_many", 3)}),
        ({"photoKeys": ["unknown.jpg"]}, {"photoKeys": "photo_not_found"}),
        ({"accuracyM": -1}, {"accuracyM": ("too_small", 0)}),
        ({"capturedAt": "2027-08-17T06:00:00"}, {"capturedAt": "invalid"}),
        ({"capturedAt": "0001-01-01T00:00:00+05:30"}, {"capturedAt": "invalid"}),
    ],
)
async def test_invalid_field_is_named(dealer, order, overrides, expected_errors):
    assert get_field_errors(await post_pod(dealer, order, **overrides)) == expected_errors


async def test_refused_pod_keeps_its_photos(dealer, order):
    photo_keys = await upload_photos(dealer, order)
    await post_pod(dealer, order, [*photo_keys, "unknown.jpg"])

    assert (await post_pod(dealer, order, photo_keys)).status_code == 200


@pytest.mark.parametrize("captured_at", ["1970-01-01T00:00:00Z", "2099-01-01T00:00:00Z"])
async def test_wrong_phone_clock_is_stored_as_sent(dealer, order, captured_at):
    pod = read_json(await post_pod(dealer, order, capturedAt=captured_at))["pod"]

    assert (pod["capturedAt"], pod["receivedAt"]) == (captured_at, "2027-08-17T06:00:00Z")


async def test_concurrent_retries_of_a_pod_add_one_event(dealer, order):
    photo_keys = await upload_photos(dealer, order)

    responses = await asyncio.gather(*(post_pod(dealer, order, photo_keys) for _ in range(3)))

    assert [len(read_json(response)["events"]) for response in responses] == [4, 4, 4]


async def test_flagged_pod_cannot_be_replaced(dealer, order):
    other_photo_keys = await upload_photos(dealer, order)
    await post_pod(dealer, order, isMockLocation=True)

    assert get_error(await post_pod(dealer, order, other_photo_keys)) == (409, "order_changed")


async def test_photo_of_another_order_is_refused(dealer, order, create_order):
    photo_keys = await upload_photos(dealer, await create_order("dispatched"))

    response = await post_pod(dealer, order, photo_keys)

    assert get_field_errors(response) == {"photoKeys": "photo_not_found"}


async def test_late_pod_is_attached_to_an_order_that_stays_flagged(dealer, order, call_service):
    await call_service(
        apply_operator_action, UUID(order["id"]), OrderAction.FLAG_MISSING_POD, "Late"
    )

    result = read_json(await post_pod(dealer, order))

    assert (result["status"], result["flagReasons"]) == ("flagged", ["pod_missing"])
    assert len(result["pod"]["photoKeys"]) == 1


async def test_upload_before_dispatch_is_refused(dealer, create_order):
    response = await post_photos(dealer, await create_order("accepted"), create_image())

    assert get_error(response) == (409, "order_changed")


async def test_order_accepts_at_most_60_uploads(dealer, order):
    for _ in range(20):
        await upload_photos(dealer, order, *[create_image()] * 3)

    response = await post_photos(dealer, order, create_image())

    assert get_field_errors(response) == {"photos": ("too_many", 60)}


async def test_unavailable_media_store_is_a_503(dealer, order, gateways):
    gateways.media.save_object = AsyncMock(side_effect=MediaStoreUnavailableError)

    response = await post_photos(dealer, order, create_image())

    assert get_error(response) == (503, "service_unavailable")


async def test_failed_upload_does_not_count_toward_the_limit(dealer, order, gateways, monkeypatch):
    monkeypatch.setattr("app.deliveries.service.MAX_UNATTACHED_PHOTO_COUNT", 1)
    with patch.object(gateways.media, "save_object", side_effect=MediaStoreUnavailableError):
        await post_photos(dealer, order, create_image())

    assert (await post_photos(dealer, order, create_image())).status_code == 200
