"""Profile photos. `photo_path` is a directory with one JPEG file for each `PhotoSize`."""

import secrets
from enum import StrEnum, auto
from functools import partial
from uuid import UUID

from PIL import Image, ImageOps
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.core.database import run_after_commit
from wabi.core.errors import NotFoundError
from wabi.core.images import decode_image, encode_jpeg
from wabi.core.storage import FileStorage
from wabi.profiles.access import get_visible_user
from wabi.profiles.summaries import find_profile, get_own_profile, is_photo_visible
from wabi.users.guards import lock_users
from wabi.users.models import User
from wabi.users.schemas import OwnUser
from wabi.users.service import build_own_user

MAX_PHOTO_SIDE = 800
THUMBNAIL_SIDE = 192
MAX_THUMBNAIL_BYTES = 10_000
JPEG_QUALITY = 80


class PhotoSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


PhotoFiles = dict[PhotoSize, bytes]


def encode_photo_files(content: bytes) -> PhotoFiles:
    image = decode_image(content, field_name="photo", max_side=MAX_PHOTO_SIDE)
    return {
        PhotoSize.FULL: encode_jpeg(image, quality=JPEG_QUALITY),
        PhotoSize.THUMBNAIL: _encode_thumbnail(image),
    }


async def save_photo(
    session: AsyncSession, *, storage: FileStorage, user: User, files: PhotoFiles
) -> OwnUser:
    photo_path = f"photos/{user.id}/{secrets.token_hex(4)}"
    await _replace_photo_path(session, storage=storage, user=user, photo_path=photo_path)
    for size, file_content in files.items():
        await storage.write_file(_build_file_path(photo_path, size), file_content)
    return await build_own_user(session, user=user)


async def delete_photo(session: AsyncSession, *, storage: FileStorage, user: User) -> OwnUser:
    await _replace_photo_path(session, storage=storage, user=user, photo_path=None)
    return await build_own_user(session, user=user)


async def read_photo(
    session: AsyncSession, *, storage: FileStorage, viewer: User, user_id: UUID, size: PhotoSize
) -> bytes:
    user = await get_visible_user(session, viewer=viewer, user_id=user_id)
    profile = await find_profile(session, user=user)
    if not (profile and profile.photo_path and is_photo_visible(user, viewer=viewer)):
        raise NotFoundError("Photo")
    try:
        return await storage.read_file(_build_file_path(profile.photo_path, size))
    except FileNotFoundError as error:
        # A concurrent request has replaced the photo since `profile` was read.
        raise NotFoundError("Photo") from error


async def _replace_photo_path(
    session: AsyncSession, *, storage: FileStorage, user: User, photo_path: str | None
) -> None:
    await lock_users(session, caller=user)
    profile = await get_own_profile(session, user=user)
    if profile.photo_path:
        run_after_commit(session, partial(storage.delete_path, profile.photo_path))
    profile.photo_path = photo_path


def _build_file_path(photo_path: str, size: PhotoSize) -> str:
    return f"{photo_path}/{size}.jpg"


def _encode_thumbnail(image: Image.Image) -> bytes:
    """Crop `image` to a square and encode it at the best quality within `MAX_THUMBNAIL_BYTES`."""
    square = ImageOps.fit(image, (THUMBNAIL_SIDE, THUMBNAIL_SIDE))
    encodings = (encode_jpeg(square, quality=quality) for quality in range(JPEG_QUALITY, -1, -10))
    return next(content for content in encodings if len(content) <= MAX_THUMBNAIL_BYTES)
