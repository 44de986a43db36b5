from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from wabi.core.models import CreationTime, Model, UserId, build_enum_constraint


class DevicePlatform(StrEnum):
    ANDROID = auto()
    IOS = auto()


class NotificationType(StrEnum):
    CONNECTION_REQUESTED = auto()
    CONNECTION_ACCEPTED = auto()
    MESSAGE_RECEIVED = auto()
    VERIFICATION_DECIDED = auto()


class DeviceToken(Model):
    __tablename__ = "device_tokens"
    __table_args__ = (build_enum_constraint("platform", DevicePlatform),)

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), unique=True
    )
    platform: Mapped[DevicePlatform]
    updated_at: Mapped[CreationTime]


class PendingNotification(Model):
    """A push to send, written in the transaction of its cause. Repeats collapse into one row."""

    __tablename__ = "pending_notifications"
    __table_args__ = (build_enum_constraint("type", NotificationType),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    type: Mapped[NotificationType] = mapped_column(primary_key=True)
    # The id of the connection or the verification.
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]
