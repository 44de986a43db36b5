from uuid import uuid4

import pytest

from tests.support.api_document import OPERATIONS
from tests.support.calls import arrange_call
from tests.support.factory import build_auth_headers
from wabi.safety.models import Block

PUBLIC_ROUTES = {"GET /health", "GET /config", "POST /auth/request-code", "POST /auth/verify"}
REGISTRATION_ROUTE = "POST /users"
SESSION_ROUTES = [name for name in OPERATIONS if name not in {*PUBLIC_ROUTES, REGISTRATION_ROUTE}]
# Otherwise blocking first would prevent a report, and the refusal would disclose the block.
ROUTES_THAT_IGNORE_BLOCKS = {"POST /reports", "POST /blocks"}

UNKNOWN_USER_ID = {"user_id": uuid4()}
UNKNOWN_RECORD_IDS = dict.fromkeys(
    ["connection_id", "post_id", "job_post_id", "review_id"], uuid4()
)


def list_routes_that_take(ids):
    return [
        name
        for name, operation in OPERATIONS.items()
        for request in [operation.build_request(UNKNOWN_USER_ID | UNKNOWN_RECORD_IDS)]
        if any(str(record_id) in str(request) for record_id in ids.values())
    ]


@pytest.mark.parametrize("route", OPERATIONS)
async def test_authorized_caller_succeeds(client, factory, route):
    call = await arrange_call(factory, OPERATIONS[route])

    response = await call.send_request(client, OPERATIONS[route])

    assert response.is_success, f"arrange_call must create what {route} needs: {response.text}"


@pytest.mark.parametrize(
    ("defect", "expected_refusal"),
    [
        ("missing", (401, "invalid_token")),
        ("expired", (401, "invalid_token")),
        ("revoked", (401, "invalid_token")),
        ("registration", (401, "invalid_token")),
        ("suspended", (403, "account_suspended")),
    ],
)
async def test_every_route_refuses_an_invalid_token(
    client, factory, invalidate_token, subtests, defect, expected_refusal
):
    call = await arrange_call(factory, OPERATIONS["GET /me"])
    token = await invalidate_token(call.token, defect)
    headers = build_auth_headers(token) if token else {}

    for route in SESSION_ROUTES:
        with subtests.test(route):
            request = OPERATIONS[route].build_request(call.values)
            response = await client.request(**request, headers=headers)

            assert (response.status_code, response.json()["error"]) == expected_refusal


@pytest.mark.parametrize("has_session_token", [False, True])
async def test_registration_requires_a_registration_token(client, family, has_session_token):
    request = OPERATIONS[REGISTRATION_ROUTE].build_request({})

    response = await client.request(**request, headers=family.headers if has_session_token else {})

    assert (response.status_code, response.json()["error"]) == (401, "invalid_token")


@pytest.mark.parametrize("route", list_routes_that_take(UNKNOWN_RECORD_IDS))
class TestRecordsOfOtherUsers:
    @pytest.fixture
    async def call(self, factory, route):
        return await arrange_call(factory, OPERATIONS[route])

    async def test_response_is_that_of_unknown_ids(self, client, sql, family, helper, call, route):
        # An open post is public.
        sql.execute("UPDATE job_posts SET state = 'paused'")

        for token in (family.token, helper.token):
            response = await call.send_request(client, OPERATIONS[route], token=token)
            expected = await call.send_request(
                client, OPERATIONS[route], token=token, **UNKNOWN_RECORD_IDS
            )

            assert (response.status_code, response.text) == (expected.status_code, expected.text)

    async def test_nothing_changes(self, client, dump_tables, family, helper, call, route):
        initial_tables = dump_tables()

        for token in (family.token, helper.token):
            await call.send_request(client, OPERATIONS[route], token=token)

        assert dump_tables() == initial_tables


@pytest.mark.parametrize(
    "route", sorted(set(list_routes_that_take(UNKNOWN_USER_ID)) - ROUTES_THAT_IGNORE_BLOCKS)
)
async def test_blocked_user_gets_the_response_of_an_unknown_id(client, factory, family, route):
    operation = OPERATIONS[route]
    call = await arrange_call(factory, operation)
    await factory.save_record(Block(blocker_id=call.values["user_id"], blocked_id=family.id))

    response = await call.send_request(client, operation, token=family.token)

    expected = await call.send_request(client, operation, token=family.token, **UNKNOWN_USER_ID)
    assert (response.status_code, response.text) == (expected.status_code, expected.text)
