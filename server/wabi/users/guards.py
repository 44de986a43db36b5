"""Preconditions on the caller that several features check."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.core.error_codes import ErrorCode
from wabi.core.errors import ForbiddenError, UnauthorizedError
from wabi.users.models import Role, User, UserStatus


def require_active(user: User) -> None:
    if user.status == UserStatus.SUSPENDED:
        raise ForbiddenError(ErrorCode.ACCOUNT_SUSPENDED, "The account is suspended")
    if user.status == UserStatus.DELETED:
        raise UnauthorizedError("The account is deleted")


def require_verified(user: User) -> None:
    if not user.is_verified:
        raise ForbiddenError(ErrorCode.VERIFICATION_REQUIRED, "The caller must be verified")


def require_role(user: User, role: Role) -> None:
    if user.role != role:
        raise ForbiddenError(ErrorCode.WRONG_ROLE, f"role must be {role}, not {user.role}")


async def lock_users(session: AsyncSession, *, caller: User, other_id: UUID | None = None) -> None:
    """Serialise the writes of the caller, or of a pair of users, until the commit.

    The rows are locked in id order, which prevents deadlocks. `caller` is reloaded and checked
    again, because a deletion or suspension may have been committed during the wait.
    """
    await session.execute(
        select(User)
        .where(User.id.in_([caller.id, other_id or caller.id]))
        .order_by(User.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    require_active(caller)
