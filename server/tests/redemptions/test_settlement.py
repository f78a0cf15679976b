import asyncio
from uuid import UUID

from app.gateways.payout import PayoutResult
from app.redemptions.jobs import pay_due_redemptions
from app.redemptions.settlement import lock_redemption, settle_redemption, start_processing
from tests.support.points import create_redemption, get_balance, get_redemption, list_ledger


async def report_outcome(session, redemption, outcome):
    result = PayoutResult(outcome=outcome, failure_reason="Account closed")
    await settle_redemption(session, await lock_redemption(session, UUID(redemption["id"])), result)


async def test_failure_reported_twice_reverses_once(mistri, call_service):
    redemption = await create_redemption(mistri, 800)

    await asyncio.gather(*(call_service(report_outcome, redemption, "failed") for _ in range(2)))

    assert await list_ledger(mistri) == [("reversal", 800), ("redeem", -800), ("adjust", 1000)]


async def test_reversal_leaves_lifetime_points_unchanged(mistri, create_order, call_service):
    await create_order("completed")

    await call_service(report_outcome, await create_redemption(mistri, 800), "failed")

    assert (await mistri.get_json("/wallet"))["lifetimePoints"] == 100


async def test_failure_shows_its_reason(mistri, call_service):
    redemption = await create_redemption(mistri, 800)

    await call_service(report_outcome, redemption, "failed")

    assert (await get_redemption(mistri, redemption))["failureReason"] == "Account closed"


async def test_failure_after_payment_is_ignored(mistri, call_service):
    redemption = await create_redemption(mistri, 800)
    await call_service(report_outcome, redemption, "paid")

    await call_service(report_outcome, redemption, "failed")

    assert await get_balance(mistri) == 200


async def test_job_skips_a_claimed_redemption(mistri, session_factory, job_context, gateways):
    redemption = await create_redemption(mistri, 800)
    async with session_factory.begin() as session:
        await start_processing(session, await lock_redemption(session, UUID(redemption["id"])))

    await pay_due_redemptions(job_context)

    assert gateways.payout.final_results == {}
