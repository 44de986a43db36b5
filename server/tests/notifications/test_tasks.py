import asyncio
from unittest.mock import patch
from uuid import uuid4

import pytest

from wabi.notifications.models import NotificationType
from wabi.notifications.payloads import build_push_payload
from wabi.notifications.push_gateway import PushDeliveryError, PushPayload
from wabi.notifications.queue import queue_notification
from wabi.notifications.tasks import send_pending_notifications
from wabi.users.models import Language

RECORD_ID = uuid4()


@pytest.fixture
async def recipient(factory, register_device):
    user = await factory.create_user(language="am")
    await register_device(user, "device-1")
    return user


async def queue_push(resources, user, notification_type="message_received"):
    async with resources.database.open_transaction() as session:
        await queue_notification(
            session, user_id=user.id, notification_type=notification_type, record_id=RECORD_ID
        )


async def test_sends_generic_text_in_the_language_of_the_recipient(
    resources, recipient, family, register_device, push_gateway
):
    await register_device(family, "other-device")
    await queue_push(resources, recipient)

    await send_pending_notifications(resources)

    expected = PushPayload("message_received", RECORD_ID, "ዋቢ", "አዲስ መልዕክት ደርሶዎታል።")
    assert push_gateway.pushes == [("device-1", expected)]


def test_every_type_has_its_own_text_in_every_language():
    bodies = {
        build_push_payload(notification_type, RECORD_ID, language).body
        for notification_type in NotificationType
        for language in Language
    }

    assert len(bodies) == len(NotificationType) * len(Language)


async def test_sends_to_each_signed_in_device(
    resources, factory, recipient, register_device, push_gateway
):
    await register_device(await factory.create_second_session(recipient), "device-2")
    await queue_push(resources, recipient)

    await send_pending_notifications(resources)

    assert sorted(token for token, _ in push_gateway.pushes) == ["device-1", "device-2"]


async def test_parallel_runs_send_a_notification_once(resources, recipient, push_gateway):
    await queue_push(resources, recipient)

    await asyncio.gather(*(send_pending_notifications(resources) for _ in range(4)))

    assert len(push_gateway.pushes) == 1


@pytest.mark.parametrize(
    ("toggle", "muted_types"),
    [
        ("requests", {"connection_requested", "connection_accepted"}),
        ("messages", {"message_received"}),
        ("verification", {"verification_decided"}),
    ],
)
async def test_a_toggle_mutes_only_its_types(
    client, resources, recipient, push_gateway, toggle, muted_types
):
    toggles = {"requests": True, "messages": True, "verification": True, toggle: False}
    await client.patch("/me", json={"notificationSettings": toggles}, headers=recipient.headers)
    for notification_type in NotificationType:
        await queue_push(resources, recipient, notification_type)

    await send_pending_notifications(resources)

    sent_types = {payload.type for _, payload in push_gateway.pushes}
    assert sent_types == set(NotificationType) - muted_types


async def test_skips_a_suspended_user(resources, recipient, push_gateway, sql):
    await queue_push(resources, recipient)
    sql.execute("UPDATE users SET status = 'suspended'")

    await send_pending_notifications(resources)

    assert push_gateway.pushes == []


async def test_a_failed_push_does_not_stop_the_others(resources, recipient, push_gateway):
    for notification_type in NotificationType:
        await queue_push(resources, recipient, notification_type)

    with patch.object(push_gateway, "send_push", side_effect=PushDeliveryError) as send_push:
        await send_pending_notifications(resources)

    assert send_push.await_count == len(NotificationType)


@pytest.mark.parametrize("push_gateway", [None])
async def test_empties_the_queue_without_a_gateway(resources, recipient, sql):
    await queue_push(resources, recipient)

    await send_pending_notifications(resources)

    assert sql.execute("SELECT FROM pending_notifications").rowcount == 0
