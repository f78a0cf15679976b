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
