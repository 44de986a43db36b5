"""Profile photos. `photo_path` is a directory with one JPEG file for each `PhotoSize`."""

import secrets
from enum import StrEnum, auto
from uuid import UUID

from PIL import Image, ImageOps
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.core.errors import NotFoundError
from wabi.core.images import decode_image, encode_jpeg
from wabi.core.storage import FileStorage
from wabi.profiles.access import get_visible_user
from wabi.profiles.models import Profile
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
    profile = await _lock_profile(session, user)
    user_directory = build_photo_directory(user.id)
    # These include the files of an upload that failed.
    earlier_paths = await storage.list_files(user_directory)
    if profile.photo_path:
        earlier_paths.append(profile.photo_path)
    profile.photo_path = f"{user_directory}/{secrets.token_hex(4)}"
    for size, file_content in files.items():
        await storage.write_file(_build_file_path(profile.photo_path, size), file_content)
    for path in earlier_paths:
        await storage.delete_path(path)
    return await build_own_user(session, user=user)


async def delete_photo(session: AsyncSession, *, storage: FileStorage, user: User) -> OwnUser:
    profile = await _lock_profile(session, user)
    # Before the commit: if the storage fails, the photo still shows and the user can retry.
    await storage.delete_path(build_photo_directory(user.id))
    profile.photo_path = None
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


def build_photo_directory(user_id: UUID) -> str:
    return f"photos/{user_id}"


async def _lock_profile(session: AsyncSession, user: User) -> Profile:
    await lock_users(session, caller=user)
    return await get_own_profile(session, user=user)


def _build_file_path(photo_path: str, size: PhotoSize) -> str:
    return f"{photo_path}/{size}.jpg"


def _encode_thumbnail(image: Image.Image) -> bytes:
    """Crop `image` to a square and encode it at the best quality within `MAX_THUMBNAIL_BYTES`."""
    square = ImageOps.fit(image, (THUMBNAIL_SIDE, THUMBNAIL_SIDE))
    encodings = (encode_jpeg(square, quality=quality) for quality in range(JPEG_QUALITY, -1, -10))
    return next(content for content in encodings if len(content) <= MAX_THUMBNAIL_BYTES)
