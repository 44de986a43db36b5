from fastapi import APIRouter

from dev.adapters import sms_sender
from dev.demo.logins import DEMO_LOGINS, DemoLogin
from wabi.auth.schemas import SignInResponse
from wabi.auth.service import issue_token
from wabi.core.errors import NotFoundError
from wabi.core.phone_numbers import PhoneNumber
from wabi.core.schemas import Schema
from wabi.resources import AppResources, RequestSession

router = APIRouter(prefix="/dev", include_in_schema=False)


class DevSignInRequest(Schema):
    phone: PhoneNumber


@router.get("/sign-in-code")
async def get_sign_in_code(phone: PhoneNumber) -> dict[str, str]:
    code = sms_sender.get_code(phone)
    if code is None:
        raise NotFoundError("Sign-in code")
    return {"code": code}


@router.get("/demo-logins")
async def list_demo_logins() -> list[DemoLogin]:
    return DEMO_LOGINS


@router.post("/sign-in")
async def sign_in_without_code(
    body: DevSignInRequest, session: RequestSession, resources: AppResources
) -> SignInResponse:
    return await issue_token(session, settings=resources.settings, phone=body.phone)
