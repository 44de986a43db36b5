from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.notifications.models import NotificationType, PendingNotification


async def queue_notification(
    session: AsyncSession, *, user_id: UUID, notification_type: NotificationType, record_id: UUID
) -> None:
    await session.execute(
        insert(PendingNotification)
        .values(user_id=user_id, type=notification_type, record_id=record_id)
        .on_conflict_do_nothing()
    )
