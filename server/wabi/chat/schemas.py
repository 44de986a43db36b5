from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from wabi.core.schemas import InputSchema, Schema

MAX_SEQUENCE_NUMBER = 2**31 - 1

SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SEQUENCE_NUMBER)]


class MessageResponse(Schema):
    id: UUID
    connection_id: UUID
    sender_id: UUID
    client_id: str
    sequence_number: int
    body: str
    sent_at: datetime
    read_at: datetime | None


class MessageQuery(InputSchema):
    after: SequenceNumber = 0
    """Only messages with a higher sequence number."""
    before: SequenceNumber = MAX_SEQUENCE_NUMBER
    """Only messages with a lower sequence number."""
    cursor: str | None = None
