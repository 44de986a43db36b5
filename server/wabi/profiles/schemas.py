from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from wabi.core.schemas import InputSchema, Schema
from wabi.core.text import PUBLIC_TEXT, limit_length
from wabi.profiles.fields import (
    AreaName,
    Latitude,
    Longitude,
    MonthlyAmount,
    PublicParagraph,
    Schedule,
    Services,
    TimeInterval,
    require_at_least,
)
from wabi.profiles.models import Service
from wabi.users.models import Role


class ProfileInput(InputSchema):
    display_name: Annotated[str, limit_length(40, min_length=1), PUBLIC_TEXT]
    lat: Latitude
    lng: Longitude
    area_name: AreaName


class HelperProfileInput(ProfileInput):
    services: Services
    availability: Schedule
    live_in: bool
    wage_min: MonthlyAmount
    wage_max: Annotated[MonthlyAmount, require_at_least("wage_min")]
    experience_years: Annotated[int, Field(ge=0, le=50)]
    bio: PublicParagraph = ""
    is_available: bool = True


class FamilyProfileInput(ProfileInput):
    household_size: Annotated[int, Field(ge=1, le=20)]


class PhotoUrls(Schema):
    """Paths on this API. Both are null without a photo, and for an unverified viewer."""

    photo_url: str | None = None
    thumbnail_url: str | None = None


class UserSummary(PhotoUrls):
    """What lists show of another user."""

    id: UUID
    role: Role
    display_name: str | None = None
    """Null for a deleted user."""
    area_name: str | None = None
    is_verified: bool = False
    rating_avg: float = 0
    rating_count: int = 0


class HelperTerms(Schema):
    services: list[Service]
    live_in: bool
    wage_min: int
    wage_max: int
    experience_years: int


class HelperDetails(HelperTerms):
    availability: list[TimeInterval]
    bio: str
    is_available: bool


class FamilyDetails(Schema):
    household_size: int


class OwnProfile(PhotoUrls):
    display_name: str
    lat: float
    lng: float
    area_name: str
    rating_avg: float
    rating_count: int
    created_at: datetime


class OwnHelperProfile(HelperDetails, OwnProfile):
    pass


class OwnFamilyProfile(FamilyDetails, OwnProfile):
    pass
