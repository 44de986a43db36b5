"""Refusals. `message` is technical English and never contains a secret, phone or ID number."""

from datetime import datetime
from http import HTTPStatus
from typing import ClassVar

from wabi.core.error_codes import ErrorCode


class ApiError(Exception):
    status_code: ClassVar[HTTPStatus]

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        fields: dict[str, ErrorCode] | None = None,
        retry_at: datetime | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields
        self.retry_at = retry_at


class FailedAttemptError(ApiError):
    """A refusal whose transaction is committed, so that the attempt stays counted."""

    status_code = HTTPStatus.BAD_REQUEST


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.INVALID_TOKEN, message)


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    """The record does not exist or the caller may not see it; the response is the same."""

    status_code = HTTPStatus.NOT_FOUND

    def __init__(self, record_name: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{record_name} not found")


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class ContentTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, code: ErrorCode, message: str, *, field_name: str) -> None:
        super().__init__(code, message, fields={field_name: code})


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class UnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


class FieldError(ValueError):
    """Raised in a pydantic validator to give the field a specific error code."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
