import asyncio
import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from sqlalchemy import make_url

from app.core.database import CONNECT_TIMEOUT_SECONDS
from app.core.settings import DatabaseSettings
from app.live_updates.schemas import LiveUpdate, Resource
from app.live_updates.service import CHANNEL_NAME

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30


class Subscription:
    """The resources that one socket has yet to send. A set bounds a slow client's backlog."""

    def __init__(self) -> None:
        self._resources: set[Resource] = set()
        self._has_resources = asyncio.Event()

    def add_resources(self, resources: Iterable[Resource]) -> None:
        self._resources.update(resources)
        self._has_resources.set()

    async def take_resources(self) -> list[Resource]:
        await self._has_resources.wait()
        self._has_resources.clear()
        resources, self._resources = self._resources, set()
        return sorted(resources)


class UpdateListener:
    """Passes PostgreSQL notifications to the sockets of this process."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self._database_url = make_url(str(settings.database_url)).set(drivername="postgresql")
        self._subscriptions: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def subscribe_user(self, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        self._subscriptions.setdefault(user_id, set()).add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[user_id].remove(subscription)
            if not self._subscriptions[user_id]:
                del self._subscriptions[user_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except psycopg.Error as error:
                logger.warning("LISTEN connection lost: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL_NAME}")
            # Notifications sent while there was no connection are lost, so everyone refetches.
            self._deliver_update(
                LiveUpdate(user_ids=list(self._subscriptions), resources=list(Resource))
            )
            async for notification in connection.notifies():
                self._deliver_update(LiveUpdate.model_validate_json(notification.payload))

    def _deliver_update(self, update: LiveUpdate) -> None:
        for user_id in update.user_ids:
            for subscription in self._subscriptions.get(user_id, ()):
                subscription.add_resources(update.resources)
