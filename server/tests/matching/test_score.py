import pytest

from tests.support.listings import list_helpers

# A degree of latitude is 111.2 km, and the factory's records are at latitude 9.
LAT_AT_3_KM = 9.027


def build_schedule(*intervals):
    return [{"day": day, "start": start, "end": end} for day, start, end in intervals]


@pytest.fixture
def get_match(client, factory):
    """Return the list item of a helper and a post that match fully, apart from the overrides."""

    async def create_and_rank(post_columns, helper_columns):
        family = await factory.create_family()
        post = await factory.create_post(family, **post_columns)
        await factory.create_helper(**helper_columns)
        [match] = await list_helpers(client, family, post)
        return match

    return create_and_rank


async def test_acceptance_check_4_full_match_at_3_km_scores_98_and_is_first(
    client, factory, family
):
    post = await factory.create_post(family)
    helper = await factory.create_helper(lat=LAT_AT_3_KM)
    await factory.create_helper(services=["cooking"], rating_avg=5)
    await factory.create_helper(wage_min=8000, wage_max=9000, rating_avg=5)

    match, *_ = await list_helpers(client, family, post)

    assert (match["helper"]["id"], match["score"], match["distanceKm"]) == (str(helper.id), 98, 3)


async def test_acceptance_check_5_live_in_mismatch_caps_the_score_at_50(get_match):
    match = await get_match({"live_in": True}, {"live_in": False})

    assert (match["score"], match["scoreBreakdown"]["isLiveInEqual"]) == (50, False)


@pytest.mark.parametrize(
    ("helper_columns", "expected_score"),
    [
        ({}, 100),
        ({"services": ["cooking", "laundry"]}, 82),
        ({"services": ["laundry"]}, 65),
        ({"availability": build_schedule((1, "08:00", "17:00"))}, 80),
        ({"wage_min": 6000, "wage_max": 9000}, 100),
        ({"wage_min": 7200, "wage_max": 9000}, 95),
        ({"wage_min": 1000, "wage_max": 1600}, 90),
        ({"wage_min": 50_000, "wage_max": 60_000}, 75),
        ({"lat": 13.5}, 85),
        (
            {
                "live_in": True,
                "services": ["other"],
                "lat": 13.5,
                "wage_min": 9000,
                "wage_max": 9000,
            },
            37,
        ),
    ],
)
async def test_follows_the_formula(get_match, helper_columns, expected_score):
    match = await get_match({}, helper_columns)

    assert match["score"] == expected_score


@pytest.mark.parametrize(
    ("requested", "available", "expected_minutes"),
    [
        pytest.param([(1, "08:07", "09:00")], [(1, "08:30", "08:31")], (1, 53), id="exact minutes"),
        pytest.param([(1, "08:00", "12:00")], [(1, "12:00", "17:00")], (0, 240), id="adjacent"),
        pytest.param([(1, "22:00", "06:00")], [(2, "00:00", "24:00")], (360, 480), id="overnight"),
        pytest.param([(6, "22:00", "06:00")], [(0, "05:00", "09:00")], (60, 480), id="week wrap"),
        pytest.param([(6, "18:00", "00:00")], [(6, "00:00", "24:00")], (360, 360), id="midnight"),
        pytest.param(
            [(1, "08:00", "12:00"), (1, "10:00", "14:00")],
            [(1, "08:00", "11:00"), (1, "09:00", "11:00")],
            (180, 360),
            id="overlaps count once",
        ),
    ],
)
async def test_counts_covered_minutes(get_match, requested, available, expected_minutes):
    match = await get_match(
        {"schedule": build_schedule(*requested)}, {"availability": build_schedule(*available)}
    )

    breakdown = match["scoreBreakdown"]
    assert (breakdown["coveredMinutes"], breakdown["requestedMinutes"]) == expected_minutes


async def test_explains_each_part(get_match):
    helper_columns = {
        "services": ["cooking", "laundry"],
        "availability": build_schedule((1, "06:00", "20:00")),
        "wage_min": 7200,
        "wage_max": 8000,
        "lat": LAT_AT_3_KM,
    }

    match = await get_match({}, helper_columns)

    assert match["scoreBreakdown"] == {
        "services": 17.5,
        "schedule": 5,
        "budget": 20,
        "distance": 13.5,
        "isLiveInEqual": True,
        "matchedServices": ["cooking"],
        "missingServices": ["childcare"],
        "coveredMinutes": 540,
        "requestedMinutes": 2700,
        "budgetGap": 1200,
    }


async def test_budget_gap_is_negative_for_a_wage_below_the_budget(get_match):
    match = await get_match({}, {"wage_min": 2000, "wage_max": 3000})

    assert match["scoreBreakdown"]["budgetGap"] == -1000


@pytest.mark.parametrize(("wage", "expected_scores"), [(7200, [20]), (7201, [])])
async def test_hides_a_score_below_20(client, factory, family, wage, expected_scores):
    post = await factory.create_post(family)
    await factory.create_helper(
        services=["other"],
        availability=build_schedule((0, "08:00", "17:00")),
        lat=13.5,
        wage_min=wage,
        wage_max=wage,
    )

    matches = await list_helpers(client, family, post)

    assert [match["score"] for match in matches] == expected_scores


@pytest.mark.parametrize(
    "interval", [(0, "00:00", "00:01"), (3, "08:07", "08:21"), (6, "23:59", "24:00")]
)
async def test_upper_bound_keeps_a_match_of_part_of_a_half_hour(get_match, interval):
    schedule = build_schedule(interval)
    mismatches = {"services": ["other"], "lat": 13.5, "wage_min": 50_000, "wage_max": 50_000}

    match = await get_match({"schedule": schedule}, {"availability": schedule, **mismatches})

    assert match["score"] == 25
