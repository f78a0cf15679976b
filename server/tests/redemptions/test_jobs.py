import asyncio
from dataclasses import replace
from datetime import timedelta
from unittest.mock import AsyncMock, patch

import pytest

from app.gateways.payout import PayoutOutcome, PayoutResult
from app.redemptions.jobs import pay_due_redemptions
from tests.support.points import (
    BANK_DETAILS,
    add_balance,
    create_redemption,
    get_balance,
    get_redemption,
    list_ledger,
)


@pytest.fixture
async def redemption(mistri):
    return await create_redemption(mistri, 800)


@pytest.fixture
def payout_spy(gateways):
    gateways.payout.request_payout = AsyncMock(wraps=gateways.payout.request_payout)
    return gateways.payout.request_payout


@pytest.fixture
async def paid_but_timed_out(redemption, gateways, job_context):
    request_payout = gateways.payout.request_payout

    async def pay_without_answer(request):
        await request_payout(request)
        return PayoutResult(outcome=PayoutOutcome.UNKNOWN)

    with patch.object(gateways.payout, "request_payout", pay_without_answer):
        await pay_due_redemptions(job_context)


async def get_status(client, redemption):
    return (await get_redemption(client, redemption))["status"]


async def test_provider_receives_the_amount_and_full_details(redemption, payout_spy, job_context):
    await pay_due_redemptions(job_context)

    [request] = payout_spy.await_args.args
    assert (request.amount_paise, request.details) == (20_000, BANK_DETAILS)


async def test_paid_voucher_shows_its_code(mistri, payout_spy, job_context):
    voucher = await create_redemption(mistri, 400, kind="voucher", details={"brand": "Amazon"})
    payout_spy.return_value = PayoutResult(outcome="paid", provider_ref="R1", voucher_code="GIFT")

    await pay_due_redemptions(job_context)

    paid = await get_redemption(mistri, voucher)
    assert (paid["status"], paid["providerRef"], paid["voucherCode"]) == ("paid", "R1", "GIFT")


async def test_failure_restores_the_balance(mistri, redemption, gateways, job_context):
    gateways.payout.outcome = PayoutOutcome.FAILED

    await pay_due_redemptions(job_context)

    assert (await get_status(mistri, redemption), await get_balance(mistri)) == ("failed", 1000)


async def test_processing_is_committed_before_the_call(mistri, redemption, payout_spy, job_context):
    payout_spy.side_effect = RuntimeError("worker crashed")

    await pay_due_redemptions(job_context)

    assert await get_status(mistri, redemption) == "processing"


async def test_crashed_attempt_is_retried(mistri, redemption, payout_spy, job_context, clock):
    payout_spy.side_effect = [RuntimeError("worker crashed"), PayoutResult(outcome="paid")]
    await pay_due_redemptions(job_context)
    clock.shift(timedelta(minutes=1))

    await pay_due_redemptions(job_context)

    assert await get_status(mistri, redemption) == "paid"


async def test_timeout_leaves_the_redemption_processing(mistri, redemption, paid_but_timed_out):
    assert await get_status(mistri, redemption) == "processing"


async def test_retry_after_timeout_pays_once_without_reversal(
    mistri, redemption, paid_but_timed_out, gateways, job_context, clock
):
    clock.shift(timedelta(minutes=1))

    await pay_due_redemptions(job_context)

    assert await get_status(mistri, redemption) == "paid"
    assert len(gateways.payout.final_results) == 1
    assert await list_ledger(mistri) == [("redeem", -800), ("adjust", 1000)]


@pytest.mark.parametrize(("age_hours", "expected_call_count"), [(0, 0), (23, 1), (24, 0)])
async def test_retries_run_after_a_delay_for_24_hours(
    paid_but_timed_out, payout_spy, job_context, clock, age_hours, expected_call_count
):
    clock.shift(timedelta(hours=age_hours))

    await pay_due_redemptions(job_context)

    assert payout_spy.await_count == expected_call_count


async def test_concurrent_workers_call_the_provider_once(redemption, payout_spy, job_context):
    await asyncio.gather(*(pay_due_redemptions(job_context) for _ in range(4)))

    assert payout_spy.await_count == 1


async def test_held_redemption_stays_pending(mistri, call_service, job_context):
    await call_service(add_balance, mistri, 2000)
    held = await create_redemption(mistri, 2001)

    await pay_due_redemptions(job_context)

    assert await get_status(mistri, held) == "pending"


async def test_redemption_stays_pending_without_a_provider(
    mistri, redemption, gateways, job_context
):
    await pay_due_redemptions(replace(job_context, gateways=replace(gateways, payout=None)))

    assert await get_status(mistri, redemption) == "pending"
