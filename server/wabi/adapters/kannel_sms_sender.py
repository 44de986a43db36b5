"""Sends SMS through the `sendsms` interface of a Kannel gateway."""

from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

import httpx
from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import SettingsConfigDict

from wabi.auth.sms_sender import SmsDeliveryError
from wabi.core.settings import StrictSettings

TIMEOUT_SECONDS = 5
# With its default coding, Kannel corrupts Ge'ez text and still answers 202.
UCS2_CODING = "2"


class KannelSettings(StrictSettings):
    model_config = SettingsConfigDict(env_prefix="KANNEL_")

    url: HttpUrl
    """The origin of smsbox's `sendsms-port`."""
    username: str
    password: SecretStr
    sender: Annotated[str, Field(max_length=16)]
    """The sender name or short code that the mobile operator has assigned."""


class KannelSmsSender:
    def __init__(self, settings: KannelSettings) -> None:
        headers = {
            "Content-Type": "text/plain; charset=UTF-8",
            "X-Kannel-Username": settings.username,
            "X-Kannel-Password": settings.password.get_secret_value(),
            "X-Kannel-From": settings.sender,
            "X-Kannel-Coding": UCS2_CODING,
        }
        self._url = httpx.URL(str(settings.url)).join("/cgi-bin/sendsms")
        self._client = httpx.AsyncClient(headers=headers, timeout=TIMEOUT_SECONDS)

    async def send_sms(self, *, phone: str, text: str, validity: timedelta) -> None:
        headers = {"X-Kannel-To": phone, "X-Kannel-Validity": str(validity // timedelta(minutes=1))}
        try:
            response = await self._client.post(self._url, content=text, headers=headers)
        except httpx.HTTPError as error:
            raise SmsDeliveryError(f"Kannel is unreachable ({type(error).__name__})") from error
        if response.status_code != HTTPStatus.ACCEPTED:
            raise SmsDeliveryError(f"Kannel answered {response.status_code}")
