from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from wabi.connections.schemas import ConnectStatus
from wabi.core.schemas import InputSchema, Schema
from wabi.matching.bounds import MAX_DISTANCE_KM
from wabi.posts.schemas import PostSummary
from wabi.profiles.models import Service
from wabi.profiles.schemas import FamilyDetails, HelperDetails, HelperTerms, UserSummary


class PostQuery(InputSchema):
    service: Service | None = None
    max_km: Annotated[float, Field(gt=0, allow_inf_nan=False)] = MAX_DISTANCE_KM
    cursor: str | None = None


class ProfileQuery(InputSchema):
    post_id: UUID | None = None


class ScoreBreakdown(Schema):
    services: float
    """Points out of 35."""
    schedule: float
    """Points out of 25."""
    budget: float
    """Points out of 25."""
    distance: float
    """Points out of 15."""
    is_live_in_equal: bool
    """When false, the score is capped at 50."""
    matched_services: list[Service]
    missing_services: list[Service]
    covered_minutes: int
    requested_minutes: int
    budget_gap: int
    """ETB between the ranges: 0 on overlap, positive when the wage is above the budget."""


class Match(Schema):
    score: int
    distance_km: int
    score_breakdown: ScoreBreakdown


class HelperSummary(HelperTerms, UserSummary):
    pass


class HelperMatch(Match):
    helper: HelperSummary


class PostMatch(Match):
    post: PostSummary
    family: UserSummary


class PublicProfile(UserSummary):
    member_since: datetime
    distance_km: int | None
    match: Match | None
    """Null unless `postId` is a post of the pair's family that the viewer may see."""
    connect_status: ConnectStatus


class PublicHelperProfile(HelperDetails, PublicProfile):
    pass


class PublicFamilyProfile(FamilyDetails, PublicProfile):
    open_posts: list[PostSummary]


class FamilySummary(FamilyDetails, UserSummary):
    pass


class PublicPost(PostSummary):
    notes: str
    family: FamilySummary
    match: Match | None
    connect_status: ConnectStatus
