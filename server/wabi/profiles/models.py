from enum import StrEnum, auto
from pathlib import PurePosixPath
from typing import Annotated, Any

from sqlalchemy import CheckConstraint, Computed, Index, text, true
from sqlalchemy.dialects.postgresql import ARRAY, BIT, INT4MULTIRANGE, JSONB, Range
from sqlalchemy.orm import Mapped, MappedColumn, mapped_column

from wabi.core.models import CreationTime, Model, UserId, build_enum_type


class Service(StrEnum):
    COOKING = auto()
    CHILDCARE = auto()
    ELDERCARE = auto()
    CLEANING = auto()
    LAUNDRY = auto()
    OTHER = auto()


# The same bits as in the SQL function `compute_service_mask`.
SERVICE_BITS = {service: 1 << index for index, service in enumerate(Service)}

ServiceArray = Annotated[list[Service], mapped_column(ARRAY(build_enum_type(Service)))]
ServiceMask = Annotated[
    int, mapped_column(Computed("compute_service_mask(services)", persisted=True))
]
ScheduleJson = Annotated[list[dict[str, Any]], mapped_column(JSONB)]


def build_week_minutes_column(schedule_column_name: str) -> MappedColumn[list[Range[int]]]:
    """Derive from a schedule its disjoint ranges of minutes since Sunday 00:00."""
    expression = f"compute_week_minutes({schedule_column_name})"
    return mapped_column(INT4MULTIRANGE, Computed(expression, persisted=True), deferred=True)


def build_half_hour_mask_column(schedule_column_name: str) -> MappedColumn[str]:
    """Derive from a schedule one bit for each half hour of the week that it overlaps."""
    expression = f"compute_half_hour_mask({schedule_column_name})"
    return mapped_column(BIT(7 * 48), Computed(expression, persisted=True), deferred=True)


def build_search_index(name: str, *, condition: str, included_columns: list[str]) -> Index:
    """Index what a score threshold bounds. With `included_columns`, ranking skips the table."""
    return Index(
        name,
        "live_in",
        "service_mask",
        "lat",
        "lng",
        postgresql_include=included_columns,
        postgresql_where=text(condition),
    )


def build_services_constraint() -> CheckConstraint:
    return CheckConstraint(
        f"cardinality(services) > 0 AND services <@ '{{{','.join(Service)}}}'", name="services"
    )


def build_area_constraints() -> tuple[CheckConstraint, ...]:
    return (
        CheckConstraint("lat BETWEEN 3 AND 15 AND lng BETWEEN 32.5 AND 48", name="coordinates"),
        CheckConstraint("char_length(area_name) <= 60", name="area_name"),
    )


class AreaColumns:
    lat: Mapped[float]
    lng: Mapped[float]
    area_name: Mapped[str]


class ProfileColumns(AreaColumns):
    user_id: Mapped[UserId] = mapped_column(primary_key=True, sort_order=-1)
    display_name: Mapped[str] = mapped_column(sort_order=-1)
    photo_path: Mapped[str | None]
    # A trigger on `reviews` writes the rating.
    rating_avg: Mapped[float] = mapped_column(server_default="0")
    rating_count: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[CreationTime]

    @property
    def photo_url(self) -> str | None:
        if self.photo_path is None:
            return None
        # The version changes with each upload, so the app can cache a URL indefinitely.
        return f"/users/{self.user_id}/photo?v={PurePosixPath(self.photo_path).name}"

    @property
    def thumbnail_url(self) -> str | None:
        return f"{self.photo_url}&size=thumbnail" if self.photo_path else None


class HelperProfile(ProfileColumns, Model):
    __tablename__ = "helper_profiles"
    __table_args__ = (
        *build_area_constraints(),
        build_services_constraint(),
        CheckConstraint("char_length(display_name) BETWEEN 1 AND 40", name="display_name"),
        CheckConstraint("jsonb_array_length(availability) BETWEEN 1 AND 42", name="availability"),
        CheckConstraint("wage_min BETWEEN 1 AND wage_max AND wage_max <= 1000000", name="wage"),
        CheckConstraint("experience_years BETWEEN 0 AND 50", name="experience_years"),
        CheckConstraint("char_length(bio) <= 500", name="bio"),
        build_search_index(
            "ix_helper_profiles_search",
            condition="is_available",
            included_columns=[
                "rating_avg",
                "created_at",
                "user_id",
                "wage_min",
                "wage_max",
                "half_hour_mask",
                "week_minutes",
            ],
        ),
    )

    services: Mapped[ServiceArray]
    availability: Mapped[ScheduleJson]
    live_in: Mapped[bool]
    wage_min: Mapped[int]
    wage_max: Mapped[int]
    experience_years: Mapped[int]
    bio: Mapped[str] = mapped_column(server_default="")
    is_available: Mapped[bool] = mapped_column(server_default=true())
    service_mask: Mapped[ServiceMask]
    week_minutes: Mapped[list[Range[int]]] = build_week_minutes_column("availability")
    half_hour_mask: Mapped[str] = build_half_hour_mask_column("availability")


class FamilyProfile(ProfileColumns, Model):
    __tablename__ = "family_profiles"
    __table_args__ = (
        *build_area_constraints(),
        CheckConstraint("char_length(display_name) BETWEEN 1 AND 40", name="display_name"),
        CheckConstraint("household_size BETWEEN 1 AND 20", name="household_size"),
    )

    household_size: Mapped[int]


Profile = HelperProfile | FamilyProfile
