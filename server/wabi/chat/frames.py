"""The JSON frames of the `/ws` socket."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Discriminator

from wabi.chat.schemas import MessageResponse, SequenceNumber
from wabi.connections.schemas import ConnectionResponse
from wabi.core.schemas import ErrorResponse, Schema
from wabi.core.text import PRIVATE_TEXT, limit_length

ClientId = Annotated[str, limit_length(64, min_length=1), PRIVATE_TEXT]


class AuthFrame(Schema):
    """The client's first frame."""

    type: Literal["auth"]
    token: Annotated[str, limit_length(1000)]


class MessageSendFrame(Schema):
    type: Literal["message.send"]
    connection_id: UUID
    client_id: ClientId
    """Unique per sender. A retry repeats it, and the message is stored once."""
    body: Annotated[str, limit_length(2000, min_length=1), PRIVATE_TEXT]


class ReadFrame(Schema):
    """Marks the other user's messages as read, up to and including `sequenceNumber`."""

    type: Literal["read"]
    connection_id: UUID
    sequence_number: SequenceNumber


class PingFrame(Schema):
    type: Literal["ping"]


class ReadyFrame(Schema):
    """Every event committed after this frame is delivered, or the socket is closed."""

    type: Literal["ready"] = "ready"


class PongFrame(Schema):
    type: Literal["pong"] = "pong"


class MessageNewFrame(Schema):
    """Sent to both users. For the sender it is the acknowledgement, repeated on a retry."""

    type: Literal["message.new"] = "message.new"
    message: MessageResponse


class MessageReadFrame(Schema):
    """The other user has read the receiver's messages up to and including `sequenceNumber`."""

    type: Literal["message.read"] = "message.read"
    connection_id: UUID
    sequence_number: int


class ConnectionUpdatedFrame(Schema):
    type: Literal["connection.updated"] = "connection.updated"
    connection: ConnectionResponse


class PhoneRevealedFrame(Schema):
    """Sent once to each user, when the second of them has shared."""

    type: Literal["phone.revealed"] = "phone.revealed"
    connection_id: UUID
    phone: str


class UserUpdatedFrame(Schema):
    """The result of `GET /me` has changed."""

    type: Literal["user.updated"] = "user.updated"


class ErrorFrame(ErrorResponse):
    type: Literal["error"] = "error"
    client_id: str | None = None
    """The `clientId` of the refused message."""


ClientFrame = Annotated[
    AuthFrame | MessageSendFrame | ReadFrame | PingFrame,
    # The default message would echo the input.
    Discriminator(
        "type",
        custom_error_type="frame_type",
        custom_error_message="type must be auth, message.send, read or ping",
    ),
]
ServerFrame = Annotated[
    ReadyFrame
    | PongFrame
    | MessageNewFrame
    | MessageReadFrame
    | ConnectionUpdatedFrame
    | PhoneRevealedFrame
    | UserUpdatedFrame
    | ErrorFrame,
    Discriminator("type"),
]
