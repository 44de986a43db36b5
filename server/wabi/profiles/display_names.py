from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.profiles.models import FamilyProfile, HelperProfile
from wabi.users.models import User


async def load_display_names(
    session: AsyncSession,
    *,
    user_ids: Collection[UUID],
    filters: Collection[ColumnElement[bool]] = (),
) -> dict[UUID, str | None]:
    """Return the name of each user who passes `filters`; None for a user without a profile."""
    rows = await session.execute(
        select(User.id, func.coalesce(HelperProfile.display_name, FamilyProfile.display_name))
        .outerjoin(HelperProfile, HelperProfile.user_id == User.id)
        .outerjoin(FamilyProfile, FamilyProfile.user_id == User.id)
        .where(User.id.in_(user_ids), *filters)
    )
    return dict(rows.all())
