"""Create profiles and posts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"

# The generated columns call these. A week has 10080 minutes and starts on Sunday at 00:00.
SEARCH_COLUMN_FUNCTIONS = """
CREATE FUNCTION compute_service_mask(services text[]) RETURNS int IMMUTABLE RETURN (
    SELECT bit_or(1 << (array_position(
        '{cooking,childcare,eldercare,cleaning,laundry,other}', service
    ) - 1))
    FROM unnest(services) AS service
);

CREATE FUNCTION compute_week_minute(day int, clock_time time) RETURNS int IMMUTABLE
RETURN day * 1440 + date_part('epoch', clock_time)::int / 60;

CREATE FUNCTION compute_week_minutes(schedule jsonb) RETURNS int4multirange IMMUTABLE RETURN (
    SELECT range_agg(int4range(
        compute_week_minute(day + day_offset, start),
        compute_week_minute(day + day_offset + ("end" < start)::int, "end")
    )) * '{[0,10080)}'
    FROM jsonb_to_recordset(schedule) AS intervals(day int, start time, "end" time),
        -- The previous week's Saturday night reaches into this week's Sunday.
        unnest(ARRAY[0, -7]) AS day_offset
);

CREATE FUNCTION count_week_minutes(schedule jsonb) RETURNS int IMMUTABLE RETURN (
    SELECT sum(upper(minutes) - lower(minutes))
    FROM unnest(compute_week_minutes(schedule)) AS minutes
);

CREATE FUNCTION compute_half_hour_mask(schedule jsonb) RETURNS bit(336) IMMUTABLE RETURN (
    SELECT bit_or((all_bits >> (lower(minutes) / 30)) # (all_bits >> ((upper(minutes) + 29) / 30)))
    FROM unnest(compute_week_minutes(schedule)) AS minutes, CAST(-1 AS bit(336)) AS all_bits
);
"""

# Both a new post and a new rating lock the family's `users` row, so neither misses the other.
COPY_FAMILY_RATING = """
CREATE FUNCTION initialize_post_rating() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT coalesce(max(rating_avg), 0) INTO NEW.family_rating_avg
    FROM family_profiles WHERE user_id = NEW.family_id;
    RETURN NEW;
END $$;

CREATE TRIGGER initialize_post_rating BEFORE INSERT ON job_posts
    FOR EACH ROW EXECUTE FUNCTION initialize_post_rating();

CREATE FUNCTION update_post_ratings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE job_posts SET family_rating_avg = NEW.rating_avg WHERE family_id = NEW.user_id;
    RETURN NULL;
END $$;

CREATE TRIGGER update_post_ratings AFTER INSERT OR UPDATE OF rating_avg ON family_profiles
    FOR EACH ROW EXECUTE FUNCTION update_post_ratings();
"""


def upgrade() -> None:
    op.execute(SEARCH_COLUMN_FUNCTIONS)
    op.create_table(
        "helper_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("services", postgresql.ARRAY(sa.String(length=32)), nullable=False),
        sa.Column("availability", postgresql.JSONB(), nullable=False),
        sa.Column("live_in", sa.Boolean(), nullable=False),
        sa.Column("wage_min", sa.Integer(), nullable=False),
        sa.Column("wage_max", sa.Integer(), nullable=False),
        sa.Column("experience_years", sa.Integer(), nullable=False),
        sa.Column("bio", sa.Text(), server_default="", nullable=False),
        sa.Column("is_available", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column(
            "service_mask",
            sa.Integer(),
            sa.Computed("compute_service_mask(services)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "week_minutes",
            postgresql.INT4MULTIRANGE(),
            sa.Computed("compute_week_minutes(availability)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "half_hour_mask",
            postgresql.BIT(336),
            sa.Computed("compute_half_hour_mask(availability)", persisted=True),
            nullable=False,
        ),
        sa.Column("photo_path", sa.Text(), nullable=True),
        sa.Column("rating_avg", sa.Double(), server_default="0", nullable=False),
        sa.Column("rating_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("area_name", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "cardinality(services) > 0 AND services <@"
            " '{cooking,childcare,eldercare,cleaning,laundry,other}'",
            name=op.f("ck_helper_profiles_services"),
        ),
        sa.CheckConstraint(
            "char_length(area_name) <= 60", name=op.f("ck_helper_profiles_area_name")
        ),
        sa.CheckConstraint("char_length(bio) <= 500", name=op.f("ck_helper_profiles_bio")),
        sa.CheckConstraint(
            "char_length(display_name) BETWEEN 1 AND 40",
            name=op.f("ck_helper_profiles_display_name"),
        ),
        sa.CheckConstraint(
            "experience_years BETWEEN 0 AND 50", name=op.f("ck_helper_profiles_experience_years")
        ),
        sa.CheckConstraint(
            "jsonb_array_length(availability) BETWEEN 1 AND 42",
            name=op.f("ck_helper_profiles_availability"),
        ),
        sa.CheckConstraint(
            "lat BETWEEN 3 AND 15 AND lng BETWEEN 32.5 AND 48",
            name=op.f("ck_helper_profiles_coordinates"),
        ),
        sa.CheckConstraint(
            "wage_min BETWEEN 1 AND wage_max AND wage_max <= 1000000",
            name=op.f("ck_helper_profiles_wage"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_helper_profiles_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_helper_profiles")),
    )
    op.create_index(
        "ix_helper_profiles_search",
        "helper_profiles",
        ["live_in", "service_mask", "lat", "lng"],
        postgresql_include=[
            "rating_avg",
            "created_at",
            "user_id",
            "wage_min",
            "wage_max",
            "half_hour_mask",
            "week_minutes",
        ],
        postgresql_where=sa.text("is_available"),
    )
    op.create_table(
        "family_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("household_size", sa.Integer(), nullable=False),
        sa.Column("photo_path", sa.Text(), nullable=True),
        sa.Column("rating_avg", sa.Double(), server_default="0", nullable=False),
        sa.Column("rating_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("area_name", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "char_length(area_name) <= 60", name=op.f("ck_family_profiles_area_name")
        ),
        sa.CheckConstraint(
            "char_length(display_name) BETWEEN 1 AND 40",
            name=op.f("ck_family_profiles_display_name"),
        ),
        sa.CheckConstraint(
            "household_size BETWEEN 1 AND 20", name=op.f("ck_family_profiles_household_size")
        ),
        sa.CheckConstraint(
            "lat BETWEEN 3 AND 15 AND lng BETWEEN 32.5 AND 48",
            name=op.f("ck_family_profiles_coordinates"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_family_profiles_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_family_profiles")),
    )
    op.create_table(
        "job_posts",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("services", postgresql.ARRAY(sa.String(length=32)), nullable=False),
        sa.Column("schedule", postgresql.JSONB(), nullable=False),
        sa.Column("live_in", sa.Boolean(), nullable=False),
        sa.Column("budget_min", sa.Integer(), nullable=False),
        sa.Column("budget_max", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("notes", sa.Text(), server_default="", nullable=False),
        sa.Column("state", sa.String(length=32), server_default="open", nullable=False),
        sa.Column(
            "service_mask",
            sa.Integer(),
            sa.Computed("compute_service_mask(services)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "week_minutes",
            postgresql.INT4MULTIRANGE(),
            sa.Computed("compute_week_minutes(schedule)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "half_hour_mask",
            postgresql.BIT(336),
            sa.Computed("compute_half_hour_mask(schedule)", persisted=True),
            nullable=False,
        ),
        sa.Column("family_rating_avg", sa.Double(), server_default="0", nullable=False),
        sa.Column(
            "minute_count",
            sa.Integer(),
            sa.Computed("count_week_minutes(schedule)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("area_name", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "cardinality(services) > 0 AND services <@"
            " '{cooking,childcare,eldercare,cleaning,laundry,other}'",
            name=op.f("ck_job_posts_services"),
        ),
        sa.CheckConstraint(
            "state IN ('open', 'paused', 'closed')", name=op.f("ck_job_posts_state")
        ),
        sa.CheckConstraint(
            "budget_min BETWEEN 1 AND budget_max AND budget_max <= 1000000",
            name=op.f("ck_job_posts_budget"),
        ),
        sa.CheckConstraint("char_length(area_name) <= 60", name=op.f("ck_job_posts_area_name")),
        sa.CheckConstraint("char_length(notes) <= 500", name=op.f("ck_job_posts_notes")),
        sa.CheckConstraint(
            "jsonb_array_length(schedule) BETWEEN 1 AND 42", name=op.f("ck_job_posts_schedule")
        ),
        sa.CheckConstraint(
            "lat BETWEEN 3 AND 15 AND lng BETWEEN 32.5 AND 48",
            name=op.f("ck_job_posts_coordinates"),
        ),
        sa.ForeignKeyConstraint(["family_id"], ["users.id"], name=op.f("fk_job_posts_family_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job_posts")),
    )
    op.create_index(
        op.f("ix_job_posts_family_id_created_at"),
        "job_posts",
        ["family_id", "created_at"],
        unique=False,
    )
    op.create_index(
        "ix_job_posts_search",
        "job_posts",
        ["live_in", "service_mask", "lat", "lng"],
        postgresql_include=[
            "family_rating_avg",
            "created_at",
            "id",
            "family_id",
            "budget_min",
            "budget_max",
            "minute_count",
            "half_hour_mask",
            "week_minutes",
        ],
        postgresql_where=sa.text("state = 'open'"),
    )
    op.execute(COPY_FAMILY_RATING)
