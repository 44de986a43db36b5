import logging

logger = logging.getLogger(__name__)


class FakeModeratorMailer:
    """Logs and keeps each mail."""

    def __init__(self) -> None:
        self.mails: list[tuple[str, str]] = []

    async def send_mail(self, *, subject: str, body: str) -> None:
        self.mails.append((subject, body))
        logger.info("Mail to the moderators: %s", subject)
