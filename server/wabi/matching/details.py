"""The profile and the post that a list item or a connection opens."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.connections.models import Connection
from wabi.connections.requests import get_connect_status
from wabi.core.errors import NotFoundError
from wabi.matching.breakdown import find_match
from wabi.matching.schemas import (
    FamilySummary,
    Match,
    PublicFamilyProfile,
    PublicHelperProfile,
    PublicPost,
)
from wabi.posts.models import JobPost, PostState
from wabi.posts.schemas import OwnPost, PostSummary
from wabi.posts.service import get_own_post
from wabi.profiles.access import build_contact_condition, get_visible_user
from wabi.profiles.distance import compute_whole_km
from wabi.profiles.models import FamilyProfile, HelperProfile
from wabi.profiles.summaries import build_summary_fields, find_profile
from wabi.safety.visibility import build_visibility_filters
from wabi.users.models import Role, User


async def get_public_profile(
    session: AsyncSession, *, viewer: User, user_id: UUID, post_id: UUID | None
) -> PublicHelperProfile | PublicFamilyProfile:
    user = await get_visible_user(session, viewer=viewer, user_id=user_id)
    profile = await find_profile(session, user=user)
    if profile is None:
        raise NotFoundError("User")
    viewer_profile = await find_profile(session, user=viewer)
    profile_distance_km = compute_whole_km(viewer_profile, profile) if viewer_profile else None
    match = None
    if post_id and viewer.role != user.role:
        match = await _find_pair_match(session, viewer=viewer, user=user, post_id=post_id)
    shared_fields: dict[str, Any] = {
        **build_summary_fields(user, profile, viewer=viewer),
        "member_since": user.created_at,
        "distance_km": match.distance_km if match else profile_distance_km,
        "match": match,
        "connect_status": await get_connect_status(session, viewer=viewer, other_id=user.id),
    }
    if isinstance(profile, HelperProfile):
        return PublicHelperProfile(
            **shared_fields,
            services=profile.services,
            availability=profile.availability,
            live_in=profile.live_in,
            wage_min=profile.wage_min,
            wage_max=profile.wage_max,
            experience_years=profile.experience_years,
            bio=profile.bio,
            is_available=profile.is_available,
        )
    open_posts = await session.scalars(
        select(JobPost)
        .join(User)
        .where(User.id == user.id, _build_listed_post_condition(viewer))
        .order_by(JobPost.created_at.desc())
    )
    return PublicFamilyProfile(
        **shared_fields,
        household_size=profile.household_size,
        open_posts=[PostSummary.model_validate(post) for post in open_posts],
    )


async def get_post(session: AsyncSession, *, viewer: User, post_id: UUID) -> OwnPost | PublicPost:
    if viewer.role == Role.FAMILY:
        return OwnPost.model_validate(await get_own_post(session, family=viewer, post_id=post_id))
    rows = await session.execute(
        select(JobPost, User, FamilyProfile)
        .join_from(JobPost, User)
        .join(FamilyProfile)
        .where(JobPost.id == post_id, _build_visible_post_condition(viewer))
    )
    row = rows.one_or_none()
    if row is None:
        raise NotFoundError("Post")
    post, family, profile = row
    return PublicPost(
        id=post.id,
        family_id=post.family_id,
        services=post.services,
        schedule=post.schedule,
        live_in=post.live_in,
        budget_min=post.budget_min,
        budget_max=post.budget_max,
        area_name=post.area_name,
        start_date=post.start_date,
        state=post.state,
        created_at=post.created_at,
        notes=post.notes,
        family=FamilySummary(
            **build_summary_fields(family, profile, viewer=viewer),
            household_size=profile.household_size,
        ),
        match=await find_match(session, post_id=post.id, helper_id=viewer.id),
        connect_status=await get_connect_status(session, viewer=viewer, other_id=family.id),
    )


async def _find_pair_match(
    session: AsyncSession, *, viewer: User, user: User, post_id: UUID
) -> Match | None:
    """Return None for a post that is deleted or hidden by now: the profile still has to open."""
    family, helper = (viewer, user) if viewer.role == Role.FAMILY else (user, viewer)
    query = select(JobPost.id).join(User).where(JobPost.id == post_id, User.id == family.id)
    if viewer is helper:
        query = query.where(_build_visible_post_condition(viewer))
    if await session.scalar(query) is None:
        return None
    return await find_match(session, post_id=post_id, helper_id=helper.id)


def _build_listed_post_condition(viewer: User) -> ColumnElement[bool]:
    return and_(JobPost.state == PostState.OPEN, *build_visibility_filters(viewer.id))


def _build_visible_post_condition(viewer: User) -> ColumnElement[bool]:
    """True for a listed post, and for one that a connection of the viewer refers to."""
    is_connected = build_contact_condition(viewer.id, Connection.job_post_id == JobPost.id)
    return _build_listed_post_condition(viewer) | is_connected
