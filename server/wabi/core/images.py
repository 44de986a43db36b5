"""Validates uploaded images by decoding them. Both functions are CPU-bound: call in a thread."""

from io import BytesIO

from PIL import Image, ImageOps

from wabi.core.error_codes import ErrorCode
from wabi.core.errors import ContentTooLargeError, InvalidInputError

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_IMAGE_PIXELS = 64_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")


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
            raise too_large_error
        source.thumbnail((max_side, max_side))
        image = ImageOps.exif_transpose(source).convert("RGB")
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            ErrorCode.INVALID_IMAGE,
            f"{field_name} must be a complete JPEG, PNG or WebP image",
            field_name=field_name,
        ) from error
    image.info.clear()
    return image


def encode_jpeg(image: Image.Image, *, quality: int) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=quality, optimize=True)
    return buffer.getvalue()
