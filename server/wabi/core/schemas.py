from datetime import datetime
from typing import Any

from pydantic import BaseModel, ConfigDict, model_validator
from pydantic.alias_generators import to_camel

from wabi.core.error_codes import ErrorCode


class Schema(BaseModel):
    """Base of every request and response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
        use_attribute_docstrings=True,
    )


class InputSchema(Schema):
    """Base of the HTTP requests. Null and empty text count as an omitted field."""

    @model_validator(mode="before")
    @classmethod
    def omit_empty_fields(cls, fields: Any) -> Any:
        if not isinstance(fields, dict):
            return fields
        return {name: value for name, value in fields.items() if value not in (None, "")}


class ErrorResponse(Schema):
    error: ErrorCode
    message: str
    fields: dict[str, ErrorCode] | None = None
    """With status 422: the error code of each refused field."""
    retry_at: datetime | None = None
    """With status 429: the next allowed time."""
