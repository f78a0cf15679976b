import asyncio
from datetime import timedelta

import pytest

from app.orders.jobs import complete_due_orders
from tests.support.orders import get_status, post_action, post_pod
from tests.support.points import list_ledger


@pytest.mark.parametrize(
    ("age", "expected_status"),
    [(timedelta(hours=48, seconds=-1), "delivered"), (timedelta(hours=48), "completed")],
)
async def test_delivery_completes_after_48_hours(
    create_order, mistri, clock, job_context, age, expected_status
):
    order = await create_order("delivered")
    clock.shift(age)

    await complete_due_orders(job_context)

    assert await get_status(mistri, order) == expected_status


async def test_delay_counts_from_receipt_not_capture(create_order, dealer, job_context):
    order = await create_order("dispatched")
    await post_pod(dealer, order, capturedAt="2027-08-01T00:00:00Z")

    await complete_due_orders(job_context)

    assert await get_status(dealer, order) == "delivered"


async def test_dispute_stops_the_completion(create_order, mistri, clock, job_context):
    order = await create_order("delivered")
    await post_action(mistri, order, "dispute", reason="Nothing arrived")
    clock.shift(timedelta(hours=49))

    await complete_due_orders(job_context)

    assert await get_status(mistri, order) == "flagged"


async def test_two_confirms_racing_the_job_award_once(
    create_order, mistri, dealer, clock, job_context
):
    order = await create_order("delivered")
    clock.shift(timedelta(hours=48))

    await asyncio.gather(
        post_action(mistri, order, "confirm"),
        post_action(mistri, order, "confirm"),
        complete_due_orders(job_context),
    )

    assert await list_ledger(mistri) == await list_ledger(dealer) == [("earn", 100)]
