from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from wabi.core.models import CreationTime, Model, PrimaryKey, UserId, build_enum_constraint


class ReportReason(StrEnum):
    HARASSMENT = auto()
    FRAUD = auto()
    UNSAFE = auto()
    FAKE_PROFILE = auto()
    OTHER = auto()


class ReportState(StrEnum):
    OPEN = auto()
    ACTIONED = auto()
    DISMISSED = auto()


class Report(Model):
    __tablename__ = "reports"
    __table_args__ = (
        build_enum_constraint("reason", ReportReason),
        build_enum_constraint("state", ReportState),
        CheckConstraint("char_length(details) <= 1000", name="details"),
        CheckConstraint("reporter_id <> subject_id", name="distinct_users"),
        Index(None, "reporter_id", "created_at"),
        Index("ix_reports_open_subject_id", "subject_id", postgresql_where=text("state = 'open'")),
    )

    id: Mapped[PrimaryKey]
    reporter_id: Mapped[UserId]
    subject_id: Mapped[UserId]
    connection_id: Mapped[UUID | None] = mapped_column(ForeignKey("connections.id"))
    reason: Mapped[ReportReason]
    details: Mapped[str] = mapped_column(server_default="")
    state: Mapped[ReportState] = mapped_column(server_default=ReportState.OPEN.value)
    created_at: Mapped[CreationTime]
    moderators_notified_at: Mapped[datetime | None]


class Block(Model):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]
