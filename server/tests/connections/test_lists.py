from datetime import datetime, timedelta

import pytest

from tests.support.pairs import create_messages, create_pair
from wabi.connections.models import ConnectionState
from wabi.core.clock import get_current_time


@pytest.fixture
def get_connection(client):
    async def send_request(pair, role):
        return (await client.get(pair.url, headers=getattr(pair, role).headers)).json()

    return send_request


@pytest.mark.parametrize(
    ("view", "expected_keys"),
    [
        ("incoming", ["received requested"]),
        ("sent", ["sent requested"]),
        ("active", ["received active", "sent active"]),
        ("past", ["received ended", "sent ended"]),
    ],
)
async def test_view_lists_its_states(factory, list_connection_ids, family, view, expected_keys):
    keys_by_id = {}
    for state in ConnectionState:
        sent = await factory.create_connection(family, await factory.create_helper(), state)
        received = await factory.create_connection(await factory.create_helper(), family, state)
        keys_by_id |= {str(sent.id): f"sent {state}", str(received.id): f"received {state}"}

    connection_ids = await list_connection_ids(family, view)

    assert [keys_by_id[connection_id] for connection_id in connection_ids] == expected_keys


async def test_incoming_hides_an_auto_paused_requester(factory, list_connection_ids):
    pair = await create_pair(factory, "requested")
    await factory.create_auto_pause_reports(pair.family)

    assert await list_connection_ids(pair.helper, "incoming") == []


async def test_active_is_ordered_by_last_activity(factory, list_connection_ids, family):
    first, second, third = [await create_pair(factory, family=family) for _ in range(3)]
    await create_messages(factory, first, [first.helper])

    connection_ids = await list_connection_ids(family, "active")

    assert connection_ids == [str(pair.connection_id) for pair in (first, third, second)]


async def test_cursor_continues_after_the_first_page(client, factory, family):
    pairs = [await create_pair(factory, family=family) for _ in range(21)]
    await create_messages(factory, pairs[0], [family])
    cursor = (await client.get("/connections", headers=family.headers)).json()["nextCursor"]

    response = await client.get("/connections", params={"cursor": cursor}, headers=family.headers)

    assert [item["id"] for item in response.json()["items"]] == [str(pairs[1].connection_id)]


async def test_query_count_is_independent_of_the_page_size(client, factory, count_queries, family):
    pairs = [await create_pair(factory, family=family) for _ in range(5)]

    five_item_count = await count_queries(client.get("/connections", headers=family.headers))
    one_item_count = await count_queries(
        client.get("/connections", headers=pairs[0].helper.headers)
    )

    assert five_item_count == one_item_count


async def test_connection_has_its_last_message(factory, get_connection):
    pair = await create_pair(factory)
    await create_messages(factory, pair, [pair.family, pair.helper])
    longer_pair = await create_pair(factory)
    await create_messages(factory, longer_pair, [longer_pair.family] * 3)

    assert (await get_connection(pair, "family"))["lastMessage"]["body"] == "Message 2"


@pytest.mark.parametrize(("role", "expected_count"), [("family", 1), ("helper", 2)])
async def test_unread_count_covers_the_other_users_messages(
    factory, get_connection, role, expected_count
):
    pair = await create_pair(factory)
    await create_messages(factory, pair, [pair.family, pair.helper, pair.family])

    assert (await get_connection(pair, role))["unreadCount"] == expected_count


async def test_request_expires_after_14_days(factory, get_connection):
    created_at = get_current_time()
    pair = await create_pair(factory, "requested", created_at=created_at)

    expires_at = (await get_connection(pair, "family"))["expiresAt"]

    assert datetime.fromisoformat(expires_at) == created_at + timedelta(days=14)


@pytest.mark.parametrize("role", ["family", "helper"])
async def test_distance_runs_from_the_helper_to_the_post(factory, get_connection, role):
    family = await factory.create_family(lat=9.5)
    post = await factory.create_post(family, lat=9.045)
    pair = await create_pair(factory, family=family, job_post_id=post.id)

    assert (await get_connection(pair, role))["distanceKm"] == 5


@pytest.mark.parametrize(("role", "name"), [("family", "Almaz K."), ("helper", "Hanna T.")])
async def test_block_leaves_only_the_name_on_both_sides(
    factory, get_connection, family, role, name
):
    post = await factory.create_post(family)
    pair = await create_pair(factory, "ended", family=family, job_post_id=post.id)
    await factory.create_block(family, pair.helper)

    connection = await get_connection(pair, role)

    other_user = connection["otherUser"]
    assert (other_user["displayName"], connection["isProfileVisible"]) == (name, False)
    assert [other_user["areaName"], connection["post"], connection["distanceKm"]] == [None] * 3


@pytest.mark.parametrize("state", ["declined", "withdrawn"])
async def test_closed_request_does_not_locate_an_unlisted_user(factory, get_connection, state):
    pair = await create_pair(factory, state, helper=await factory.create_helper(is_available=False))

    connection = await get_connection(pair, "family")

    assert (connection["otherUser"]["areaName"], connection["distanceKm"]) == (None, None)


async def test_deleted_user_has_no_name(client, factory, get_connection):
    pair = await create_pair(factory)
    await client.delete("/me", headers=pair.helper.headers)

    assert (await get_connection(pair, "family"))["otherUser"]["displayName"] is None


@pytest.mark.parametrize(("status", "is_open"), [("active", True), ("suspended", False)])
async def test_chat_is_closed_while_the_other_user_is_suspended(
    factory, get_connection, sql, status, is_open
):
    pair = await create_pair(factory)
    sql.execute("UPDATE users SET status = %s WHERE role = 'helper'", [status])

    assert (await get_connection(pair, "family"))["isChatOpen"] is is_open


async def test_badge_counts_cover_incoming_requests_and_active_chats(client, factory, helper):
    await create_pair(factory, "requested", helper=helper)
    for state in ("active", "active", "ended"):
        pair = await create_pair(factory, state, helper=helper)
        await create_messages(factory, pair, [pair.family, helper, pair.family])

    response = await client.get("/me/badge-counts", headers=helper.headers)

    assert response.json() == {"incomingRequestCount": 1, "unreadMessageCount": 4}
