from http import HTTPStatus

from fastapi import APIRouter

from wabi.auth.dependencies import CurrentAuthSession
from wabi.notifications import service
from wabi.notifications.schemas import DeviceTokenInput
from wabi.resources import RequestSession

router = APIRouter(tags=["notifications"])


@router.put("/me/device-token", status_code=HTTPStatus.NO_CONTENT)
async def register_device_token(
    body: DeviceTokenInput, session: RequestSession, auth_session: CurrentAuthSession
) -> None:
    """Send the caller's pushes to this device until the bearer token is revoked or expires."""
    await service.register_device_token(session, auth_session=auth_session, request=body)
