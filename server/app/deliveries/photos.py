import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from app.core.errors import FieldErrorCode, InvalidFieldError

MAX_PHOTO_COUNT = 3
MAX_PHOTO_BYTES = 2 * 1024 * 1024
MAX_PHOTO_PIXELS = 5_000_000
JPEG_QUALITY = 80

# A decoded photo takes up to 40 MB, so the worker count bounds the process's memory.
DECODER_POOL = ThreadPoolExecutor(max_workers=2, thread_name_prefix="photo-decoder")


def create_size_error(field: str, limit: int, unit: str) -> InvalidFieldError:
    message = f"must be at most {limit} {unit}"
    return InvalidFieldError(field, FieldErrorCode.PHOTO_TOO_LARGE, message, limit)


def reencode_jpeg(content: bytes) -> bytes:
    output = BytesIO()
    with Image.open(BytesIO(content), formats=["JPEG"]) as image:
        if image.width * image.height > MAX_PHOTO_PIXELS:
            raise Image.DecompressionBombError
        ImageOps.exif_transpose(image, in_place=True)
        # Pillow would copy the comment and other metadata in `info` to the new file.
        image.info.clear()
        # convert() copies the pixels even if the mode is unchanged.
        rgb_image = image if image.mode == "RGB" else image.convert("RGB")
        rgb_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def read_photo(file: BinaryIO, field: str) -> bytes:
    content = file.read(MAX_PHOTO_BYTES + 1)
    if len(content) > MAX_PHOTO_BYTES:
        raise create_size_error(field, MAX_PHOTO_BYTES, "bytes")
    try:
        return reencode_jpeg(content)
    except Image.DecompressionBombError:
        raise create_size_error(field, MAX_PHOTO_PIXELS, "pixels") from None
    except Exception as error:
        # Corrupt EXIF data makes Pillow raise IndexError, TypeError, struct.error and more.
        raise InvalidFieldError(field, FieldErrorCode.INVALID_PHOTO, "must be a JPEG") from error


async def sanitize_photo(file: BinaryIO, field: str) -> bytes:
    """Return the JPEG in `file` upright and without metadata, or raise an error for `field`."""
    return await asyncio.wrap_future(DECODER_POOL.submit(read_photo, file, field))
