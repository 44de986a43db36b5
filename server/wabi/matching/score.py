"""The match score, as SQL expressions over one `JobPost` and one `HelperProfile`."""

from sqlalchemy import ColumnElement, Double, Integer, SQLColumnExpression, case, cast, func, select
from sqlalchemy.dialects.postgresql import BIT

from wabi.posts.models import JobPost
from wabi.profiles.distance import build_distance_km
from wabi.profiles.models import HelperProfile, Service

SERVICES_WEIGHT = 35.0
SCHEDULE_WEIGHT = 25.0
BUDGET_WEIGHT = 25.0
DISTANCE_WEIGHT = 15.0
ZERO_POINTS_KM = 30.0

MAX_SCORE = 100
LIVE_IN_MISMATCH_CAP = 50
MIN_LISTED_SCORE = 20
# Added before flooring, so that a floating-point total of 89.9999999 is 90.
ROUNDING_TOLERANCE = 0.0000005


def _count_services(service_mask: SQLColumnExpression[int]) -> ColumnElement[int]:
    return func.bit_count(cast(service_mask, BIT(len(Service))))


def _build_ratio(
    numerator: SQLColumnExpression[int], denominator: SQLColumnExpression[int]
) -> ColumnElement[float]:
    return cast(numerator, Double).op("/")(denominator)


def _build_covered_minutes() -> ColumnElement[int]:
    available, requested = HelperProfile.week_minutes, JobPost.week_minutes
    interval = func.unnest(available.intersection(requested)).column_valued()
    intersection_minutes = select(func.sum(func.upper(interval) - func.lower(interval)))
    # The first two cases only save the cost of the subquery.
    return case(
        (available.contains(requested), JobPost.minute_count),
        (~available.overlaps(requested), 0),
        else_=intersection_minutes.scalar_subquery(),
    )


COVERED_MINUTES = _build_covered_minutes()
MATCHED_SERVICE_MASK = JobPost.service_mask.bitwise_and(HelperProfile.service_mask)
BUDGET_GAP = case(
    (HelperProfile.wage_min > JobPost.budget_max, HelperProfile.wage_min - JobPost.budget_max),
    (HelperProfile.wage_max < JobPost.budget_min, HelperProfile.wage_max - JobPost.budget_min),
    else_=0,
)
DISTANCE_KM = build_distance_km(JobPost, HelperProfile)
IS_LIVE_IN_EQUAL = JobPost.live_in == HelperProfile.live_in

SERVICES_POINTS = SERVICES_WEIGHT * _build_ratio(
    _count_services(MATCHED_SERVICE_MASK), _count_services(JobPost.service_mask)
)
SCHEDULE_POINTS = SCHEDULE_WEIGHT * _build_ratio(COVERED_MINUTES, JobPost.minute_count)
BUDGET_POINTS = BUDGET_WEIGHT * func.greatest(
    0, 1 - _build_ratio(func.abs(BUDGET_GAP), JobPost.budget_max)
)
DISTANCE_POINTS = DISTANCE_WEIGHT * func.greatest(0, 1 - DISTANCE_KM / ZERO_POINTS_KM)


def _build_score(schedule_points: ColumnElement[float]) -> ColumnElement[int]:
    total = SERVICES_POINTS + schedule_points + BUDGET_POINTS + DISTANCE_POINTS
    cap = case((IS_LIVE_IN_EQUAL, MAX_SCORE), else_=LIVE_IN_MISMATCH_CAP)
    return cast(func.least(func.floor(total + ROUNDING_TOLERANCE), cap), Integer)


SCORE = _build_score(SCHEDULE_POINTS)

# Counts every half hour that both schedules overlap as fully covered. That is never too little,
# and much cheaper than intersecting the schedules.
MAX_COVERED_MINUTES = func.least(
    JobPost.minute_count,
    30 * func.bit_count(JobPost.half_hour_mask.bitwise_and(HelperProfile.half_hour_mask)),
)
SCORE_UPPER_BOUND = _build_score(
    SCHEDULE_WEIGHT * _build_ratio(MAX_COVERED_MINUTES, JobPost.minute_count)
)
