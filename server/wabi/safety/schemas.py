from datetime import datetime
from typing import Annotated
from uuid import UUID

from wabi.core.schemas import InputSchema, Schema
from wabi.core.text import PRIVATE_TEXT, limit_length
from wabi.safety.models import ReportReason, ReportState


class ReportInput(InputSchema):
    subject_id: UUID
    connection_id: UUID | None = None
    reason: ReportReason
    details: Annotated[str, limit_length(1000), PRIVATE_TEXT] = ""


class ReportResponse(Schema):
    id: UUID
    subject_id: UUID
    subject_name: str | None
    """Null for a deleted user."""
    reason: ReportReason
    details: str
    state: ReportState
    created_at: datetime


class BlockInput(InputSchema):
    blocked_id: UUID


class BlockResponse(Schema):
    blocked_id: UUID
    display_name: str | None
    """Null for a deleted user."""
    created_at: datetime
