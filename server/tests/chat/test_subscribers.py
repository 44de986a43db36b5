from uuid import uuid4

from wabi.auth.models import AuthSession
from wabi.chat.frames import PongFrame
from wabi.chat.subscribers import MAX_QUEUED_FRAMES, Subscriber, SubscriberRegistry


def create_subscriber():
    return Subscriber(AuthSession(id=uuid4(), user_id=uuid4()))


def test_backlog_of_a_stalled_client_is_replaced_by_the_close_reason():
    subscriber = create_subscriber()

    for _ in range(MAX_QUEUED_FRAMES * 2):
        subscriber.queue_frame(PongFrame())

    assert subscriber.queue.qsize() == 1
    assert subscriber.queue.get_nowait().code == "service_unavailable"


def test_stalled_client_does_not_affect_another():
    registry = SubscriberRegistry()
    stalled, reading = create_subscriber(), create_subscriber()
    frames = [PongFrame()] * MAX_QUEUED_FRAMES * 2
    received_frames = []

    with registry.register_subscriber(stalled), registry.register_subscriber(reading):
        for frame in frames:
            registry.queue_frame([stalled.user_id, reading.user_id], frame)
            received_frames.append(reading.queue.get_nowait())

    assert received_frames == frames


def test_disconnected_subscriber_is_removed():
    registry = SubscriberRegistry()
    subscriber = create_subscriber()

    with registry.register_subscriber(subscriber):
        pass

    assert registry.get_subscribers([subscriber.user_id]) == []
