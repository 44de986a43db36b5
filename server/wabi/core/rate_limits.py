"""Rolling-window limits, counted in PostgreSQL so that they hold across API processes."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, Select, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.core.clock import get_current_time
from wabi.core.error_codes import ErrorCode
from wabi.core.errors import RateLimitError
from wabi.core.models import RateLimitEvent

MAX_WINDOW = timedelta(days=1)


@dataclass(frozen=True)
class RateLimit:
    error_code: ErrorCode
    max_count: int
    window: timedelta

    def build_error(self, retry_at: datetime) -> RateLimitError:
        window_seconds = round(self.window.total_seconds())
        message = f"{self.error_code}: at most {self.max_count} in {window_seconds} seconds"
        return RateLimitError(self.error_code, message, retry_at=retry_at)


def select_retry_time(
    limit: RateLimit, event_times: Select[datetime], now: datetime | ColumnElement[datetime]
) -> Select[datetime]:
    """Select when `limit` next allows an event. There is no row if it allows one at `now`."""
    event_time = event_times.selected_columns[0]
    return (
        event_times.with_only_columns(event_time + limit.window)
        .where(event_time > now - limit.window)
        .order_by(event_time.desc())
        .offset(limit.max_count - 1)
        .limit(1)
    )


async def get_retry_time(
    session: AsyncSession, *, limit: RateLimit, event_times: Select[datetime]
) -> datetime | None:
    """Return when `limit` next allows an event, or None if it allows one now."""
    return await session.scalar(select_retry_time(limit, event_times, get_current_time()))


async def enforce_rate_limit(
    session: AsyncSession, *, limit: RateLimit, event_times: Select[datetime]
) -> None:
    """Raise `RateLimitError` at the limit. The caller holds a lock that serialises the events."""
    if retry_at := await get_retry_time(session, limit=limit, event_times=event_times):
        raise limit.build_error(retry_at)


async def record_limited_event(
    session: AsyncSession, *, key: str, limits: Sequence[RateLimit]
) -> None:
    """Count one event for `key`, or raise for the exceeded limit that ends last."""
    await _lock_key(session, key)
    event_times = select(RateLimitEvent.created_at).where(RateLimitEvent.key == key)
    exceeded_limits = {
        retry_at: limit
        for limit in limits
        if (retry_at := await get_retry_time(session, limit=limit, event_times=event_times))
    }
    if exceeded_limits:
        last_retry_at = max(exceeded_limits)
        raise exceeded_limits[last_retry_at].build_error(last_retry_at)
    session.add(RateLimitEvent(key=key))


async def delete_expired_events(session: AsyncSession) -> None:
    expiry_time = get_current_time() - MAX_WINDOW
    await session.execute(delete(RateLimitEvent).where(RateLimitEvent.created_at < expiry_time))


async def delete_latest_event(session: AsyncSession, *, key: str) -> None:
    """Undo one `record_limited_event` for an action that did not take place."""
    await _lock_key(session, key)
    events = select(RateLimitEvent.id).where(RateLimitEvent.key == key)
    latest_id = events.order_by(RateLimitEvent.created_at.desc()).limit(1).scalar_subquery()
    await session.execute(delete(RateLimitEvent).where(RateLimitEvent.id == latest_id))


async def _lock_key(session: AsyncSession, key: str) -> None:
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
