import asyncio
from datetime import timedelta

import pytest
from psycopg.errors import CheckViolation

from tests.support.pairs import create_pair, create_revealed_pair
from wabi.connections.models import ConnectionState
from wabi.connections.tasks import withdraw_expired_requests
from wabi.core.clock import get_current_time

ACTIONS = ["accept", "decline", "withdraw", "end", "share-phone"]
FINAL_STATES = ["declined", "withdrawn", "ended"]


async def create_expired_pair(factory):
    return await create_pair(
        factory, "requested", created_at=get_current_time() - timedelta(days=14)
    )


@pytest.fixture
def perform_action(client):
    async def send_request(pair, role, action):
        return await client.post(f"{pair.url}/{action}", headers=getattr(pair, role).headers)

    return send_request


@pytest.mark.parametrize(
    ("state", "role", "action", "expected_state"),
    [
        ("requested", "helper", "accept", "active"),
        ("requested", "helper", "decline", "declined"),
        ("requested", "family", "withdraw", "withdrawn"),
        ("active", "family", "end", "ended"),
        ("active", "helper", "end", "ended"),
    ],
)
async def test_valid_transition(factory, perform_action, state, role, action, expected_state):
    response = await perform_action(await create_pair(factory, state), role, action)

    assert response.json()["state"] == expected_state


@pytest.mark.parametrize(
    ("state", "role", "action", "expected_error"),
    [
        ("requested", "family", "accept", "wrong_role"),
        ("requested", "family", "decline", "wrong_role"),
        ("requested", "helper", "withdraw", "wrong_role"),
        ("requested", "family", "end", "connection_not_active"),
        ("requested", "family", "share-phone", "connection_not_active"),
        ("active", "helper", "decline", "request_not_pending"),
        ("active", "family", "withdraw", "request_not_pending"),
        ("ended", "family", "end", "connection_not_active"),
        ("ended", "family", "share-phone", "connection_not_active"),
        *((state, "helper", "accept", "request_not_pending") for state in FINAL_STATES),
    ],
)
async def test_invalid_transition(factory, perform_action, state, role, action, expected_error):
    response = await perform_action(await create_pair(factory, state), role, action)

    assert response.json()["error"] == expected_error


@pytest.mark.parametrize("action", ACTIONS)
async def test_third_user_gets_not_found(client, factory, helper, action):
    pair = await create_pair(factory, "requested")

    response = await client.post(f"{pair.url}/{action}", headers=helper.headers)

    assert response.status_code == 404


async def test_one_of_racing_answers_succeeds(factory, perform_action):
    pair = await create_pair(factory, "requested")

    responses = await asyncio.gather(
        perform_action(pair, "helper", "accept"),
        perform_action(pair, "helper", "decline"),
        perform_action(pair, "family", "withdraw"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_acceptance_queues_a_push_for_the_requester(factory, perform_action, sql):
    pair = await create_pair(factory, "requested")

    await perform_action(pair, "helper", "accept")

    pushes = sql.execute("SELECT user_id, type FROM pending_notifications").fetchall()
    assert pushes == [(pair.family.id, "connection_accepted")]


@pytest.mark.parametrize(
    ("role", "assignment", "expected_error"),
    [
        ("helper", "verification = 'rejected'", "verification_required"),
        ("family", "verification = 'rejected'", "request_not_pending"),
        ("family", "status = 'suspended'", "request_not_pending"),
        ("family", "phone = NULL", "request_not_pending"),
    ],
)
async def test_acceptance_needs_two_verified_and_reachable_users(
    factory, perform_action, sql, role, assignment, expected_error
):
    pair = await create_pair(factory, "requested")
    sql.execute(f"UPDATE users SET {assignment} WHERE role = %s", [role])

    assert (await perform_action(pair, "helper", "accept")).json()["error"] == expected_error


async def test_expired_request_cannot_be_accepted_before_the_job_runs(factory, perform_action):
    response = await perform_action(await create_expired_pair(factory), "helper", "accept")

    assert response.json()["error"] == "request_not_pending"


async def test_expired_request_reads_as_withdrawn_before_the_job_runs(client, factory):
    pair = await create_expired_pair(factory)

    response = await client.get(pair.url, headers=pair.family.headers)

    assert response.json()["state"] == "withdrawn"


@pytest.mark.parametrize(("role", "view"), [("family", "sent"), ("helper", "incoming")])
async def test_expired_request_is_not_listed(factory, list_connection_ids, role, view):
    pair = await create_expired_pair(factory)

    assert await list_connection_ids(getattr(pair, role), view) == []


async def test_expired_request_allows_a_new_one(factory, request_connection):
    pair = await create_expired_pair(factory)

    assert (await request_connection(pair.helper, pair.family)).status_code == 201


@pytest.mark.parametrize(
    ("state", "age_days", "expected_state"),
    [("requested", 14, "withdrawn"), ("requested", 13, "requested"), ("active", 14, "active")],
)
async def test_job_withdraws_only_expired_requests(
    factory, resources, sql, state, age_days, expected_state
):
    await create_pair(factory, state, created_at=get_current_time() - timedelta(days=age_days))

    await withdraw_expired_requests(resources)

    assert sql.execute("SELECT state FROM connections").fetchone().state == expected_state


@pytest.mark.parametrize("final_state", FINAL_STATES)
async def test_database_keeps_a_final_state(factory, sql, final_state):
    await create_pair(factory, final_state)

    for state in set(ConnectionState) - {final_state}:
        with pytest.raises(CheckViolation, match=f"from {final_state} to {state}"):
            sql.execute("UPDATE connections SET state = %s", [state.value])


@pytest.mark.parametrize("column", ["requester_shared_phone", "recipient_shared_phone"])
async def test_database_keeps_a_number_shared(factory, sql, column):
    await create_revealed_pair(factory)

    with pytest.raises(CheckViolation, match="share flag"):
        sql.execute(f"UPDATE connections SET {column} = false")
