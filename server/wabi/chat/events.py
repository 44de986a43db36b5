"""The NOTIFY payloads by which a committed change reaches every API process.

A payload has ids only. The process that holds a user's socket loads the records when it delivers
them, so a frame never discloses more than the database allows at that time.
"""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Discriminator, TypeAdapter

# The triggers in `wabi/migrations/versions` publish every event but `messages_read`.
EVENT_CHANNEL = "wabi_events"


class SessionRevoked(BaseModel):
    type: Literal["session_revoked"]
    user_id: UUID
    auth_session_id: UUID


class UserChanged(BaseModel):
    type: Literal["user_changed"]
    user_id: UUID


class ConnectionChanged(BaseModel):
    type: Literal["connection_changed", "phones_shared"]
    connection_id: UUID
    user_ids: list[UUID]


class MessageCreated(BaseModel):
    type: Literal["message_created"]
    message_id: UUID
    user_ids: list[UUID]


class MessagesRead(BaseModel):
    type: Literal["messages_read"] = "messages_read"
    connection_id: UUID
    sender_id: UUID
    sequence_number: int


Event = SessionRevoked | UserChanged | ConnectionChanged | MessageCreated | MessagesRead
EVENT_ADAPTER: TypeAdapter[Event] = TypeAdapter(Annotated[Event, Discriminator("type")])
