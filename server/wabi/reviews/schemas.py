from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from wabi.core.schemas import InputSchema, Schema
from wabi.profiles.fields import PublicParagraph


class ReviewUpdate(InputSchema):
    stars: Annotated[int, Field(ge=1, le=5)]
    comment: PublicParagraph = ""


class ReviewInput(ReviewUpdate):
    connection_id: UUID


class ReviewContent(Schema):
    id: UUID
    stars: int
    comment: str
    created_at: datetime


class PublicReview(ReviewContent):
    author_name: str | None
    """Null when the author's account is deleted or hidden from the viewer."""


class OwnReview(ReviewContent):
    editable_until: datetime


class ReviewStatus(Schema):
    """The caller's review of one connection."""

    review: OwnReview | None
    opens_at: datetime | None
    """Null when the connection cannot be reviewed, now or later."""
