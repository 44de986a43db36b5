"""Production logs: every line has a request id, and none has personal data."""

import logging
import os
import time
import traceback
from collections.abc import Iterator
from datetime import UTC, datetime
from http import HTTPStatus
from typing import Any

import psycopg
from asgi_correlation_id import correlation_id
from celery.signals import before_task_publish, task_prerun
from sqlalchemy.exc import DBAPIError
from starlette.types import ASGIApp, Message, Receive, Scope, Send

request_logger = logging.getLogger("wabi.requests")


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter())
    # At INFO, uvicorn logs the client address of every socket.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("wabi").setLevel(logging.INFO)
    propagate_request_ids()


def propagate_request_ids() -> None:
    """Log a job under the id of the request that queued it, and a periodic job under its own."""
    before_task_publish.connect(_attach_request_id)
    task_prerun.connect(_restore_request_id)


class RedactingFormatter(logging.Formatter):
    """Keeps the type and stack of an exception and drops its text, which can quote row values."""

    def format(self, record: logging.LogRecord) -> str:
        timestamp = datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds")
        prefix = f"{timestamp} {record.levelname} [{correlation_id.get() or '-'}] {record.name}:"
        message = _format_message(record)
        error = record.exc_info[1] if record.exc_info else None
        if error is None:
            return f"{prefix} {message}"
        # Celery and asyncio repeat the exception's repr in the message.
        message = message.replace(repr(error), type(error).__name__)
        return "".join([f"{prefix} {message}\n", *_format_exception_chain(error)]).rstrip()


class RequestLogMiddleware:
    """Logs the route's template, because the path and the query contain users' ids and input."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        start_time = time.perf_counter()
        status_code = HTTPStatus.INTERNAL_SERVER_ERROR

        async def record_status(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self.app(scope, receive, record_status)
        finally:
            template = scope["route"].path if "route" in scope else "(no route)"
            duration_ms = (time.perf_counter() - start_time) * 1000
            request_logger.info(
                "%s %s %d %.0f ms", scope["method"], template, status_code, duration_ms
            )


def _attach_request_id(headers: dict[str, Any], **_signal_arguments: Any) -> None:
    headers["request_id"] = correlation_id.get()


def _restore_request_id(task: Any, task_id: str, **_signal_arguments: Any) -> None:
    correlation_id.set(task.request.get("request_id") or task_id)


def _format_message(record: logging.LogRecord) -> str:
    if not (record.args and isinstance(record.args, tuple)):
        return record.getMessage()
    return str(record.msg) % tuple(
        _describe_exception(argument) if isinstance(argument, BaseException) else argument
        for argument in record.args
    )


def _format_exception_chain(error: BaseException) -> Iterator[str]:
    yield from traceback.format_tb(error.__traceback__)
    yield f"{_describe_exception(error)}\n"
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    for cause in filter(None, causes):
        yield "Caused by:\n"
        yield from _format_exception_chain(cause)


def _describe_exception(error: BaseException) -> str:
    type_name = f"{type(error).__module__}.{type(error).__qualname__}"
    match error:
        case DBAPIError(orig=psycopg.Error() as driver_error):
            return _describe_exception(driver_error)
        case psycopg.OperationalError(sqlstate=None):
            # A connection failure: no statement has run.
            return f"{type_name}: {' '.join(str(error).split())}"
        case psycopg.Error():
            return f"{type_name}: SQLSTATE {error.sqlstate} {error.diag.constraint_name or ''}"
        case OSError(errno=int(error_number)):
            return f"{type_name}: {os.strerror(error_number)}"
        case _ if type_name.startswith("wabi."):
            return f"{type_name}: {error}"
        case _:
            return type_name
