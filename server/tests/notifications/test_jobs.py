import asyncio
from dataclasses import replace
from datetime import timedelta
from unittest.mock import AsyncMock, patch

import pytest

from app.gateways.push import PushDeliveryError, PushTokenExpiredError
from app.notifications.jobs import send_due_pushes


async def register_device(client, push_token="token-1"):
    response = await client.post("/devices", json={"pushToken": push_token, "platform": "android"})
    assert response.status_code == 204


async def run_with_failing_relay(job_context, error):
    with patch.object(job_context.gateways.push, "send_message", AsyncMock(side_effect=error)):
        await send_due_pushes(job_context)


async def collect_pushes(job_context):
    await send_due_pushes(job_context)
    return job_context.gateways.push.messages


@pytest.fixture(autouse=True)
async def order(create_order, dealer):
    """A new request, whose notification is due on the dealer's device."""
    await register_device(dealer)
    return await create_order()


async def test_push_names_its_record(order, job_context):
    [message] = await collect_pushes(job_context)

    assert message.data.model_dump(mode="json") == {
        "type": "order_requested",
        "orderId": order["id"],
        "redemptionId": None,
    }


async def test_push_uses_the_language_at_send_time(order, dealer, job_context):
    await dealer.patch("/me", json={"language": "hi"})

    [message] = await collect_pushes(job_context)

    assert message.title == f"नई रिक्वेस्ट: ऑर्डर {order['orderNumber']}"


async def test_concurrent_workers_push_once(job_context, clock):
    await asyncio.gather(*(send_due_pushes(job_context) for _ in range(4)))
    clock.shift(timedelta(hours=1))

    assert len(await collect_pushes(job_context)) == 1


@pytest.mark.parametrize(
    ("age", "expected_count"),
    [(timedelta(seconds=59), 0), (timedelta(minutes=1), 1), (timedelta(hours=25), 0)],
)
async def test_failed_push_is_retried_after_a_delay_for_a_day(
    job_context, clock, age, expected_count
):
    await run_with_failing_relay(job_context, PushDeliveryError)
    clock.shift(age)

    assert len(await collect_pushes(job_context)) == expected_count


async def test_expired_token_is_removed(create_order, job_context):
    await run_with_failing_relay(job_context, PushTokenExpiredError)

    await create_order()

    assert await collect_pushes(job_context) == []


async def test_sign_out_removes_the_token(dealer, job_context):
    await dealer.post("/auth/logout")

    assert await collect_pushes(job_context) == []


async def test_token_belongs_to_the_last_user_who_registered_it(mistri, job_context):
    await register_device(mistri)

    assert await collect_pushes(job_context) == []


async def test_new_token_replaces_the_sessions_previous_token(dealer, job_context):
    await register_device(dealer, "token-2")

    assert [message.push_token for message in await collect_pushes(job_context)] == ["token-2"]


async def test_read_notification_is_not_pushed(dealer, job_context):
    await dealer.post("/notifications/read")

    assert await collect_pushes(job_context) == []


async def test_no_backlog_builds_without_a_relay(job_context, gateways):
    await send_due_pushes(replace(job_context, gateways=replace(gateways, push=None)))

    assert await collect_pushes(job_context) == []
