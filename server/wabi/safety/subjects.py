from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wabi.core.error_codes import ErrorCode
from wabi.core.errors import InvalidInputError, NotFoundError
from wabi.profiles.display_names import load_display_names
from wabi.users.models import User


async def get_subject_name(
    session: AsyncSession, *, caller: User, subject_id: UUID, field_name: str
) -> str | None:
    """Return the name of a user whom the caller may report or block, which is any other user.

    A visibility check would let the subject prevent a report by blocking first, and its refusal
    would disclose that block.
    """
    if subject_id == caller.id:
        raise InvalidInputError(
            ErrorCode.INVALID_INPUT,
            f"{field_name} must not be the caller's id",
            field_name=field_name,
        )
    display_names = await load_display_names(session, user_ids=[subject_id])
    if subject_id not in display_names:
        raise NotFoundError("User")
    return display_names[subject_id]
