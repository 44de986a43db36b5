import logging
import time
from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("wabi.requests")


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
            logger.info("%s %s %d %.0f ms", scope["method"], template, status_code, duration_ms)
