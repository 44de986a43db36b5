from datetime import timedelta
from typing import Protocol


class SmsDeliveryError(Exception):
    """The gateway did not accept the message."""


class SmsSender(Protocol):
    async def send_sms(self, *, phone: str, text: str, validity: timedelta) -> None:
        """Send `text` to the E.164 number `phone` within `validity`, or raise SmsDeliveryError."""
