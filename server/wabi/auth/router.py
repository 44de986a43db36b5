from http import HTTPStatus

from fastapi import APIRouter, Request

from wabi.auth import codes, service, sessions
from wabi.auth.dependencies import BearerToken, CurrentAuthSession
from wabi.auth.schemas import (
    CodeRequest,
    CodeResponse,
    RegistrationRequest,
    SessionResponse,
    SignInRequest,
    SignInResponse,
)
from wabi.resources import AppResources, RequestSession

router = APIRouter(tags=["auth"])


@router.post("/auth/request-code")
async def request_code(
    body: CodeRequest, http_request: Request, resources: AppResources
) -> CodeResponse:
    """Send a sign-in code by SMS. The response is the same for new and existing numbers."""
    ip_address = http_request.client.host if http_request.client else ""
    return await codes.send_code(resources, request=body, ip_address=ip_address)


@router.post("/auth/verify")
async def verify_code(
    body: SignInRequest, session: RequestSession, resources: AppResources
) -> SignInResponse:
    return await service.sign_in(session, settings=resources.settings, request=body)


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(session: RequestSession, auth_session: CurrentAuthSession) -> None:
    """Revoke the bearer token and delete its device token."""
    await sessions.revoke_session(session, auth_session=auth_session)


@router.post("/users", status_code=HTTPStatus.CREATED)
async def register_user(
    body: RegistrationRequest, session: RequestSession, resources: AppResources, token: BearerToken
) -> SessionResponse:
    """Create the user of a registration token."""
    return await service.register_user(
        session, settings=resources.settings, token=token, request=body
    )
