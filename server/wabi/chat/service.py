"""Sending and reading messages.

The statements of the send path are built once, because building one takes longer than running it.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import DateTime, Text, Uuid, bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.chat.events import EVENT_CHANNEL, ConnectionChanged, Event, MessagesRead
from wabi.chat.frames import MessageSendFrame, ReadFrame
from wabi.chat.history import select_unread_count
from wabi.chat.models import Message, build_unread_condition
from wabi.connections.models import Connection
from wabi.connections.queries import IS_ACTIVE, build_member_condition
from wabi.core.clock import get_current_time
from wabi.core.error_codes import ErrorCode
from wabi.core.errors import ConflictError, NotFoundError
from wabi.core.rate_limits import RateLimit, select_retry_time
from wabi.notifications.models import NotificationType, PendingNotification
from wabi.users.models import User

MESSAGE_LIMIT = RateLimit(ErrorCode.MESSAGE_LIMIT, 120, timedelta(minutes=1))

USER_ID = bindparam("user_id", type_=Uuid())
CONNECTION_ID = bindparam("connection_id", type_=Uuid())
NOW = bindparam("now", type_=DateTime(timezone=True))

# Takes the locks of `lock_users`, in the same order, without a round trip for the two ids.
LOCK_CONNECTION_USERS = (
    select(User.is_reachable)
    .join_from(Connection, User, User.id.in_([Connection.requester_id, Connection.recipient_id]))
    .where(Connection.id == CONNECTION_ID, build_member_condition(USER_ID))
    .order_by(User.id)
    .with_for_update(key_share=True, of=User)
)
NEXT_SEQUENCE_NUMBER = (
    select(func.coalesce(func.max(Message.sequence_number), 0) + 1)
    .where(Message.connection_id == CONNECTION_ID)
    .scalar_subquery()
)
SEND_TIMES = select(Message.sent_at).where(Message.sender_id == USER_ID).correlate(None)
# Returns no row for a retry or an inactive connection. RETURNING does not count the new message.
INSERT_MESSAGE = (
    insert(Message)
    .from_select(
        ["connection_id", "sender_id", "client_id", "body", "sent_at", "sequence_number"],
        select(
            Connection.id,
            USER_ID,
            bindparam("client_id", type_=Text()),
            bindparam("body", type_=Text()),
            NOW,
            NEXT_SEQUENCE_NUMBER,
        ).where(Connection.id == CONNECTION_ID, IS_ACTIVE),
        include_defaults=False,
    )
    .on_conflict_do_nothing(index_elements=[Message.sender_id, Message.client_id])
    .returning(select_retry_time(MESSAGE_LIMIT, SEND_TIMES, NOW).label("retry_at"))
)


async def send_message(
    session: AsyncSession, *, user_id: UUID, frame: MessageSendFrame
) -> Message | None:
    """Store a new message and return None, or return the stored message that `frame` retries."""
    are_users_reachable = await _lock_connection_users(
        session, user_id=user_id, connection_id=frame.connection_id
    )
    if are_users_reachable and await _insert_message(session, user_id=user_id, frame=frame):
        return None
    stored_message = await session.scalar(
        select(Message).where(Message.sender_id == user_id, Message.client_id == frame.client_id)
    )
    if stored_message is None:
        reason = "A message needs an active connection between two active users"
        raise ConflictError(ErrorCode.CONNECTION_NOT_ACTIVE, reason)
    return stored_message


async def mark_messages_read(session: AsyncSession, *, user_id: UUID, frame: ReadFrame) -> None:
    connection_id = frame.connection_id
    await _lock_connection_users(session, user_id=user_id, connection_id=connection_id)
    read_rows = await session.execute(
        update(Message)
        .where(
            Message.connection_id == connection_id,
            build_unread_condition(user_id),
            Message.sequence_number <= frame.sequence_number,
        )
        .values(read_at=get_current_time())
        .returning(Message.sequence_number, Message.sender_id)
    )
    last_read_row = max(read_rows, default=None)
    if last_read_row is None:
        return
    await _cancel_push_if_all_read(session, user_id=user_id, connection_id=connection_id)
    await _publish_events(
        session,
        MessagesRead(
            connection_id=connection_id,
            sender_id=last_read_row.sender_id,
            sequence_number=last_read_row.sequence_number,
        ),
        # The unread count changes on each of the reader's phones.
        ConnectionChanged(
            type="connection_changed", connection_id=connection_id, user_ids=[user_id]
        ),
    )


async def _lock_connection_users(
    session: AsyncSession, *, user_id: UUID, connection_id: UUID
) -> bool:
    """Serialise the writes of the connection's two users, and return whether both are reachable."""
    database_connection = await session.connection()
    result = await database_connection.scalars(
        LOCK_CONNECTION_USERS, {"user_id": user_id, "connection_id": connection_id}
    )
    reachable_flags = result.all()
    if not reachable_flags:
        raise NotFoundError("Connection")
    return all(reachable_flags)


async def _insert_message(session: AsyncSession, *, user_id: UUID, frame: MessageSendFrame) -> bool:
    """Return whether a row was inserted. At the limit, the error rolls the row back."""
    database_connection = await session.connection()
    result = await database_connection.execute(
        INSERT_MESSAGE,
        {
            "user_id": user_id,
            "connection_id": frame.connection_id,
            "client_id": frame.client_id,
            "body": frame.body,
            "now": get_current_time(),
        },
    )
    inserted_row = result.first()
    if inserted_row and inserted_row.retry_at:
        raise MESSAGE_LIMIT.build_error(inserted_row.retry_at)
    return inserted_row is not None


async def _cancel_push_if_all_read(
    session: AsyncSession, *, user_id: UUID, connection_id: UUID
) -> None:
    fully_read_connection = select(Connection.id).where(
        Connection.id == connection_id, select_unread_count(reader_id=user_id) == 0
    )
    await session.execute(
        delete(PendingNotification).where(
            PendingNotification.user_id == user_id,
            PendingNotification.type == NotificationType.MESSAGE_RECEIVED,
            PendingNotification.record_id.in_(fully_read_connection),
        )
    )


async def _publish_events(session: AsyncSession, *events: Event) -> None:
    notifications = [func.pg_notify(EVENT_CHANNEL, event.model_dump_json()) for event in events]
    await session.execute(select(*notifications))
