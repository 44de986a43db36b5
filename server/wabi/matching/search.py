"""Finds the best candidates for a source: helpers for a post, or posts for a helper.

The search asks for the candidates at or above a score threshold, and lowers the threshold until
they fill the page. Every candidate left out scores less than every one found, so the page is exact.
"""

from typing import Annotated, Any, NamedTuple
from uuid import UUID

from pydantic import AwareDatetime, Field
from sqlalchemy import ColumnElement, Select, any_, bindparam, literal_column, select, true, tuple_
from sqlalchemy.dialects import postgresql
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from wabi.core.clock import get_current_time
from wabi.matching.bounds import compute_bounds
from wabi.matching.score import DISTANCE_KM, MAX_SCORE, MIN_LISTED_SCORE, SCORE, SCORE_UPPER_BOUND
from wabi.posts.models import JobPost, PostState
from wabi.profiles.models import HelperProfile, Service
from wabi.safety.visibility import build_visibility_filters
from wabi.users.models import User

SCORE_THRESHOLDS = (99, 97, 93, 86, 80, 70, 60, 51, MIN_LISTED_SCORE)


class RankKey(NamedTuple):
    """A candidate's position in a ranking. Each field sorts in descending order."""

    score: Annotated[int, Field(ge=MIN_LISTED_SCORE, le=MAX_SCORE)]
    rating_avg: Annotated[float, Field(ge=0, le=5)]
    created_at: AwareDatetime
    id: UUID


def _inline_constants(expression: ColumnElement[Any]) -> ColumnElement[Any]:
    """Render the constants of `expression` as SQL literals instead of parameters.

    A prepared statement needs that to match a partial index, and each parameter takes time to send.
    """
    dialect = postgresql.dialect()  # type: ignore[no-untyped-call]
    sql = expression.compile(dialect=dialect, compile_kwargs={"literal_binds": True})
    return literal_column(f"({sql})", expression.type)


def _build_search_query(
    *,
    source_id: InstrumentedAttribute[UUID],
    candidate_id: InstrumentedAttribute[UUID],
    owner_id: InstrumentedAttribute[UUID],
    rating_avg: InstrumentedAttribute[float],
    index_condition: ColumnElement[bool],
) -> Select[*tuple[Any, ...]]:
    """Build the query for one threshold: score, sort, then check visibility in rank order.

    `OFFSET 0` keeps PostgreSQL from merging these steps, which would check every candidate's
    visibility instead of one page's.
    """
    source, candidate = source_id.class_, candidate_id.class_
    scored = (
        select(
            _inline_constants(SCORE).label("score"),
            _inline_constants(DISTANCE_KM).label("distance_km"),
            rating_avg.label("rating_avg"),
            candidate.created_at,
            candidate_id.label("id"),
            owner_id.label("owner_id"),
        )
        .where(
            _inline_constants(index_condition),
            candidate.live_in == any_(bindparam("live_in_values")),
            candidate.service_mask == any_(bindparam("service_masks")),
            candidate.lat.between(bindparam("min_lat"), bindparam("max_lat")),
            candidate.lng.between(bindparam("min_lng"), bindparam("max_lng")),
            _inline_constants(SCORE_UPPER_BOUND) >= bindparam("min_score"),
        )
        .offset(0)
        .lateral("scored")
    )
    rank_columns = [scored.c[name] for name in RankKey._fields]
    after_key = [bindparam(f"after_{column.name}", type_=column.type) for column in rank_columns]
    ranked = (
        select(scored)
        .join_from(source, scored, true())
        .where(
            source_id == bindparam("source_id"),
            scored.c.score >= bindparam("min_score"),
            scored.c.distance_km <= bindparam("max_km"),
            tuple_(*rank_columns) < tuple_(*after_key),
        )
        .order_by(*(column.desc() for column in rank_columns))
        .offset(0)
        .subquery("ranked")
    )
    is_visible = select(true()).where(
        User.id == ranked.c.owner_id, *build_visibility_filters(bindparam("viewer_id"))
    )
    rank_columns = [ranked.c[name] for name in RankKey._fields]
    return (
        select(*rank_columns)
        .where(is_visible.scalar_subquery())
        .order_by(*(column.desc() for column in rank_columns))
        .limit(bindparam("limit"))
    )


# Built once, because building and hashing a query takes longer than running it.
HELPER_SEARCH_QUERY = _build_search_query(
    source_id=JobPost.id,
    candidate_id=HelperProfile.user_id,
    owner_id=HelperProfile.user_id,
    rating_avg=HelperProfile.rating_avg,
    index_condition=HelperProfile.is_available == true(),
)
POST_SEARCH_QUERY = _build_search_query(
    source_id=HelperProfile.user_id,
    candidate_id=JobPost.id,
    owner_id=JobPost.family_id,
    rating_avg=JobPost.family_rating_avg,
    index_condition=JobPost.state == PostState.OPEN,
)


async def search_candidates(
    session: AsyncSession,
    *,
    source: JobPost | HelperProfile,
    service: Service | None,
    max_km: float,
    after: RankKey | None,
    limit: int,
) -> list[RankKey]:
    """Return the first `limit` candidates that rank below `after`, best first."""
    if isinstance(source, JobPost):
        query, source_id, viewer_id = HELPER_SEARCH_QUERY, source.id, source.family_id
    else:
        query, source_id, viewer_id = POST_SEARCH_QUERY, source.user_id, source.user_id
    after = after or RankKey(MAX_SCORE + 1, 0, get_current_time(), source_id)
    parameters = {
        "source_id": source_id,
        "viewer_id": viewer_id,
        "max_km": max_km,
        "limit": limit,
        **{f"after_{name}": value for name, value in after._asdict().items()},
    }
    keys: list[RankKey] = []
    for min_score in (score for score in SCORE_THRESHOLDS if score <= after.score):
        bounds = compute_bounds(source, min_score=min_score, service=service, max_km=max_km)
        rows = await session.execute(query, {**parameters, **bounds, "min_score": min_score})
        keys = [RankKey(*row) for row in rows]
        if len(keys) == limit:
            break
    return keys
