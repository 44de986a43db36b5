from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from wabi.auth.dependencies import CurrentUser
from wabi.core.pagination import Page
from wabi.matching import details, rankings
from wabi.matching.schemas import (
    HelperMatch,
    PostMatch,
    PostQuery,
    ProfileQuery,
    PublicFamilyProfile,
    PublicHelperProfile,
    PublicPost,
)
from wabi.posts.schemas import OwnPost
from wabi.resources import RequestSession

router = APIRouter(tags=["matching"])


@router.get("/matches")
async def rank_helpers(
    post_id: Annotated[UUID, Query(alias="postId")],
    session: RequestSession,
    user: CurrentUser,
    cursor: str | None = None,
) -> Page[HelperMatch]:
    """List helpers for one of the caller's posts, by score, then rating, then newest."""
    return await rankings.rank_helpers(session, family=user, post_id=post_id, cursor=cursor)


@router.get("/posts")
async def rank_posts(
    query: Annotated[PostQuery, Query()], session: RequestSession, user: CurrentUser
) -> Page[PostMatch]:
    """List open posts for the calling helper, by score, then the family's rating, then newest."""
    return await rankings.rank_posts(session, helper=user, query=query)


@router.get("/posts/{post_id}")
async def get_post(
    post_id: UUID, session: RequestSession, user: CurrentUser
) -> OwnPost | PublicPost:
    """Return an `OwnPost` to the post's family, and a `PublicPost` to a helper."""
    return await details.get_post(session, viewer=user, post_id=post_id)


@router.get("/users/{user_id}")
async def get_public_profile(
    user_id: UUID,
    query: Annotated[ProfileQuery, Query()],
    session: RequestSession,
    user: CurrentUser,
) -> PublicHelperProfile | PublicFamilyProfile:
    return await details.get_public_profile(
        session, viewer=user, user_id=user_id, post_id=query.post_id
    )
