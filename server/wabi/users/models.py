from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, ColumnElement, and_, true
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from wabi.core.models import CreationTime, Model, PrimaryKey, build_enum_constraint


class Role(StrEnum):
    FAMILY = auto()
    HELPER = auto()


class Language(StrEnum):
    AMHARIC = "am"
    OROMO = "om"
    TIGRINYA = "ti"
    ENGLISH = "en"


class VerificationState(StrEnum):
    NONE = auto()
    PENDING = auto()
    VERIFIED = auto()
    REJECTED = auto()


class UserStatus(StrEnum):
    ACTIVE = auto()
    SUSPENDED = auto()
    DELETED = auto()


class User(Model):
    __tablename__ = "users"
    __table_args__ = (
        build_enum_constraint("role", Role),
        build_enum_constraint("language", Language),
        build_enum_constraint("verification", VerificationState),
        build_enum_constraint("status", UserStatus),
        CheckConstraint("phone ~ '^[+]251[0-9]{9}$'", name="phone"),
        CheckConstraint("status <> 'deleted' OR phone IS NULL", name="deleted_has_no_phone"),
    )

    id: Mapped[PrimaryKey]
    role: Mapped[Role]
    # NULL after deletion, and after the number's new holder has detached it.
    phone: Mapped[str | None] = mapped_column(unique=True)
    language: Mapped[Language]
    status: Mapped[UserStatus] = mapped_column(server_default=UserStatus.ACTIVE.value)
    created_at: Mapped[CreationTime]
    last_active_at: Mapped[CreationTime]

    # A trigger on `verifications` writes these three columns.
    verification: Mapped[VerificationState] = mapped_column(
        server_default=VerificationState.NONE.value
    )
    verified_at: Mapped[datetime | None]
    reject_reason: Mapped[str | None]

    notify_requests: Mapped[bool] = mapped_column(server_default=true())
    notify_messages: Mapped[bool] = mapped_column(server_default=true())
    notify_verification: Mapped[bool] = mapped_column(server_default=true())

    @property
    def is_verified(self) -> bool:
        return self.verification == VerificationState.VERIFIED

    @hybrid_property
    def is_reachable(self) -> bool:
        """False for a suspended or deleted user, and for one whose number has been detached."""
        return self.status == UserStatus.ACTIVE and self.phone is not None

    @is_reachable.inplace.expression
    @classmethod
    def _build_reachable_condition(cls) -> ColumnElement[bool]:
        return and_(cls.status == UserStatus.ACTIVE, cls.phone.is_not(None))
