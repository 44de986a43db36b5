"""Sends `pending_notifications`, each at most once: the in-app counts cover a lost push."""

import asyncio
import logging
from datetime import timedelta

from sqlalchemy import and_, delete, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.core.jobs import Job
from wabi.notifications.models import DeviceToken, NotificationType, PendingNotification
from wabi.notifications.payloads import build_push_payload
from wabi.notifications.push_gateway import PushDeliveryError, PushPayload
from wabi.resources import Resources
from wabi.users.models import User, UserStatus

logger = logging.getLogger(__name__)

MAX_CONCURRENT_PUSHES = 50
TOGGLE_COLUMNS = {
    NotificationType.CONNECTION_REQUESTED: User.notify_requests,
    NotificationType.CONNECTION_ACCEPTED: User.notify_requests,
    NotificationType.MESSAGE_RECEIVED: User.notify_messages,
    NotificationType.VERIFICATION_DECIDED: User.notify_verification,
}


async def send_pending_notifications(resources: Resources) -> None:
    async with resources.database.open_transaction() as session:
        pushes = await _dequeue_pushes(session)
    push_gateway = resources.adapters.push_gateway
    if push_gateway is None:
        return
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_PUSHES)

    async def send_push(device: DeviceToken, payload: PushPayload) -> None:
        try:
            async with semaphore:
                await push_gateway.send_push(
                    token=device.token, platform=device.platform, payload=payload
                )
        except PushDeliveryError as error:
            logger.warning("Sending a %s push failed: %s", payload.type, error)

    await asyncio.gather(*(send_push(device, payload) for device, payload in pushes))


async def _dequeue_pushes(session: AsyncSession) -> list[tuple[DeviceToken, PushPayload]]:
    """Empty the queue, and return a push for each device of an active user with the toggle on."""
    key = (PendingNotification.user_id, PendingNotification.type, PendingNotification.record_id)
    is_unlocked = tuple_(*key).in_(select(*key).with_for_update(skip_locked=True))
    dequeued = delete(PendingNotification).where(is_unlocked).returning(*key).cte()
    is_enabled = or_(
        *(
            and_(dequeued.c.type == notification_type, toggle_column)
            for notification_type, toggle_column in TOGGLE_COLUMNS.items()
        )
    )
    rows = await session.execute(
        select(DeviceToken, User.language, dequeued.c.type, dequeued.c.record_id)
        .join(User, User.id == DeviceToken.user_id)
        .join(dequeued, dequeued.c.user_id == User.id)
        .where(User.status == UserStatus.ACTIVE, is_enabled)
    )
    return [
        (device, build_push_payload(notification_type, record_id, language))
        for device, language, notification_type, record_id in rows
    ]


JOBS = [Job(send_pending_notifications, interval=timedelta(seconds=3))]
