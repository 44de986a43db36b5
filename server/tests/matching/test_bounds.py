from hypothesis import given
from hypothesis import strategies as st

from dev.reference_score import compute_distance_km, compute_score
from tests.support.factory import HELPER_PROFILE, JOB_POST
from wabi.matching.bounds import MAX_DISTANCE_KM, compute_bounds
from wabi.posts.models import JobPost
from wabi.profiles.models import SERVICE_BITS, HelperProfile

LATITUDES = st.integers(600, 3000).map(lambda cell: cell / 200)
LONGITUDES = st.integers(6500, 9600).map(lambda cell: cell / 200)
OFFSETS = st.integers(-60, 60).map(lambda cell: cell / 200)
SERVICE_MASKS = st.integers(1, 63)


def build_post(service_mask=1, **columns):
    return JobPost(**JOB_POST | build_service_columns(service_mask) | columns)


def build_helper(service_mask=1, **columns):
    return HelperProfile(**HELPER_PROFILE | build_service_columns(service_mask) | columns)


def build_service_columns(service_mask):
    services = [service for service, bit in SERVICE_BITS.items() if service_mask & bit]
    return {"services": services, "service_mask": service_mask}


def is_within_bounds(candidate, source, min_score, max_km=MAX_DISTANCE_KM):
    bounds = compute_bounds(source, min_score=min_score, service=None, max_km=max_km)
    return (
        candidate.live_in in bounds["live_in_values"]
        and candidate.service_mask in bounds["service_masks"]
        and bounds["min_lat"] <= candidate.lat <= bounds["max_lat"]
        and bounds["min_lng"] <= candidate.lng <= bounds["max_lng"]
    )


@given(SERVICE_MASKS, SERVICE_MASKS, st.booleans())
def test_bounds_include_the_services_that_reach_the_score(post_mask, helper_mask, live_in):
    post, helper = build_post(post_mask), build_helper(helper_mask, live_in=live_in)

    score = compute_score(post, helper)

    assert is_within_bounds(helper, post, score)
    assert is_within_bounds(post, helper, score)


@given(LATITUDES, OFFSETS, OFFSETS)
def test_bounds_include_the_coordinates_that_reach_the_score(lat, lat_offset, lng_offset):
    post = build_post(lat=lat)
    helper = build_helper(lat=lat + lat_offset, lng=post.lng + lng_offset)

    assert is_within_bounds(helper, post, compute_score(post, helper))


@given(LATITUDES, LONGITUDES, LONGITUDES)
def test_bounds_include_a_post_due_east_or_west_at_max_km(lat, post_lng, helper_lng):
    post, helper = build_post(lat=lat, lng=post_lng), build_helper(lat=lat, lng=helper_lng)

    assert is_within_bounds(post, helper, min_score=20, max_km=compute_distance_km(post, helper))
