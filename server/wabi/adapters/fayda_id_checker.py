"""The production `IdChecker`: Fayda authenticates the holder, and this server matches the faces."""

import asyncio
import logging
from datetime import date
from functools import cache
from importlib.util import find_spec
from io import BytesIO
from typing import TYPE_CHECKING

from PIL import Image

from wabi.adapters.face_checks.rules import decide_submission
from wabi.adapters.fayda.client import FaydaClient, generate_transaction_id
from wabi.adapters.fayda.errors import IdRejectedError, ResponseTimeoutError
from wabi.adapters.fayda.settings import FaydaSettings
from wabi.core.images import encode_jpeg
from wabi.verification.id_checker import (
    Decision,
    IssuerConfirmation,
    IssuerTransaction,
    SubmissionImages,
)

if TYPE_CHECKING:
    from wabi.adapters.face_checks.analyzer import FaceAnalyzer

logger = logging.getLogger(__name__)

FACE_LIBRARY_NAMES = ("dlib", "face_recognition_models", "mediapipe")
REGISTRY_PHOTO_FORMATS = ("JPEG2000", "JPEG", "PNG")
REGISTRY_PHOTO_QUALITY = 95


class FaydaIdChecker:
    def __init__(self, settings: FaydaSettings) -> None:
        self._client = FaydaClient(settings)

    async def check_availability(self) -> bool:
        return await self._client.connection.check_availability()

    async def start_transaction(self, *, id_number: str) -> IssuerTransaction:
        transaction_id = generate_transaction_id()
        try:
            masked_phone = await self._client.send_code(
                transaction_id=transaction_id, id_number=id_number
            )
        except IdRejectedError as error:
            return IssuerTransaction(transaction_id, rejection_reason=error.reason)
        except ResponseTimeoutError:
            # The code may still arrive. If not, the user requests another without uploading again.
            masked_phone = None
        return IssuerTransaction(transaction_id, requires_code=True, masked_phone=masked_phone)

    async def confirm_code(
        self, *, provider_ref: str, id_number: str, dob: date, code: str
    ) -> IssuerConfirmation:
        try:
            photo = await self._client.fetch_registry_photo(
                transaction_id=provider_ref, id_number=id_number, dob=dob, code=code
            )
        except IdRejectedError as error:
            return IssuerConfirmation(rejection_reason=error.reason)
        jpeg = await asyncio.to_thread(_convert_to_jpeg, photo) if photo else None
        return IssuerConfirmation(registry_photo=jpeg)

    async def check_images(self, *, provider_ref: str, images: SubmissionImages) -> Decision:
        # This blocks the event loop, which a worker process uses for one job at a time.
        return decide_submission(load_face_analyzer().measure_submission(images))


def require_face_libraries() -> None:
    """Raise unless the `face-checks` extra is installed. Its models cannot load before a fork."""
    if missing_names := [name for name in FACE_LIBRARY_NAMES if find_spec(name) is None]:
        raise ModuleNotFoundError(
            f"The worker needs the face-checks extra; missing: {', '.join(missing_names)}"
        )


@cache
def load_face_analyzer() -> "FaceAnalyzer":
    # The API imports this module too, and runs without the `face-checks` extra.
    from wabi.adapters.face_checks.analyzer import FaceAnalyzer

    return FaceAnalyzer()


def _convert_to_jpeg(photo: bytes) -> bytes | None:
    """Few image viewers open the issuer's JPEG 2000, and a moderator may need to see the photo."""
    try:
        image = Image.open(BytesIO(photo), formats=REGISTRY_PHOTO_FORMATS).convert("RGB")
    except (OSError, ValueError) as error:
        logger.warning("Fayda returned a photo that cannot be decoded: %s", error)
        return None
    return encode_jpeg(image, quality=REGISTRY_PHOTO_QUALITY)
