from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.auth.models import AuthSession
from wabi.core.clock import get_current_time
from wabi.core.errors import UnauthorizedError
from wabi.notifications.models import DeviceToken
from wabi.notifications.schemas import DeviceTokenInput
from wabi.users.guards import lock_users


async def register_device_token(
    session: AsyncSession, *, auth_session: AuthSession, request: DeviceTokenInput
) -> None:
    """Replace the token of `auth_session`, taking it from the phone's previous user if need be."""
    # The user comes first, because a phone change locks the user and then deletes the sessions.
    await lock_users(session, caller=auth_session.user)
    # This lock serialises the registration with a sign-out.
    lock_query = select(AuthSession.id).filter_by(id=auth_session.id).with_for_update()
    if await session.scalar(lock_query) is None:
        raise UnauthorizedError("The bearer token is revoked")

    await session.execute(delete(DeviceToken).filter_by(auth_session_id=auth_session.id))
    columns = {
        "user_id": auth_session.user_id,
        "auth_session_id": auth_session.id,
        "platform": request.platform,
        "updated_at": get_current_time(),
    }
    await session.execute(
        insert(DeviceToken)
        .values(token=request.token, **columns)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=columns)
    )
