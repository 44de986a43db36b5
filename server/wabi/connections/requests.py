"""Who may request a connection with whom."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.connections.closing import withdraw_requests
from wabi.connections.models import Connection, ConnectionState
from wabi.connections.queries import (
    build_expired_condition,
    build_pair_condition,
    find_open_connection,
)
from wabi.connections.schemas import ConnectionInput, ConnectStatus, OpenConnection
from wabi.core.error_codes import ErrorCode
from wabi.core.errors import ConflictError, ForbiddenError, NotFoundError
from wabi.core.rate_limits import RateLimit, enforce_rate_limit, get_retry_time
from wabi.notifications.models import NotificationType
from wabi.notifications.queue import queue_notification
from wabi.posts.models import JobPost, PostState
from wabi.profiles.summaries import find_profile, get_own_profile
from wabi.safety.visibility import build_visibility_filters, is_under_review
from wabi.users.guards import lock_users, require_verified
from wabi.users.models import User

REQUEST_LIMIT = RateLimit(ErrorCode.CONNECTION_REQUEST_LIMIT, 20, timedelta(days=1))


async def get_connect_status(
    session: AsyncSession, *, viewer: User, other_id: UUID
) -> ConnectStatus:
    retry_at = await get_retry_time(
        session, limit=REQUEST_LIMIT, event_times=_select_request_times(viewer)
    )
    connection = await find_open_connection(session, user_id=viewer.id, other_id=other_id)
    if connection is None:
        return ConnectStatus(connection=None, retry_at=retry_at)
    open_connection = OpenConnection(
        id=connection.id, state=connection.state, is_requester=connection.requester_id == viewer.id
    )
    return ConnectStatus(connection=open_connection, retry_at=retry_at)


async def request_connection(
    session: AsyncSession, *, user: User, request: ConnectionInput
) -> Connection:
    recipient_id = request.recipient_id
    await lock_users(session, caller=user, other_id=recipient_id)
    await _check_requester(session, user=user)
    await _check_no_open_connection(session, user=user, recipient_id=recipient_id)
    await _check_recipient(session, user=user, recipient_id=recipient_id)
    if request.job_post_id:
        await _check_post(session, post_id=request.job_post_id, user_ids=[user.id, recipient_id])
    await enforce_rate_limit(session, limit=REQUEST_LIMIT, event_times=_select_request_times(user))

    # An expired request that the job has not withdrawn yet would violate the unique index.
    await withdraw_requests(
        session, condition=build_pair_condition(user.id, recipient_id) & build_expired_condition()
    )
    connection = Connection(
        requester_id=user.id, recipient_id=recipient_id, job_post_id=request.job_post_id
    )
    session.add(connection)
    await session.flush()
    await queue_notification(
        session,
        user_id=recipient_id,
        notification_type=NotificationType.CONNECTION_REQUESTED,
        record_id=connection.id,
    )
    return connection


def _select_request_times(user: User) -> Select[datetime]:
    return select(Connection.created_at).where(Connection.requester_id == user.id)


async def _check_requester(session: AsyncSession, *, user: User) -> None:
    require_verified(user)
    await get_own_profile(session, user=user)
    if await is_under_review(session, user_id=user.id):
        raise ForbiddenError(ErrorCode.LISTINGS_UNDER_REVIEW, "The caller is under review")


async def _check_no_open_connection(
    session: AsyncSession, *, user: User, recipient_id: UUID
) -> None:
    connection = await find_open_connection(session, user_id=user.id, other_id=recipient_id)
    if connection is None:
        return
    if connection.state == ConnectionState.REQUESTED and connection.recipient_id == user.id:
        message = f"Request {connection.id} from recipientId is pending"
        raise ConflictError(ErrorCode.INCOMING_REQUEST_EXISTS, message)
    message = f"Connection {connection.id} with recipientId is {connection.state}"
    raise ConflictError(ErrorCode.CONNECTION_EXISTS, message)


async def _check_recipient(session: AsyncSession, *, user: User, recipient_id: UUID) -> None:
    recipient = await session.scalar(
        select(User).where(User.id == recipient_id, *build_visibility_filters(user.id))
    )
    if recipient is None or await find_profile(session, user=recipient) is None:
        raise NotFoundError("User")
    if recipient.role == user.role:
        raise ForbiddenError(ErrorCode.WRONG_ROLE, f"The recipient's role must not be {user.role}")


async def _check_post(session: AsyncSession, *, post_id: UUID, user_ids: list[UUID]) -> None:
    # The lock makes a concurrent close wait, so that it withdraws this request too.
    post_state = await session.scalar(
        select(JobPost.state)
        .where(JobPost.id == post_id, JobPost.family_id.in_(user_ids))
        .with_for_update(read=True)
    )
    if post_state is None:
        raise NotFoundError("Post")
    if post_state != PostState.OPEN:
        raise ConflictError(ErrorCode.POST_CLOSED, f"The post must be open, not {post_state}")
