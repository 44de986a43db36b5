from datetime import datetime

from pydantic import BaseModel, ConfigDict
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


class ErrorResponse(Schema):
    error: ErrorCode
    message: str
    fields: dict[str, ErrorCode] | None = None
    """With status 422: the error code of each refused field."""
    retry_at: datetime | None = None
    """With status 429: the next allowed time."""
