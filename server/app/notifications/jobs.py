import logging
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlmodel import bindparam, col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.database import fetch_rows
from app.gateways.push import (
    PushData,
    PushDeliveryError,
    PushGateway,
    PushMessage,
    PushTokenExpiredError,
)
from app.job_processing import PROVIDER_CONCURRENCY, JobContext, process_due_rows
from app.notifications.models import Device, Notification
from app.notifications.rendering import SELECT_NOTIFICATIONS, render_notification
from app.users.models import User

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_PUSH_AGE = timedelta(hours=24)

SELECT_NOTIFICATION = SELECT_NOTIFICATIONS.where(col(Notification.id) == bindparam("id"))


async def build_push_messages(
    session: AsyncSession, notification_id: UUID, user_id: UUID
) -> list[PushMessage]:
    [row] = await fetch_rows(session, SELECT_NOTIFICATION, id=notification_id)
    devices = await session.exec(
        select(Device, col(User.language)).join(User).where(User.id == user_id)
    )
    messages = []
    for device, language in devices:
        rendered = render_notification(row, language)
        messages.append(
            PushMessage(
                notification_id=notification_id,
                push_token=device.push_token,
                platform=device.platform,
                title=rendered.title,
                body=rendered.body,
                data=PushData(**row),
            )
        )
    return messages


async def push_notification(
    push: PushGateway | None, session: AsyncSession, notification: Notification
) -> None:
    now = get_current_time()
    if push is None or notification.is_read or now - notification.created_at > MAX_PUSH_AGE:
        notification.push_due_at = None
        return

    messages = await build_push_messages(session, notification.id, notification.user_id)
    # Committing the retry time first hides the row from other workers without holding its lock.
    notification.push_due_at = now + FIRST_RETRY_DELAY * 2**notification.push_attempt_count
    notification.push_attempt_count += 1
    await session.commit()

    needs_retry = False
    for message in messages:
        try:
            await push.send_message(message)
        except PushTokenExpiredError:
            await session.exec(delete(Device).where(col(Device.push_token) == message.push_token))
            await session.commit()
        except PushDeliveryError as error:
            logger.warning("Push of notification %s failed: %s", notification.id, error)
            needs_retry = True
    if not needs_retry:
        notification.push_due_at = None


async def send_due_pushes(context: JobContext) -> None:
    await process_due_rows(
        context,
        Notification,
        col(Notification.push_due_at) <= get_current_time(),
        order_by=Notification.push_due_at,
        process_row=partial(push_notification, context.gateways.push),
        concurrency=PROVIDER_CONCURRENCY,
    )
