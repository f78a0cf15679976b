import asyncio
from dataclasses import dataclass

import httpx2
from pydantic import BaseModel, SecretStr


class EndpointUnreachableError(Exception):
    """No response arrived. The endpoint may still have processed the request."""


@dataclass(frozen=True)
class JsonEndpoint:
    url: str
    api_key: SecretStr
    timeout_seconds: float = 15

    async def post_json(self, body: BaseModel, idempotency_key: str) -> httpx2.Response:
        headers = {
            "Authorization": f"Bearer {self.api_key.get_secret_value()}",
            "Idempotency-Key": idempotency_key,
        }
        try:
            # The client's timeout applies to each read; asyncio.timeout bounds the whole call.
            async with (
                asyncio.timeout(self.timeout_seconds),
                httpx2.AsyncClient(timeout=self.timeout_seconds, headers=headers) as client,
            ):
                return await client.post(self.url, json=body.model_dump(mode="json"))
        except (httpx2.HTTPError, TimeoutError) as error:
            raise EndpointUnreachableError(type(error).__name__) from error
