import asyncio
import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Protocol, TypeVar

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from app.core.errors import ApiError, ErrorCode
from app.core.settings import ProductionSettings

logger = logging.getLogger(__name__)

ResultT = TypeVar("ResultT")

MAX_CONCURRENT_CALLS = 10
S3_CLIENT_CONFIG = Config(
    max_pool_connections=MAX_CONCURRENT_CALLS,
    connect_timeout=2,
    read_timeout=4,
    retries={"total_max_attempts": 2},
    # Several S3-compatible stores reject the checksums that boto3 sends by default.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


class MediaStoreUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.SERVICE_UNAVAILABLE, "The media store is unavailable")


class MediaStore(Protocol):
    async def save_object(self, key: str, content: bytes) -> None: ...

    async def load_object(self, key: str) -> bytes | None: ...

    async def delete_object(self, key: str) -> None: ...


class S3MediaStore:
    def __init__(self, settings: ProductionSettings, timeout_seconds: float = 10) -> None:
        self._timeout_seconds = timeout_seconds
        # Not the event loop's default executor: a hanging store would fill it, and block the
        # host name lookups and TLS set-up that the database and mail clients run there.
        self._executor = ThreadPoolExecutor(MAX_CONCURRENT_CALLS, thread_name_prefix="media-store")
        self._bucket = settings.s3_bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=str(settings.s3_endpoint_url) if settings.s3_endpoint_url else None,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=S3_CLIENT_CONFIG,
        )

    async def save_object(self, key: str, content: bytes) -> None:
        await self._run_call(
            lambda: self._client.put_object(
                Bucket=self._bucket, Key=key, Body=content, ContentType="image/jpeg"
            )
        )

    async def load_object(self, key: str) -> bytes | None:
        return await self._run_call(lambda: self._read_object(key))

    async def delete_object(self, key: str) -> None:
        await self._run_call(lambda: self._client.delete_object(Bucket=self._bucket, Key=key))

    async def _run_call(self, call: Callable[[], ResultT]) -> ResultT:
        try:
            # Unlike the client's timeouts, this one includes the wait for a thread.
            async with asyncio.timeout(self._timeout_seconds):
                return await asyncio.wrap_future(self._executor.submit(call))
        except (BotoCoreError, ClientError, TimeoutError) as error:
            logger.error("Media store unavailable: %r", error)
            raise MediaStoreUnavailableError from error

    def _read_object(self, key: str) -> bytes | None:
        try:
            return self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read()
        except self._client.exceptions.NoSuchKey:
            return None
