"""The interface to the ID issuer and the face checks."""

from dataclasses import dataclass
from datetime import date
from typing import Protocol

from wabi.core.error_codes import ErrorCode
from wabi.core.errors import UnavailableError
from wabi.verification.models import RejectionReason, VerificationResult


@dataclass(frozen=True)
class IssuerTransaction:
    provider_ref: str
    requires_code: bool = False
    masked_phone: str | None = None
    rejection_reason: RejectionReason | None = None


@dataclass(frozen=True, repr=False)
class IssuerConfirmation:
    registry_photo: bytes | None = None
    rejection_reason: RejectionReason | None = None


@dataclass(frozen=True, repr=False)
class SubmissionImages:
    """JPEG files. `liveness_frames` are in capture order: eyes closed, eyes open, head turned."""

    id_photo: bytes
    selfie: bytes
    liveness_frames: tuple[bytes, ...]
    registry_photo: bytes | None = None


@dataclass(frozen=True)
class Decision:
    result: VerificationResult
    reason: RejectionReason | None = None


PASSED = Decision(VerificationResult.PASS)
NEEDS_REVIEW = Decision(VerificationResult.PENDING)


def build_rejection(reason: RejectionReason) -> Decision:
    return Decision(VerificationResult.FAIL, reason)


class IssuerUnavailableError(UnavailableError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.ISSUER_UNAVAILABLE, "The ID issuer is unavailable")


class IdChecker(Protocol):
    """`id_number` is never stored, so the methods that take it run inside the HTTP request.

    They return a `rejection_reason` for a verdict on the ID, which costs an attempt. They raise an
    `ApiError` for an outage, a rate limit, or a wrong or expired code, which costs none.
    """

    async def check_availability(self) -> bool:
        """Return whether the issuer answers."""

    async def start_transaction(self, *, id_number: str) -> IssuerTransaction:
        """Ask the issuer to send a one-time code to the holder's registered phone."""

    async def confirm_code(
        self, *, provider_ref: str, id_number: str, dob: date, code: str
    ) -> IssuerConfirmation:
        """Have the issuer check `code` and `dob`."""

    async def check_images(self, *, provider_ref: str, images: SubmissionImages) -> Decision:
        """Decide a confirmed submission. This runs in the worker and may be repeated."""
