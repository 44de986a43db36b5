from sqlalchemy.ext.asyncio import AsyncSession

from wabi.profiles.models import FamilyProfile, HelperProfile
from wabi.profiles.schemas import ProfileInput
from wabi.users.guards import lock_users
from wabi.users.models import Role, User
from wabi.users.schemas import OwnUser
from wabi.users.service import build_own_user


async def save_profile(session: AsyncSession, *, user: User, request: ProfileInput) -> OwnUser:
    await lock_users(session, caller=user)
    profile_class = HelperProfile if user.role == Role.HELPER else FamilyProfile
    await session.merge(profile_class(user_id=user.id, **request.model_dump(by_alias=False)))
    await session.flush()
    return await build_own_user(session, user=user)
