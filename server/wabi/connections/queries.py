"""Conditions and look-ups on connections that several services share."""

from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, SQLColumnExpression, and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.connections.models import REQUEST_LIFETIME, Connection, ConnectionState
from wabi.core.clock import get_current_time
from wabi.core.errors import NotFoundError
from wabi.safety.visibility import build_auto_pause_condition
from wabi.users.models import User, VerificationState

IS_REQUESTED = Connection.state == ConnectionState.REQUESTED
IS_ACTIVE = Connection.state == ConnectionState.ACTIVE
IS_ENDED = Connection.state == ConnectionState.ENDED


def build_member_condition(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    return or_(Connection.requester_id == user_id, Connection.recipient_id == user_id)


def build_pair_condition(
    user_id: UUID, other_id: UUID | SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    return or_(
        and_(Connection.requester_id == user_id, Connection.recipient_id == other_id),
        and_(Connection.requester_id == other_id, Connection.recipient_id == user_id),
    )


def build_expired_condition() -> ColumnElement[bool]:
    return Connection.created_at <= get_current_time() - REQUEST_LIFETIME


def build_pending_condition() -> ColumnElement[bool]:
    return and_(IS_REQUESTED, ~build_expired_condition())


def build_incoming_condition(user_id: UUID) -> ColumnElement[bool]:
    """True for a pending request to the user from someone who could still send it."""
    return and_(
        Connection.recipient_id == user_id,
        build_pending_condition(),
        exists().where(
            User.id == Connection.requester_id,
            User.is_reachable,
            User.verification == VerificationState.VERIFIED,
            ~build_auto_pause_condition(),
        ),
    )


async def get_own_connection(
    session: AsyncSession, *, user: User, connection_id: UUID
) -> Connection:
    connection = await session.scalar(
        select(Connection).where(Connection.id == connection_id, build_member_condition(user.id))
    )
    if connection is None:
        raise NotFoundError("Connection")
    return connection


async def find_open_connection(
    session: AsyncSession, *, user_id: UUID, other_id: UUID
) -> Connection | None:
    """Return the pair's pending or active connection."""
    return await session.scalar(
        select(Connection).where(
            build_pair_condition(user_id, other_id), or_(IS_ACTIVE, build_pending_condition())
        )
    )
