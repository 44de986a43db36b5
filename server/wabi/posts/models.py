from datetime import date
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, Computed, Index
from sqlalchemy.dialects.postgresql import Range
from sqlalchemy.orm import Mapped, mapped_column

from wabi.core.models import CreationTime, Model, PrimaryKey, UserId, build_enum_constraint
from wabi.profiles.models import (
    AreaColumns,
    ScheduleJson,
    ServiceArray,
    ServiceMask,
    build_area_constraints,
    build_half_hour_mask_column,
    build_search_index,
    build_services_constraint,
    build_week_minutes_column,
)


class PostState(StrEnum):
    OPEN = auto()
    PAUSED = auto()
    CLOSED = auto()


class JobPost(AreaColumns, Model):
    __tablename__ = "job_posts"
    __table_args__ = (
        *build_area_constraints(),
        build_services_constraint(),
        build_enum_constraint("state", PostState),
        CheckConstraint("jsonb_array_length(schedule) BETWEEN 1 AND 42", name="schedule"),
        CheckConstraint(
            "budget_min BETWEEN 1 AND budget_max AND budget_max <= 1000000", name="budget"
        ),
        CheckConstraint("char_length(notes) <= 500", name="notes"),
        Index(None, "family_id", "created_at"),
        build_search_index(
            "ix_job_posts_search",
            condition="state = 'open'",
            included_columns=[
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
        ),
    )

    id: Mapped[PrimaryKey]
    family_id: Mapped[UserId]
    services: Mapped[ServiceArray]
    schedule: Mapped[ScheduleJson]
    live_in: Mapped[bool]
    budget_min: Mapped[int]
    budget_max: Mapped[int]
    start_date: Mapped[date]
    notes: Mapped[str] = mapped_column(server_default="")
    state: Mapped[PostState] = mapped_column(server_default=PostState.OPEN.value)
    created_at: Mapped[CreationTime]

    # Triggers copy this from the family's profile, so that ranking sorts posts without a join.
    family_rating_avg: Mapped[float] = mapped_column(server_default="0")
    service_mask: Mapped[ServiceMask]
    week_minutes: Mapped[list[Range[int]]] = build_week_minutes_column("schedule")
    half_hour_mask: Mapped[str] = build_half_hour_mask_column("schedule")
    minute_count: Mapped[int] = mapped_column(
        Computed("count_week_minutes(schedule)", persisted=True)
    )
