import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from app.auth import sessions
from app.core.error_handlers import DATABASE_UNAVAILABLE_ERRORS
from app.core.errors import ApiError, ErrorCode
from app.live_updates.listener import Subscription, UpdateListener
from app.live_updates.schemas import Resource, SocketCredentials

TOKEN_TIMEOUT_SECONDS = 15
UNAUTHORIZED_CLOSE_CODE = 4401
TRANSIENT_ERRORS = (TimeoutError, *DATABASE_UNAVAILABLE_ERRORS)

router = APIRouter()


async def receive_text(websocket: WebSocket) -> str:
    """Like WebSocket.receive_text, but a binary frame is an empty string instead of a KeyError."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
        text = await receive_text(websocket)
    try:
        return SocketCredentials.model_validate_json(text).token
    except ValidationError:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The first message must be {token}") from None


async def authenticate_socket(websocket: WebSocket, token: str) -> UUID:
    # A short-lived session: an open socket must not hold a pooled connection.
    async with websocket.app.state.session_factory() as session:
        caller = await sessions.authenticate_token(session, websocket.app.state.settings, token)
    return caller.require_profile().id


async def send_updates(websocket: WebSocket, subscription: Subscription, token: str) -> None:
    await websocket.send_json({"type": "ready"})
    while True:
        resources = await subscription.take_resources()
        # Sign-out and account deletion publish a profile update.
        if Resource.PROFILE in resources:
            await authenticate_socket(websocket, token)
        await websocket.send_json({"type": "update", "resources": resources})


async def serve_socket(websocket: WebSocket) -> None:
    listener: UpdateListener = websocket.app.state.update_listener
    token = await receive_token(websocket)
    user_id = await authenticate_socket(websocket, token)
    with listener.subscribe_user(user_id) as subscription:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_updates(websocket, subscription, token))
            # Only a read detects a disconnect or a server shutdown.
            while True:
                await receive_text(websocket)


@router.websocket("/live-updates")
async def stream_live_updates(websocket: WebSocket) -> None:
    await websocket.accept()
    close_code = None
    try:
        await serve_socket(websocket)
    except* ApiError:
        close_code = UNAUTHORIZED_CLOSE_CODE
    except* TRANSIENT_ERRORS:
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        pass
    if close_code is not None:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
