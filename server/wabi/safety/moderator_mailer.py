from typing import Protocol


class MailDeliveryError(Exception):
    """The mail server did not accept the mail."""


class ModeratorMailer(Protocol):
    async def send_mail(self, *, subject: str, body: str) -> None:
        """Send plain text to the moderators' addresses, or raise MailDeliveryError."""
