from unittest.mock import patch

import pytest

from app.deliveries.jobs import delete_unattached_photos
from tests.support.orders import post_action, post_pod, upload_photos


def list_stored_keys(gateways):
    return [path.name for path in gateways.media.directory.iterdir()]


async def test_open_order_keeps_its_unattached_photos(dealer, order, job_context, gateways):
    photo_keys = await upload_photos(dealer, order)

    await delete_unattached_photos(job_context)

    assert list_stored_keys(gateways) == photo_keys


async def test_closed_order_keeps_only_its_pod_photos(mistri, dealer, order, job_context, gateways):
    await upload_photos(dealer, order)
    pod_photo_keys = await upload_photos(dealer, order)
    await post_pod(dealer, order, pod_photo_keys)
    await post_action(mistri, order, "confirm")

    await delete_unattached_photos(job_context)

    assert list_stored_keys(gateways) == pod_photo_keys


async def test_photo_of_a_crashed_upload_is_deleted(mistri, dealer, order, job_context, gateways):
    pod_photo_keys = await upload_photos(dealer, order)
    save_object = gateways.media.save_object

    async def save_and_crash(key, content):
        await save_object(key, content)
        raise RuntimeError

    with patch.object(gateways.media, "save_object", save_and_crash), pytest.raises(RuntimeError):
        await upload_photos(dealer, order)
    await post_pod(dealer, order, pod_photo_keys)
    await post_action(mistri, order, "confirm")

    await delete_unattached_photos(job_context)

    assert list_stored_keys(gateways) == pod_photo_keys
