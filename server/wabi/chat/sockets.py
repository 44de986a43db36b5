"""The life cycle of one WebSocket. It holds a database connection only while it handles a frame."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from wabi.auth.sessions import authenticate_token
from wabi.chat.frame_handler import handle_frame
from wabi.chat.frames import AuthFrame, ErrorFrame, ReadyFrame, ServerFrame
from wabi.chat.subscribers import Subscriber, SubscriberRegistry
from wabi.core.clock import get_current_time
from wabi.core.database import DATABASE_OUTAGE_ERRORS, report_database_outage
from wabi.core.error_codes import ErrorCode
from wabi.core.errors import ApiError, InvalidInputError, UnauthorizedError, UnavailableError
from wabi.resources import Resources

AUTH_TIMEOUT_SECONDS = 10


async def serve_socket(
    websocket: WebSocket, *, resources: Resources, registry: SubscriberRegistry
) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        try:
            token = await _receive_token(websocket)
            subscriber = await _authenticate_subscriber(resources, token)
            subscriber.queue_frame(ReadyFrame())
            await registry.listener_connected.wait()
            with registry.register_subscriber(subscriber):
                # A revocation or suspension since the first check found no subscriber to close.
                await _authenticate_subscriber(resources, token)
                await _exchange_frames(websocket, resources, subscriber)
        except ApiError as error:
            await _close_socket(websocket, error)


async def _receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTH_TIMEOUT_SECONDS):
            return AuthFrame.model_validate_json(await _receive_text(websocket)).token
    except TimeoutError as error:
        # `invalid_token` would sign out a user whose network is only slow.
        reason = f"auth must be sent within {AUTH_TIMEOUT_SECONDS} seconds"
        raise InvalidInputError(ErrorCode.REQUIRED, reason, field_name="token") from error
    except ValidationError as error:
        raise UnauthorizedError("The first frame must be auth, with a token") from error


async def _authenticate_subscriber(resources: Resources, token: str) -> Subscriber:
    with _convert_database_outage():
        async with resources.database.open_transaction() as session:
            return Subscriber(await authenticate_token(session, resources=resources, token=token))


async def _exchange_frames(
    websocket: WebSocket, resources: Resources, subscriber: Subscriber
) -> None:
    expiry_timer = asyncio.get_running_loop().call_later(
        (subscriber.expires_at - get_current_time()).total_seconds(),
        lambda: subscriber.close(UnauthorizedError("The bearer token has expired")),
    )
    try:
        async with asyncio.TaskGroup() as tasks:
            writer = tasks.create_task(_write_frames(websocket, subscriber))
            await _read_frames(websocket, resources, subscriber)
            writer.cancel()
    finally:
        expiry_timer.cancel()


async def _read_frames(websocket: WebSocket, resources: Resources, subscriber: Subscriber) -> None:
    """Handle the client's frames one at a time, which keeps their order, until it disconnects."""
    with suppress(WebSocketDisconnect):
        while True:
            text = await _receive_text(websocket)
            if subscriber.is_closed:
                continue
            try:
                with _convert_database_outage():
                    reply = await handle_frame(
                        resources.database, user_id=subscriber.user_id, text=text
                    )
                if reply:
                    subscriber.queue_frame(reply)
            except UnavailableError as error:
                subscriber.close(error)


async def _write_frames(websocket: WebSocket, subscriber: Subscriber) -> None:
    # uvicorn raises RuntimeError for a socket that it has closed itself, after a missed keepalive.
    with suppress(WebSocketDisconnect, RuntimeError):
        while not isinstance(item := await subscriber.queue.get(), ApiError):
            await _send_frame(websocket, item)
        await _close_socket(websocket, item)


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next frame. A binary frame is returned as empty text, which is not JSON."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _send_frame(websocket: WebSocket, frame: ServerFrame) -> None:
    await websocket.send_text(frame.model_dump_json(exclude_none=isinstance(frame, ErrorFrame)))


async def _close_socket(websocket: WebSocket, error: ApiError) -> None:
    await _send_frame(websocket, ErrorFrame(error=error.code, message=error.message))
    if isinstance(error, UnavailableError):
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
    else:
        await websocket.close(status.WS_1008_POLICY_VIOLATION)


@contextmanager
def _convert_database_outage() -> Iterator[None]:
    try:
        yield
    except DATABASE_OUTAGE_ERRORS as error:
        raise report_database_outage(error) from error
