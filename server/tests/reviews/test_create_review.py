import asyncio
from datetime import datetime, timedelta

import pytest

from tests.support.own_user import get_rating
from wabi.core.clock import get_current_time


async def test_acceptance_check_9_review_opens_after_24_hours_and_counts_once(
    client, factory, family, helper, post_review, advance_time
):
    connection = await factory.create_connection(family, helper)

    advance_time(timedelta(hours=2))
    assert (await post_review(family, connection)).json()["error"] == "review_too_early"
    advance_time(timedelta(hours=23))
    assert (await post_review(family, connection, stars=4)).status_code == 201
    assert (await post_review(family, connection, stars=1)).json()["error"] == "review_exists"
    assert await get_rating(client, helper) == (4, 1)


async def test_both_users_review_one_connection(
    client, family, helper, create_old_connection, post_review
):
    connection = await create_old_connection(family, helper)

    await asyncio.gather(post_review(family, connection, 5), post_review(helper, connection, 2))

    assert [await get_rating(client, user) for user in (helper, family)] == [(5, 1), (2, 1)]


async def test_a_block_does_not_prevent_an_earned_review(
    client, family, helper, create_old_connection, post_review
):
    connection = await create_old_connection(family, helper)
    await client.post("/blocks", json={"blockedId": str(helper.id)}, headers=family.headers)

    assert (await post_review(helper, connection)).status_code == 201


@pytest.mark.parametrize("state", ["requested", "declined", "withdrawn"])
async def test_refuses_a_connection_that_was_never_active(
    family, helper, create_old_connection, post_review, state
):
    connection = await create_old_connection(family, helper, state)

    assert (await post_review(family, connection)).json()["error"] == "review_not_allowed"


async def test_refuses_a_connection_that_ended_within_24_hours(
    family, helper, create_old_connection, post_review
):
    ended_at = get_current_time() - timedelta(hours=2)
    connection = await create_old_connection(family, helper, "ended", ended_at=ended_at)

    assert (await post_review(family, connection)).json()["error"] == "review_not_allowed"


async def test_refuses_a_third_user(factory, family, helper, create_old_connection, post_review):
    connection = await create_old_connection(family, helper)

    assert (await post_review(await factory.create_family(), connection)).status_code == 404


async def test_parallel_submissions_create_one_review(
    family, helper, create_old_connection, post_review
):
    connection = await create_old_connection(family, helper)

    responses = await asyncio.gather(*(post_review(family, connection) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


async def test_accepts_a_comment_of_500_code_points(
    family, helper, create_old_connection, post_review
):
    connection = await create_old_connection(family, helper)
    comment = "ሀ" * 498 + "👍🏾"

    assert (await post_review(family, connection, comment=comment)).json()["comment"] == comment


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"stars": 0}, {"stars": "out_of_range"}),
        ({"stars": 6}, {"stars": "out_of_range"}),
        ({"comment": "a" * 501}, {"comment": "text_too_long"}),
        ({"comment": "Call her on 0911 23 45 67"}, {"comment": "phone_number_in_text"}),
    ],
)
async def test_refuses_invalid_input(
    family, helper, create_old_connection, post_review, fields, expected
):
    connection = await create_old_connection(family, helper)

    assert (await post_review(family, connection, **fields)).json()["fields"] == expected


async def test_status_tells_when_the_review_opens(client, factory, family, helper):
    connection = await factory.create_connection(family, helper)

    response = await client.get(f"/connections/{connection.id}/review", headers=family.headers)

    opens_at = datetime.fromisoformat(response.json()["opensAt"])
    assert opens_at == connection.responded_at + timedelta(hours=24)


async def test_status_has_the_review_of_the_caller(
    client, family, helper, create_old_connection, post_review
):
    connection = await create_old_connection(family, helper)
    await post_review(helper, connection, stars=1)
    expected = (await post_review(family, connection, stars=5)).json()

    response = await client.get(f"/connections/{connection.id}/review", headers=family.headers)

    assert response.json()["review"] == expected
