"""Converts pydantic's errors to the API's error shape, without echoing the input."""

from collections.abc import Sequence

from pydantic_core import ErrorDetails

from wabi.core.error_codes import ErrorCode
from wabi.core.errors import FieldError
from wabi.core.schemas import ErrorResponse

ERROR_CODES_BY_PYDANTIC_TYPE = {
    "missing": ErrorCode.REQUIRED,
    "string_too_short": ErrorCode.REQUIRED,
    "too_short": ErrorCode.REQUIRED,
    "string_too_long": ErrorCode.TEXT_TOO_LONG,
    "string_unicode": ErrorCode.INVALID_TEXT,
    "greater_than": ErrorCode.OUT_OF_RANGE,
    "greater_than_equal": ErrorCode.OUT_OF_RANGE,
    "less_than_equal": ErrorCode.OUT_OF_RANGE,
}


def describe_validation_errors(errors: Sequence[ErrorDetails]) -> ErrorResponse:
    """Take `error` and `message` from the first error, and list every field in `fields`."""
    first_error = errors[0]
    reason = first_error["msg"].removeprefix("Value error, ")
    return ErrorResponse(
        error=_get_error_code(first_error),
        message=f"{_get_field_name(first_error)}: {reason}",
        fields={_get_field_name(error): _get_error_code(error) for error in errors},
    )


def _get_error_code(error: ErrorDetails) -> ErrorCode:
    cause = error.get("ctx", {}).get("error")
    if isinstance(cause, FieldError):
        return cause.code
    return ERROR_CODES_BY_PYDANTIC_TYPE.get(error["type"], ErrorCode.INVALID_INPUT)


def _get_field_name(error: ErrorDetails) -> str:
    """Return the top-level field. `loc` starts with "body", "query" or a socket frame's type."""
    match error["loc"]:
        case (_, str(field_name), *_):
            return field_name
        case _:
            return "body"
