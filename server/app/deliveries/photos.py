import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import BinaryIO

from PIL import ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from app.core.errors import FieldErrorCode, InvalidFieldError

MAX_PHOTO_COUNT = 3
MAX_PHOTO_BYTES = 2 * 1024 * 1024
MAX_PHOTO_PIXELS = 5_000_000
JPEG_QUALITY = 80

# A decoded photo takes up to 40 MB, so the worker count bounds the process's memory.
DECODER_POOL = ThreadPoolExecutor(max_workers=2, thread_name_prefix="photo-decoder")


def check_photo_limit(field: str, size: int, limit: int, unit: str) -> None:
    if size > limit:
        message = f"must be at most {limit} {unit}"
        raise InvalidFieldError(field, FieldErrorCode.PHOTO_TOO_LARGE, message, limit)


def reencode_photo(file: BinaryIO, field: str) -> bytes:
    content = file.read(MAX_PHOTO_BYTES + 1)
    check_photo_limit(field, len(content), MAX_PHOTO_BYTES, "bytes")
    output = BytesIO()
    try:
        with JpegImageFile(BytesIO(content)) as image:
            check_photo_limit(field, image.width * image.height, MAX_PHOTO_PIXELS, "pixels")
            ImageOps.exif_transpose(image, in_place=True)
            # Pillow would copy the comment and other metadata in `info` to the new file.
            image.info.clear()
            image.convert("RGB").save(output, "JPEG", quality=JPEG_QUALITY)
    except (OSError, SyntaxError, ValueError):
        raise InvalidFieldError(field, FieldErrorCode.INVALID_PHOTO, "must be a JPEG") from None
    return output.getvalue()


async def sanitize_photo(file: BinaryIO, field: str) -> bytes:
    """Return the JPEG in `file` upright and without metadata, or raise an error for `field`."""
    return await asyncio.wrap_future(DECODER_POOL.submit(reencode_photo, file, field))
