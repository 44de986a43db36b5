"""The match score in plain Python: the benchmark's baseline and the tests' reference.

It shares no code or constant with `wabi.matching`, so that a mistake there shows as a difference.
"""

from math import asin, cos, floor, radians, sin, sqrt
from typing import Any

from wabi.posts.models import JobPost
from wabi.profiles.models import HelperProfile

DAY_MINUTES = 24 * 60
WEEK_MINUTES = 7 * DAY_MINUTES
WEEK_BITS = (1 << WEEK_MINUTES) - 1


def compute_score(post: JobPost, helper: HelperProfile) -> int:
    requested = _build_minute_bitset(post.schedule)
    covered = requested & _build_minute_bitset(helper.availability)
    gap = max(0, helper.wage_min - post.budget_max, post.budget_min - helper.wage_max)
    total = (
        35 * len(set(post.services) & set(helper.services)) / len(post.services)
        + 25 * covered.bit_count() / requested.bit_count()
        + 25 * max(0, 1 - gap / post.budget_max)
        + 15 * max(0, 1 - compute_distance_km(post, helper) / 30)
    )
    score = floor(round(total, 6))
    return score if post.live_in == helper.live_in else min(score, 50)


def compute_distance_km(post: JobPost, helper: HelperProfile) -> float:
    lat_term = sin(radians(helper.lat - post.lat) / 2) ** 2
    lng_term = sin(radians(helper.lng - post.lng) / 2) ** 2
    haversine = lat_term + cos(radians(post.lat)) * cos(radians(helper.lat)) * lng_term
    return 2 * 6371 * asin(sqrt(haversine))


def _build_minute_bitset(schedule: list[dict[str, Any]]) -> int:
    """Return an integer with one bit set for each minute of the week in `schedule`."""
    bits = 0
    for interval in schedule:
        start, end = _parse_minutes(interval["start"]), _parse_minutes(interval["end"])
        duration = end - start if end > start else end + DAY_MINUTES - start
        bits |= ((1 << duration) - 1) << (interval["day"] * DAY_MINUTES + start)
    return (bits | bits >> WEEK_MINUTES) & WEEK_BITS


def _parse_minutes(clock_time: str) -> int:
    return int(clock_time[:2]) * 60 + int(clock_time[3:])
