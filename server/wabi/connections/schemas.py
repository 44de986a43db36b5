from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from wabi.chat.schemas import MessageResponse
from wabi.connections.models import ConnectionState
from wabi.core.schemas import InputSchema, Schema
from wabi.posts.schemas import PostSummary
from wabi.profiles.schemas import UserSummary


class ConnectionView(StrEnum):
    INCOMING = auto()
    SENT = auto()
    ACTIVE = auto()
    PAST = auto()


class ConnectionInput(InputSchema):
    recipient_id: UUID
    job_post_id: UUID | None = None


class ConnectionResponse(Schema):
    """A connection as one of its two users sees it."""

    id: UUID
    state: ConnectionState
    is_requester: bool
    other_user: UserSummary
    """Only the name after a decline, withdrawal, block or suspension; no name after deletion."""
    is_profile_visible: bool
    is_chat_open: bool
    """False unless the state is `active`, and while the other user is suspended or detached."""
    job_post_id: UUID | None
    post: PostSummary | None
    distance_km: int | None
    has_shared_phone: bool
    other_has_shared_phone: bool
    other_phone: str | None
    last_message: MessageResponse | None
    unread_count: int
    created_at: datetime
    expires_at: datetime | None
    """Set while the state is `requested`."""
    responded_at: datetime | None
    ended_at: datetime | None
    review_opens_at: datetime | None
    """Null when the connection cannot be reviewed, now or later."""


class OpenConnection(Schema):
    id: UUID
    state: ConnectionState
    is_requester: bool


class ConnectStatus(Schema):
    """What the Connect button shows for a pair of users."""

    connection: OpenConnection | None
    """The pair's requested or active connection."""
    retry_at: datetime | None
    """Set while the viewer is at the daily request limit."""


class BadgeCounts(Schema):
    incoming_request_count: int
    unread_message_count: int
