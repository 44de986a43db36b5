"""Reads the score of a post and a helper together with its parts."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.matching import score
from wabi.matching.schemas import Match, ScoreBreakdown
from wabi.posts.models import JobPost
from wabi.profiles.models import SERVICE_BITS, HelperProfile, Service

# Pairs every post with every helper: the caller restricts both sides by id.
MATCH_QUERY = select(
    score.SCORE.label("score"),
    score.SERVICES_POINTS.label("services_points"),
    score.SCHEDULE_POINTS.label("schedule_points"),
    score.BUDGET_POINTS.label("budget_points"),
    score.DISTANCE_POINTS.label("distance_points"),
    score.IS_LIVE_IN_EQUAL.label("is_live_in_equal"),
    score.MATCHED_SERVICE_MASK.label("matched_service_mask"),
    JobPost.service_mask.label("requested_service_mask"),
    score.COVERED_MINUTES.label("covered_minutes"),
    JobPost.minute_count.label("requested_minutes"),
    score.BUDGET_GAP.label("budget_gap"),
    score.DISTANCE_KM.label("distance_km"),
).join_from(JobPost, HelperProfile, true())


async def find_match(session: AsyncSession, *, post_id: UUID, helper_id: UUID) -> Match | None:
    query = MATCH_QUERY.where(JobPost.id == post_id, HelperProfile.user_id == helper_id)
    row = (await session.execute(query)).one_or_none()
    if row is None:
        return None
    return Match(
        score=row.score, distance_km=round(row.distance_km), score_breakdown=build_breakdown(row)
    )


def build_breakdown(row: Row[*tuple[Any, ...]]) -> ScoreBreakdown:
    """Convert a row of `MATCH_QUERY`."""
    return ScoreBreakdown(
        services=round(row.services_points, 1),
        schedule=round(row.schedule_points, 1),
        budget=round(row.budget_points, 1),
        distance=round(row.distance_points, 1),
        is_live_in_equal=row.is_live_in_equal,
        matched_services=_decode_services(row.matched_service_mask),
        missing_services=_decode_services(row.requested_service_mask & ~row.matched_service_mask),
        covered_minutes=row.covered_minutes,
        requested_minutes=row.requested_minutes,
        budget_gap=row.budget_gap,
    )


def _decode_services(service_mask: int) -> list[Service]:
    return [service for service, bit in SERVICE_BITS.items() if service_mask & bit]
