from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from wabi.core.models import CreationTime, Model, PrimaryKey, UserId


class Review(Model):
    __tablename__ = "reviews"
    __table_args__ = (
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars"),
        CheckConstraint("char_length(comment) <= 500", name="comment"),
        CheckConstraint("author_id <> subject_id", name="distinct_users"),
        UniqueConstraint("author_id", "connection_id"),
        Index(None, "subject_id", "created_at"),
    )

    id: Mapped[PrimaryKey]
    # Both are NULL once the author has deleted their account.
    connection_id: Mapped[UUID | None] = mapped_column(ForeignKey("connections.id"))
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    subject_id: Mapped[UserId]
    stars: Mapped[int]
    comment: Mapped[str] = mapped_column(server_default="")
    hidden: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[CreationTime]
