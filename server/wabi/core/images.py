"""Validates uploaded images by decoding them. That is CPU-bound: use `run_in_image_thread`."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import TypeVar

from PIL import ExifTags, Image, ImageOps

from wabi.core.error_codes import ErrorCode
from wabi.core.errors import ContentTooLargeError, InvalidInputError

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_IMAGE_PIXELS = 64_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# A small file within these limits can decode to 1 GB, so a process decodes one at a time.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=1)

ResultT = TypeVar("ResultT")


async def run_in_image_thread(function: Callable[[], ResultT]) -> ResultT:
    """The call waits for its turn, so the caller must not hold a database connection."""
    return await asyncio.wrap_future(IMAGE_EXECUTOR.submit(function))


def decode_image(content: bytes, *, field_name: str, max_side: int) -> Image.Image:
    """Return an upright RGB image of at most `max_side` pixels a side, without metadata."""
    too_large_error = ContentTooLargeError(
        ErrorCode.IMAGE_TOO_LARGE,
        f"{field_name} must not exceed {MAX_IMAGE_BYTES} bytes or {MAX_IMAGE_PIXELS} pixels",
    )
    if len(content) > MAX_IMAGE_BYTES:
        raise too_large_error
    try:
        source = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if source.width * source.height > MAX_IMAGE_PIXELS:
            raise Image.DecompressionBombError
        source.thumbnail((max_side, max_side))
        orientation = source.getexif().get(ExifTags.Base.Orientation)
        image = source.convert("RGB")
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    # Pillow's parsers raise unrelated types for a damaged file, such as IndexError for a tag.
    except Exception as error:
        raise InvalidInputError(
            ErrorCode.INVALID_IMAGE,
            f"{field_name} must be a complete JPEG, PNG or WebP image",
            field_name=field_name,
        ) from error
    if 0 in image.size:
        message = f"The aspect ratio of {field_name} must not exceed {max_side}:1"
        raise InvalidInputError(ErrorCode.INVALID_IMAGE, message, field_name=field_name)
    # `exif_transpose` rewrites the metadata that it finds, which fails on a damaged tag.
    image.info.clear()
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def encode_jpeg(image: Image.Image, *, quality: int) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=quality, optimize=True)
    return buffer.getvalue()
