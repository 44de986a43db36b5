from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, false, func, select, text
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from wabi.chat.models import Message
from wabi.core.clock import get_current_time
from wabi.core.models import CreationTime, Model, PrimaryKey, UserId, build_enum_constraint

REQUEST_LIFETIME = timedelta(days=14)


class ConnectionState(StrEnum):
    REQUESTED = auto()
    ACTIVE = auto()
    DECLINED = auto()
    WITHDRAWN = auto()
    ENDED = auto()


class Connection(Model):
    """Triggers refuse invalid transitions and announce each change to the API processes."""

    __tablename__ = "connections"
    __table_args__ = (
        build_enum_constraint("state", ConnectionState),
        CheckConstraint("requester_id <> recipient_id", name="distinct_users"),
        Index(None, "requester_id", "created_at"),
        Index(None, "recipient_id", "created_at"),
        Index(None, "created_at", postgresql_where=text("state = 'requested'")),
        Index(
            "uq_connections_open_pair",
            text("least(requester_id, recipient_id)"),
            text("greatest(requester_id, recipient_id)"),
            unique=True,
            postgresql_where=text("state IN ('requested', 'active')"),
        ),
    )

    id: Mapped[PrimaryKey] = mapped_column()
    requester_id: Mapped[UserId]
    recipient_id: Mapped[UserId]
    job_post_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("job_posts.id", ondelete="SET NULL"), index=True
    )
    state: Mapped[ConnectionState] = mapped_column(server_default=ConnectionState.REQUESTED.value)
    requester_shared_phone: Mapped[bool] = mapped_column(server_default=false())
    recipient_shared_phone: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[CreationTime] = mapped_column()
    responded_at: Mapped[datetime | None] = mapped_column()
    ended_at: Mapped[datetime | None] = mapped_column()

    @declared_attr
    @classmethod
    def last_activity_at(cls) -> Mapped[datetime]:
        """The sort key of every list. It is derived, so a message does not update this row."""
        last_message_time = (
            select(Message.sent_at)
            .where(Message.connection_id == cls.id)
            .order_by(Message.sequence_number.desc())
            .limit(1)
            .correlate_except(Message)
            .scalar_subquery()
        )
        return column_property(
            func.coalesce(cls.ended_at, last_message_time, cls.responded_at, cls.created_at),
            deferred=True,
        )

    @property
    def expires_at(self) -> datetime:
        return self.created_at + REQUEST_LIFETIME

    @property
    def current_state(self) -> ConnectionState:
        """`state`, with an expired request as withdrawn even if the expiry job has not run."""
        if self.state == ConnectionState.REQUESTED and self.expires_at <= get_current_time():
            return ConnectionState.WITHDRAWN
        return self.state

    def has_shared_phone(self, user_id: UUID) -> bool:
        is_requester = user_id == self.requester_id
        return self.requester_shared_phone if is_requester else self.recipient_shared_phone

    def get_other_user_id(self, user_id: UUID) -> UUID:
        return self.recipient_id if user_id == self.requester_id else self.requester_id
