"""Create reviews, reports and blocks."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"

UPDATE_RATING = """
CREATE FUNCTION update_rating() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    rated_user_id uuid := coalesce(NEW.subject_id, OLD.subject_id);
    average_stars float;
    review_count int;
BEGIN
    -- The lock makes the average below include every review committed by a concurrent writer.
    PERFORM FROM users WHERE id = rated_user_id FOR NO KEY UPDATE;
    SELECT coalesce(round(avg(stars), 2), 0), count(*) INTO average_stars, review_count
    FROM reviews WHERE subject_id = rated_user_id AND NOT hidden;
    UPDATE helper_profiles SET rating_avg = average_stars, rating_count = review_count
    WHERE user_id = rated_user_id;
    UPDATE family_profiles SET rating_avg = average_stars, rating_count = review_count
    WHERE user_id = rated_user_id;
    RETURN NULL;
END $$;

CREATE TRIGGER update_rating AFTER INSERT OR DELETE OR UPDATE OF stars, hidden ON reviews
    FOR EACH ROW EXECUTE FUNCTION update_rating();
"""


def upgrade() -> None:
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("comment", sa.Text(), server_default="", nullable=False),
        sa.Column("hidden", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("author_id <> subject_id", name=op.f("ck_reviews_distinct_users")),
        sa.CheckConstraint("char_length(comment) <= 500", name=op.f("ck_reviews_comment")),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_reviews_stars")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_reviews_author_id")),
        sa.ForeignKeyConstraint(
            ["connection_id"], ["connections.id"], name=op.f("fk_reviews_connection_id")
        ),
        sa.ForeignKeyConstraint(["subject_id"], ["users.id"], name=op.f("fk_reviews_subject_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint(
            "author_id", "connection_id", name=op.f("uq_reviews_author_id_connection_id")
        ),
    )
    op.create_index(
        op.f("ix_reviews_subject_id_created_at"),
        "reviews",
        ["subject_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.String(length=32), nullable=False),
        sa.Column("details", sa.Text(), server_default="", nullable=False),
        sa.Column("state", sa.String(length=32), server_default="open", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("moderators_notified_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "reason IN ('harassment', 'fraud', 'unsafe', 'fake_profile', 'other')",
            name=op.f("ck_reports_reason"),
        ),
        sa.CheckConstraint(
            "state IN ('open', 'actioned', 'dismissed')", name=op.f("ck_reports_state")
        ),
        sa.CheckConstraint("char_length(details) <= 1000", name=op.f("ck_reports_details")),
        sa.CheckConstraint("reporter_id <> subject_id", name=op.f("ck_reports_distinct_users")),
        sa.ForeignKeyConstraint(
            ["connection_id"], ["connections.id"], name=op.f("fk_reports_connection_id")
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.ForeignKeyConstraint(["subject_id"], ["users.id"], name=op.f("fk_reports_subject_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        "ix_reports_open_subject_id",
        "reports",
        ["subject_id"],
        unique=False,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        op.f("ix_reports_reporter_id_created_at"),
        "reports",
        ["reporter_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.execute(UPDATE_RATING)
