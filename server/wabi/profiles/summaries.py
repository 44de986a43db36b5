"""Loads profiles and turns them into what a viewer may see."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.core.error_codes import ErrorCode
from wabi.core.errors import ForbiddenError
from wabi.profiles.models import FamilyProfile, HelperProfile, Profile
from wabi.profiles.schemas import OwnFamilyProfile, OwnHelperProfile, UserSummary
from wabi.users.models import Role, User


async def find_profile(session: AsyncSession, *, user: User) -> Profile | None:
    if user.role == Role.HELPER:
        return await session.get(HelperProfile, user.id)
    return await session.get(FamilyProfile, user.id)


async def get_own_profile(session: AsyncSession, *, user: User) -> Profile:
    profile = await find_profile(session, user=user)
    if profile is None:
        raise ForbiddenError(ErrorCode.PROFILE_REQUIRED, "The caller must have a profile")
    return profile


async def load_users_with_profiles(
    session: AsyncSession, *, user_ids: Collection[UUID]
) -> dict[UUID, tuple[User, Profile | None]]:
    rows = await session.execute(
        select(User, HelperProfile, FamilyProfile)
        .outerjoin(HelperProfile, HelperProfile.user_id == User.id)
        .outerjoin(FamilyProfile, FamilyProfile.user_id == User.id)
        .where(User.id.in_(user_ids))
    )
    return {user.id: (user, helper or family) for user, helper, family in rows}


def is_photo_visible(user: User, *, viewer: User) -> bool:
    return viewer.is_verified or viewer.id == user.id


def build_user_summary(user: User, profile: Profile | None, *, viewer: User) -> UserSummary:
    if profile is None:
        return UserSummary(id=user.id, role=user.role)
    return UserSummary(**build_summary_fields(user, profile, viewer=viewer))


def build_summary_fields(user: User, profile: Profile, *, viewer: User) -> dict[str, Any]:
    """Return the fields of `UserSummary`, for it and its subclasses."""
    shows_photo = is_photo_visible(user, viewer=viewer)
    return {
        "id": user.id,
        "role": user.role,
        "display_name": profile.display_name,
        "area_name": profile.area_name,
        "is_verified": user.is_verified,
        "rating_avg": profile.rating_avg,
        "rating_count": profile.rating_count,
        "photo_url": profile.photo_url if shows_photo else None,
        "thumbnail_url": profile.thumbnail_url if shows_photo else None,
    }


def build_own_profile(profile: Profile) -> OwnHelperProfile | OwnFamilyProfile:
    if isinstance(profile, HelperProfile):
        return OwnHelperProfile.model_validate(profile)
    return OwnFamilyProfile.model_validate(profile)
