"""Rules that hold for the input of every route."""

import json
from uuid import uuid4

import pytest

from tests.support.api_document import OPERATIONS
from tests.support.calls import arrange_call
from tests.support.factory import WEEKDAY_SCHEDULE, build_auth_headers
from tests.support.oversized_inputs import OVERSIZED_INPUTS
from wabi.core.pagination import encode_cursor

JSON_ROUTES = [
    route for route in OPERATIONS if "application/json" in OPERATIONS[route].get_content()
]
JSON_TEXT_FIELDS = sorted(
    {
        (route, name)
        for route in JSON_ROUTES
        for name, schema, _ in OPERATIONS[route].list_body_fields()
        if "maxLength" in str(schema)
    }
)
PAGED_ROUTES = [
    route
    for route, operation in OPERATIONS.items()
    if "cursor" in [name for name, *_ in operation.list_parameters("query")]
]
EXTREME_SORT_KEYS = [
    [*rank, time, uuid4()]
    for time in ("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59")
    for rank in ([], [100, 5e-324])
]


@pytest.mark.parametrize("name", OVERSIZED_INPUTS)
async def test_refusal_names_the_exceeded_limit(client, factory, name):
    response = await OVERSIZED_INPUTS[name].send_request(client, factory)

    assert response.is_client_error
    assert OVERSIZED_INPUTS[name].limit_text in response.json()["message"]


@pytest.mark.parametrize(
    "values",
    [
        {"schedule": WEEKDAY_SCHEDULE[:1] * 42},
        {"budget_min": 1, "budget_max": 1_000_000},
        {"lat": 3, "lng": 32.5},
        {"lat": 15, "lng": 48},
        {"notes": "👍" * 500},
    ],
    ids=" ".join,
)
async def test_input_at_a_limit_is_accepted(client, family, values):
    request = OPERATIONS["POST /posts"].build_request(values)

    assert (await client.request(**request, headers=family.headers)).status_code == 201


@pytest.mark.parametrize("route", JSON_ROUTES)
async def test_fields_that_the_server_owns_are_ignored(client, factory, dump_tables, route):
    owned_fields = {"verification": "rejected", "status": "suspended", "ratingCount": 1234567890}
    call = await arrange_call(factory, OPERATIONS[route])
    request = OPERATIONS[route].build_request(call.values)
    request["json"] |= owned_fields

    (await client.request(**request, headers=build_auth_headers(call.token))).raise_for_status()

    stored_text = str(dump_tables())
    assert [name for name, value in owned_fields.items() if str(value) in stored_text] == []


@pytest.mark.parametrize("text", ["a\0", "a\ud83d"], ids=["NUL", "unpaired surrogate"])
@pytest.mark.parametrize(("route", "field_name"), JSON_TEXT_FIELDS)
async def test_text_that_postgresql_cannot_store_is_refused(
    client, factory, route, field_name, text
):
    call = await arrange_call(factory, OPERATIONS[route])
    request = OPERATIONS[route].build_request(call.values)
    # httpx cannot encode an unpaired surrogate, whereas `json.dumps` escapes it.
    content = json.dumps(request.pop("json") | {field_name: text})
    headers = build_auth_headers(call.token) | {"Content-Type": "application/json"}

    response = await client.request(**request, content=content, headers=headers)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])


@pytest.mark.parametrize("route", PAGED_ROUTES)
async def test_cursor_with_an_extreme_sort_key_is_no_server_error(client, factory, route):
    call = await arrange_call(factory, OPERATIONS[route])

    responses = [
        await call.send_request(client, OPERATIONS[route], cursor=encode_cursor(sort_key))
        for sort_key in EXTREME_SORT_KEYS
    ]

    assert {response.status_code for response in responses} <= {200, 422}
