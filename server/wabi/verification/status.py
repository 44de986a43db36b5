"""Where a user's verification stands, and how many attempts remain."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.core.clock import get_current_time
from wabi.core.error_codes import ErrorCode
from wabi.core.rate_limits import RateLimit, get_retry_time
from wabi.resources import Resources
from wabi.verification.models import IS_PASSED, Verification
from wabi.verification.schemas import VerificationStatus

ATTEMPT_LIMIT = RateLimit(ErrorCode.VERIFICATION_ATTEMPT_LIMIT, 3, timedelta(hours=24))
UNCONFIRMED_SUBMISSION_LIFETIME = timedelta(minutes=15)


async def get_status(resources: Resources, *, user_id: UUID) -> VerificationStatus:
    is_issuer_available = await resources.adapters.id_checker.check_availability()
    attempt_times = select_attempt_times(user_id)
    async with resources.database.open_transaction() as session:
        current = await _find_current_verification(session, user_id)
        attempt_count = await session.scalar(attempt_times.with_only_columns(func.count())) or 0
        retry_at = await get_retry_time(session, limit=ATTEMPT_LIMIT, event_times=attempt_times)
    return VerificationStatus(
        result=current.result if current else None,
        reason=current.reason if current else None,
        submitted_at=current.submitted_at if current else None,
        remaining_attempts=max(ATTEMPT_LIMIT.max_count - attempt_count, 0),
        retry_at=retry_at,
        requires_issuer_code=current.requires_issuer_code if current else False,
        masked_issuer_phone=current.masked_issuer_phone if current else None,
        is_awaiting_moderator=current.is_awaiting_moderator if current else False,
        is_issuer_available=is_issuer_available,
    )


def select_attempt_times(user_id: UUID) -> Select[datetime]:
    return select(Verification.submitted_at).where(
        Verification.user_id == user_id,
        Verification.submitted_at > get_current_time() - ATTEMPT_LIMIT.window,
        ~Verification.requires_issuer_code,
    )


def get_expiry_cutoff() -> datetime:
    """Return the `submitted_at` before which an unconfirmed submission has expired."""
    return get_current_time() - UNCONFIRMED_SUBMISSION_LIFETIME


def build_expired_submission_filter() -> ColumnElement[bool]:
    return Verification.requires_issuer_code & (Verification.submitted_at < get_expiry_cutoff())


async def _find_current_verification(session: AsyncSession, user_id: UUID) -> Verification | None:
    """Return the row that the `apply_verification_result` trigger copies to the user."""
    return await session.scalar(
        select(Verification)
        .where(Verification.user_id == user_id, ~build_expired_submission_filter())
        .order_by(IS_PASSED.desc(), Verification.submitted_at.desc())
        .limit(1)
    )
