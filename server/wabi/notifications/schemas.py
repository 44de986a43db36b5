from typing import Annotated

from wabi.core.schemas import Schema
from wabi.core.text import PRIVATE_TEXT, limit_length
from wabi.notifications.models import DevicePlatform


class DeviceTokenInput(Schema):
    token: Annotated[str, limit_length(512, min_length=1), PRIVATE_TEXT]
    platform: DevicePlatform
