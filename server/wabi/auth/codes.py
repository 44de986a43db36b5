"""Sending and checking one-time sign-in codes."""

import hmac
import logging
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.auth.models import SignInCode
from wabi.auth.schemas import CodeRequest, CodeResponse
from wabi.auth.sms_sender import SmsDeliveryError
from wabi.core.clock import get_current_time
from wabi.core.error_codes import ErrorCode
from wabi.core.errors import FailedAttemptError, UnavailableError
from wabi.core.hashing import compute_keyed_hash
from wabi.core.rate_limits import RateLimit, delete_latest_event, record_limited_event
from wabi.core.settings import Settings
from wabi.resources import Resources
from wabi.users.models import Language

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5
RESEND_INTERVAL = timedelta(minutes=1)
PHONE_LIMITS = (
    RateLimit(ErrorCode.CODE_REQUEST_LIMIT, 1, RESEND_INTERVAL),
    RateLimit(ErrorCode.CODE_REQUEST_LIMIT, 5, timedelta(hours=1)),
    RateLimit(ErrorCode.CODE_REQUEST_LIMIT, 10, timedelta(days=1)),
)
# Carriers put many subscribers behind one address.
IP_ADDRESS_LIMITS = (RateLimit(ErrorCode.CODE_REQUEST_LIMIT, 300, timedelta(hours=1)),)

# Each text fits one UCS-2 segment of 70 characters.
SMS_TEMPLATES = {
    Language.AMHARIC: "የዋቢ ኮድዎ {code} ነው። ለማንም አይስጡ።",
    Language.OROMO: "Koodiin Wabi keessan {code} dha. Nama biraatti hin himinaa.",
    Language.TIGRINYA: "ናይ ዋቢ ኮድኩም {code} እዩ። ንማንም ኣይትሃቡ።",
    Language.ENGLISH: "Your Wabi code is {code}. Do not share it with anyone.",
}


async def send_code(resources: Resources, *, request: CodeRequest, ip_address: str) -> CodeResponse:
    """Replace the number's code and send it. A failed SMS keeps the previous code and limits."""
    key = resources.settings.token_key
    phone_hash = compute_keyed_hash(key, request.phone)
    code = f"{secrets.randbelow(1_000_000):06d}"
    phone_key = f"sign-in-phone:{phone_hash}"
    ip_address_key = f"sign-in-address:{compute_keyed_hash(key, ip_address)}"

    async with resources.database.open_transaction() as session:
        await record_limited_event(session, key=phone_key, limits=PHONE_LIMITS)
        await record_limited_event(session, key=ip_address_key, limits=IP_ADDRESS_LIMITS)

    # Outside any transaction, so that a slow gateway holds no lock and no pooled connection.
    try:
        await resources.adapters.sms_sender.send_sms(
            phone=request.phone,
            text=SMS_TEMPLATES[request.language].format(code=code),
            validity=CODE_LIFETIME,
        )
    except SmsDeliveryError as error:
        logger.error("Sending a sign-in code failed: %s", error)
        async with resources.database.open_transaction() as session:
            await delete_latest_event(session, key=phone_key)
        raise UnavailableError(ErrorCode.SMS_UNAVAILABLE, "The SMS gateway failed") from error

    async with resources.database.open_transaction() as session:
        await session.execute(delete(SignInCode).where(SignInCode.phone_hash == phone_hash))
        session.add(
            SignInCode(
                phone_hash=phone_hash,
                code_hash=compute_keyed_hash(key, request.phone + code),
                failed_attempt_count=0,
                expires_at=get_current_time() + CODE_LIFETIME,
            )
        )
    return CodeResponse(resend_at=get_current_time() + RESEND_INTERVAL)


async def check_code(
    session: AsyncSession, *, settings: Settings, phone: str, code: str
) -> SignInCode:
    """Return the locked row of a correct code. The caller deletes it to use the code up."""
    phone_hash = compute_keyed_hash(settings.token_key, phone)
    sign_in_code = await session.get(SignInCode, phone_hash, with_for_update=True)
    if sign_in_code is None or sign_in_code.expires_at <= get_current_time():
        raise FailedAttemptError(ErrorCode.CODE_EXPIRED, "code has expired or has been used")
    if sign_in_code.failed_attempt_count >= MAX_CODE_ATTEMPTS:
        raise FailedAttemptError(
            ErrorCode.CODE_ATTEMPT_LIMIT, f"code allows {MAX_CODE_ATTEMPTS} attempts"
        )
    code_hash = compute_keyed_hash(settings.token_key, phone + code)
    if not hmac.compare_digest(code_hash, sign_in_code.code_hash):
        sign_in_code.failed_attempt_count += 1
        raise FailedAttemptError(ErrorCode.WRONG_CODE, "code is wrong")
    return sign_in_code
