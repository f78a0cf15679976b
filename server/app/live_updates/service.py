from uuid import UUID

from sqlmodel import bindparam, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.live_updates.schemas import LiveUpdate, Resource

CHANNEL_NAME = "live_updates"
NOTIFY_CHANNEL = select(func.pg_notify(CHANNEL_NAME, bindparam("payload")))


async def publish_update(session: AsyncSession, user_ids: list[UUID], *resources: Resource) -> None:
    """Tell the users' sockets, in every server process, to refetch once `session` commits."""
    update = LiveUpdate(user_ids=user_ids, resources=list(resources))
    await session.exec(NOTIFY_CHANNEL, params={"payload": update.model_dump_json()})
