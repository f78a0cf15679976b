import asyncio
from datetime import timedelta
from itertools import count
from unittest.mock import AsyncMock, patch

import pytest
from sqlmodel import select

from app.auth.models import SignInCode
from app.gateways.mail import MailDeliveryError
from tests.support.client import (
    ApiClient,
    get_error,
    get_field_errors,
    request_code,
    start_session,
)

PHONE = "+919123456789"
WRONG_CODE = "999999"


@pytest.fixture(autouse=True)
def predictable_codes(monkeypatch):
    """The first code is 047593, and none equals WRONG_CODE."""
    numbers = count(47_593)
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(numbers))


async def post_code_request(client, phone=PHONE, **body):
    return await client.post("/auth/code", json={"phone": phone, **body})


async def post_code(client, code, phone=PHONE):
    return await client.post("/auth/verify", json={"phone": phone, "code": code})


async def post_wrong_codes(client, attempt_count):
    responses = [await post_code(client, WRONG_CODE) for _ in range(attempt_count)]
    return responses[-1]


@pytest.fixture
async def code(client, gateways):
    return await request_code(client, gateways, PHONE)


async def test_phone_without_profile_is_new(client, code):
    assert (await post_code(client, code)).json()["isNew"] is True


async def test_phone_with_abandoned_setup_is_still_new(client, gateways):
    await start_session(client, gateways, PHONE)

    assert (await start_session(client, gateways, PHONE))["isNew"] is True


async def test_registered_phone_is_not_new(client, gateways, create_user):
    await create_user("mistri", PHONE)

    assert (await start_session(client, gateways, PHONE))["isNew"] is False


async def test_code_keeps_its_leading_zero(code):
    assert code == "047593"


async def test_devanagari_digits_sign_in(client, code):
    assert (await post_code(client, "०४७५९३", phone="०९१२३४-५६७८९")).status_code == 200


async def test_message_uses_the_requested_language(client, gateways):
    await post_code_request(client, language="hi")

    assert "047593 आपका सरिया साथी कोड है" in gateways.mail.latest_messages[PHONE].get_content()


async def test_code_is_stored_only_as_a_digest(code, session_factory):
    async with session_factory() as session:
        stored_code = await session.scalar(select(SignInCode))

    assert code not in stored_code.model_dump_json()


async def test_invalid_phone_is_refused(client):
    response = await post_code_request(client, "91234567890")

    assert get_field_errors(response) == {"phone": "invalid_phone"}


async def test_short_code_is_refused(client):
    assert get_field_errors(await post_code(client, "12345")) == {"code": "invalid_code"}


async def test_code_is_single_use_under_concurrency(client, code):
    responses = await asyncio.gather(*(post_code(client, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


async def test_code_of_another_phone_is_incorrect(client, code):
    await post_code_request(client, "9000000009")

    assert get_error(await post_code(client, code, "9000000009")) == (400, "code_incorrect")


async def test_code_expires_after_five_minutes(client, code, clock):
    clock.shift(timedelta(minutes=5))

    assert get_error(await post_code(client, code)) == (400, "code_expired")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(299, 200), (300, 400)])
async def test_first_code_keeps_its_own_expiry_after_a_resend(
    client, code, clock, age_seconds, expected_status
):
    clock.shift(30)
    await post_code_request(client)
    clock.shift(age_seconds - 30)

    assert (await post_code(client, code)).status_code == expected_status


async def test_wrong_code_reports_the_attempts_left(client, code):
    assert (await post_wrong_codes(client, 2)).json()["attemptsLeft"] == 3


async def test_fifth_wrong_code_locks_for_15_minutes_despite_a_resend(client, code, clock):
    await post_wrong_codes(client, 4)
    clock.shift(30)
    await post_code_request(client)

    response = await post_code(client, WRONG_CODE)

    assert get_error(response) == (429, "phone_locked")
    assert response.headers["Retry-After"] == "900"


async def test_concurrent_wrong_codes_are_all_counted(client, code):
    responses = await asyncio.gather(*(post_code(client, WRONG_CODE) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [400] * 4 + [429] * 6


async def test_lock_refuses_the_correct_code(client, code):
    await post_wrong_codes(client, 5)

    assert get_error(await post_code(client, code)) == (429, "phone_locked")


async def test_lock_refuses_a_code_request(client, code, clock):
    await post_wrong_codes(client, 5)
    clock.shift(timedelta(minutes=14))

    assert get_error(await post_code_request(client)) == (429, "phone_locked")


async def test_end_of_lock_resets_the_count(client, code, clock):
    await post_wrong_codes(client, 5)
    clock.shift(timedelta(minutes=15))
    await post_code_request(client)

    assert (await post_code(client, WRONG_CODE)).json()["attemptsLeft"] == 4


async def test_success_resets_the_count(client, code):
    await post_wrong_codes(client, 4)
    await post_code(client, code)
    await post_code_request(client)

    assert (await post_code(client, WRONG_CODE)).json()["attemptsLeft"] == 4


async def test_resend_within_30_seconds_is_refused(client, code, clock):
    clock.shift(20)

    response = await post_code_request(client)

    assert get_error(response) == (429, "code_resend_too_soon")
    assert response.json()["retryAfterSeconds"] == 10


async def test_eleventh_code_in_an_hour_is_refused(client, gateways, clock):
    for _ in range(10):
        await request_code(client, gateways, PHONE)
        clock.shift(60)

    response = await post_code_request(client)

    assert get_error(response) == (429, "code_send_limit")
    assert response.json()["retryAfterSeconds"] == 3000


async def test_address_limit_counts_all_phones(client, code, settings, monkeypatch):
    monkeypatch.setattr(settings, "hourly_code_limit_per_address", 1)

    assert get_error(await post_code_request(client, "9000000009")) == (429, "code_send_limit")


async def test_address_limit_ignores_other_addresses(app, code, settings, monkeypatch):
    monkeypatch.setattr(settings, "hourly_code_limit_per_address", 1)

    async with ApiClient(app, client=("127.0.0.2", 1234)) as other_client:
        assert (await post_code_request(other_client, "9000000009")).status_code == 200


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
async def test_address_limit_covers_an_ipv6_network(
    app, settings, monkeypatch, first_host, second_host, expected_status
):
    monkeypatch.setattr(settings, "hourly_code_limit_per_address", 1)
    async with ApiClient(app, client=(first_host, 1234)) as first_client:
        await post_code_request(first_client)

    async with ApiClient(app, client=(second_host, 1234)) as second_client:
        response = await post_code_request(second_client, "9000000009")

    assert response.status_code == expected_status


@pytest.fixture
async def failed_code_response(client, gateways):
    with patch.object(gateways.mail, "send_message", AsyncMock(side_effect=MailDeliveryError)):
        return await post_code_request(client)


async def test_mail_failure_is_reported(failed_code_response):
    assert get_error(failed_code_response) == (503, "code_delivery_failed")


async def test_mail_failure_allows_an_immediate_retry(client, failed_code_response):
    assert (await post_code_request(client)).status_code == 200
