from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.auth.models import AuthSession
from wabi.auth.tokens import TokenAudience, decode_token, encode_token
from wabi.core.clock import get_current_time
from wabi.core.database import run_after_commit
from wabi.core.errors import UnauthorizedError
from wabi.core.settings import Settings
from wabi.resources import Resources
from wabi.users.guards import require_active
from wabi.users.models import User

SESSION_LIFETIME = timedelta(days=180)
# `last_active_at` only has to tell idle accounts apart, so most requests need no write.
ACTIVITY_RESOLUTION = timedelta(days=1)


async def start_session(session: AsyncSession, *, settings: Settings, user: User) -> str:
    """Sign `user` in and return the bearer token."""
    user.last_active_at = get_current_time()
    auth_session = AuthSession(user=user, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(auth_session)
    await session.flush()
    return encode_token(
        settings,
        audience=TokenAudience.SESSION,
        record_id=auth_session.id,
        expires_at=auth_session.expires_at,
    )


async def authenticate_token(
    session: AsyncSession, *, resources: Resources, token: str
) -> AuthSession:
    """Return the token's session, provided that its user is active."""
    auth_session_id = decode_token(resources.settings, audience=TokenAudience.SESSION, token=token)
    auth_session = await session.get(AuthSession, auth_session_id)
    if auth_session is None:
        raise UnauthorizedError("The bearer token is revoked")
    require_active(auth_session.user)
    if get_current_time() - auth_session.user.last_active_at > ACTIVITY_RESOLUTION:
        # Inside the request, this row lock would break the lock order of `lock_users`.
        run_after_commit(session, partial(_record_activity, resources, auth_session.user_id))
    return auth_session


async def revoke_session(session: AsyncSession, *, auth_session: AuthSession) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == auth_session.id))


async def _record_activity(resources: Resources, user_id: UUID) -> None:
    async with resources.database.open_transaction() as session:
        await session.execute(
            update(User).where(User.id == user_id).values(last_active_at=get_current_time())
        )
