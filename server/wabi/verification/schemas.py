from datetime import datetime

from wabi.core.schemas import Schema
from wabi.core.text import OneTimeCode
from wabi.verification.id_numbers import IdNumber
from wabi.verification.models import RejectionReason, VerificationResult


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


class IssuerCodeRequest(Schema):
    id_number: IdNumber


class IssuerCodeConfirmation(IssuerCodeRequest):
    code: OneTimeCode
