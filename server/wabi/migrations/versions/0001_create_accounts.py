"""Create accounts."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None

NOTIFY_SESSION_REVOKED = """
CREATE FUNCTION notify_session_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('wabi_events', json_build_object(
        'type', 'session_revoked', 'user_id', OLD.user_id, 'auth_session_id', OLD.id
    )::text);
    RETURN NULL;
END $$;

CREATE TRIGGER notify_session_revoked AFTER DELETE ON auth_sessions
    FOR EACH ROW EXECUTE FUNCTION notify_session_revoked();
"""

NOTIFY_USER_CHANGED = """
CREATE FUNCTION notify_user_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('wabi_events', json_build_object(
        'type', 'user_changed', 'user_id', NEW.id
    )::text);
    RETURN NULL;
END $$;

CREATE TRIGGER notify_user_changed AFTER UPDATE OF status, phone, verification ON users
    FOR EACH ROW EXECUTE FUNCTION notify_user_changed();
"""

REVOKE_SESSIONS_ON_PHONE_CHANGE = """
CREATE FUNCTION revoke_user_sessions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM auth_sessions WHERE user_id = NEW.id;
    RETURN NULL;
END $$;

CREATE TRIGGER revoke_user_sessions AFTER UPDATE OF phone ON users
    FOR EACH ROW WHEN (OLD.phone IS DISTINCT FROM NEW.phone)
    EXECUTE FUNCTION revoke_user_sessions();
"""


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("role", sa.String(length=32), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("language", sa.String(length=32), nullable=False),
        sa.Column("status", sa.String(length=32), server_default="active", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "last_active_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("verification", sa.String(length=32), server_default="none", nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("notify_requests", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("notify_messages", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column(
            "notify_verification", sa.Boolean(), server_default=sa.text("true"), nullable=False
        ),
        sa.CheckConstraint("language IN ('am', 'om', 'ti', 'en')", name=op.f("ck_users_language")),
        sa.CheckConstraint("phone ~ '^[+]251[0-9]{9}$'", name=op.f("ck_users_phone")),
        sa.CheckConstraint("role IN ('family', 'helper')", name=op.f("ck_users_role")),
        sa.CheckConstraint(
            "status <> 'deleted' OR phone IS NULL", name=op.f("ck_users_deleted_has_no_phone")
        ),
        sa.CheckConstraint(
            "status IN ('active', 'suspended', 'deleted')", name=op.f("ck_users_status")
        ),
        sa.CheckConstraint(
            "verification IN ('none', 'pending', 'verified', 'rejected')",
            name=op.f("ck_users_verification"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("phone_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "registrations",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_registrations")),
        sa.UniqueConstraint("phone", name=op.f("uq_registrations_phone")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_events")),
    )
    op.create_index(
        op.f("ix_rate_limit_events_key_created_at"),
        "rate_limit_events",
        ["key", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_rate_limit_events_created_at"), "rate_limit_events", ["created_at"])
    op.execute(NOTIFY_SESSION_REVOKED)
    op.execute(NOTIFY_USER_CHANGED)
    op.execute(REVOKE_SESSIONS_ON_PHONE_CHANGE)
