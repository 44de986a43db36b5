"""Gives every HTTP failure the `ErrorResponse` shape."""

import math
from collections.abc import Mapping
from http import HTTPStatus

from asgi_correlation_id import correlation_id
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import Scope

from wabi.core.clock import get_current_time
from wabi.core.database import DATABASE_OUTAGE_ERRORS, report_database_outage
from wabi.core.error_codes import ErrorCode
from wabi.core.errors import ApiError
from wabi.core.schemas import ErrorResponse
from wabi.core.validation import describe_validation_errors


def build_error_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(mode="json", exclude_none=True), status_code, headers)


def build_body_limit_response(scope: Scope) -> JSONResponse:
    message = f"The request body must not exceed {scope[MAX_BODY_SIZE_SCOPE_KEY]} bytes"
    body = ErrorResponse(error=ErrorCode.REQUEST_TOO_LARGE, message=message)
    return build_error_response(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, body)


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    body = ErrorResponse(
        error=error.code, message=error.message, fields=error.fields, retry_at=error.retry_at
    )
    headers = {}
    if error.retry_at:
        delay = error.retry_at - get_current_time()
        headers["Retry-After"] = str(max(math.ceil(delay.total_seconds()), 0))
    return build_error_response(error.status_code, body, headers)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    body = describe_validation_errors(error.errors())
    return build_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, body)


async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
    if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        return build_body_limit_response(request.scope)
    is_unknown_route = error.status_code == HTTPStatus.NOT_FOUND
    code = ErrorCode.NOT_FOUND if is_unknown_route else ErrorCode.INVALID_INPUT
    body = ErrorResponse(error=code, message=error.detail)
    return build_error_response(error.status_code, body, error.headers)


async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
    return await handle_api_error(request, report_database_outage(error))


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    body = ErrorResponse(error=ErrorCode.INTERNAL_ERROR, message="Internal server error")
    # This handler runs outside the middleware that adds the header to every other response.
    headers = {"X-Request-ID": correlation_id.get() or ""}
    return build_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, body, headers)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.exception_handler(error_class)(handle_database_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
