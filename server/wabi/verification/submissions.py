from uuid import UUID, uuid4

from fastapi import UploadFile
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.core.images import decode_image, encode_jpeg, run_in_image_thread
from wabi.core.rate_limits import enforce_rate_limit
from wabi.resources import Resources
from wabi.verification.id_checker import SubmissionImages
from wabi.verification.id_numbers import compute_id_number_hash
from wabi.verification.image_store import ImageStore
from wabi.verification.issuer_codes import apply_issuer_transaction, start_issuer_transaction
from wabi.verification.locks import lock_unconfirmed_submission
from wabi.verification.models import Verification
from wabi.verification.retention import delete_submission
from wabi.verification.schemas import VerificationStatus, VerificationSubmission
from wabi.verification.status import ATTEMPT_LIMIT, get_status, select_attempt_times

MAX_ID_PHOTO_SIDE = 1280
MAX_FRAME_SIDE = 640
JPEG_QUALITY = 90


async def submit_verification(
    resources: Resources, *, user_id: UUID, submission: VerificationSubmission
) -> VerificationStatus:
    """Store nothing until the issuer has answered, so that an outage costs no attempt."""
    async with resources.database.open_transaction() as session:
        await _lock_for_new_attempt(session, user_id)

    images = await run_in_image_thread(lambda: _normalize_images(submission))
    transaction = await start_issuer_transaction(
        resources, user_id=user_id, id_number=submission.id_number
    )

    async with resources.database.open_transaction() as session:
        replaced_submission = await _lock_for_new_attempt(session, user_id)
        verification = Verification(
            id=uuid4(),
            user_id=user_id,
            id_number_hash=compute_id_number_hash(resources.settings, submission.id_number),
            dob=submission.dob,
        )
        await ImageStore(resources.settings).save_images(verification, images)
        # Only now, so that a storage failure above keeps the earlier submission's images.
        if replaced_submission:
            await delete_submission(session, resources=resources, verification=replaced_submission)
        apply_issuer_transaction(
            session, resources=resources, verification=verification, transaction=transaction
        )
        session.add(verification)
    return await get_status(resources, user_id=user_id)


async def _lock_for_new_attempt(session: AsyncSession, user_id: UUID) -> Verification | None:
    """Raise unless `user` may submit. Return the unconfirmed submission to replace, if any."""
    unconfirmed_submission = await lock_unconfirmed_submission(session, user_id=user_id)
    attempt_times = select_attempt_times(user_id)
    await enforce_rate_limit(session, limit=ATTEMPT_LIMIT, event_times=attempt_times)
    return unconfirmed_submission


def _normalize_images(submission: VerificationSubmission) -> SubmissionImages:
    return SubmissionImages(
        id_photo=_normalize_image(submission.id_photo, "idPhoto", MAX_ID_PHOTO_SIDE),
        selfie=_normalize_image(submission.selfie, "selfie", MAX_FRAME_SIDE),
        liveness_frames=tuple(
            _normalize_image(frame, "livenessFrames", MAX_FRAME_SIDE)
            for frame in submission.liveness_frames
        ),
    )


def _normalize_image(upload: UploadFile, field_name: str, max_side: int) -> bytes:
    image = decode_image(upload.file.read(), field_name=field_name, max_side=max_side)
    return encode_jpeg(image, quality=JPEG_QUALITY)
