from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from wabi.auth.dependencies import CurrentUser
from wabi.core.pagination import Page
from wabi.resources import RequestSession
from wabi.reviews import listing, service
from wabi.reviews.schemas import OwnReview, PublicReview, ReviewInput, ReviewStatus, ReviewUpdate

router = APIRouter(tags=["reviews"])


@router.get("/connections/{connection_id}/review")
async def get_review_status(
    connection_id: UUID, session: RequestSession, user: CurrentUser
) -> ReviewStatus:
    return await service.get_review_status(session, author=user, connection_id=connection_id)


@router.post("/reviews", status_code=HTTPStatus.CREATED)
async def create_review(body: ReviewInput, session: RequestSession, user: CurrentUser) -> OwnReview:
    """Review the other user of a connection that has been active for 24 hours."""
    return await service.create_review(session, author=user, request=body)


@router.put("/reviews/{review_id}")
async def update_review(
    review_id: UUID, body: ReviewUpdate, session: RequestSession, user: CurrentUser
) -> OwnReview:
    """Edit the caller's review within 7 days of its creation."""
    return await service.update_review(session, author=user, review_id=review_id, changes=body)


@router.get("/users/{user_id}/reviews")
async def list_reviews(
    user_id: UUID, session: RequestSession, user: CurrentUser, cursor: str | None = None
) -> Page[PublicReview]:
    return await listing.list_reviews(session, viewer=user, subject_id=user_id, cursor=cursor)
