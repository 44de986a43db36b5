from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine

from wabi.core.errors import FailedAttemptError

# JIT compilation takes longer than any of the server's queries runs.
CONNECTION_OPTIONS = "-c timezone=UTC -c statement_timeout=20s -c jit=off"
AFTER_COMMIT_KEY = "after_commit_callbacks"


def build_sqlalchemy_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def run_after_commit(session: AsyncSession, callback: Callable[[], Awaitable[None]]) -> None:
    """Register `callback` to run once the transaction of `session` has been committed."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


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
