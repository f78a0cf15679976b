import asyncio

import httpx2
from pydantic import BaseModel, SecretStr

# Below the 5 s after which many servers close an idle connection, so no request races the close.
KEEPALIVE_SECONDS = 3


class EndpointUnreachableError(Exception):
    """No response arrived. The endpoint may still have processed the request."""


class JsonEndpoint:
    def __init__(self, url: str, api_key: SecretStr, timeout_seconds: float = 15) -> None:
        self._url = url
        self._timeout_seconds = timeout_seconds
        self.client = httpx2.AsyncClient(
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"},
            timeout=timeout_seconds,
            limits=httpx2.Limits(keepalive_expiry=KEEPALIVE_SECONDS),
        )

    async def post_json(self, body: BaseModel, idempotency_key: str) -> httpx2.Response:
        try:
            # The client's timeout applies to each read; asyncio.timeout bounds the whole call.
            async with asyncio.timeout(self._timeout_seconds):
                return await self.client.post(
                    self._url,
                    json=body.model_dump(mode="json"),
                    headers={"Idempotency-Key": idempotency_key},
                )
        except (httpx2.HTTPError, TimeoutError) as error:
            raise EndpointUnreachableError(type(error).__name__) from error
