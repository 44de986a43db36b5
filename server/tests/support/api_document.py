"""The OpenAPI document of the current code, with its routes and client frames."""

from dev.api import app
from tests.support.operations import Operation, list_operations

DOCUMENT = app.openapi()
OPERATIONS = {operation.name: operation for operation in list_operations(DOCUMENT)}

CLIENT_FRAME_CONTENT = DOCUMENT["webhooks"]["/ws"]["post"]["requestBody"]["content"]
CLIENT_FRAME_REFERENCES = CLIENT_FRAME_CONTENT["application/json"]["schema"]["discriminator"][
    "mapping"
]
AUTHENTICATED_FRAME_TYPES = [name for name in CLIENT_FRAME_REFERENCES if name != "auth"]


def build_frame(frame_type, **values):
    """Return a valid client frame, with `values` for the fields that it has."""
    content = {"application/json": {"schema": {"$ref": CLIENT_FRAME_REFERENCES[frame_type]}}}
    definition = {"requestBody": {"content": content}}
    operation = Operation("POST", "/ws", {}, definition, DOCUMENT["components"]["schemas"])
    return operation.build_request({"type": frame_type, **values})["json"]
