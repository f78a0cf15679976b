import asyncio
import logging
from collections.abc import Callable
from typing import Protocol, TypeVar

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from app.core.errors import ApiError, ErrorCode
from app.core.settings import ProductionSettings

logger = logging.getLogger(__name__)

ResultT = TypeVar("ResultT")

S3_CLIENT_CONFIG = Config(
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


async def run_s3_call(call: Callable[[], ResultT]) -> ResultT:
    try:
        return await asyncio.to_thread(call)
    except (BotoCoreError, ClientError) as error:
        logger.error("Media store unavailable: %s", error)
        raise MediaStoreUnavailableError from error


class S3MediaStore:
    def __init__(self, settings: ProductionSettings) -> None:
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
        await run_s3_call(
            lambda: self._client.put_object(
                Bucket=self._bucket, Key=key, Body=content, ContentType="image/jpeg"
            )
        )

    async def load_object(self, key: str) -> bytes | None:
        return await run_s3_call(lambda: self._read_object(key))

    async def delete_object(self, key: str) -> None:
        await run_s3_call(lambda: self._client.delete_object(Bucket=self._bucket, Key=key))

    def _read_object(self, key: str) -> bytes | None:
        try:
            return self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read()
        except self._client.exceptions.NoSuchKey:
            return None
