"""Keyset pagination. A cursor is the sort key of a page's last row, as base64url JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from wabi.core.error_codes import ErrorCode
from wabi.core.errors import InvalidInputError
from wabi.core.schemas import Schema

PAGE_SIZE = 20
TIME_AND_ID_KEY = TypeAdapter(tuple[AwareDatetime, UUID])

ItemT = TypeVar("ItemT")
SortKeyT = TypeVar("SortKeyT")


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(sort_key: Any) -> str:
    return urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, sort_key_type: TypeAdapter[SortKeyT]) -> SortKeyT:
    try:
        return sort_key_type.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError(
            ErrorCode.INVALID_INPUT, "cursor must be a nextCursor of this list", field_name="cursor"
        ) from error


async def fetch_newest_first(
    session: AsyncSession,
    query: Select[ItemT],
    *,
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    cursor: str | None,
) -> tuple[Sequence[ItemT], str | None]:
    """Return one page of the records of `query`, and the cursor of the next page."""
    if cursor:
        query = query.where(tuple_(time_column, id_column) < decode_cursor(cursor, TIME_AND_ID_KEY))
    query = query.order_by(time_column.desc(), id_column.desc()).limit(PAGE_SIZE + 1)
    records = (await session.scalars(query)).all()
    if len(records) <= PAGE_SIZE:
        return records, None
    last_record = records[PAGE_SIZE - 1]
    sort_key = (getattr(last_record, time_column.key), getattr(last_record, id_column.key))
    return records[:PAGE_SIZE], encode_cursor(sort_key)
