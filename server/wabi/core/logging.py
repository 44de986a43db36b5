"""Production logs: every line has a request id, and none has personal data."""

import logging
from typing import Any

from asgi_correlation_id import correlation_id
from celery.signals import before_task_publish, task_prerun

from wabi.core.log_formatter import RedactingFormatter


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


def _attach_request_id(headers: dict[str, Any], **_signal_arguments: Any) -> None:
    headers["request_id"] = correlation_id.get()


def _restore_request_id(task: Any, task_id: str, **_signal_arguments: Any) -> None:
    correlation_id.set(task.request.get("request_id") or task_id)
