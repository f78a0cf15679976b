from datetime import timedelta
from functools import partial

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.gateways.payout import PayoutGateway, PayoutOutcome, PayoutRequest
from app.job_processing import PROVIDER_CONCURRENCY, JobContext, process_due_rows
from app.redemptions.models import Redemption
from app.redemptions.settlement import lock_redemption, settle_redemption, start_processing

PAISE_PER_RUPEE = 100
# Longer than the gateway's timeout, so another worker takes the row only after a crash.
ATTEMPT_LEASE = timedelta(seconds=30)
BASE_RETRY_DELAY_SECONDS = 2
MAX_RETRY_DELAY_SECONDS = 15 * 60
RETRY_PERIOD = timedelta(hours=24)


def calculate_retry_delay(attempt_count: int) -> timedelta:
    return timedelta(seconds=min(BASE_RETRY_DELAY_SECONDS**attempt_count, MAX_RETRY_DELAY_SECONDS))


async def attempt_payout(
    payout: PayoutGateway, session: AsyncSession, redemption: Redemption
) -> None:
    now = get_current_time()
    if redemption.processing_since is None:
        await start_processing(session, redemption)
    elif now - redemption.processing_since >= RETRY_PERIOD:
        redemption.next_attempt_at = None
        return

    redemption.attempt_count += 1
    redemption.next_attempt_at = now + ATTEMPT_LEASE
    # `processing` must be durable before the provider can pay.
    await session.commit()
    result = await payout.request_payout(
        PayoutRequest(
            redemption_id=redemption.id,
            kind=redemption.kind,
            amount_paise=int(redemption.rupees * PAISE_PER_RUPEE),
            details=redemption.details,
        )
    )

    redemption = await lock_redemption(session, redemption.id)
    if result.outcome is not PayoutOutcome.UNKNOWN:
        await settle_redemption(session, redemption, result)
    elif redemption.next_attempt_at is not None:
        retry_delay = calculate_retry_delay(redemption.attempt_count)
        redemption.next_attempt_at = get_current_time() + retry_delay


async def pay_due_redemptions(context: JobContext) -> None:
    """Without a payout gateway, redemptions stay pending for an operator to pay by hand."""
    payout = context.gateways.payout
    if payout is not None:
        await process_due_rows(
            context,
            Redemption,
            col(Redemption.next_attempt_at) <= get_current_time(),
            order_by=Redemption.next_attempt_at,
            process_row=partial(attempt_payout, payout),
            concurrency=PROVIDER_CONCURRENCY,
        )
