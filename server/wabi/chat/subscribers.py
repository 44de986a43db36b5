"""The authenticated sockets of this API process, each with its queue of outgoing frames."""

import asyncio
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from wabi.auth.models import AuthSession
from wabi.chat.frames import ServerFrame
from wabi.core.error_codes import ErrorCode
from wabi.core.errors import ApiError, UnavailableError

MAX_QUEUED_FRAMES = 256


class Subscriber:
    """Queueing never waits, so a slow client delays no other."""

    def __init__(self, auth_session: AuthSession) -> None:
        self.user_id = auth_session.user_id
        self.auth_session_id = auth_session.id
        self.expires_at = auth_session.expires_at
        self.is_closed = False
        # An `ApiError` is the last item: the reason for closing the socket.
        self.queue: asyncio.Queue[ServerFrame | ApiError] = asyncio.Queue()

    def queue_frame(self, frame: ServerFrame) -> None:
        if self.queue.qsize() >= MAX_QUEUED_FRAMES:
            reason = f"The client is more than {MAX_QUEUED_FRAMES} frames behind"
            self.close(UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, reason))
        if not self.is_closed:
            self.queue.put_nowait(frame)

    def close(self, error: ApiError) -> None:
        """Discard the queued frames, so that `error` is the next and last thing sent."""
        if self.is_closed:
            return
        self.is_closed = True
        while not self.queue.empty():
            self.queue.get_nowait()
        self.queue.put_nowait(error)


class SubscriberRegistry:
    def __init__(self) -> None:
        self.listener_connected = asyncio.Event()
        self._subscribers_by_user_id: dict[UUID, list[Subscriber]] = {}

    @contextmanager
    def register_subscriber(self, subscriber: Subscriber) -> Iterator[None]:
        user_subscribers = self._subscribers_by_user_id.setdefault(subscriber.user_id, [])
        user_subscribers.append(subscriber)
        try:
            yield
        finally:
            user_subscribers.remove(subscriber)
            if not user_subscribers:
                del self._subscribers_by_user_id[subscriber.user_id]

    def get_subscribers(self, user_ids: Iterable[UUID]) -> list[Subscriber]:
        return [
            subscriber
            for user_id in user_ids
            for subscriber in self._subscribers_by_user_id.get(user_id, [])
        ]

    def queue_frame(self, user_ids: Iterable[UUID], frame: ServerFrame) -> None:
        for subscriber in self.get_subscribers(user_ids):
            subscriber.queue_frame(frame)

    def close_all(self, error: ApiError) -> None:
        for subscriber in self.get_subscribers(self._subscribers_by_user_id):
            subscriber.close(error)
