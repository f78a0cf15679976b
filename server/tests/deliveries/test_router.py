from datetime import timedelta

import httpx2
import pytest

from tests.support.client import get_error


@pytest.fixture
async def photo_url(create_order):
    return httpx2.URL((await create_order("delivered"))["pod"]["photoUrls"][0])


async def test_signed_url_serves_the_photo_without_a_token(client, photo_url, clock):
    clock.shift(timedelta(minutes=14))

    response = await client.get(photo_url)

    assert (response.headers["Content-Type"], response.content[:2]) == ("image/jpeg", b"\xff\xd8")


async def test_signed_url_expires_after_15_minutes(client, photo_url, clock):
    clock.shift(timedelta(minutes=15))

    assert get_error(await client.get(photo_url)) == (403, "forbidden")


@pytest.mark.parametrize(("name", "value"), [("expires", "9999999999"), ("signature", "गलत")])
async def test_altered_query_is_forbidden(client, photo_url, name, value):
    assert get_error(await client.get(photo_url.copy_set_param(name, value))) == (403, "forbidden")


async def test_signature_opens_no_other_photo(client, photo_url, create_order):
    [other_key] = (await create_order("delivered"))["pod"]["photoKeys"]

    response = await client.get(photo_url.copy_with(path=f"/media/{other_key}"))

    assert get_error(response) == (403, "forbidden")
