"""Status changes of a redemption, shared by the payout job and operators."""

from enum import StrEnum, auto
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.errors import ApiError, ErrorCode
from app.gateways.payout import PayoutOutcome, PayoutResult
from app.live_updates.schemas import Resource
from app.live_updates.service import publish_update
from app.notifications.models import Notification, NotificationType
from app.points.service import reverse_redemption
from app.redemptions.models import SETTLED_STATUSES, Redemption, RedemptionStatus


class Stage(StrEnum):
    """Refines a redemption's status by who may change it next."""

    HELD = auto()
    # Waits for the payout job or, where no provider is configured, for an operator's claim.
    PAYABLE = auto()
    WITH_PROVIDER = auto()
    CLAIMED = auto()
    # The payout job's retries ended without an answer.
    UNRESOLVED = auto()
    SETTLED = auto()


class RedemptionStageError(Exception):
    """The redemption's stage does not allow the operator's action."""


def get_stage(redemption: Redemption) -> Stage:
    if redemption.status in SETTLED_STATUSES:
        return Stage.SETTLED
    if redemption.status is RedemptionStatus.PENDING:
        return Stage.HELD if redemption.requires_review else Stage.PAYABLE
    if redemption.next_attempt_at is not None:
        return Stage.WITH_PROVIDER
    return Stage.UNRESOLVED if redemption.attempt_count > 0 else Stage.CLAIMED


async def lock_redemption(session: AsyncSession, redemption_id: UUID) -> Redemption:
    redemption = await session.get(
        Redemption, redemption_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if redemption is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The redemption does not exist")
    return redemption


async def start_processing(session: AsyncSession, locked_redemption: Redemption) -> None:
    """Claim a pending redemption, which takes it out of the payout job's queue."""
    redemption = locked_redemption
    redemption.status = RedemptionStatus.PROCESSING
    redemption.processing_since = redemption.updated_at = get_current_time()
    redemption.next_attempt_at = None
    await publish_update(session, [redemption.user_id], Resource.REDEMPTIONS)


async def settle_redemption(
    session: AsyncSession, locked_redemption: Redemption, result: PayoutResult
) -> None:
    """Record a `paid` or `failed` result. A result for a settled redemption is ignored."""
    redemption = locked_redemption
    if redemption.status in SETTLED_STATUSES:
        return
    redemption.status = RedemptionStatus(result.outcome)
    redemption.provider_ref = result.provider_ref
    redemption.requires_review = False
    redemption.next_attempt_at = None
    redemption.updated_at = get_current_time()

    user_id = redemption.user_id
    if result.outcome is PayoutOutcome.PAID:
        redemption.voucher_code = result.voucher_code
        notification_type = NotificationType.REDEMPTION_PAID
    else:
        redemption.failure_reason = result.failure_reason
        notification_type = NotificationType.REDEMPTION_FAILED
        await reverse_redemption(session, user_id, redemption.id, redemption.points)
    session.add(Notification(user_id=user_id, type=notification_type, redemption_id=redemption.id))
    await publish_update(
        session, [user_id], Resource.REDEMPTIONS, Resource.WALLET, Resource.NOTIFICATIONS
    )


async def lock_in_stage(session: AsyncSession, redemption_id: UUID, *stages: Stage) -> Redemption:
    redemption = await lock_redemption(session, redemption_id)
    if (stage := get_stage(redemption)) not in stages:
        raise RedemptionStageError(f"The stage is {stage}, expected {' or '.join(stages)}")
    return redemption


async def release_redemption(session: AsyncSession, redemption_id: UUID) -> None:
    redemption = await lock_in_stage(session, redemption_id, Stage.HELD)
    redemption.requires_review = False
    redemption.next_attempt_at = redemption.updated_at = get_current_time()
    await publish_update(session, [redemption.user_id], Resource.REDEMPTIONS)


async def reject_redemption(session: AsyncSession, redemption_id: UUID, reason: str) -> None:
    redemption = await lock_in_stage(session, redemption_id, Stage.HELD)
    result = PayoutResult(outcome=PayoutOutcome.FAILED, failure_reason=reason)
    await settle_redemption(session, redemption, result)


async def claim_redemption(
    session: AsyncSession, redemption_id: UUID, *, has_provider: bool
) -> None:
    """Reserve a redemption for a manual payment."""
    if has_provider:
        raise RedemptionStageError("A manual claim requires that no payout provider is configured")
    await start_processing(session, await lock_in_stage(session, redemption_id, Stage.PAYABLE))


async def settle_manually(session: AsyncSession, redemption_id: UUID, result: PayoutResult) -> None:
    """Record an operator's `result`, unless the payout job may still call the provider."""
    redemption = await lock_in_stage(session, redemption_id, Stage.CLAIMED, Stage.UNRESOLVED)
    await settle_redemption(session, redemption, result)
