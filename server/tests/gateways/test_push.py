import pytest

from app.gateways.push import (
    HttpPushGateway,
    PushData,
    PushDeliveryError,
    PushMessage,
    PushTokenExpiredError,
)

NOTIFICATION_ID = "11111111-1111-4111-8111-111111111111"


async def send_message(endpoint, push_token="token-1"):
    message = PushMessage(
        notification_id=NOTIFICATION_ID,
        push_token=push_token,
        platform="android",
        title="बधाई हो",
        body="Body",
        data=PushData(type="tier_reached", order_id=None, redemption_id=None),
    )
    await HttpPushGateway(endpoint).send_message(message)


async def test_request_follows_the_contract(endpoint, provider):
    await send_message(endpoint)

    [(_, body)] = provider.requests
    assert body == {
        "notificationId": NOTIFICATION_ID,
        "pushToken": "token-1",
        "platform": "android",
        "title": "बधाई हो",
        "body": "Body",
        "data": {"type": "tier_reached", "orderId": None, "redemptionId": None},
    }


@pytest.mark.parametrize(("second_token", "expected_count"), [("token-1", 1), ("token-2", 2)])
async def test_each_device_has_one_idempotency_key(
    endpoint, provider, second_token, expected_count
):
    await send_message(endpoint, "token-1")
    await send_message(endpoint, second_token)

    assert len({headers["Idempotency-Key"] for headers, _ in provider.requests}) == expected_count


@pytest.mark.parametrize(
    ("status_code", "expected_error"),
    [(410, PushTokenExpiredError), (401, PushDeliveryError), (500, PushDeliveryError)],
)
async def test_refusal_raises(endpoint, provider, status_code, expected_error):
    provider.status_code = status_code

    with pytest.raises(expected_error):
        await send_message(endpoint)


async def test_unreachable_relay_raises(unreachable_endpoint):
    with pytest.raises(PushDeliveryError):
        await send_message(unreachable_endpoint)


async def test_consecutive_messages_share_a_connection(endpoint, provider):
    for push_token in ("token-1", "token-2"):
        await send_message(endpoint, push_token)

    assert len(provider.client_ports) == 1
