"""Rules that hold for the input of every route."""

import json
from uuid import uuid4

import pytest

from tests.support.api_document import OPERATIONS
from tests.support.calls import arrange_call
from tests.support.factory import build_auth_headers
from tests.support.oversized_inputs import OVERSIZED_INPUTS
from wabi.core.pagination import encode_cursor

JSON_TEXT_FIELDS = sorted(
    {
        (route, name)
        for route, operation in OPERATIONS.items()
        for name, schema, _ in operation.list_body_fields()
        if "application/json" in operation.get_content() and "maxLength" in str(schema)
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


@pytest.mark.parametrize("text", ["a\0", "a\ud83d"], ids=["NUL", "unpaired surrogate"])
@pytest.mark.parametrize(("route", "field_name"), JSON_TEXT_FIELDS)
async def test_text_that_postgresql_cannot_store_is_refused(
    client, factory, helper, route, field_name, text
):
    call = await arrange_call(factory, OPERATIONS[route])
    request = OPERATIONS[route].build_request(call.values)
    # httpx cannot encode an unpaired surrogate, whereas `json.dumps` escapes it.
    content = json.dumps(request.pop("json") | {field_name: text})
    token = helper.token if field_name == "bio" else call.token
    headers = build_auth_headers(token) | {"Content-Type": "application/json"}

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
