import pytest

from app.gateways.payout import PayoutOutcome
from app.redemptions.jobs import pay_due_redemptions
from tests.support.points import add_balance, create_redemption


@pytest.fixture
async def consistent_ledger(create_order, mistri, architect, call_service, job_context, gateways):
    """Awards at two tiers, an adjustment, and a paid, a failed and a pending redemption."""
    await create_order("completed", quantity_kg=100_000)
    await create_order("completed", quantity_kg=2_319.5)
    await create_order("delivered")
    await call_service(add_balance, mistri, 50)
    for outcome in (PayoutOutcome.PAID, PayoutOutcome.FAILED):
        gateways.payout.outcome = outcome
        await create_redemption(mistri, 400)
        await pay_due_redemptions(job_context)
    await create_redemption(mistri, 400)
