"""The reviews on a profile."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.core.pagination import Page, fetch_newest_first
from wabi.profiles.access import get_visible_user
from wabi.profiles.display_names import load_display_names
from wabi.reviews.models import Review
from wabi.reviews.schemas import PublicReview
from wabi.safety.visibility import build_block_condition
from wabi.users.models import User, UserStatus


async def list_reviews(
    session: AsyncSession, *, viewer: User, subject_id: UUID, cursor: str | None
) -> Page[PublicReview]:
    await get_visible_user(session, viewer=viewer, user_id=subject_id)
    reviews, next_cursor = await fetch_newest_first(
        session,
        select(Review).where(Review.subject_id == subject_id, ~Review.hidden),
        time_column=Review.created_at,
        id_column=Review.id,
        cursor=cursor,
    )
    author_names = await load_display_names(
        session,
        user_ids=[review.author_id for review in reviews if review.author_id],
        filters=[User.status == UserStatus.ACTIVE, ~build_block_condition(viewer.id)],
    )
    items = [
        PublicReview(
            id=review.id,
            stars=review.stars,
            comment=review.comment,
            created_at=review.created_at,
            author_name=author_names.get(review.author_id) if review.author_id else None,
        )
        for review in reviews
    ]
    return Page(items=items, next_cursor=next_cursor)
