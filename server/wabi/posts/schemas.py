from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from wabi.core.schemas import InputSchema, Schema
from wabi.posts.models import PostState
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


class PostInput(InputSchema):
    services: Services
    schedule: Schedule
    live_in: bool
    budget_min: MonthlyAmount
    budget_max: Annotated[MonthlyAmount, require_at_least("budget_min")]
    lat: Latitude
    lng: Longitude
    area_name: AreaName | None = None
    """Defaults to the area name of the family's profile."""
    start_date: Annotated[date, Field(ge=date(2000, 1, 1), le=date(2099, 12, 31))]
    notes: PublicParagraph = ""


class PostSummary(Schema):
    """What lists show of a post."""

    id: UUID
    family_id: UUID
    services: list[Service]
    schedule: list[TimeInterval]
    live_in: bool
    budget_min: int
    budget_max: int
    area_name: str
    start_date: date
    state: PostState
    created_at: datetime


class OwnPost(PostSummary):
    notes: str
    lat: float
    lng: float
