from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.connections.queries import (
    IS_ACTIVE,
    IS_ENDED,
    build_pair_condition,
    build_pending_condition,
)
from wabi.core.errors import NotFoundError
from wabi.safety.visibility import build_block_condition, build_visibility_filters
from wabi.users.models import User, UserStatus


async def get_visible_user(session: AsyncSession, *, viewer: User, user_id: UUID) -> User:
    """Return the viewer, a listed user or one of the viewer's contacts. Anyone else is a 404."""
    if user_id == viewer.id:
        return viewer
    is_listed = and_(*build_visibility_filters(viewer.id))
    user = await session.scalar(
        select(User).where(User.id == user_id, is_listed | build_contact_condition(viewer.id))
    )
    if user is None:
        raise NotFoundError("User")
    return user


def build_contact_condition(
    viewer_id: UUID, *connection_filters: ColumnElement[bool]
) -> ColumnElement[bool]:
    """True for an active, unblocked user with a pending, active or ended connection to the viewer.

    A helper who has taken a job and unlisted herself thus stays visible to that family.
    """
    has_connection = exists().where(
        build_pair_condition(viewer_id, User.id),
        or_(build_pending_condition(), IS_ACTIVE, IS_ENDED),
        *connection_filters,
    )
    return and_(User.status == UserStatus.ACTIVE, ~build_block_condition(viewer_id), has_connection)
