from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from wabi.core.models import CreationTime, Model, PrimaryKey, UserId


class Message(Model):
    __tablename__ = "messages"
    __table_args__ = (
        CheckConstraint("char_length(body) BETWEEN 1 AND 2000", name="body"),
        UniqueConstraint("connection_id", "sequence_number"),
        UniqueConstraint("sender_id", "client_id"),
        Index(None, "sender_id", "sent_at"),
    )

    id: Mapped[PrimaryKey]
    connection_id: Mapped[UUID] = mapped_column(ForeignKey("connections.id"))
    sender_id: Mapped[UserId]
    client_id: Mapped[str]
    sequence_number: Mapped[int]
    body: Mapped[str]
    sent_at: Mapped[CreationTime]
    read_at: Mapped[datetime | None]
