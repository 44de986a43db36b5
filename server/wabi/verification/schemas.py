from datetime import date, datetime, timedelta, timezone
from typing import Annotated

from fastapi import UploadFile
from pydantic import AfterValidator, Field

from wabi.core.clock import get_current_time
from wabi.core.error_codes import ErrorCode
from wabi.core.errors import FieldError
from wabi.core.schemas import InputSchema, Schema
from wabi.core.text import OneTimeCode
from wabi.verification.id_numbers import IdNumber
from wabi.verification.models import RejectionReason, VerificationResult

MINIMUM_AGE = 18
EARLIEST_DOB = date(1900, 1, 1)
LIVENESS_FRAME_COUNT = 3
EAST_AFRICA_TIME = timezone(timedelta(hours=3))


def _require_minimum_age(dob: date) -> date:
    today = get_current_time().astimezone(EAST_AFRICA_TIME)
    if (dob.year + MINIMUM_AGE, dob.month, dob.day) > (today.year, today.month, today.day):
        raise FieldError(ErrorCode.BELOW_MINIMUM_AGE, f"must be at least {MINIMUM_AGE} years ago")
    return dob


def _require_true(value: bool) -> bool:
    if not value:
        raise ValueError("must be true")
    return value


class VerificationSubmission(InputSchema):
    id_number: IdNumber
    dob: Annotated[date, Field(ge=EARLIEST_DOB), AfterValidator(_require_minimum_age)]
    id_photo: UploadFile
    selfie: UploadFile
    blink: Annotated[bool, AfterValidator(_require_true)]
    """States that the app showed the blink prompt. The server detects the blink itself."""
    liveness_frames: list[UploadFile] = Field(default=[], max_length=LIVENESS_FRAME_COUNT)
    """In capture order: eyes closed, eyes open, head turned."""


class VerificationStatus(Schema):
    result: VerificationResult | None
    """Null before the first submission."""
    reason: RejectionReason | None
    submitted_at: datetime | None
    remaining_attempts: int
    retry_at: datetime | None
    """Set while no attempt remains."""
    requires_issuer_code: bool
    masked_issuer_phone: str | None
    is_awaiting_moderator: bool
    is_issuer_available: bool


class IssuerCodeRequest(InputSchema):
    id_number: IdNumber


class IssuerCodeConfirmation(IssuerCodeRequest):
    code: OneTimeCode
