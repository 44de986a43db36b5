"""Account deletion. docs/privacy.md lists what it removes and what it keeps."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.connections.closing import close_connections
from wabi.notifications.models import PendingNotification
from wabi.posts.models import JobPost
from wabi.profiles.models import FamilyProfile, HelperProfile
from wabi.profiles.photos import build_photo_directory
from wabi.resources import Resources
from wabi.reviews.models import Review
from wabi.safety.models import Block
from wabi.users.guards import lock_users
from wabi.users.models import User, UserStatus
from wabi.verification.image_store import ImageStore
from wabi.verification.models import IS_PASSED, Verification

ERASED_VERIFICATION_VALUES = {
    "dob": None,
    "id_image_path": None,
    "selfie_path": None,
    "liveness_frame_count": 0,
    "has_registry_photo": False,
}


async def delete_account(session: AsyncSession, *, resources: Resources, user: User) -> None:
    await _lock_moderated_records(session, user.id)
    await lock_users(session, caller=user)
    await close_connections(session, user_id=user.id)
    await _erase_records(session, user.id)
    user.status = UserStatus.DELETED
    user.reject_reason = None
    # A trigger on this column deletes the user's sessions, and with them the device tokens.
    user.phone = None
    await session.flush()
    # Before the commit: if the store fails, the account still exists and the user can retry.
    await ImageStore(resources.settings).delete_user_images(user.id)
    await resources.storage.delete_path(build_photo_directory(user.id))


async def _lock_moderated_records(session: AsyncSession, user_id: UUID) -> None:
    """Follow the lock order of a moderator's UPDATE: the record, then its trigger's user.

    An unconfirmed submission is left out, because its routes lock the user first.
    """
    queries = (
        select(Verification.id).filter_by(user_id=user_id, requires_issuer_code=False),
        select(Review.id).filter_by(author_id=user_id),
    )
    for query in queries:
        await session.execute(query.order_by("id").with_for_update())


async def _erase_records(session: AsyncSession, user_id: UUID) -> None:
    # Only a pass reserves the ID hash, so only its row has to stay.
    statements = (
        delete(Verification).filter_by(user_id=user_id).where(~IS_PASSED),
        update(Verification).filter_by(user_id=user_id).values(ERASED_VERIFICATION_VALUES),
        update(Review).filter_by(author_id=user_id).values(author_id=None, connection_id=None),
        delete(JobPost).filter_by(family_id=user_id),
        delete(HelperProfile).filter_by(user_id=user_id),
        delete(FamilyProfile).filter_by(user_id=user_id),
        delete(Block).filter_by(blocker_id=user_id),
        delete(PendingNotification).filter_by(user_id=user_id),
    )
    for statement in statements:
        await session.execute(statement)
