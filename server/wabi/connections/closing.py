"""Closes connections in bulk: on expiry, a block, an account deletion or the end of a post."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.connections.models import Connection, ConnectionState
from wabi.connections.queries import (
    IS_ACTIVE,
    IS_REQUESTED,
    build_member_condition,
    build_pair_condition,
)
from wabi.core.clock import get_current_time


async def withdraw_requests(session: AsyncSession, *, condition: ColumnElement[bool]) -> None:
    # Locking in id order prevents a deadlock between two calls whose rows overlap.
    request_ids = (
        select(Connection.id)
        .where(IS_REQUESTED, condition)
        .order_by(Connection.id)
        .with_for_update(key_share=True)
    )
    await session.execute(
        update(Connection)
        .where(Connection.id.in_(request_ids))
        .values(state=ConnectionState.WITHDRAWN)
    )


async def withdraw_post_requests(session: AsyncSession, *, post_id: UUID) -> None:
    await withdraw_requests(session, condition=Connection.job_post_id == post_id)


async def close_connections(
    session: AsyncSession, *, user_id: UUID, other_id: UUID | None = None
) -> None:
    """Withdraw the user's requests and end the active connections, with `other_id` or everyone.

    The caller holds the locks of `lock_users`.
    """
    condition = (
        build_pair_condition(user_id, other_id) if other_id else build_member_condition(user_id)
    )
    await withdraw_requests(session, condition=condition)
    await session.execute(
        update(Connection)
        .where(IS_ACTIVE, condition)
        .values(state=ConnectionState.ENDED, ended_at=get_current_time())
    )
