"""The one-time code that the issuer sends to the ID holder's registered phone.

The issuer can take many seconds, so each call to it runs between two short transactions. The
second one locks the user again and checks that the submission is still the same.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wabi.core.error_codes import ErrorCode
from wabi.core.errors import ConflictError, FailedAttemptError, InvalidInputError
from wabi.core.rate_limits import RateLimit, delete_latest_event, record_limited_event
from wabi.resources import Resources
from wabi.verification.decisions import enqueue_decision
from wabi.verification.id_checker import IssuerTransaction, IssuerUnavailableError
from wabi.verification.id_numbers import compute_id_number_hash
from wabi.verification.image_store import ImageStore
from wabi.verification.locks import lock_unconfirmed_submission
from wabi.verification.models import RejectionReason, Verification, VerificationResult
from wabi.verification.schemas import VerificationStatus
from wabi.verification.status import get_expiry_cutoff, get_status

ISSUER_CODE_LIMIT = RateLimit(ErrorCode.ISSUER_CODE_LIMIT, 5, timedelta(days=1))
MAX_CODE_ATTEMPTS = 5


class SubmissionExpiredError(ConflictError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.SUBMISSION_EXPIRED, "No submission awaits an issuer code")


async def request_code(
    resources: Resources, *, user_id: UUID, id_number: str
) -> VerificationStatus:
    async with resources.database.open_transaction() as session:
        verification = await _lock_by_id_number(session, resources, user_id, id_number)

    transaction = await start_issuer_transaction(resources, user_id=user_id, id_number=id_number)

    async with resources.database.open_transaction() as session:
        verification = await _lock_by_id(session, user_id, verification.id)
        apply_issuer_transaction(
            session, resources=resources, verification=verification, transaction=transaction
        )
    return await get_status(resources, user_id=user_id)


async def confirm_code(
    resources: Resources, *, user_id: UUID, id_number: str, code: str
) -> VerificationStatus:
    async with resources.database.open_transaction() as session:
        verification = await _lock_by_id_number(session, resources, user_id, id_number)
        if verification.code_attempt_count >= MAX_CODE_ATTEMPTS:
            raise FailedAttemptError(
                ErrorCode.CODE_ATTEMPT_LIMIT, f"code allows {MAX_CODE_ATTEMPTS} attempts"
            )
        verification.code_attempt_count += 1

    assert verification.dob, "dob is NULL only after account deletion"
    try:
        confirmation = await resources.adapters.id_checker.confirm_code(
            provider_ref=verification.provider_ref,
            id_number=id_number,
            dob=verification.dob,
            code=code,
        )
    except IssuerUnavailableError:
        await _restore_code_attempt(resources, user_id, verification.id)
        raise

    async with resources.database.open_transaction() as session:
        verification = await _lock_by_id(session, user_id, verification.id)
        if photo := confirmation.registry_photo:
            await ImageStore(resources.settings).save_registry_photo(verification, photo)
        _complete_issuer_step(session, resources, verification, confirmation.rejection_reason)
    return await get_status(resources, user_id=user_id)


async def start_issuer_transaction(
    resources: Resources, *, user_id: UUID, id_number: str
) -> IssuerTransaction:
    """Ask for a code within the limits per user and per ID.

    The code is counted before the call, so that parallel requests cannot exceed the limits, and is
    discounted if the issuer sent none.
    """
    id_number_hash = compute_id_number_hash(resources.settings, id_number)
    limit_keys = (f"issuer-code-user:{user_id}", f"issuer-code-id:{id_number_hash}")
    async with resources.database.open_transaction() as session:
        for key in limit_keys:
            await record_limited_event(session, key=key, limits=[ISSUER_CODE_LIMIT])

    is_code_sent = False
    try:
        transaction = await resources.adapters.id_checker.start_transaction(id_number=id_number)
        is_code_sent = transaction.requires_code
    finally:
        if not is_code_sent:
            async with resources.database.open_transaction() as session:
                for key in limit_keys:
                    await delete_latest_event(session, key=key)
    return transaction


def apply_issuer_transaction(
    session: AsyncSession,
    *,
    resources: Resources,
    verification: Verification,
    transaction: IssuerTransaction,
) -> None:
    verification.provider_ref = transaction.provider_ref
    if transaction.requires_code:
        verification.requires_issuer_code = True
        verification.masked_issuer_phone = transaction.masked_phone
        verification.code_attempt_count = 0
    else:
        _complete_issuer_step(session, resources, verification, transaction.rejection_reason)


def _complete_issuer_step(
    session: AsyncSession,
    resources: Resources,
    verification: Verification,
    rejection_reason: RejectionReason | None,
) -> None:
    verification.requires_issuer_code = False
    verification.masked_issuer_phone = None
    if rejection_reason:
        verification.result = VerificationResult.FAIL
        verification.reason = rejection_reason
    else:
        enqueue_decision(session, resources=resources, verification_id=verification.id)


async def _restore_code_attempt(resources: Resources, user_id: UUID, verification_id: UUID) -> None:
    async with resources.database.open_transaction() as session:
        verification = await _lock_by_id(session, user_id, verification_id)
        # A new code may have reset the count meanwhile.
        verification.code_attempt_count = max(verification.code_attempt_count - 1, 0)


async def _lock_by_id_number(
    session: AsyncSession, resources: Resources, user_id: UUID, id_number: str
) -> Verification:
    verification = await lock_unconfirmed_submission(session, user_id=user_id)
    if verification is None or verification.submitted_at < get_expiry_cutoff():
        raise SubmissionExpiredError
    if verification.id_number_hash != compute_id_number_hash(resources.settings, id_number):
        raise InvalidInputError(
            ErrorCode.WRONG_ID_NUMBER, "idNumber is not the submitted one", field_name="idNumber"
        )
    return verification


async def _lock_by_id(session: AsyncSession, user_id: UUID, verification_id: UUID) -> Verification:
    verification = await lock_unconfirmed_submission(session, user_id=user_id)
    if verification is None or verification.id != verification_id:
        raise SubmissionExpiredError
    return verification
