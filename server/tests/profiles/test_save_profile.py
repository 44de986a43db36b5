import asyncio

import pytest

from tests.support.factory import WEEKDAY_SCHEDULE
from tests.support.own_user import get_own_user

AREA = {"lat": 9.015, "lng": 38.76, "areaName": "Kirkos"}
FAMILY_BODY = {**AREA, "displayName": "ሐና ተ.", "householdSize": 5}
HELPER_BODY = {
    **AREA,
    "displayName": "Ga'aa D.",
    "services": ["cooking", "laundry"],
    "availability": WEEKDAY_SCHEDULE,
    "liveIn": True,
    "wageMin": 3000,
    "wageMax": 4500,
    "experienceYears": 2,
    "bio": "I expect 9000-10000 birr and start at 08:00.",
    "isAvailable": False,
}


async def save_profile(client, user, body):
    return await client.put("/me/profile", json=body, headers=user.headers)


@pytest.mark.parametrize(("role", "body"), [("helper", HELPER_BODY), ("family", FAMILY_BODY)])
async def test_creates_the_profile_of_an_unverified_user(client, factory, role, body):
    user = await factory.create_user(role)

    await save_profile(client, user, body)

    profile = (await get_own_user(client, user))["profile"]
    assert profile.items() >= body.items()


async def test_replaces_the_editable_fields(client, helper):
    response = await save_profile(client, helper, HELPER_BODY)

    assert response.json()["profile"].items() >= HELPER_BODY.items()


@pytest.mark.parametrize("field_name", ["ratingAvg", "ratingCount", "photoUrl", "createdAt"])
async def test_keeps_a_field_that_the_server_owns(client, factory, field_name):
    helper = await factory.create_helper(rating_avg=3.5, rating_count=2, photo_path="photos/a/b")
    expected = (await get_own_user(client, helper))["profile"][field_name]

    response = await save_profile(client, helper, HELPER_BODY | {field_name: 5})

    assert response.json()["profile"][field_name] == expected


async def test_snaps_coordinates_to_the_grid(client, family, sql):
    await save_profile(client, family, FAMILY_BODY | {"lat": 9.01372, "lng": 38.76181})

    assert sql.execute("SELECT lat, lng FROM family_profiles").fetchone() == (9.015, 38.76)


async def test_stores_a_repeated_service_once(client, helper):
    body = HELPER_BODY | {"services": ["laundry", "cooking", "laundry"]}

    response = await save_profile(client, helper, body)

    assert response.json()["profile"]["services"] == ["cooking", "laundry"]


async def test_accepts_parallel_first_saves(client, factory):
    user = await factory.create_user("family")

    responses = await asyncio.gather(*(save_profile(client, user, FAMILY_BODY) for _ in range(5)))

    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("displayName", "   ", "required"),
        ("displayName", "ሀ" * 41, "text_too_long"),
        ("displayName", "Almaz 0911234567", "phone_number_in_text"),
        ("areaName", "Bole +251 91 123 4567", "phone_number_in_text"),
        ("bio", "Call 911234567", "phone_number_in_text"),
        ("bio", "a\0", "invalid_text"),
        ("services", [], "required"),
        ("services", ["driving"], "invalid_input"),
        ("availability", [], "required"),
        ("availability", WEEKDAY_SCHEDULE * 9, "invalid_input"),
        ("availability", [{"day": 1, "start": "08:00", "end": "08:00"}], "invalid_schedule"),
        ("availability", [{"day": 1, "start": "24:00", "end": "08:00"}], "invalid_input"),
        ("availability", [{"day": 7, "start": "08:00", "end": "17:00"}], "out_of_range"),
        ("wageMin", 0, "out_of_range"),
        ("wageMax", 2999, "min_exceeds_max"),
        ("wageMax", 1_000_001, "out_of_range"),
        ("experienceYears", 51, "out_of_range"),
        ("lat", 51.5, "out_of_range"),
        ("lat", "NaN", "out_of_range"),
    ],
)
async def test_names_only_the_invalid_field(client, helper, field_name, value, expected_code):
    response = await save_profile(client, helper, HELPER_BODY | {field_name: value})

    assert (response.status_code, response.json()["fields"]) == (422, {field_name: expected_code})


async def test_validates_by_the_role_of_the_caller(client, family):
    response = await save_profile(client, family, HELPER_BODY)

    assert response.json()["fields"] == {"householdSize": "required"}


@pytest.mark.parametrize("body", [None, [], "text", 7])
async def test_rejects_a_body_that_is_no_object(client, family, body):
    response = await save_profile(client, family, body)

    assert response.status_code == 422
