from typing import Annotated

from wabi.core.schemas import InputSchema
from wabi.core.text import PRIVATE_TEXT, limit_length
from wabi.notifications.models import DevicePlatform


class DeviceTokenInput(InputSchema):
    token: Annotated[str, limit_length(512, min_length=1), PRIVATE_TEXT]
    platform: DevicePlatform
