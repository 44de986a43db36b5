"""Sign-in with a code, and registration of a new number."""

from datetime import timedelta

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.auth.codes import check_code
from wabi.auth.models import Registration, SignInCode
from wabi.auth.schemas import RegistrationRequest, SessionResponse, SignInRequest, SignInResponse
from wabi.auth.sessions import start_session
from wabi.auth.tokens import TokenAudience, decode_token, encode_token
from wabi.core.clock import get_current_time
from wabi.core.error_codes import ErrorCode
from wabi.core.errors import FailedAttemptError, ForbiddenError, UnauthorizedError
from wabi.core.settings import Settings
from wabi.users.guards import require_active
from wabi.users.models import User
from wabi.users.service import build_own_user
from wabi.verification.id_numbers import compute_id_number_hash
from wabi.verification.models import IS_PASSED, Verification

REGISTRATION_LIFETIME = timedelta(minutes=30)
# Operators resell idle numbers, so after this long a code alone does not prove ownership.
IDLE_ACCOUNT_AGE = timedelta(days=180)


async def sign_in(
    session: AsyncSession, *, settings: Settings, request: SignInRequest
) -> SignInResponse:
    sign_in_code = await check_code(
        session, settings=settings, phone=request.phone, code=request.code
    )
    user = await _lock_phone_holder(session, request.phone)
    if user is not None and _is_idle(user):
        if request.detach_account:
            user.phone = None
        else:
            await _check_id_number(session, settings, user, request.id_number, sign_in_code)
    await session.delete(sign_in_code)
    return await issue_token(session, settings=settings, phone=request.phone)


async def issue_token(session: AsyncSession, *, settings: Settings, phone: str) -> SignInResponse:
    """Sign in the holder of a confirmed `phone`, or start their registration."""
    user = await _lock_phone_holder(session, phone)
    if user is None:
        token = await _start_registration(session, settings, phone)
        return SignInResponse(token=token, user=None, is_new=True)
    require_active(user)
    token = await start_session(session, settings=settings, user=user)
    return SignInResponse(token=token, user=await build_own_user(session, user=user), is_new=False)


async def register_user(
    session: AsyncSession, *, settings: Settings, token: str, request: RegistrationRequest
) -> SessionResponse:
    registration_id = decode_token(settings, audience=TokenAudience.REGISTRATION, token=token)
    phone = await session.scalar(
        delete(Registration).where(Registration.id == registration_id).returning(Registration.phone)
    )
    if phone is None:
        raise UnauthorizedError("The registration token has been used or replaced")
    if await _lock_phone_holder(session, phone):
        raise UnauthorizedError("The phone number of the registration token has an account")
    user = User(role=request.role, language=request.language, phone=phone)
    session.add(user)
    session_token = await start_session(session, settings=settings, user=user)
    return SessionResponse(token=session_token, user=await build_own_user(session, user=user))


async def _lock_phone_holder(session: AsyncSession, phone: str) -> User | None:
    """Wait for a concurrent phone change, which would not revoke a session started after it."""
    return await session.scalar(select(User).filter_by(phone=phone).with_for_update(key_share=True))


def _is_idle(user: User) -> bool:
    return user.is_verified and get_current_time() - user.last_active_at >= IDLE_ACCOUNT_AGE


async def _check_id_number(
    session: AsyncSession,
    settings: Settings,
    user: User,
    id_number: str | None,
    sign_in_code: SignInCode,
) -> None:
    if id_number is None:
        raise ForbiddenError(
            ErrorCode.ID_NUMBER_REQUIRED, "An idle account requires idNumber or detachAccount"
        )
    passed_verification = exists().where(
        Verification.user_id == user.id,
        IS_PASSED,
        Verification.id_number_hash == compute_id_number_hash(settings, id_number),
    )
    if not await session.scalar(select(passed_verification)):
        sign_in_code.failed_attempt_count += 1
        raise FailedAttemptError(ErrorCode.WRONG_ID_NUMBER, "idNumber is not the account's")


async def _start_registration(session: AsyncSession, settings: Settings, phone: str) -> str:
    await session.execute(delete(Registration).where(Registration.phone == phone))
    registration = Registration(phone=phone, expires_at=get_current_time() + REGISTRATION_LIFETIME)
    session.add(registration)
    await session.flush()
    return encode_token(
        settings,
        audience=TokenAudience.REGISTRATION,
        record_id=registration.id,
        expires_at=registration.expires_at,
    )
