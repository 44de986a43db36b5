"""What a minimum score implies about a candidate, in terms of the search index's columns.

Each bound spends all the points that a candidate may lose on one part of the score, so it never
excludes a candidate that reaches the minimum.
"""

import math
from typing import TypedDict

from wabi.matching.score import (
    DISTANCE_WEIGHT,
    LIVE_IN_MISMATCH_CAP,
    MAX_SCORE,
    ROUNDING_TOLERANCE,
    SERVICES_WEIGHT,
    ZERO_POINTS_KM,
)
from wabi.posts.models import JobPost
from wabi.profiles.distance import EARTH_RADIUS_KM
from wabi.profiles.models import SERVICE_BITS, HelperProfile, Service

# More than the distance between any two valid coordinates.
MAX_DISTANCE_KM = 2500
KM_PER_LAT_DEGREE = math.radians(EARTH_RADIUS_KM)
# A degree of longitude shrinks northwards, and no path between valid coordinates reaches 16°.
MIN_KM_PER_LNG_DEGREE = KM_PER_LAT_DEGREE * math.cos(math.radians(16))
ALL_SERVICE_MASKS = range(1, 2 ** len(Service))


class SearchBounds(TypedDict):
    live_in_values: list[bool]
    service_masks: list[int]
    min_lat: float
    max_lat: float
    min_lng: float
    max_lng: float


def compute_bounds(
    source: JobPost | HelperProfile, *, min_score: int, service: Service | None, max_km: float
) -> SearchBounds:
    max_loss = MAX_SCORE - min_score + ROUNDING_TOLERANCE
    radius_km = max_km
    if max_loss < DISTANCE_WEIGHT:
        radius_km = min(max_km, ZERO_POINTS_KM * max_loss / DISTANCE_WEIGHT)
    masks = [mask for mask in ALL_SERVICE_MASKS if _compute_services_loss(source, mask) <= max_loss]
    if service:
        masks = [mask for mask in masks if mask & SERVICE_BITS[service]]
    return SearchBounds(
        live_in_values=[source.live_in] if min_score > LIVE_IN_MISMATCH_CAP else [False, True],
        service_masks=masks,
        min_lat=source.lat - radius_km / KM_PER_LAT_DEGREE,
        max_lat=source.lat + radius_km / KM_PER_LAT_DEGREE,
        min_lng=source.lng - radius_km / MIN_KM_PER_LNG_DEGREE,
        max_lng=source.lng + radius_km / MIN_KM_PER_LNG_DEGREE,
    )


def _compute_services_loss(source: JobPost | HelperProfile, candidate_mask: int) -> float:
    requested_mask = source.service_mask if isinstance(source, JobPost) else candidate_mask
    matched_mask = source.service_mask & candidate_mask
    return SERVICES_WEIGHT * (1 - matched_mask.bit_count() / requested_mask.bit_count())
