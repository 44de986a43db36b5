from datetime import datetime
from uuid import UUID

from wabi.core.schemas import Schema


class MessageResponse(Schema):
    id: UUID
    connection_id: UUID
    sender_id: UUID
    client_id: str
    sequence_number: int
    body: str
    sent_at: datetime
    read_at: datetime | None
