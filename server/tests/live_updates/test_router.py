"""Sockets connect to a second app instance, so every update travels through PostgreSQL."""

import asyncio
from contextlib import AsyncExitStack, asynccontextmanager

import httpx2
import pytest
from httpx2.websockets import WebSocketDisconnect
from sqlmodel import text

from app.app_factory import create_app
from tests.support.orders import post_action
from tests.support.servers import serve_app

TIMEOUT_SECONDS = 10
LISTENERS = (
    "FROM pg_stat_activity"
    " WHERE datname = current_database() AND state = 'idle' AND query = 'LISTEN live_updates'"
)


async def wait_for_both_listeners(app):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            async with app.state.session_factory() as session:
                if await session.scalar(text(f"SELECT count(*) {LISTENERS}")) == 2:
                    return


@pytest.fixture(scope="module")
async def socket_client(settings, running_app):
    async with (
        serve_app(create_app(settings, gateways=None)) as base_url,
        httpx2.AsyncClient(base_url=base_url) as client,
    ):
        await wait_for_both_listeners(running_app)
        yield client


@asynccontextmanager
async def open_socket(socket_client, user):
    async with socket_client.websocket("/live-updates") as socket:
        await socket.send_json({"token": user.token})
        assert await socket.receive_json(TIMEOUT_SECONDS) == {"type": "ready"}
        yield socket


async def receive_resources(socket):
    return (await socket.receive_json(TIMEOUT_SECONDS))["resources"]


async def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as error_info:
        await socket.receive_json(TIMEOUT_SECONDS)
    return error_info.value.code


async def test_new_order_updates_the_dealer(socket_client, create_order, dealer):
    async with open_socket(socket_client, dealer) as socket:
        await create_order()

        message = await socket.receive_json(TIMEOUT_SECONDS)

    assert message == {"type": "update", "resources": ["notifications", "orders"]}


async def test_completion_also_updates_the_wallet(socket_client, create_order, mistri, dealer):
    order = await create_order("delivered")
    async with open_socket(socket_client, dealer) as socket:
        await post_action(mistri, order, "confirm")

        assert await receive_resources(socket) == ["notifications", "orders", "wallet"]


async def test_account_deletion_updates_the_other_party(
    socket_client, create_order, mistri, dealer
):
    await create_order("delivered")
    async with open_socket(socket_client, dealer) as socket:
        await mistri.delete("/me")

        assert await receive_resources(socket) == ["orders"]


async def test_user_receives_only_their_own_updates(socket_client, create_order, architect):
    async with open_socket(socket_client, architect) as socket:
        await create_order()
        await architect.patch("/me", json={"language": "hi"})

        assert await receive_resources(socket) == ["profile"]


@pytest.mark.parametrize("first_message", ['{"token": "invalid"}', "{}", "not JSON"])
async def test_invalid_credentials_close_the_socket(socket_client, first_message):
    async with socket_client.websocket("/live-updates") as socket:
        await socket.send_text(first_message)

        assert await receive_close_code(socket) == 4401


async def test_binary_credentials_close_the_socket(socket_client):
    async with socket_client.websocket("/live-updates") as socket:
        await socket.send_bytes(b"\xff")

        assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/logout"), ("DELETE", "/me")])
async def test_revocation_closes_an_open_socket(socket_client, mistri, method, path):
    async with open_socket(socket_client, mistri) as socket:
        await mistri.request(method, path)

        assert await receive_close_code(socket) == 4401


async def test_open_sockets_hold_no_pooled_connection(socket_client, mistri):
    async with AsyncExitStack() as stack:
        for _ in range(20):
            await stack.enter_async_context(open_socket(socket_client, mistri))

        assert (await socket_client.get("/health")).json() == {"status": "ok"}


async def test_listener_reconnect_outdates_every_resource(socket_client, mistri, session_factory):
    async with open_socket(socket_client, mistri) as socket, session_factory() as session:
        await session.exec(text(f"SELECT pg_terminate_backend(pid) {LISTENERS}"))

        resources = await receive_resources(socket)

    assert resources == ["notifications", "orders", "profile", "redemptions", "wallet"]
