"""The ranked lists: helpers for a family's post, and posts for a helper."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Result, Row, any_, bindparam
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer, load_only

from wabi.core.pagination import PAGE_SIZE, Page, decode_cursor, encode_cursor
from wabi.matching.bounds import MAX_DISTANCE_KM
from wabi.matching.breakdown import MATCH_QUERY, build_breakdown
from wabi.matching.schemas import HelperMatch, HelperSummary, PostMatch, PostQuery
from wabi.matching.search import RankKey, search_candidates
from wabi.posts.models import JobPost
from wabi.posts.schemas import PostSummary
from wabi.posts.service import get_own_post
from wabi.profiles.models import FamilyProfile, HelperProfile, Service
from wabi.profiles.summaries import build_summary_fields, build_user_summary, get_own_profile
from wabi.users.guards import require_role
from wabi.users.models import Role, User

RANK_KEY_TYPE = TypeAdapter(RankKey)
USER_SUMMARY_COLUMNS = load_only(User.role, User.verification)
HELPER_PAGE_QUERY = (
    MATCH_QUERY.add_columns(HelperProfile.user_id.label("candidate_id"), HelperProfile, User)
    .join(User, User.id == HelperProfile.user_id)
    .where(JobPost.id == bindparam("post_id"), HelperProfile.user_id == any_(bindparam("ids")))
    .options(USER_SUMMARY_COLUMNS, defer(HelperProfile.availability), defer(HelperProfile.bio))
)
POST_PAGE_QUERY = (
    MATCH_QUERY.add_columns(JobPost.id.label("candidate_id"), JobPost, FamilyProfile, User)
    .join(FamilyProfile, FamilyProfile.user_id == JobPost.family_id)
    .join(User, User.id == JobPost.family_id)
    .where(HelperProfile.user_id == bindparam("helper_id"), JobPost.id == any_(bindparam("ids")))
    .options(USER_SUMMARY_COLUMNS, defer(JobPost.notes))
)


async def rank_helpers(
    session: AsyncSession, *, family: User, post_id: UUID, cursor: str | None
) -> Page[HelperMatch]:
    post = await get_own_post(session, family=family, post_id=post_id)
    keys, next_cursor = await _search_page(session, source=post, cursor=cursor)
    rows = await session.execute(
        HELPER_PAGE_QUERY, {"post_id": post.id, "ids": [key.id for key in keys]}
    )
    items = [
        HelperMatch(
            score=row.score,
            distance_km=round(row.distance_km),
            score_breakdown=build_breakdown(row),
            helper=_build_helper_summary(row.User, row.HelperProfile, viewer=family),
        )
        for row in _sort_rows(rows, keys)
    ]
    return Page(items=items, next_cursor=next_cursor)


async def rank_posts(session: AsyncSession, *, helper: User, query: PostQuery) -> Page[PostMatch]:
    require_role(helper, Role.HELPER)
    profile = await get_own_profile(session, user=helper)
    assert isinstance(profile, HelperProfile)
    keys, next_cursor = await _search_page(
        session, source=profile, service=query.service, max_km=query.max_km, cursor=query.cursor
    )
    rows = await session.execute(
        POST_PAGE_QUERY, {"helper_id": helper.id, "ids": [key.id for key in keys]}
    )
    items = [
        PostMatch(
            score=row.score,
            distance_km=round(row.distance_km),
            score_breakdown=build_breakdown(row),
            post=PostSummary.model_validate(row.JobPost),
            family=build_user_summary(row.User, row.FamilyProfile, viewer=helper),
        )
        for row in _sort_rows(rows, keys)
    ]
    return Page(items=items, next_cursor=next_cursor)


async def _search_page(
    session: AsyncSession,
    *,
    source: JobPost | HelperProfile,
    service: Service | None = None,
    max_km: float = MAX_DISTANCE_KM,
    cursor: str | None,
) -> tuple[list[RankKey], str | None]:
    after = decode_cursor(cursor, RANK_KEY_TYPE) if cursor else None
    keys = await search_candidates(
        session, source=source, service=service, max_km=max_km, after=after, limit=PAGE_SIZE + 1
    )
    next_cursor = encode_cursor(keys[PAGE_SIZE - 1]) if len(keys) > PAGE_SIZE else None
    return keys[:PAGE_SIZE], next_cursor


def _build_helper_summary(user: User, profile: HelperProfile, *, viewer: User) -> HelperSummary:
    return HelperSummary(
        **build_summary_fields(user, profile, viewer=viewer),
        services=profile.services,
        live_in=profile.live_in,
        wage_min=profile.wage_min,
        wage_max=profile.wage_max,
        experience_years=profile.experience_years,
    )


def _sort_rows(rows: Result[*tuple[Any, ...]], keys: list[RankKey]) -> list[Row[*tuple[Any, ...]]]:
    """Put `rows` in the order of `keys`. A candidate deleted since the search has no row."""
    rows_by_id = {row.candidate_id: row for row in rows}
    return [rows_by_id[key.id] for key in keys if key.id in rows_by_id]
