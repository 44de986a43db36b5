"""Requests generated from the OpenAPI document. `--hypothesis-profile thorough` runs many more."""

import asyncio

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.api_document import DOCUMENT, OPERATIONS
from tests.support.calls import arrange_call
from tests.support.factory import build_auth_headers

# Otherwise a third of the invalid requests would only lack the token.
CONFIG = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT, config=CONFIG)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def merge_fields(data, generated_fields, valid_fields):
    """Make a drawn subset of the fields valid: random ids and codes would reach no handler."""
    if not (valid_fields and isinstance(generated_fields, dict)):
        return generated_fields
    generated_names = data.draw(st.sets(st.sampled_from(sorted(valid_fields)), max_size=2))
    return generated_fields | {
        name: value for name, value in valid_fields.items() if name not in generated_names
    }


def draw_case(data, operation, call):
    mode = data.draw(st.sampled_from(schemathesis.GenerationMode))
    case = data.draw(SCHEMA[operation.path][operation.method].as_strategy(mode))
    request = operation.build_request(call.values)
    files = {name: content for name, (_, content, _) in request.get("files", {}).items()}
    case.body = merge_fields(
        data, case.body, request.get("json") or request.get("data", {}) | files
    )
    case.query = merge_fields(data, case.query, request["params"])
    if mode == schemathesis.GenerationMode.POSITIVE or data.draw(st.booleans()):
        case.path_parameters = {name: str(call.values[name]) for name in case.path_parameters}
    return case


def test_every_route_documents_its_refusals_as_json():
    media_types = {
        media_type
        for operation in OPERATIONS.values()
        for media_type in operation.definition["responses"]["4XX"]["content"]
    }

    assert media_types == {"application/json"}


@pytest.fixture
def unused_calls():
    """Passes a call on to the next example for as long as its records are unchanged."""
    return []


@pytest.mark.parametrize("route", OPERATIONS)
@given(data=st.data())
@settings(max_examples=settings().max_examples // 10, suppress_health_check=list(HealthCheck))
async def test_response_is_documented_and_no_server_error(
    factory, server_address, unused_calls, route, data
):
    call = unused_calls.pop() if unused_calls else await arrange_call(factory, OPERATIONS[route])
    case = draw_case(data, OPERATIONS[route], call)

    response = await asyncio.to_thread(
        case.call, f"http://{server_address}", headers=build_auth_headers(call.token)
    )
    if case.method == "GET" or response.status_code >= 400:
        unused_calls.append(call)

    case.validate_response(response, checks=CHECKS)
