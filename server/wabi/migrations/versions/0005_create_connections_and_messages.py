"""Create connections and messages."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

CHECK_CONNECTION_TRANSITION = """
CREATE FUNCTION check_connection_transition() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NEW.state <> OLD.state AND (OLD.state, NEW.state) NOT IN (
        ('requested', 'active'), ('requested', 'declined'), ('requested', 'withdrawn'),
        ('active', 'ended')
    ) THEN
        RAISE check_violation
            USING MESSAGE = 'state cannot change from ' || OLD.state || ' to ' || NEW.state;
    END IF;
    IF (OLD.requester_shared_phone AND NOT NEW.requester_shared_phone)
        OR (OLD.recipient_shared_phone AND NOT NEW.recipient_shared_phone)
    THEN
        RAISE check_violation USING MESSAGE = 'a share flag cannot change from true to false';
    END IF;
    RETURN NEW;
END $$;

CREATE TRIGGER check_connection_transition BEFORE UPDATE ON connections
    FOR EACH ROW EXECUTE FUNCTION check_connection_transition();
"""

NOTIFY_CONNECTION_EVENT = """
CREATE FUNCTION notify_connection_event() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('wabi_events', json_build_object(
        'type', TG_ARGV[0], 'connection_id', NEW.id,
        'user_ids', ARRAY[NEW.requester_id, NEW.recipient_id]
    )::text);
    RETURN NULL;
END $$;

CREATE TRIGGER notify_connection_changed AFTER INSERT OR UPDATE ON connections
    FOR EACH ROW EXECUTE FUNCTION notify_connection_event('connection_changed');

CREATE TRIGGER notify_phones_shared AFTER UPDATE ON connections
    FOR EACH ROW WHEN (
        NEW.requester_shared_phone AND NEW.recipient_shared_phone
        AND NOT (OLD.requester_shared_phone AND OLD.recipient_shared_phone)
    )
    EXECUTE FUNCTION notify_connection_event('phones_shared');
"""

NOTIFY_MESSAGE_CREATED = """
CREATE FUNCTION notify_message_created() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    other_user_id uuid := (
        SELECT CASE NEW.sender_id WHEN requester_id THEN recipient_id ELSE requester_id END
        FROM connections WHERE id = NEW.connection_id
    );
BEGIN
    PERFORM pg_notify('wabi_events', json_build_object(
        'type', 'message_created', 'message_id', NEW.id,
        'user_ids', ARRAY[NEW.sender_id, other_user_id]
    )::text);
    INSERT INTO pending_notifications (user_id, type, record_id)
        VALUES (other_user_id, 'message_received', NEW.connection_id)
        ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$;

CREATE TRIGGER notify_message_created AFTER INSERT ON messages
    FOR EACH ROW WHEN (NEW.read_at IS NULL) EXECUTE FUNCTION notify_message_created();
"""


def upgrade() -> None:
    op.create_table(
        "connections",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("job_post_id", sa.Uuid(), nullable=True),
        sa.Column("state", sa.String(length=32), server_default="requested", nullable=False),
        sa.Column(
            "requester_shared_phone", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column(
            "recipient_shared_phone", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("responded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "state IN ('requested', 'active', 'declined', 'withdrawn', 'ended')",
            name=op.f("ck_connections_state"),
        ),
        sa.CheckConstraint(
            "requester_id <> recipient_id", name=op.f("ck_connections_distinct_users")
        ),
        sa.ForeignKeyConstraint(
            ["job_post_id"],
            ["job_posts.id"],
            name=op.f("fk_connections_job_post_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_connections_recipient_id")
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["users.id"], name=op.f("fk_connections_requester_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_connections")),
    )
    op.create_index(
        op.f("ix_connections_job_post_id"), "connections", ["job_post_id"], unique=False
    )
    op.create_index(
        op.f("ix_connections_created_at"),
        "connections",
        ["created_at"],
        postgresql_where=sa.text("state = 'requested'"),
    )
    op.create_index(
        op.f("ix_connections_recipient_id_created_at"),
        "connections",
        ["recipient_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_connections_requester_id_created_at"),
        "connections",
        ["requester_id", "created_at"],
        unique=False,
    )
    op.create_index(
        "uq_connections_open_pair",
        "connections",
        [
            sa.literal_column("least(requester_id, recipient_id)"),
            sa.literal_column("greatest(requester_id, recipient_id)"),
        ],
        unique=True,
        postgresql_where=sa.text("state IN ('requested', 'active')"),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "sent_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("char_length(body) BETWEEN 1 AND 2000", name=op.f("ck_messages_body")),
        sa.ForeignKeyConstraint(
            ["connection_id"], ["connections.id"], name=op.f("fk_messages_connection_id")
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "connection_id",
            "sequence_number",
            name=op.f("uq_messages_connection_id_sequence_number"),
        ),
        sa.UniqueConstraint("sender_id", "client_id", name=op.f("uq_messages_sender_id_client_id")),
    )
    op.create_index(
        op.f("ix_messages_sender_id_sent_at"), "messages", ["sender_id", "sent_at"], unique=False
    )
    op.create_index(
        "ix_messages_unread",
        "messages",
        ["connection_id", "sender_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.execute(CHECK_CONNECTION_TRANSITION)
    op.execute(NOTIFY_CONNECTION_EVENT)
    op.execute(NOTIFY_MESSAGE_CREATED)
