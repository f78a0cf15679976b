from contextlib import asynccontextmanager
from itertools import count

from tests.integration.support.services import get_push_token
from tests.integration.support.waiting import TIMEOUT_SECONDS, wait_until
from tests.support.points import get_redemption

# The tests share one database, so each user needs a new number.
PHONE_NUMBERS = count(9_700_000_001)


def generate_phone():
    return f"+91{next(PHONE_NUMBERS)}"


async def register_device(user):
    body = {"pushToken": get_push_token(user), "platform": "android"}
    (await user.post("/devices", json=body)).raise_for_status()


async def wait_for_settlement(user, redemption):
    async def get_settled_redemption():
        current = await get_redemption(user, redemption)
        return current if current["status"] in ("paid", "failed") else None

    return await wait_until(get_settled_redemption)


@asynccontextmanager
async def open_socket(client, user):
    async with client.websocket("/live-updates") as socket:
        await socket.send_json({"token": user.token})
        assert await socket.receive_json(TIMEOUT_SECONDS) == {"type": "ready"}
        yield socket
