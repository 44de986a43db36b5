from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from wabi.core.models import CreationTime, Model, PrimaryKey, UserId, build_enum_constraint


class VerificationResult(StrEnum):
    PENDING = auto()
    PASS = auto()
    FAIL = auto()


class RejectionReason(StrEnum):
    ID_NOT_FOUND = auto()
    ID_INACTIVE = auto()
    DOB_MISMATCH = auto()
    ISSUER_PHONE_MISSING = auto()
    ID_ALREADY_REGISTERED = auto()
    ID_PHOTO_UNREADABLE = auto()
    FACE_NOT_FOUND = auto()
    MULTIPLE_FACES = auto()
    SELFIE_TOO_DARK = auto()
    SELFIE_BLURRY = auto()
    BLINK_NOT_DETECTED = auto()
    HEAD_TURN_NOT_DETECTED = auto()
    FACE_MISMATCH = auto()


class Verification(Model):
    """One submission. Triggers set `decided_at` and copy the result to the user."""

    __tablename__ = "verifications"
    __table_args__ = (
        build_enum_constraint("result", VerificationResult),
        build_enum_constraint("reason", RejectionReason),
        CheckConstraint("(result = 'fail') = (reason IS NOT NULL)", name="fail_has_reason"),
        CheckConstraint(
            "result = 'pending' OR NOT requires_issuer_code", name="unconfirmed_is_pending"
        ),
        Index(None, "user_id", "submitted_at"),
        Index(None, "decided_at", postgresql_where=text("selfie_path IS NOT NULL")),
        Index(None, "result", postgresql_where=text("has_registry_photo")),
        Index(
            "uq_verifications_passed_id_number_hash",
            "id_number_hash",
            unique=True,
            postgresql_where=text("result = 'pass'"),
        ),
        Index(
            "uq_verifications_pending_user_id",
            "user_id",
            unique=True,
            postgresql_where=text("result = 'pending'"),
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    # NULL once a moderator has released a deleted account's ID.
    id_number_hash: Mapped[str | None]
    # NULL after account deletion.
    dob: Mapped[date | None]
    # NULL once the images are deleted.
    id_image_path: Mapped[str | None]
    selfie_path: Mapped[str | None]
    liveness_frame_count: Mapped[int] = mapped_column(server_default="0")
    has_registry_photo: Mapped[bool] = mapped_column(server_default=false())

    provider_ref: Mapped[str]
    # While this is true the submission is unconfirmed: it expires and costs no attempt.
    requires_issuer_code: Mapped[bool] = mapped_column(server_default=false())
    masked_issuer_phone: Mapped[str | None]
    code_attempt_count: Mapped[int] = mapped_column(server_default="0")

    # How often a worker has started the face checks.
    check_run_count: Mapped[int] = mapped_column(server_default="0")
    result: Mapped[VerificationResult] = mapped_column(
        server_default=VerificationResult.PENDING.value
    )
    reason: Mapped[RejectionReason | None]
    consented_at: Mapped[CreationTime]
    submitted_at: Mapped[CreationTime]
    review_requested_at: Mapped[datetime | None]
    moderators_notified_at: Mapped[datetime | None]
    decided_at: Mapped[datetime | None]

    @property
    def is_awaiting_moderator(self) -> bool:
        return self.result == VerificationResult.PENDING and self.review_requested_at is not None


IS_PENDING = Verification.result == VerificationResult.PENDING
IS_PASSED = Verification.result == VerificationResult.PASS
