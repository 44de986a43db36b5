from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from wabi.notifications.models import DevicePlatform, NotificationType


@dataclass(frozen=True)
class PushPayload:
    """An event type, an id and generic text: no names, message text or phone numbers."""

    type: NotificationType
    id: UUID
    title: str
    body: str


class PushDeliveryError(Exception):
    """The gateway did not accept the push."""


class PushGateway(Protocol):
    async def send_push(
        self, *, token: str, platform: DevicePlatform, payload: PushPayload
    ) -> None:
        """Send `payload` to one device, or raise PushDeliveryError."""
