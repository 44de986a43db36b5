"""The caller's own reviews. A trigger on `reviews` keeps the subject's rating current."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.connections.models import Connection
from wabi.connections.queries import get_own_connection
from wabi.core.clock import get_current_time
from wabi.core.error_codes import ErrorCode
from wabi.core.errors import ConflictError, NotFoundError
from wabi.reviews.eligibility import get_review_opening_time
from wabi.reviews.models import Review
from wabi.reviews.schemas import OwnReview, ReviewInput, ReviewStatus, ReviewUpdate
from wabi.users.guards import lock_users
from wabi.users.models import User

EDIT_PERIOD = timedelta(days=7)


async def get_review_status(
    session: AsyncSession, *, author: User, connection_id: UUID
) -> ReviewStatus:
    connection = await get_own_connection(session, user=author, connection_id=connection_id)
    review = await _find_review(session, author, connection)
    return ReviewStatus(
        review=_build_own_review(review) if review else None,
        opens_at=get_review_opening_time(connection),
    )


async def create_review(session: AsyncSession, *, author: User, request: ReviewInput) -> OwnReview:
    connection = await get_own_connection(session, user=author, connection_id=request.connection_id)
    _require_reviewable(connection)
    subject_id = connection.get_other_user_id(author.id)
    await lock_users(session, caller=author, other_id=subject_id)
    if await _find_review(session, author, connection):
        raise ConflictError(ErrorCode.REVIEW_EXISTS, "The caller has reviewed this connection")
    review = Review(
        author_id=author.id,
        subject_id=subject_id,
        connection_id=connection.id,
        stars=request.stars,
        comment=request.comment,
    )
    session.add(review)
    await session.flush()
    return _build_own_review(review)


async def update_review(
    session: AsyncSession, *, author: User, review_id: UUID, changes: ReviewUpdate
) -> OwnReview:
    query = select(Review).filter_by(id=review_id, author_id=author.id).with_for_update()
    review = await session.scalar(query)
    if review is None:
        raise NotFoundError("Review")
    if get_current_time() > review.created_at + EDIT_PERIOD:
        raise ConflictError(
            ErrorCode.REVIEW_LOCKED, f"A review is editable for {EDIT_PERIOD.days} days"
        )
    review.stars = changes.stars
    review.comment = changes.comment
    return _build_own_review(review)


def _require_reviewable(connection: Connection) -> None:
    opens_at = get_review_opening_time(connection)
    if opens_at is None:
        raise ConflictError(
            ErrorCode.REVIEW_NOT_ALLOWED, "The connection was not active for 24 hours"
        )
    if get_current_time() < opens_at:
        raise ConflictError(
            ErrorCode.REVIEW_TOO_EARLY,
            f"The connection can be reviewed from {opens_at.isoformat()}",
            retry_at=opens_at,
        )


async def _find_review(
    session: AsyncSession, author: User, connection: Connection
) -> Review | None:
    query = select(Review).filter_by(author_id=author.id, connection_id=connection.id)
    return (await session.scalars(query)).one_or_none()


def _build_own_review(review: Review) -> OwnReview:
    return OwnReview(
        id=review.id,
        stars=review.stars,
        comment=review.comment,
        created_at=review.created_at,
        editable_until=review.created_at + EDIT_PERIOD,
    )
