"""Deletion of what is no longer needed. Files go before the commit, so a crash orphans none."""

from collections.abc import Awaitable, Callable
from datetime import timedelta

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.core.clock import get_current_time
from wabi.resources import Resources
from wabi.users.models import User
from wabi.verification.image_store import ImageStore
from wabi.verification.locks import lock_verification
from wabi.verification.models import IS_PENDING, Verification
from wabi.verification.status import build_expired_submission_filter

IMAGE_RETENTION = timedelta(days=30)

HAS_IMAGES = Verification.selfie_path.is_not(None)


async def delete_submission(
    session: AsyncSession, *, resources: Resources, verification: Verification
) -> None:
    await ImageStore(resources.settings).delete_images(verification)
    await session.delete(verification)
    # A flush inserts before it deletes, and a user can have only one pending row.
    await session.flush()


async def delete_unconfirmed_submissions(resources: Resources) -> None:
    await _process_verifications(
        resources,
        IS_PENDING & build_expired_submission_filter(),
        lambda session, row: delete_submission(session, resources=resources, verification=row),
    )


async def delete_registry_photos(resources: Resources) -> None:
    """Delete the issuer's photo of every decided submission, a moderator's decisions included."""
    image_store = ImageStore(resources.settings)
    await _process_verifications(
        resources,
        Verification.has_registry_photo & ~IS_PENDING,
        lambda _session, row: image_store.delete_registry_photo(row),
    )


async def delete_expired_images(resources: Resources) -> None:
    image_store = ImageStore(resources.settings)
    is_expired = Verification.decided_at <= get_current_time() - IMAGE_RETENTION
    await _process_verifications(
        resources,
        HAS_IMAGES & is_expired,
        lambda _session, row: image_store.delete_images(row),
    )


async def delete_orphaned_images(resources: Resources) -> None:
    """Delete the files of submissions that failed between storing an image and their commit."""
    image_store = ImageStore(resources.settings)
    stored_submissions = await image_store.list_stored_submissions()
    stored_ids = literal([submission.id for submission in stored_submissions], ARRAY(Uuid()))
    async with resources.database.open_transaction() as session:
        query = select(Verification.id).where(Verification.id == any_(stored_ids))
        known_ids = set(await session.scalars(query))
    for submission in stored_submissions:
        if submission.id in known_ids:
            continue
        async with resources.database.open_transaction() as session:
            # A request that is still storing these images holds this lock until it commits.
            user = await session.get(User, submission.user_id, with_for_update={"key_share": True})
            if user and await session.get(Verification, submission.id) is None:
                await image_store.delete_images(submission)


async def _process_verifications(
    resources: Resources,
    condition: ColumnElement[bool],
    action: Callable[[AsyncSession, Verification], Awaitable[None]],
) -> None:
    """Run `action` on each row that meets `condition`, locking one user at a time."""
    async with resources.database.open_transaction() as session:
        verification_ids = list(await session.scalars(select(Verification.id).where(condition)))
    for verification_id in verification_ids:
        async with resources.database.open_transaction() as session:
            verification = await lock_verification(
                session, verification_id=verification_id, condition=condition
            )
            if verification:
                await action(session, verification)
