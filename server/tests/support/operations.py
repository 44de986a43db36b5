"""Derives requests from the OpenAPI document, so that a new route needs no new test."""

import itertools
from dataclasses import dataclass

from pydantic.alias_generators import to_snake
from pydantic_core import to_jsonable_python

from tests.support.factory import FAMILY_PROFILE, HELPER_PROFILE, JOB_POST
from tests.support.images import create_image_bytes

IMAGE_FILE = ("image.jpg", create_image_bytes(), "image/jpeg")
VALUES_BY_NAME = {
    **FAMILY_PROFILE,
    **HELPER_PROFILE,
    **JOB_POST,
    "code": "123456",
    "dob": "1995-03-10",
    "id_number": "123456789012",
    "id_photo": IMAGE_FILE,
    "photo": IMAGE_FILE,
    "selfie": IMAGE_FILE,
}
VALUES_BY_TYPE = {"array": [], "boolean": True, "integer": 1, "number": 1, "string": "text"}


@dataclass(frozen=True)
class Operation:
    """A route, with one value for each of its enum query parameters."""

    method: str
    path: str
    enum_query: dict
    definition: dict
    schemas: dict

    @property
    def name(self):
        return f"{self.method} {self.path}"

    def build_request(self, scenario_values):
        """Return the arguments of `httpx.AsyncClient.request`."""
        known_values = VALUES_BY_NAME | scenario_values
        path_values, query, body = (
            self._choose_values(fields, known_values)
            for fields in (
                self.list_parameters("path"),
                self.list_parameters("query"),
                self.list_body_fields(),
            )
        )
        request = {
            "method": self.method,
            "url": self.path.format(**path_values),
            "params": to_jsonable_python(query | self.enum_query),
        }
        files = {name: body.pop(name) for name in list(body) if isinstance(body[name], tuple)}
        if files:
            return request | {"files": files, "data": body}
        return request | {"json": to_jsonable_python(body) if self.get_content() else None}

    def get_content(self):
        return self.definition.get("requestBody", {}).get("content", {})

    def list_parameters(self, location):
        for parameter in self.definition.get("parameters", []):
            if parameter["in"] == location:
                yield parameter["name"], parameter["schema"], parameter["required"]

    def list_body_fields(self):
        for content in self.get_content().values():
            for reference in content["schema"].get("anyOf", [content["schema"]]):
                schema = resolve_reference(reference, self.schemas)
                for name, field_schema in schema["properties"].items():
                    yield name, field_schema, name in schema.get("required", [])

    def _choose_values(self, fields, known_values):
        values = {}
        for name, reference, is_required in fields:
            schema = resolve_reference(reference, self.schemas)
            if to_snake(name) in known_values:
                values[name] = known_values[to_snake(name)]
            elif schema.get("format") == "uuid":
                values[name] = known_values["user_id"]
            elif is_required:
                values[name] = schema.get("enum", [VALUES_BY_TYPE[schema["type"]]])[0]
        return values


def resolve_reference(schema, schemas):
    return schemas[schema["$ref"].rpartition("/")[2]] if "$ref" in schema else schema


def list_operations(document):
    schemas = document["components"]["schemas"]
    for path, definitions in document["paths"].items():
        for method, definition in definitions.items():
            enums = {
                parameter["name"]: schema["enum"]
                for parameter in definition.get("parameters", [])
                if "enum" in (schema := resolve_reference(parameter["schema"], schemas))
            }
            for values in itertools.product(*enums.values()):
                enum_query = dict(zip(enums, values, strict=True))
                yield Operation(method.upper(), path, enum_query, definition, schemas)
