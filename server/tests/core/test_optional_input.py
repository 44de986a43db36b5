"""Clients send an unset optional value as null or as empty text. Both mean that it is omitted."""

import pytest

from tests.support.api_document import OPERATIONS
from tests.support.calls import arrange_call
from tests.support.factory import build_auth_headers

OPTIONAL_BODY_FIELDS = {
    route: [name for name, _, is_required in operation.list_body_fields() if not is_required]
    for route, operation in OPERATIONS.items()
    if "application/json" in operation.get_content()
}
OPTIONAL_QUERY_PARAMETERS = {
    "GET /posts": ["service", "maxKm", "cursor"],
    "GET /users/{user_id}": ["postId"],
    "GET /connections/{connection_id}/messages": ["after", "before", "cursor"],
}


@pytest.mark.parametrize("empty_value", [None, ""])
@pytest.mark.parametrize("route", [route for route, names in OPTIONAL_BODY_FIELDS.items() if names])
async def test_optional_body_fields_may_be_empty(client, factory, helper, route, empty_value):
    call = await arrange_call(factory, OPERATIONS[route])
    request = OPERATIONS[route].build_request(call.values)
    request["json"] |= dict.fromkeys(OPTIONAL_BODY_FIELDS[route], empty_value)
    # Only a helper's profile has optional fields.
    token = helper.token if route == "PUT /me/profile" else call.token

    response = await client.request(**request, headers=build_auth_headers(token))

    assert response.is_success, response.text


@pytest.mark.parametrize(("route", "names"), OPTIONAL_QUERY_PARAMETERS.items())
async def test_optional_query_parameters_may_be_empty(client, factory, route, names):
    call = await arrange_call(factory, OPERATIONS[route])
    request = OPERATIONS[route].build_request(call.values) | {"params": dict.fromkeys(names, "")}

    response = await client.request(**request, headers=build_auth_headers(call.token))

    assert response.is_success, response.text
