from http import HTTPStatus
from typing import Protocol
from uuid import UUID, uuid5

from app.core.schemas import ResponseModel
from app.gateways.http import EndpointUnreachableError, JsonEndpoint


class PushData(ResponseModel):
    type: str
    order_id: UUID | None
    redemption_id: UUID | None


class PushMessage(ResponseModel):
    notification_id: UUID
    push_token: str
    platform: str
    title: str
    body: str
    data: PushData


class PushDeliveryError(Exception):
    """The relay did not accept the message; a retry may succeed."""


class PushTokenExpiredError(Exception):
    """The token no longer names a device."""


class PushGateway(Protocol):
    async def send_message(self, message: PushMessage) -> None: ...


class HttpPushGateway:
    """POSTs a PushMessage to a relay, which answers 2xx, or 410 for an expired token.

    The Idempotency-Key is the same for each retry of one notification to one device.
    """

    def __init__(self, endpoint: JsonEndpoint) -> None:
        self._endpoint = endpoint

    async def send_message(self, message: PushMessage) -> None:
        idempotency_key = str(uuid5(message.notification_id, message.push_token))
        try:
            response = await self._endpoint.post_json(message, idempotency_key)
        except EndpointUnreachableError as error:
            raise PushDeliveryError(str(error)) from error
        if response.status_code == HTTPStatus.GONE:
            raise PushTokenExpiredError
        if not response.is_success:
            raise PushDeliveryError(f"status {response.status_code}")
