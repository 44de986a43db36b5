"""Create verifications."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

SET_DECISION_TIME = """
CREATE FUNCTION set_decision_time() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.decided_at = CASE WHEN NEW.result <> 'pending' THEN coalesce(NEW.decided_at, now()) END;
    RETURN NEW;
END $$;

CREATE TRIGGER set_decision_time BEFORE INSERT OR UPDATE OF result ON verifications
    FOR EACH ROW EXECUTE FUNCTION set_decision_time();
"""

# A pass outranks later rows, so that editing an old attempt or deleting an unconfirmed one leaves
# the user in the right state.
APPLY_VERIFICATION_RESULT = """
CREATE FUNCTION apply_verification_result() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    affected_user_id uuid := coalesce(NEW.user_id, OLD.user_id);
    effective verifications;
BEGIN
    PERFORM FROM users WHERE id = affected_user_id FOR NO KEY UPDATE;
    SELECT * INTO effective FROM verifications WHERE user_id = affected_user_id
    ORDER BY result = 'pass' DESC, submitted_at DESC LIMIT 1;
    UPDATE users SET
        verification = CASE effective.result
            WHEN 'pass' THEN 'verified' WHEN 'fail' THEN 'rejected' WHEN 'pending' THEN 'pending'
            ELSE 'none'
        END,
        verified_at = CASE WHEN effective.result = 'pass' THEN effective.decided_at END,
        reject_reason = effective.reason
    WHERE id = affected_user_id;
    IF NEW.result <> 'pending' AND NEW.result IS DISTINCT FROM OLD.result THEN
        INSERT INTO pending_notifications (user_id, type, record_id)
        VALUES (NEW.user_id, 'verification_decided', NEW.id) ON CONFLICT DO NOTHING;
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER apply_verification_result
    AFTER INSERT OR UPDATE OF result, reason OR DELETE ON verifications
    FOR EACH ROW EXECUTE FUNCTION apply_verification_result();
"""


def upgrade() -> None:
    op.create_table(
        "verifications",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id_number_hash", sa.Text(), nullable=True),
        sa.Column("dob", sa.Date(), nullable=True),
        sa.Column("id_image_path", sa.Text(), nullable=True),
        sa.Column("selfie_path", sa.Text(), nullable=True),
        sa.Column("liveness_frame_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("has_registry_photo", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column("provider_ref", sa.Text(), nullable=False),
        sa.Column("requires_issuer_code", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column("masked_issuer_phone", sa.Text(), nullable=True),
        sa.Column("code_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("check_run_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("result", sa.String(length=32), server_default="pending", nullable=False),
        sa.Column("reason", sa.String(length=32), nullable=True),
        sa.Column(
            "consented_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "submitted_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("review_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("moderators_notified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(result = 'fail') = (reason IS NOT NULL)",
            name=op.f("ck_verifications_fail_has_reason"),
        ),
        sa.CheckConstraint(
            "reason IN ('id_not_found', 'id_inactive', 'dob_mismatch', 'issuer_phone_missing',"
            " 'id_already_registered', 'id_photo_unreadable', 'face_not_found', 'multiple_faces',"
            " 'selfie_too_dark', 'selfie_blurry', 'blink_not_detected', 'head_turn_not_detected',"
            " 'face_mismatch')",
            name=op.f("ck_verifications_reason"),
        ),
        sa.CheckConstraint(
            "result IN ('pending', 'pass', 'fail')", name=op.f("ck_verifications_result")
        ),
        sa.CheckConstraint(
            "result = 'pending' OR NOT requires_issuer_code",
            name=op.f("ck_verifications_unconfirmed_is_pending"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_verifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verifications")),
    )
    op.create_index(
        op.f("ix_verifications_user_id_submitted_at"),
        "verifications",
        ["user_id", "submitted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_verifications_decided_at"),
        "verifications",
        ["decided_at"],
        postgresql_where=sa.text("selfie_path IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_verifications_result"),
        "verifications",
        ["result"],
        postgresql_where=sa.text("has_registry_photo"),
    )
    op.create_index(
        "uq_verifications_passed_id_number_hash",
        "verifications",
        ["id_number_hash"],
        unique=True,
        postgresql_where=sa.text("result = 'pass'"),
    )
    op.create_index(
        "uq_verifications_pending_user_id",
        "verifications",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("result = 'pending'"),
    )
    op.execute(SET_DECISION_TIME)
    op.execute(APPLY_VERIFICATION_RESULT)
