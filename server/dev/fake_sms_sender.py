import logging
import re
from datetime import timedelta

logger = logging.getLogger(__name__)


class FakeSmsSender:
    """Logs each sign-in code and keeps the latest text of each number."""

    def __init__(self) -> None:
        self.texts_by_phone: dict[str, str] = {}

    async def send_sms(self, *, phone: str, text: str, validity: timedelta) -> None:
        self.texts_by_phone[phone] = text
        logger.info(
            "Sign-in code for the number ending in %s: %s", phone[-3:], self.get_code(phone)
        )

    def get_code(self, phone: str) -> str | None:
        code_match = re.search(r"\d{6}", self.texts_by_phone.get(phone, ""))
        return code_match.group() if code_match else None
