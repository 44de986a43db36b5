"""Rolling-window limits, counted in PostgreSQL so that they hold across API processes."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import Select, delete, func, select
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


async def get_retry_time(
    session: AsyncSession, *, limit: RateLimit, event_times: Select[datetime]
) -> datetime | None:
    """Return when `limit` next allows an event, or None if it allows one now."""
    event_time = event_times.selected_columns[0]
    oldest_counted_time = await session.scalar(
        event_times.where(event_time > get_current_time() - limit.window)
        .order_by(event_time.desc())
        .offset(limit.max_count - 1)
        .limit(1)
    )
    return oldest_counted_time + limit.window if oldest_counted_time else None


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
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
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
