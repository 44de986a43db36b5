"""Sends pushes through a self-hosted relay with the HTTP interface of Gorush."""

from typing import Any

import httpx
from pydantic import BaseModel, HttpUrl, ValidationError
from pydantic_settings import SettingsConfigDict

from wabi.core.settings import StrictSettings
from wabi.notifications.models import DevicePlatform
from wabi.notifications.push_gateway import PushDeliveryError, PushPayload

TIMEOUT_SECONDS = 5
PLATFORM_CODES = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}


class GorushSettings(StrictSettings):
    model_config = SettingsConfigDict(env_prefix="PUSH_GATEWAY_")

    url: HttpUrl | None = None
    """The relay's origin. Without it no push is sent."""
    ios_topic: str = "et.wabi.app"
    """The bundle identifier of the iOS app."""


class GorushLogEntry(BaseModel):
    type: str


class GorushResponse(BaseModel):
    logs: list[GorushLogEntry] | None = None
    """Filled only when the relay runs in synchronous mode."""


class GorushPushGateway:
    def __init__(self, settings: GorushSettings) -> None:
        self._ios_topic = settings.ios_topic
        self._url = httpx.URL(str(settings.url)).join("/api/push")
        self._client = httpx.AsyncClient(timeout=TIMEOUT_SECONDS)

    async def send_push(
        self, *, token: str, platform: DevicePlatform, payload: PushPayload
    ) -> None:
        notification: dict[str, Any] = {
            "tokens": [token],
            "platform": PLATFORM_CODES[platform],
            "title": payload.title,
            "message": payload.body,
            "data": {"type": payload.type, "id": str(payload.id)},
        }
        # On Android, `topic` would address a broadcast.
        if platform == DevicePlatform.IOS:
            notification["topic"] = self._ios_topic
        try:
            response = await self._client.post(self._url, json={"notifications": [notification]})
        except httpx.HTTPError as error:
            raise PushDeliveryError(f"The relay is unreachable ({type(error).__name__})") from error
        _check_response(response)


def _check_response(response: httpx.Response) -> None:
    if not response.is_success:
        raise PushDeliveryError(f"The relay answered {response.status_code}")
    try:
        log_entries = GorushResponse.model_validate_json(response.content).logs or []
    except ValidationError as error:
        raise PushDeliveryError("The relay's response is not in Gorush's format") from error
    if any(entry.type == "failed-push" for entry in log_entries):
        raise PushDeliveryError("The platform's push service refused the push")
