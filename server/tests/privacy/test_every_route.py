import itertools
import logging
from contextlib import asynccontextmanager
from uuid import UUID

import pytest

from tests.privacy.route_walk import RouteWalk
from tests.privacy.scenario import VIEWERS, open_scenario
from tests.support.operations import list_operations
from wabi.connections.models import ConnectionState
from wabi.resources import RequestSession
from wabi.users.models import User

BOTH_SHARED = (True, True)
NEITHER_SHARED = (False, False)
FLAG_PAIRS = [NEITHER_SHARED, (True, False), (False, True), BOTH_SHARED]


@pytest.fixture
def walk_routes(app, client, factory, resources, server_address, sql, caplog):
    caplog.set_level(logging.INFO)
    caplog.set_level(logging.DEBUG, logger="wabi")

    async def run_walk(state, flags, viewer, *, subject_assignment=None):
        route_walk = RouteWalk(client, resources, sql, caplog, viewer)

        @asynccontextmanager
        async def arrange_scenario():
            async with open_scenario(
                factory, sql, server_address, state=state, flags=flags
            ) as scenario:
                if subject_assignment:
                    await scenario.take_frames(sql)
                    subject_id = scenario.users[route_walk.subject].id
                    sql.execute(
                        f"UPDATE users SET {subject_assignment} WHERE id = %s", [subject_id]
                    )
                yield scenario

        return await route_walk.walk_operations(list_operations(app.openapi()), arrange_scenario)

    return run_walk


@pytest.mark.parametrize("state", list(ConnectionState))
async def test_number_appears_only_where_the_rule_allows(walk_routes, subtests, state):
    # Subtests share one application, which saves a third of the time of each walk.
    for flags, viewer in itertools.product(FLAG_PAIRS, VIEWERS):
        with subtests.test(flags=flags, viewer=viewer):
            result = await walk_routes(state, flags, viewer)

            assert result.leaks == []


@pytest.mark.parametrize("viewer", ["requester", "recipient"])
@pytest.mark.parametrize("assignment", ["status = 'suspended'", "phone = NULL"])
async def test_number_of_an_unreachable_user_appears_nowhere(walk_routes, assignment, viewer):
    result = await walk_routes("active", BOTH_SHARED, viewer, subject_assignment=assignment)

    assert (result.leaks, result.allowed_sources) == ([], set())


async def test_shared_number_appears_only_in_the_connection(walk_routes):
    result = await walk_routes("active", BOTH_SHARED, "requester")

    assert result.allowed_sources == {
        "GET /connections",
        "GET /connections/{connection_id}",
        "POST /connections/{connection_id}/share-phone",
        "connection.updated",
    }


async def test_walk_passes_the_input_validation_of_every_route(walk_routes):
    result = await walk_routes("active", NEITHER_SHARED, "requester")

    refused_routes = [name for name, status in result.status_codes.items() if status == 422]
    assert refused_routes == [], "Add a valid value of each new field to VALUES_BY_NAME"


async def test_walk_detects_a_new_route_that_leaks(app, walk_routes):
    @app.get("/users/{user_id}/leak")
    async def leak_number(user_id: UUID, session: RequestSession):
        phone = (await session.get(User, user_id)).phone
        logging.getLogger("wabi.leak").debug("Returning %s", phone)
        return f"0{phone[4:7]} {phone[7:]}"

    result = await walk_routes("active", NEITHER_SHARED, "requester")

    assert result.leaks == [
        "GET /users/{user_id}/leak gave the requester the recipient's number",
        "The log has the recipient's number",
    ]
