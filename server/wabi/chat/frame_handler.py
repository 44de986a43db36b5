"""Parses one client frame and performs it in a transaction of its own."""

import json
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from wabi.chat.frames import (
    AuthFrame,
    ClientFrame,
    ClientId,
    ErrorFrame,
    MessageNewFrame,
    MessageSendFrame,
    PingFrame,
    PongFrame,
    ReadFrame,
    ServerFrame,
)
from wabi.chat.schemas import MessageResponse
from wabi.chat.service import mark_messages_read, send_message
from wabi.core.database import Database
from wabi.core.error_codes import ErrorCode
from wabi.core.errors import ApiError
from wabi.core.schemas import Schema
from wabi.core.validation import describe_validation_errors

CLIENT_FRAME_ADAPTER: TypeAdapter[ClientFrame] = TypeAdapter(ClientFrame)


class MessageReference(Schema):
    client_id: ClientId


async def handle_frame(database: Database, *, user_id: UUID, text: str) -> ServerFrame | None:
    """Return the reply to the frame. A new message has none: its event is the acknowledgement."""
    try:
        # pydantic's parser fails on an unpaired surrogate before the `clientId` can be read.
        fields = json.loads(text)
    except (ValueError, RecursionError):
        return ErrorFrame(error=ErrorCode.INVALID_INPUT, message="A frame must be JSON text")
    try:
        return await _perform_frame(database, user_id, CLIENT_FRAME_ADAPTER.validate_python(fields))
    except ValidationError as error:
        description = describe_validation_errors(error.errors())
        return ErrorFrame(
            error=description.error,
            message=description.message,
            fields=description.fields,
            client_id=_find_client_id(fields),
        )
    except ApiError as error:
        return ErrorFrame(
            error=error.code,
            message=error.message,
            retry_at=error.retry_at,
            client_id=_find_client_id(fields),
        )


async def _perform_frame(
    database: Database, user_id: UUID, frame: ClientFrame
) -> ServerFrame | None:
    match frame:
        case MessageSendFrame():
            async with database.open_transaction() as session:
                retried_message = await send_message(session, user_id=user_id, frame=frame)
            if retried_message is None:
                return None
            return MessageNewFrame(message=MessageResponse.model_validate(retried_message))
        case ReadFrame():
            async with database.open_transaction() as session:
                await mark_messages_read(session, user_id=user_id, frame=frame)
            return None
        case PingFrame():
            return PongFrame()
        case AuthFrame():
            return ErrorFrame(error=ErrorCode.INVALID_INPUT, message="auth must be sent only once")


def _find_client_id(fields: Any) -> str | None:
    try:
        return MessageReference.model_validate(fields).client_id
    except ValidationError:
        return None
