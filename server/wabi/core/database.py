import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from sqlalchemy import URL, make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine

from wabi.core.error_codes import ErrorCode
from wabi.core.errors import FailedAttemptError, UnavailableError

# JIT compilation takes longer than any of the server's queries runs.
CONNECTION_OPTIONS = "-c timezone=UTC -c statement_timeout=20s -c jit=off"
AFTER_COMMIT_KEY = "after_commit_callbacks"
DATABASE_OUTAGE_ERRORS = (OperationalError, PoolTimeoutError)

logger = logging.getLogger(__name__)


def build_sqlalchemy_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def run_after_commit(session: AsyncSession, callback: Callable[[], Awaitable[None]]) -> None:
    """Register `callback` to run once the transaction of `session` has been committed."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


def report_database_outage(cause: Exception) -> UnavailableError:
    """Log `cause` for the operator and return the error for the caller."""
    logger.error("The database is unavailable: %s", cause)
    return UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable")


class Database:
    def __init__(self, database_url: str) -> None:
        self.engine = create_async_engine(
            build_sqlalchemy_url(database_url),
            connect_args={"options": CONNECTION_OPTIONS},
            hide_parameters=True,
            pool_pre_ping=True,
            pool_size=10,
            max_overflow=0,
        )
        self._create_session = async_sessionmaker(self.engine, expire_on_commit=False)

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit when the block ends, and roll back when it raises. No service commits."""
        async with self._create_session() as session:
            try:
                yield session
            except FailedAttemptError:
                await session.commit()
                raise
            await session.commit()
        for callback in session.info.get(AFTER_COMMIT_KEY, []):
            await callback()
