"""Loads profiles and turns them into what a viewer may see."""

from collections.abc import Collection
from pathlib import PurePosixPath
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.core.error_codes import ErrorCode
from wabi.core.errors import ForbiddenError
from wabi.profiles.models import FamilyProfile, HelperProfile, Profile
from wabi.profiles.schemas import OwnFamilyProfile, OwnHelperProfile, PhotoUrls, UserSummary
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


def build_photo_urls(profile: Profile) -> PhotoUrls:
    if profile.photo_path is None:
        return PhotoUrls()
    # The version changes with each upload, so the app can cache a URL for good.
    photo_url = f"/users/{profile.user_id}/photo?v={PurePosixPath(profile.photo_path).name}"
    return PhotoUrls(photo_url=photo_url, thumbnail_url=f"{photo_url}&size=thumbnail")


def is_photo_visible(user: User, *, viewer: User) -> bool:
    return viewer.is_verified or viewer.id == user.id


def build_user_summary(user: User, profile: Profile | None, *, viewer: User) -> UserSummary:
    if profile is None:
        return UserSummary(id=user.id, role=user.role)
    photo_urls = build_photo_urls(profile) if is_photo_visible(user, viewer=viewer) else PhotoUrls()
    return UserSummary(
        id=user.id,
        role=user.role,
        display_name=profile.display_name,
        area_name=profile.area_name,
        is_verified=user.is_verified,
        rating_avg=profile.rating_avg,
        rating_count=profile.rating_count,
        **vars(photo_urls),
    )


def build_own_profile(profile: Profile) -> OwnHelperProfile | OwnFamilyProfile:
    photo_urls = vars(build_photo_urls(profile))
    if isinstance(profile, HelperProfile):
        return OwnHelperProfile.model_validate(profile).model_copy(update=photo_urls)
    return OwnFamilyProfile.model_validate(profile).model_copy(update=photo_urls)
