from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from wabi.core.models import CreationTime, Model, PrimaryKey, UserId, build_enum_constraint


class ConnectionState(StrEnum):
    REQUESTED = auto()
    ACTIVE = auto()
    DECLINED = auto()
    WITHDRAWN = auto()
    ENDED = auto()


class Connection(Model):
    __tablename__ = "connections"
    __table_args__ = (
        build_enum_constraint("state", ConnectionState),
        CheckConstraint("requester_id <> recipient_id", name="distinct_users"),
        Index(None, "requester_id", "created_at"),
        Index(None, "recipient_id", "created_at"),
        Index(
            "uq_connections_open_pair",
            text("least(requester_id, recipient_id)"),
            text("greatest(requester_id, recipient_id)"),
            unique=True,
            postgresql_where=text("state IN ('requested', 'active')"),
        ),
    )

    id: Mapped[PrimaryKey]
    requester_id: Mapped[UserId]
    recipient_id: Mapped[UserId]
    job_post_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("job_posts.id", ondelete="SET NULL"), index=True
    )
    state: Mapped[ConnectionState] = mapped_column(server_default=ConnectionState.REQUESTED.value)
    requester_shared_phone: Mapped[bool] = mapped_column(server_default=false())
    recipient_shared_phone: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[CreationTime]
    responded_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]

    def get_other_user_id(self, user_id: UUID) -> UUID:
        return self.recipient_id if user_id == self.requester_id else self.requester_id
