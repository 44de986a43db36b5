"""Classification of IDA's error codes."""

import logging
from datetime import timedelta

from wabi.core.clock import get_current_time
from wabi.core.error_codes import ErrorCode
from wabi.core.errors import FailedAttemptError, RateLimitError
from wabi.verification.id_checker import IssuerUnavailableError
from wabi.verification.models import RejectionReason

logger = logging.getLogger(__name__)

# IDA does not report when its limits end. This is the lifetime of one code.
RATE_LIMIT_DELAY = timedelta(minutes=3)


class IdRejectedError(Exception):
    """The issuer's verdict on an ID, as opposed to a failure to give one."""

    def __init__(self, reason: RejectionReason) -> None:
        super().__init__(reason)
        self.reason = reason


class ResponseTimeoutError(IssuerUnavailableError):
    """IDA received the request and may still act on it."""


def build_error(error_code: str) -> Exception:
    match error_code.removeprefix("IDA-"):
        case "MLC-002" | "MLC-018" | "MLC-026" | "MLC-027" | "MLC-028" | "MLC-029":
            return IdRejectedError(RejectionReason.ID_NOT_FOUND)
        case "MLC-003" | "MLC-010" | "MLC-019" | "MLC-022":
            return IdRejectedError(RejectionReason.ID_INACTIVE)
        case "DEA-001":
            return IdRejectedError(RejectionReason.DOB_MISMATCH)
        case "MLC-014":
            return IdRejectedError(RejectionReason.ISSUER_PHONE_MISSING)
        case "OTA-004":
            return FailedAttemptError(ErrorCode.WRONG_CODE, "code is wrong")
        case "OTA-003" | "OTA-012":
            return FailedAttemptError(ErrorCode.CODE_EXPIRED, "code has expired or has been used")
        case "OTA-001" | "OTA-006" | "OTA-007" | "OTA-013":
            return RateLimitError(
                ErrorCode.ISSUER_CODE_LIMIT,
                "The ID issuer's own limit on codes is reached",
                retry_at=get_current_time() + RATE_LIMIT_DELAY,
            )
        case _:
            return report_outage(f"unexpected error code {error_code!r}")


def report_outage(cause: str) -> IssuerUnavailableError:
    """Log `cause` for the operator and return the error for the caller."""
    logger.error("Fayda is unavailable or misconfigured: %s", cause)
    return IssuerUnavailableError()
