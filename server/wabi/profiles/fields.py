"""Input rules that profiles and posts share."""

from typing import Annotated, Self

from pydantic import AfterValidator, Field, ValidationInfo, model_validator
from pydantic.alias_generators import to_camel

from wabi.core.error_codes import ErrorCode
from wabi.core.errors import FieldError
from wabi.core.schemas import Schema
from wabi.core.text import PUBLIC_TEXT, limit_length
from wabi.profiles.models import Service

# A cell is about 550 m wide. Three distances to an exact point would locate a home.
GRID_CELLS_PER_DEGREE = 200


class TimeInterval(Schema):
    day: Annotated[int, Field(ge=0, le=6)]
    """0 is Sunday."""
    start: Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
    end: Annotated[str, Field(pattern=r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")]
    """An `end` before `start` is on the next day."""

    @model_validator(mode="after")
    def reject_empty_interval(self) -> Self:
        if self.start == self.end:
            raise FieldError(
                ErrorCode.INVALID_SCHEDULE, f"start and end must differ (both are {self.start})"
            )
        return self


def snap_to_grid(degrees: float) -> float:
    return round(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE


def sort_distinct_services(services: list[Service]) -> list[Service]:
    return [service for service in Service if service in services]


def require_at_least(min_field_name: str) -> AfterValidator:
    """Build the validator of a range's maximum, whose minimum is the field `min_field_name`."""

    def validate_maximum(maximum: int, info: ValidationInfo) -> int:
        minimum = info.data.get(min_field_name)
        if minimum is not None and minimum > maximum:
            raise FieldError(
                ErrorCode.MIN_EXCEEDS_MAX,
                f"{maximum} must not be below {to_camel(min_field_name)} ({minimum})",
            )
        return maximum

    return AfterValidator(validate_maximum)


Services = Annotated[list[Service], Field(min_length=1), AfterValidator(sort_distinct_services)]
Schedule = Annotated[list[TimeInterval], Field(min_length=1, max_length=42)]
MonthlyAmount = Annotated[int, Field(ge=1, le=1_000_000)]
Latitude = Annotated[float, Field(ge=3, le=15), AfterValidator(snap_to_grid)]
Longitude = Annotated[float, Field(ge=32.5, le=48), AfterValidator(snap_to_grid)]
AreaName = Annotated[str, limit_length(60, min_length=1), PUBLIC_TEXT]
PublicParagraph = Annotated[str, limit_length(500), PUBLIC_TEXT]
