"""The declarative base, shared column types, and the table that belongs to no feature."""

import uuid
from datetime import datetime
from enum import StrEnum
from typing import Annotated

from sqlalchemy import CheckConstraint, DateTime, Enum, ForeignKey, Index, MetaData, Text, func
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

from wabi.core.clock import get_current_time

PrimaryKey = Annotated[
    uuid.UUID,
    mapped_column(primary_key=True, default=uuid.uuid4, server_default=func.gen_random_uuid()),
]
UserId = Annotated[uuid.UUID, mapped_column(ForeignKey("users.id"))]
CreationTime = Annotated[
    datetime, mapped_column(default=get_current_time, server_default=func.now())
]


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store an enum as its lower-case value, which moderators read and edit in SQL."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def build_enum_constraint(column_name: str, enum_class: type[StrEnum]) -> CheckConstraint:
    values = ", ".join(f"'{member}'" for member in enum_class)
    return CheckConstraint(f"{column_name} IN ({values})", name=column_name)


class Model(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: build_enum_type(StrEnum),
        },
    )


class RateLimitEvent(Model):
    """An occurrence of a limited action that leaves no row of its own, such as sending a code."""

    __tablename__ = "rate_limit_events"
    __table_args__ = (Index(None, "key", "created_at"),)

    id: Mapped[PrimaryKey]
    key: Mapped[str]
    created_at: Mapped[CreationTime] = mapped_column(index=True)
