from sqlalchemy.ext.asyncio import AsyncSession

from wabi.profiles.summaries import build_own_profile, find_profile
from wabi.safety.visibility import is_under_review
from wabi.users.models import User
from wabi.users.schemas import NotificationSettings, OwnUser, UserUpdate


async def build_own_user(session: AsyncSession, *, user: User) -> OwnUser:
    profile = await find_profile(session, user=user)
    return OwnUser(
        id=user.id,
        role=user.role,
        phone=user.phone,
        language=user.language,
        verification=user.verification,
        verified_at=user.verified_at,
        reject_reason=user.reject_reason,
        status=user.status,
        created_at=user.created_at,
        notification_settings=NotificationSettings(
            requests=user.notify_requests,
            messages=user.notify_messages,
            verification=user.notify_verification,
        ),
        is_under_review=await is_under_review(session, user_id=user.id),
        profile=build_own_profile(profile) if profile else None,
    )


async def update_user(session: AsyncSession, *, user: User, changes: UserUpdate) -> OwnUser:
    if changes.language:
        user.language = changes.language
    if toggles := changes.notification_settings:
        if toggles.requests is not None:
            user.notify_requests = toggles.requests
        if toggles.messages is not None:
            user.notify_messages = toggles.messages
        if toggles.verification is not None:
            user.notify_verification = toggles.verification
    return await build_own_user(session, user=user)
