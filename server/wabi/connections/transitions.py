"""What one of its two users can do to an existing connection."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.connections.disclosure import is_chat_open
from wabi.connections.models import Connection, ConnectionState
from wabi.connections.queries import build_incoming_condition, get_own_connection
from wabi.core.clock import get_current_time
from wabi.core.error_codes import ErrorCode
from wabi.core.errors import ConflictError, ForbiddenError
from wabi.notifications.models import NotificationType
from wabi.notifications.queue import queue_notification
from wabi.users.guards import lock_users, require_verified
from wabi.users.models import User


async def accept_request(session: AsyncSession, *, user: User, connection_id: UUID) -> Connection:
    connection = await _lock_connection(session, user=user, connection_id=connection_id)
    _require_pending(connection, user=user, allowed_user_id=connection.recipient_id)
    require_verified(user)
    incoming_request = select(Connection.id).where(
        Connection.id == connection.id, build_incoming_condition(user.id)
    )
    if await session.scalar(incoming_request) is None:
        raise ConflictError(ErrorCode.REQUEST_NOT_PENDING, "The requester cannot connect now")
    connection.state = ConnectionState.ACTIVE
    connection.responded_at = get_current_time()
    await queue_notification(
        session,
        user_id=connection.requester_id,
        notification_type=NotificationType.CONNECTION_ACCEPTED,
        record_id=connection.id,
    )
    return connection


async def decline_request(session: AsyncSession, *, user: User, connection_id: UUID) -> Connection:
    connection = await _lock_connection(session, user=user, connection_id=connection_id)
    _require_pending(connection, user=user, allowed_user_id=connection.recipient_id)
    connection.state = ConnectionState.DECLINED
    connection.responded_at = get_current_time()
    return connection


async def withdraw_request(session: AsyncSession, *, user: User, connection_id: UUID) -> Connection:
    connection = await _lock_connection(session, user=user, connection_id=connection_id)
    _require_pending(connection, user=user, allowed_user_id=connection.requester_id)
    connection.state = ConnectionState.WITHDRAWN
    return connection


async def end_connection(session: AsyncSession, *, user: User, connection_id: UUID) -> Connection:
    connection = await _lock_connection(session, user=user, connection_id=connection_id)
    if connection.state != ConnectionState.ACTIVE:
        message = f"state must be active, not {connection.current_state}"
        raise ConflictError(ErrorCode.CONNECTION_NOT_ACTIVE, message)
    connection.state = ConnectionState.ENDED
    connection.ended_at = get_current_time()
    return connection


async def share_phone(session: AsyncSession, *, user: User, connection_id: UUID) -> Connection:
    connection = await _lock_connection(session, user=user, connection_id=connection_id)
    other_user = await session.get_one(User, connection.get_other_user_id(user.id))
    if not is_chat_open(connection, viewer=user, other_user=other_user):
        message = "Sharing needs an active connection between two active users"
        raise ConflictError(ErrorCode.CONNECTION_NOT_ACTIVE, message)
    if user.id == connection.requester_id:
        connection.requester_shared_phone = True
    else:
        connection.recipient_shared_phone = True
    return connection


async def _lock_connection(session: AsyncSession, *, user: User, connection_id: UUID) -> Connection:
    connection = await get_own_connection(session, user=user, connection_id=connection_id)
    await lock_users(session, caller=user, other_id=connection.get_other_user_id(user.id))
    # The expiry job takes no user lock, so the row itself is locked too.
    await session.refresh(connection, with_for_update={"key_share": True})
    return connection


def _require_pending(connection: Connection, *, user: User, allowed_user_id: UUID) -> None:
    if user.id != allowed_user_id:
        raise ForbiddenError(ErrorCode.WRONG_ROLE, "This action belongs to the other user")
    if connection.current_state != ConnectionState.REQUESTED:
        message = f"state must be requested, not {connection.current_state}"
        raise ConflictError(ErrorCode.REQUEST_NOT_PENDING, message)
