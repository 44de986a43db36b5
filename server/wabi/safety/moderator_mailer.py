from typing import Protocol


class ModeratorMailer(Protocol):
    async def send_mail(self, *, subject: str, body: str) -> None:
        """Send plain text to the moderators' addresses."""
