"""Turns events into frames for the sockets of this API process."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.chat.events import (
    ConnectionChanged,
    Event,
    MessageCreated,
    MessagesRead,
    SessionRevoked,
    UserChanged,
)
from wabi.chat.frames import (
    ConnectionUpdatedFrame,
    MessageNewFrame,
    MessageReadFrame,
    PhoneRevealedFrame,
    UserUpdatedFrame,
)
from wabi.chat.models import Message
from wabi.chat.schemas import MessageResponse
from wabi.chat.subscribers import SubscriberRegistry
from wabi.connections.models import Connection
from wabi.connections.queries import IS_ACTIVE, IS_REQUESTED, build_member_condition
from wabi.connections.responses import ConnectionBatch, load_connection_batch
from wabi.core.errors import ApiError, UnauthorizedError
from wabi.users.guards import require_active
from wabi.users.models import User

SELECT_MESSAGES = select(Message).where(Message.id == any_(bindparam("ids", type_=ARRAY(Uuid()))))


async def deliver_events(
    session: AsyncSession, *, registry: SubscriberRegistry, events: Sequence[Event]
) -> None:
    """Load the records of all `events` together, then queue their frames in commit order."""
    events = [event for event in events if _concerns_process(registry, event)]
    message_ids = [event.message_id for event in events if isinstance(event, MessageCreated)]
    connection_ids = [
        event.connection_id for event in events if isinstance(event, ConnectionChanged)
    ]
    messages = await _load_messages(session, message_ids=message_ids)
    connections = await load_connection_batch(session, connection_ids=connection_ids)

    for event in events:
        match event:
            case MessageCreated():
                message_frame = MessageNewFrame(message=messages[event.message_id])
                registry.queue_frame(event.user_ids, message_frame)
            case MessagesRead():
                read_frame = MessageReadFrame(
                    connection_id=event.connection_id, sequence_number=event.sequence_number
                )
                registry.queue_frame([event.sender_id], read_frame)
            case ConnectionChanged():
                _deliver_connection_change(registry, event, connections)
            case SessionRevoked():
                _close_revoked_sockets(registry, event)
            case UserChanged():
                await _notify_changed_user(session, registry=registry, user_id=event.user_id)
                await _notify_contacts(session, registry=registry, user_id=event.user_id)


def _concerns_process(registry: SubscriberRegistry, event: Event) -> bool:
    if isinstance(event, MessageCreated | ConnectionChanged):
        return bool(registry.get_subscribers(event.user_ids))
    return True


async def _load_messages(
    session: AsyncSession, *, message_ids: list[UUID]
) -> dict[UUID, MessageResponse]:
    if not message_ids:
        return {}
    messages = await session.scalars(SELECT_MESSAGES, {"ids": message_ids})
    return {message.id: MessageResponse.model_validate(message) for message in messages}


def _deliver_connection_change(
    registry: SubscriberRegistry, event: ConnectionChanged, connections: ConnectionBatch
) -> None:
    for subscriber in registry.get_subscribers(event.user_ids):
        connection = connections.build_response(event.connection_id, viewer_id=subscriber.user_id)
        if event.type == "connection_changed":
            subscriber.queue_frame(ConnectionUpdatedFrame(connection=connection))
        elif connection.other_phone:
            subscriber.queue_frame(
                PhoneRevealedFrame(connection_id=connection.id, phone=connection.other_phone)
            )


def _close_revoked_sockets(registry: SubscriberRegistry, event: SessionRevoked) -> None:
    for subscriber in registry.get_subscribers([event.user_id]):
        if subscriber.auth_session_id == event.auth_session_id:
            subscriber.close(UnauthorizedError("The bearer token is revoked"))


async def _notify_changed_user(
    session: AsyncSession, *, registry: SubscriberRegistry, user_id: UUID
) -> None:
    for subscriber in registry.get_subscribers([user_id]):
        try:
            require_active(await session.get_one(User, user_id))
        except ApiError as error:
            subscriber.close(error)
        else:
            subscriber.queue_frame(UserUpdatedFrame())


async def _notify_contacts(
    session: AsyncSession, *, registry: SubscriberRegistry, user_id: UUID
) -> None:
    """Resend the user's open connections, because a suspension hides the number and the profile."""
    open_connections = await session.scalars(
        select(Connection).where(build_member_condition(user_id), or_(IS_REQUESTED, IS_ACTIVE))
    )
    contact_ids = {
        connection.id: connection.get_other_user_id(user_id) for connection in open_connections
    }
    connections = await load_connection_batch(session, connection_ids=list(contact_ids))
    for connection_id, contact_id in contact_ids.items():
        connection = connections.build_response(connection_id, viewer_id=contact_id)
        registry.queue_frame([contact_id], ConnectionUpdatedFrame(connection=connection))
