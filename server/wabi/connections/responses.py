"""Builds the `ConnectionResponse` of every route and socket event."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from wabi.chat.history import select_unread_count
from wabi.chat.models import Message
from wabi.connections.disclosure import get_disclosed_phone, is_chat_open
from wabi.connections.models import Connection, ConnectionState
from wabi.connections.schemas import ConnectionResponse
from wabi.posts.models import JobPost
from wabi.profiles.distance import compute_whole_km
from wabi.profiles.models import HelperProfile, Profile
from wabi.profiles.schemas import UserSummary
from wabi.profiles.summaries import build_user_summary, load_users_with_profiles
from wabi.reviews.eligibility import get_review_opening_time
from wabi.safety.models import Block
from wabi.users.models import User

LAST_MESSAGE = aliased(
    Message,
    select(Message)
    .where(Message.connection_id == Connection.id)
    .order_by(Message.sequence_number.desc())
    .limit(1)
    .lateral(),
)
MEMBER_IDS = [Connection.requester_id, Connection.recipient_id]
SELECT_CONNECTION_ROWS = (
    select(
        Connection,
        JobPost,
        LAST_MESSAGE,
        select_unread_count(reader_id=Connection.requester_id),
        select_unread_count(reader_id=Connection.recipient_id),
        exists().where(Block.blocker_id.in_(MEMBER_IDS), Block.blocked_id.in_(MEMBER_IDS)),
    )
    .outerjoin(JobPost, JobPost.id == Connection.job_post_id)
    .outerjoin(LAST_MESSAGE, LAST_MESSAGE.connection_id == Connection.id)
    .where(Connection.id.in_(bindparam("connection_ids")))
)


class ConnectionRow(NamedTuple):
    connection: Connection
    post: JobPost | None
    last_message: Message | None
    requester_unread_count: int
    recipient_unread_count: int
    is_blocked: bool


@dataclass(frozen=True)
class ConnectionBatch:
    rows: dict[UUID, ConnectionRow]
    users: dict[UUID, tuple[User, Profile | None]]

    def build_response(self, connection_id: UUID, *, viewer_id: UUID) -> ConnectionResponse:
        row = self.rows[connection_id]
        connection = row.connection
        viewer, viewer_profile = self.users[viewer_id]
        other_user, other_profile = self.users[connection.get_other_user_id(viewer_id)]
        state = connection.current_state
        is_requester = viewer_id == connection.requester_id
        is_closed_request = state in (ConnectionState.DECLINED, ConnectionState.WITHDRAWN)
        is_profile_visible = other_user.is_reachable and not (row.is_blocked or is_closed_request)
        summary = build_user_summary(other_user, other_profile, viewer=viewer)
        distance_km = _compute_distance_km(viewer_profile, other_profile, row.post)
        return ConnectionResponse(
            id=connection.id,
            state=state,
            is_requester=is_requester,
            other_user=summary if is_profile_visible else _reduce_to_name(summary),
            is_profile_visible=is_profile_visible,
            is_chat_open=is_chat_open(connection, viewer=viewer, other_user=other_user),
            job_post_id=connection.job_post_id,
            post=row.post if is_profile_visible else None,
            distance_km=distance_km if is_profile_visible else None,
            has_shared_phone=connection.has_shared_phone(viewer_id),
            other_has_shared_phone=connection.has_shared_phone(other_user.id),
            other_phone=get_disclosed_phone(connection, viewer=viewer, other_user=other_user),
            last_message=row.last_message,
            unread_count=row.requester_unread_count if is_requester else row.recipient_unread_count,
            created_at=connection.created_at,
            expires_at=connection.expires_at if state == ConnectionState.REQUESTED else None,
            responded_at=connection.responded_at,
            ended_at=connection.ended_at,
            review_opens_at=get_review_opening_time(connection),
        )


async def load_connection_batch(
    session: AsyncSession, *, connection_ids: Collection[UUID]
) -> ConnectionBatch:
    """Load what the responses need in two queries, however many connections there are."""
    if not connection_ids:
        return ConnectionBatch(rows={}, users={})
    result = await session.execute(SELECT_CONNECTION_ROWS, {"connection_ids": connection_ids})
    rows = {row.Connection.id: ConnectionRow(*row) for row in result}
    user_ids = {
        user_id
        for row in rows.values()
        for user_id in (row.connection.requester_id, row.connection.recipient_id)
    }
    return ConnectionBatch(rows, await load_users_with_profiles(session, user_ids=user_ids))


async def build_connection_response(
    session: AsyncSession, *, connection: Connection, viewer: User
) -> ConnectionResponse:
    batch = await load_connection_batch(session, connection_ids=[connection.id])
    return batch.build_response(connection.id, viewer_id=viewer.id)


def _reduce_to_name(summary: UserSummary) -> UserSummary:
    return UserSummary(id=summary.id, role=summary.role, display_name=summary.display_name)


def _compute_distance_km(
    viewer_profile: Profile | None, other_profile: Profile | None, post: JobPost | None
) -> int | None:
    """Measure from the helper to the post, or to the household if there is no post."""
    if viewer_profile is None or other_profile is None:
        return None
    if isinstance(viewer_profile, HelperProfile):
        return compute_whole_km(viewer_profile, post or other_profile)
    return compute_whole_km(other_profile, post or viewer_profile)
