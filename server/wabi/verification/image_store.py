"""Encrypted storage of verification images. No route reads from it."""

import re
import secrets
from uuid import UUID

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from wabi.core.settings import Settings
from wabi.core.storage import FileStorage
from wabi.verification.id_checker import SubmissionImages
from wabi.verification.models import Verification

NONCE_BYTE_COUNT = 12
ROOT_DIRECTORY = "verifications"
DIRECTORY_PATTERN = re.compile(
    rf"{ROOT_DIRECTORY}/(?P<user_id>[0-9a-f-]{{36}})/(?P<verification_id>[0-9a-f-]{{36}})/"
)

ID_PHOTO_NAME = "id-photo"
SELFIE_NAME = "selfie"
LIVENESS_FRAME_NAME = "liveness-frame-{index}"
REGISTRY_PHOTO_NAME = "registry-photo"


def index_images_by_name(images: SubmissionImages) -> dict[str, bytes]:
    images_by_name = {ID_PHOTO_NAME: images.id_photo, SELFIE_NAME: images.selfie}
    for index, frame in enumerate(images.liveness_frames):
        images_by_name[LIVENESS_FRAME_NAME.format(index=index)] = frame
    if images.registry_photo:
        images_by_name[REGISTRY_PHOTO_NAME] = images.registry_photo
    return images_by_name


class ImageStore:
    """Each method that changes a submission's files also updates the columns that describe them."""

    def __init__(self, settings: Settings) -> None:
        key_derivation = HKDF(SHA256(), length=32, salt=None, info=b"verification images")
        key_material = settings.image_encryption_key.get_secret_value().encode()
        self._cipher = AESGCM(key_derivation.derive(key_material))
        self._storage = FileStorage(settings.storage_url)

    async def save_images(self, verification: Verification, images: SubmissionImages) -> None:
        for name, content in index_images_by_name(images).items():
            await self._write_image(verification, name, content)
        verification.id_image_path = _build_path(verification, ID_PHOTO_NAME)
        verification.selfie_path = _build_path(verification, SELFIE_NAME)
        verification.liveness_frame_count = len(images.liveness_frames)

    async def save_registry_photo(self, verification: Verification, photo: bytes) -> None:
        await self._write_image(verification, REGISTRY_PHOTO_NAME, photo)
        verification.has_registry_photo = True

    async def load_images(self, verification: Verification) -> SubmissionImages:
        liveness_frames = [
            await self._read_image(verification, LIVENESS_FRAME_NAME.format(index=index))
            for index in range(verification.liveness_frame_count)
        ]
        registry_photo = None
        if verification.has_registry_photo:
            registry_photo = await self._read_image(verification, REGISTRY_PHOTO_NAME)
        return SubmissionImages(
            id_photo=await self._read_image(verification, ID_PHOTO_NAME),
            selfie=await self._read_image(verification, SELFIE_NAME),
            liveness_frames=tuple(liveness_frames),
            registry_photo=registry_photo,
        )

    async def delete_registry_photo(self, verification: Verification) -> None:
        await self._storage.delete_path(_build_path(verification, REGISTRY_PHOTO_NAME))
        verification.has_registry_photo = False

    async def delete_images(self, verification: Verification) -> None:
        await self._storage.delete_path(_build_directory(verification))
        verification.id_image_path = None
        verification.selfie_path = None
        verification.liveness_frame_count = 0
        verification.has_registry_photo = False

    async def delete_user_images(self, user_id: UUID) -> None:
        await self._storage.delete_path(f"{ROOT_DIRECTORY}/{user_id}")

    async def list_stored_submissions(self) -> list[Verification]:
        """Return the ids of each submission that has files, as a record without a row."""
        paths = await self._storage.list_files(ROOT_DIRECTORY)
        ids = {match.groups() for match in map(DIRECTORY_PATTERN.match, paths) if match}
        return [
            Verification(id=UUID(verification_id), user_id=UUID(user_id))
            for user_id, verification_id in ids
        ]

    async def _write_image(self, verification: Verification, name: str, content: bytes) -> None:
        path = _build_path(verification, name)
        nonce = secrets.token_bytes(NONCE_BYTE_COUNT)
        # With `path` as associated data, a file copied to another submission does not decrypt.
        ciphertext = self._cipher.encrypt(nonce, content, path.encode())
        await self._storage.write_file(path, nonce + ciphertext)

    async def _read_image(self, verification: Verification, name: str) -> bytes:
        path = _build_path(verification, name)
        content = await self._storage.read_file(path)
        nonce, ciphertext = content[:NONCE_BYTE_COUNT], content[NONCE_BYTE_COUNT:]
        return self._cipher.decrypt(nonce, ciphertext, path.encode())


def _build_directory(verification: Verification) -> str:
    return f"{ROOT_DIRECTORY}/{verification.user_id}/{verification.id}"


def _build_path(verification: Verification, name: str) -> str:
    return f"{_build_directory(verification)}/{name}.enc"
