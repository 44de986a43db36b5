from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from wabi.chat.history import select_unread_count
from wabi.connections.models import Connection
from wabi.connections.queries import (
    IS_ACTIVE,
    IS_ENDED,
    build_incoming_condition,
    build_member_condition,
    build_pending_condition,
)
from wabi.connections.responses import load_connection_batch
from wabi.connections.schemas import BadgeCounts, ConnectionResponse, ConnectionView
from wabi.core.pagination import Page, fetch_newest_first
from wabi.users.models import User


async def list_connections(
    session: AsyncSession, *, user: User, view: ConnectionView, cursor: str | None
) -> Page[ConnectionResponse]:
    connections, next_cursor = await fetch_newest_first(
        session,
        select(Connection)
        .where(_build_view_condition(view, user.id))
        .options(undefer(Connection.last_activity_at)),
        time_column=Connection.last_activity_at,
        id_column=Connection.id,
        cursor=cursor,
    )
    batch = await load_connection_batch(
        session, connection_ids=[connection.id for connection in connections]
    )
    items = [batch.build_response(connection.id, viewer_id=user.id) for connection in connections]
    return Page(items=items, next_cursor=next_cursor)


async def get_badge_counts(session: AsyncSession, *, user: User) -> BadgeCounts:
    request_count = select(func.count(Connection.id)).where(build_incoming_condition(user.id))
    unread_counts = (
        select(select_unread_count(reader_id=user.id))
        .select_from(Connection)
        .where(_build_view_condition(ConnectionView.ACTIVE, user.id))
    )
    return BadgeCounts(
        incoming_request_count=(await session.scalars(request_count)).one(),
        unread_message_count=sum(await session.scalars(unread_counts)),
    )


def _build_view_condition(view: ConnectionView, user_id: UUID) -> ColumnElement[bool]:
    match view:
        case ConnectionView.INCOMING:
            return build_incoming_condition(user_id)
        case ConnectionView.SENT:
            return and_(Connection.requester_id == user_id, build_pending_condition())
        case ConnectionView.ACTIVE:
            return and_(build_member_condition(user_id), IS_ACTIVE)
        case ConnectionView.PAST:
            return and_(build_member_condition(user_id), IS_ENDED)
