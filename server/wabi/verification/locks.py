"""Row locks. A trigger on `verifications` updates the user, so these lock the user first.

A moderator's UPDATE locks in the opposite order. Waiting for its row would therefore deadlock.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.core.error_codes import ErrorCode
from wabi.core.errors import ConflictError
from wabi.users.guards import require_active
from wabi.users.models import User
from wabi.verification.models import Verification, VerificationResult


async def lock_unconfirmed_submission(
    session: AsyncSession, *, user_id: UUID
) -> Verification | None:
    """Lock the user and return the submission that awaits an issuer code, if there is one.

    Raises `ConflictError` if the user is verified or awaits a decision.
    """
    user = await session.get_one(User, user_id, with_for_update={"key_share": True})
    require_active(user)
    if user.is_verified:
        raise ConflictError(ErrorCode.ALREADY_VERIFIED, "The caller is already verified")
    pending_verification = await session.scalar(
        select(Verification).filter_by(user_id=user_id, result=VerificationResult.PENDING)
    )
    if pending_verification and not pending_verification.requires_issuer_code:
        raise ConflictError(ErrorCode.VERIFICATION_PENDING, "A submission awaits its decision")
    return pending_verification


async def lock_verification(
    session: AsyncSession, *, verification_id: UUID, condition: ColumnElement[bool]
) -> Verification | None:
    """Return the locked row, or None if it is deleted, in use or no longer meets `condition`.

    A periodic job finds a skipped row again if it still needs processing.
    """
    has_id = Verification.id == verification_id
    await session.execute(
        select(User.id).join(Verification).where(has_id).with_for_update(of=User, key_share=True)
    )
    return await session.scalar(
        select(Verification).where(has_id, condition).with_for_update(skip_locked=True)
    )
