from datetime import datetime

from wabi.core.phone_numbers import PhoneNumber
from wabi.core.schemas import InputSchema, Schema
from wabi.core.text import OneTimeCode
from wabi.users.models import Language, Role
from wabi.users.schemas import OwnUser
from wabi.verification.id_numbers import IdNumber


class CodeRequest(InputSchema):
    phone: PhoneNumber
    language: Language = Language.ENGLISH


class CodeResponse(Schema):
    resend_at: datetime


class SignInRequest(InputSchema):
    phone: PhoneNumber
    code: OneTimeCode
    id_number: IdNumber | None = None
    """Proves ownership of an idle account."""
    detach_account: bool = False
    """Removes the number from an idle account and starts a new registration."""


class SignInResponse(Schema):
    token: str
    """For a new number, a registration token that only `POST /users` accepts."""
    user: OwnUser | None
    is_new: bool


class RegistrationRequest(InputSchema):
    role: Role
    language: Language


class SessionResponse(Schema):
    token: str
    user: OwnUser
