from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from wabi.core.error_handlers import build_body_limit_response

MAX_JSON_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """Starlette's body limit, with its plain-text 413 replaced by an `ErrorResponse`.

    An upload route raises the limit with its own `max_body_size`.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, max_body_size=MAX_JSON_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if _is_plain_text_refusal(message):
                is_replaced = True
                await build_body_limit_response(scope)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def _is_plain_text_refusal(message: Message) -> bool:
    if message.get("status") != HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        return False
    return Headers(raw=message["headers"])["content-type"].startswith("text/plain")
