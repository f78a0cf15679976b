from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import bindparam, col, delete, not_, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import AuthSession
from app.core.errors import ApiError, ErrorCode
from app.core.pagination import PageQuery, fetch_page, paginate_newest_first
from app.live_updates.schemas import Resource
from app.live_updates.service import publish_update
from app.notifications.models import Device, Notification
from app.notifications.rendering import SELECT_NOTIFICATIONS, render_notification
from app.notifications.schemas import DeviceCreate, NotificationPage
from app.users.schemas import UserProfile

SELECT_NOTIFICATION_PAGE = paginate_newest_first(
    SELECT_NOTIFICATIONS.where(col(Notification.user_id) == bindparam("user_id")),
    Notification.sequence_number,
)


async def list_notifications(
    session: AsyncSession, user: UserProfile, query: PageQuery
) -> NotificationPage:
    rows, next_cursor = await fetch_page(session, SELECT_NOTIFICATION_PAGE, query, user_id=user.id)
    items = [render_notification(row, user.language) for row in rows]
    return NotificationPage(items=items, next_cursor=next_cursor)


async def mark_notifications_read(session: AsyncSession, user_id: UUID) -> None:
    result = await session.exec(
        update(Notification)
        .where(col(Notification.user_id) == user_id, not_(col(Notification.is_read)))
        .values(is_read=True)
    )
    if result.rowcount:
        await publish_update(session, [user_id], Resource.NOTIFICATIONS)


async def register_device(
    session: AsyncSession, user_id: UUID, auth_session_id: UUID, device: DeviceCreate
) -> None:
    """Make `device` the session's only push target, taking its token from any other user."""
    # The lock makes a concurrent sign-out wait, and then remove this token too.
    if await session.get(AuthSession, auth_session_id, with_for_update=True) is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The session was revoked")
    await session.exec(delete(Device).where(col(Device.auth_session_id) == auth_session_id))
    values = {"user_id": user_id, "auth_session_id": auth_session_id, **device.model_dump()}
    await session.exec(
        insert(Device)
        .values(values)
        .on_conflict_do_update(index_elements=["push_token"], set_=values)
    )
