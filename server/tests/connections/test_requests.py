import asyncio
from collections import Counter
from datetime import datetime, timedelta

import pytest

from wabi.core.clock import get_current_time


def get_refusal(response):
    return response.status_code, response.json()["error"]


async def create_withdrawn_requests(factory, requester, count, created_at):
    recipient = await factory.create_helper()
    for _ in range(count):
        await factory.create_connection(requester, recipient, "withdrawn", created_at=created_at)


async def test_family_requests_a_helper(request_connection, family, helper):
    response = await request_connection(family, helper)

    connection = response.json()
    assert (response.status_code, connection["state"]) == (201, "requested")
    assert connection["otherUser"]["id"] == str(helper.id)


async def test_helper_requests_a_post(factory, request_connection, family, helper):
    post = await factory.create_post(family)

    response = await request_connection(helper, family, post)

    assert response.json()["post"]["id"] == str(post.id)


async def test_request_queues_a_push_for_the_recipient(request_connection, family, helper, sql):
    await request_connection(family, helper)

    pushes = sql.execute("SELECT user_id, type FROM pending_notifications").fetchall()

    assert pushes == [(helper.id, "connection_requested")]


async def test_body_cannot_set_the_state_or_flags(client, family, helper):
    body = {"recipientId": str(helper.id), "state": "active", "recipientSharedPhone": True}

    connection = (await client.post("/connections", json=body, headers=family.headers)).json()

    assert (connection["state"], connection["otherHasSharedPhone"]) == ("requested", False)


async def test_unverified_user_cannot_request(factory, request_connection, helper):
    response = await request_connection(await factory.create_family("pending"), helper)

    assert get_refusal(response) == (403, "verification_required")


async def test_user_without_a_profile_cannot_request(factory, request_connection, helper):
    response = await request_connection(await factory.create_user("family", "verified"), helper)

    assert get_refusal(response) == (403, "profile_required")


async def test_auto_paused_user_cannot_request(factory, request_connection, family, helper):
    await factory.create_auto_pause_reports(family)

    assert get_refusal(await request_connection(family, helper)) == (403, "listings_under_review")


async def test_recipient_must_have_the_other_role(factory, request_connection, family):
    response = await request_connection(family, await factory.create_family())

    assert get_refusal(response) == (403, "wrong_role")


async def test_user_cannot_request_themselves(request_connection, family):
    assert get_refusal(await request_connection(family, family)) == (403, "wrong_role")


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE users SET status = 'suspended' WHERE id = %(helper_id)s",
        "UPDATE users SET verification = 'pending' WHERE id = %(helper_id)s",
        "UPDATE users SET phone = NULL WHERE id = %(helper_id)s",
        "UPDATE helper_profiles SET is_available = false",
        "DELETE FROM helper_profiles",
        "INSERT INTO blocks (blocker_id, blocked_id) VALUES (%(helper_id)s, %(family_id)s)",
        "INSERT INTO blocks (blocker_id, blocked_id) VALUES (%(family_id)s, %(helper_id)s)",
    ],
)
async def test_hidden_recipient_is_not_found(request_connection, family, helper, sql, statement):
    sql.execute(statement, {"helper_id": helper.id, "family_id": family.id})

    assert get_refusal(await request_connection(family, helper)) == (404, "not_found")


async def test_post_must_belong_to_the_family(factory, request_connection, family, helper):
    post = await factory.create_post(await factory.create_family())

    assert get_refusal(await request_connection(helper, family, post)) == (404, "not_found")


@pytest.mark.parametrize("state", ["paused", "closed"])
async def test_post_must_be_open(factory, request_connection, family, helper, state):
    post = await factory.create_post(family, state=state)

    assert get_refusal(await request_connection(helper, family, post)) == (409, "post_closed")


async def test_request_that_races_the_close_of_its_post_does_not_stay_pending(
    client, factory, request_connection, list_connection_ids, family, helper
):
    post = await factory.create_post(family)

    await asyncio.gather(
        request_connection(helper, family, post),
        client.post(f"/posts/{post.id}/close", headers=family.headers),
    )

    assert await list_connection_ids(helper, "sent") == []


@pytest.mark.parametrize("state", ["requested", "active"])
async def test_pair_has_one_open_connection(factory, request_connection, family, helper, state):
    await factory.create_connection(family, helper, state)

    assert get_refusal(await request_connection(family, helper)) == (409, "connection_exists")


@pytest.mark.parametrize("state", ["declined", "withdrawn", "ended"])
async def test_final_state_allows_a_new_request(factory, request_connection, family, helper, state):
    await factory.create_connection(family, helper, state)

    assert (await request_connection(family, helper)).status_code == 201


async def test_one_of_two_crossing_requests_is_refused(request_connection, family, helper):
    responses = await asyncio.gather(
        request_connection(family, helper), request_connection(helper, family)
    )

    errors = {response.json().get("error") for response in responses}
    assert errors == {None, "incoming_request_exists"}


async def test_parallel_requests_to_one_user_create_one(request_connection, family, helper):
    responses = await asyncio.gather(*(request_connection(family, helper) for _ in range(8)))

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 7}


async def test_20_of_25_parallel_requests_are_accepted(factory, request_connection, family):
    helpers = [await factory.create_helper() for _ in range(25)]

    responses = await asyncio.gather(*(request_connection(family, helper) for helper in helpers))

    assert Counter(response.status_code for response in responses) == {201: 20, 429: 5}


async def test_withdrawn_requests_count_for_24_hours(factory, request_connection, family, helper):
    created_at = get_current_time() - timedelta(hours=23)
    await create_withdrawn_requests(factory, family, 20, created_at)

    response = await request_connection(family, helper)

    assert get_refusal(response) == (429, "connection_request_limit")
    assert datetime.fromisoformat(response.json()["retryAt"]) == created_at + timedelta(days=1)


async def test_older_requests_do_not_count(factory, request_connection, family, helper):
    await create_withdrawn_requests(factory, family, 20, get_current_time() - timedelta(days=1))

    assert (await request_connection(family, helper)).status_code == 201
