"""The worker's decision on a confirmed submission. Repeated and parallel runs decide it once."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.core.clock import get_current_time
from wabi.core.storage import StorageUnavailableError
from wabi.resources import Resources
from wabi.verification.id_checker import NEEDS_REVIEW, Decision, build_rejection
from wabi.verification.image_store import ImageStore
from wabi.verification.locks import lock_verification
from wabi.verification.models import IS_PENDING, RejectionReason, Verification
from wabi.verification.retention import delete_registry_photos

REQUEUE_DELAY = timedelta(seconds=30)
# A submission that crashes the checks this often goes to a moderator.
MAX_CHECK_RUNS = 5

AWAITS_CHECK = and_(
    IS_PENDING,
    ~Verification.requires_issuer_code,
    Verification.review_requested_at.is_(None),
)


def enqueue_decision(session: AsyncSession, *, resources: Resources, verification_id: UUID) -> None:
    resources.job_queue.enqueue_job(
        session, decide_verification.__name__, verification_id=str(verification_id)
    )


async def requeue_undecided_verifications(resources: Resources) -> None:
    """Recover from a lost broker message or a killed worker."""
    is_overdue = Verification.submitted_at < get_current_time() - REQUEUE_DELAY
    async with resources.database.open_transaction() as session:
        overdue_ids = await session.scalars(select(Verification.id).where(AWAITS_CHECK, is_overdue))
        for verification_id in overdue_ids:
            enqueue_decision(session, resources=resources, verification_id=verification_id)


async def decide_verification(resources: Resources, *, verification_id: str) -> None:
    verification = await _change_run_count(resources, UUID(verification_id), increment=1)
    if verification is None:
        return
    try:
        decision = await _run_checks(resources, verification)
    except StorageUnavailableError:
        await _change_run_count(resources, verification.id, increment=-1)
        raise
    try:
        await _record_decision(resources, verification.id, decision)
    except IntegrityError:
        # The unique index on passed hashes settles a race between two accounts too.
        duplicate_rejection = build_rejection(RejectionReason.ID_ALREADY_REGISTERED)
        await _record_decision(resources, verification.id, duplicate_rejection)
    await delete_registry_photos(resources)


async def _change_run_count(
    resources: Resources, verification_id: UUID, *, increment: int
) -> Verification | None:
    """Commit the count at once, so that it survives a crash. Return None if no check is due."""
    async with resources.database.open_transaction() as session:
        return await session.scalar(
            update(Verification)
            .where(Verification.id == verification_id, AWAITS_CHECK)
            .values(check_run_count=Verification.check_run_count + increment)
            .returning(Verification)
        )


async def _run_checks(resources: Resources, verification: Verification) -> Decision:
    if verification.check_run_count > MAX_CHECK_RUNS:
        return NEEDS_REVIEW
    images = await ImageStore(resources.settings).load_images(verification)
    return await resources.adapters.id_checker.check_images(
        provider_ref=verification.provider_ref, images=images
    )


async def _record_decision(resources: Resources, verification_id: UUID, decision: Decision) -> None:
    async with resources.database.open_transaction() as session:
        verification = await lock_verification(
            session, verification_id=verification_id, condition=AWAITS_CHECK
        )
        if verification is None:
            return
        if decision == NEEDS_REVIEW:
            verification.review_requested_at = get_current_time()
        else:
            verification.result = decision.result
            verification.reason = decision.reason
