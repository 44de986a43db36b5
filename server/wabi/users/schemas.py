from datetime import datetime
from uuid import UUID

from wabi.core.schemas import InputSchema, Schema
from wabi.profiles.schemas import OwnFamilyProfile, OwnHelperProfile
from wabi.users.models import Language, Role, UserStatus, VerificationState


class NotificationSettings(Schema):
    requests: bool
    """New and accepted connection requests."""
    messages: bool
    verification: bool


class OwnUser(Schema):
    id: UUID
    role: Role
    phone: str | None
    language: Language
    verification: VerificationState
    verified_at: datetime | None
    reject_reason: str | None
    status: UserStatus
    created_at: datetime
    notification_settings: NotificationSettings
    is_under_review: bool
    """True while open reports hide the user's listings."""
    profile: OwnHelperProfile | OwnFamilyProfile | None


class NotificationSettingsUpdate(InputSchema):
    requests: bool | None = None
    messages: bool | None = None
    verification: bool | None = None


class UserUpdate(InputSchema):
    language: Language | None = None
    notification_settings: NotificationSettingsUpdate | None = None
