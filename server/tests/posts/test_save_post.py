import asyncio
from collections import Counter

import pytest

from tests.support.factory import WEEKDAY_SCHEDULE

POST_BODY = {
    "services": ["eldercare"],
    "schedule": [*WEEKDAY_SCHEDULE, {"day": 6, "start": "22:00", "end": "06:00"}],
    "liveIn": True,
    "budgetMin": 5000,
    "budgetMax": 7000,
    "lat": 9.015,
    "lng": 38.76,
    "areaName": "Kirkos",
    "startDate": "2027-03-01",
    "notes": "My mother needs help at night.",
}


async def create_post(client, user, **fields):
    return await client.post("/posts", json=POST_BODY | fields, headers=user.headers)


@pytest.mark.parametrize("verification", ["verified", "none"])
async def test_creates_an_open_post(client, factory, verification):
    family = await factory.create_family(verification)

    response = await create_post(client, family)

    assert response.status_code == 201
    assert response.json().items() >= (POST_BODY | {"state": "open"}).items()


async def test_defaults_to_the_area_name_of_the_profile(client, factory):
    family = await factory.create_family(area_name="Yeka")

    response = await create_post(client, family, areaName=None)

    assert response.json()["areaName"] == "Yeka"


@pytest.mark.parametrize(
    ("role", "expected_code"), [("helper", "wrong_role"), ("family", "profile_required")]
)
async def test_requires_a_family_profile(client, factory, role, expected_code):
    user = await factory.create_user(role)

    response = await create_post(client, user)

    assert (response.status_code, response.json()["error"]) == (403, expected_code)


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("services", [], "required"),
        ("schedule", [], "required"),
        ("budgetMax", 4999, "min_exceeds_max"),
        ("lng", 0, "out_of_range"),
        ("startDate", "2027-02-30", "invalid_input"),
        ("startDate", "0001-01-01", "out_of_range"),
        ("notes", "Call 0911 23 45 67", "phone_number_in_text"),
        ("notes", "a" * 501, "text_too_long"),
    ],
)
async def test_names_the_invalid_field(client, family, field_name, value, expected_code):
    response = await create_post(client, family, **{field_name: value})

    assert response.json()["fields"] == {field_name: expected_code}


async def test_accepts_10_of_15_parallel_posts(client, family):
    responses = await asyncio.gather(*(create_post(client, family) for _ in range(15)))

    assert Counter(response.status_code for response in responses) == {201: 10, 409: 5}


@pytest.mark.parametrize(("state", "expected_code"), [("paused", "post_limit"), ("closed", None)])
async def test_limit_counts_only_unclosed_posts(client, factory, family, state, expected_code):
    for _ in range(10):
        await factory.create_post(family, state=state)

    response = await create_post(client, family)

    assert response.json().get("error") == expected_code


async def test_update_replaces_the_fields_and_keeps_the_state(client, factory, family):
    post = await factory.create_post(family, state="paused")

    await client.put(f"/posts/{post.id}", json=POST_BODY, headers=family.headers)

    [saved_post] = (await client.get("/me/posts", headers=family.headers)).json()["items"]
    assert saved_post.items() >= (POST_BODY | {"state": "paused"}).items()


async def test_update_rejects_a_closed_post(client, factory, family):
    post = await factory.create_post(family, state="closed")

    response = await client.put(f"/posts/{post.id}", json=POST_BODY, headers=family.headers)

    assert (response.status_code, response.json()["error"]) == (409, "post_closed")


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("PUT", ""), ("DELETE", ""), ("POST", "/pause"), ("POST", "/reopen"), ("POST", "/close")],
)
async def test_another_family_cannot_change_a_post(client, factory, method, suffix):
    post = await factory.create_post(await factory.create_family())
    other_family = await factory.create_family()

    response = await client.request(
        method, f"/posts/{post.id}{suffix}", json=POST_BODY, headers=other_family.headers
    )

    assert response.status_code == 404
