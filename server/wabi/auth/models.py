from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column, relationship

from wabi.core.models import CreationTime, Model, PrimaryKey, UserId
from wabi.users.models import User


class SignInCode(Model):
    """The current code of a phone number. Both are stored as keyed hashes."""

    __tablename__ = "sign_in_codes"

    phone_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class Registration(Model):
    """A confirmed phone number without a user yet. It keeps the number out of the token."""

    __tablename__ = "registrations"

    id: Mapped[PrimaryKey]
    phone: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class AuthSession(Model):
    """One signed-in phone. Deleting the row revokes its bearer token and closes its sockets."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
