"""Replays the demo history through the real services, in order of time."""

from functools import partial
from operator import attrgetter
from uuid import uuid4

import time_machine
from sqlmodel import select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.backoffice.models import OperatorAction
from app.core.clock import get_current_time
from app.core.database import open_database
from app.core.settings import Settings
from app.gateways.media import MediaStore
from app.gateways.payout import PayoutOutcome
from app.notifications.models import Notification
from app.notifications.service import mark_notifications_read
from app.points.service import open_wallet
from app.redemptions.jobs import RETRY_PERIOD, attempt_payout
from app.redemptions.models import SETTLED_STATUSES, RedemptionKind, RedemptionStatus
from app.redemptions.schemas import RedemptionCreate
from app.redemptions.service import create_redemption
from app.redemptions.settlement import claim_redemption, lock_redemption
from app.users.models import User
from app.users.schemas import UserCreate
from app.users.service import create_user, set_user_verified
from dev.demo.history import DEMO_ORDERS, DEMO_REDEMPTIONS
from dev.demo.operator import create_demo_operator, record_action
from dev.demo.order_replay import OrderReplay
from dev.demo.scenario import DemoRedemption
from dev.demo.steps import DemoContext, Step, calculate_start_time
from dev.demo.users import DEMO_CITY, DEMO_USERS
from dev.gateways import FakePayoutGateway


async def register_users(context: DemoContext, session: AsyncSession) -> None:
    for user in DEMO_USERS:
        request = UserCreate(
            role=user.role,
            name=user.name,
            business_name=user.business_name,
            city=DEMO_CITY,
            pin_code=user.pin_code,
            language=user.language,
        )
        profile = await create_user(session, context.settings, f"+91{user.phone}", request)
        await open_wallet(session, profile.id)
        if user.is_verified:
            await set_user_verified(session, profile.id, is_verified=True)
            reason = "Authorised dealer. GST certificate checked."
            await record_action(session, OperatorAction.VERIFY_ACCOUNT, profile.id, reason)
        context.profiles[user] = profile.model_copy(update={"is_verified": user.is_verified})


async def redeem_points(context: DemoContext, demo: DemoRedemption, session: AsyncSession) -> None:
    profile = context.profiles[demo.user]
    details_by_kind = {
        RedemptionKind.RECHARGE: {
            "mobileOperator": context.settings.mobile_operators[0],
            "phone": profile.phone,
        },
        RedemptionKind.VOUCHER: {"brand": context.settings.voucher_brands[0]},
        RedemptionKind.BANK_TRANSFER: {
            "accountHolder": profile.name,
            "accountNumber": "000000004821",
            "ifsc": "DEMO0000001",
        },
    }
    request = RedemptionCreate.model_validate(
        {"kind": demo.kind, "points": demo.points, "details": details_by_kind[demo.kind]}
    )
    created = await create_redemption(session, context.settings, profile, request, str(uuid4()))
    redemption = await lock_redemption(session, created.id)
    if demo.status in SETTLED_STATUSES:
        await attempt_payout(FakePayoutGateway(PayoutOutcome(demo.status)), session, redemption)
    elif demo.is_unresolved:
        payout = FakePayoutGateway(PayoutOutcome.UNKNOWN)
        await attempt_payout(payout, session, redemption)
        with time_machine.travel((get_current_time() + RETRY_PERIOD).timestamp()):
            await attempt_payout(payout, session, redemption)
    elif demo.status is RedemptionStatus.PROCESSING:
        await claim_redemption(session, created.id, has_provider=False)
        await record_action(session, OperatorAction.CLAIM_REDEMPTION, created.id, "To pay by hand")


async def mark_all_notifications_read(context: DemoContext, session: AsyncSession) -> None:
    for profile in context.profiles.values():
        await mark_notifications_read(session, profile.id)


def list_steps(context: DemoContext) -> list[Step]:
    steps = [
        Step(calculate_start_time(days_ago=96), create_demo_operator),
        Step(calculate_start_time(days_ago=95), partial(register_users, context)),
        Step(calculate_start_time(days_ago=0.25), partial(mark_all_notifications_read, context)),
    ]
    for index, order in enumerate(DEMO_ORDERS):
        steps.extend(OrderReplay(context, order, index).list_steps())
    for redemption in DEMO_REDEMPTIONS:
        start_time = calculate_start_time(redemption.days_ago)
        steps.append(Step(start_time, partial(redeem_points, context, redemption)))
    return sorted(steps, key=attrgetter("time"))


async def load_demo_data(settings: Settings, media: MediaStore) -> None:
    """Fill a database that has no users. One transaction, so an interrupted load leaves none."""
    async with open_database(settings) as session_factory, session_factory.begin() as session:
        if await session.scalar(select(User.id).limit(1)):
            return
        connection = await session.connection()
        for step in list_steps(DemoContext(settings, media)):
            with time_machine.travel(step.time.timestamp()):
                async with session_factory(bind=connection) as step_session:
                    await step.run(step_session)
                    await step_session.commit()
        await session.exec(update(Notification).values(push_due_at=None))
