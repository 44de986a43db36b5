import logging
import os
import traceback
from collections.abc import Iterator
from datetime import UTC, datetime

import psycopg
from asgi_correlation_id import correlation_id
from sqlalchemy.exc import DBAPIError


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
