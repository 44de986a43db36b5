from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    Index,
    SQLColumnExpression,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from wabi.core.models import CreationTime, Model, PrimaryKey, UserId


class Message(Model):
    """A trigger announces each new row to the API processes and queues the recipient's push."""

    __tablename__ = "messages"
    __table_args__ = (
        CheckConstraint("char_length(body) BETWEEN 1 AND 2000", name="body"),
        UniqueConstraint("connection_id", "sequence_number"),
        UniqueConstraint("sender_id", "client_id"),
        Index(None, "sender_id", "sent_at"),
        Index(
            "ix_messages_unread",
            "connection_id",
            "sender_id",
            postgresql_where=text("read_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    connection_id: Mapped[UUID] = mapped_column(ForeignKey("connections.id"))
    sender_id: Mapped[UserId]
    client_id: Mapped[str]
    sequence_number: Mapped[int]
    body: Mapped[str]
    sent_at: Mapped[CreationTime]
    read_at: Mapped[datetime | None]


def build_unread_condition(reader_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return (Message.sender_id != reader_id) & Message.read_at.is_(None)
