"""The database connection on which an API process receives events and loads their records.

It is outside the pool, so that delivery never waits behind requests for a connection.
"""

import asyncio
import logging
from typing import cast

import psycopg
from sqlalchemy import NullPool, text
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession, create_async_engine

from wabi.chat.delivery import deliver_events
from wabi.chat.events import EVENT_ADAPTER, EVENT_CHANNEL
from wabi.chat.subscribers import SubscriberRegistry
from wabi.core.database import CONNECTION_OPTIONS, build_sqlalchemy_url
from wabi.core.error_codes import ErrorCode
from wabi.core.errors import UnavailableError
from wabi.core.settings import Settings

APPLICATION_NAME = "wabi_event_listener"
RECONNECT_DELAY_SECONDS = 0.5
CONNECT_ARGUMENTS = {
    "application_name": APPLICATION_NAME,
    "options": CONNECTION_OPTIONS,
    "connect_timeout": 10,
    # An idle listener never writes, so only TCP keepalives detect a half-open connection.
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "keepalives_count": 3,
}

logger = logging.getLogger(__name__)


async def run_listener(settings: Settings, registry: SubscriberRegistry) -> None:
    """Deliver events until cancelled."""
    engine = create_async_engine(
        build_sqlalchemy_url(settings.database_url),
        connect_args=CONNECT_ARGUMENTS,
        hide_parameters=True,
        # PostgreSQL sends no notification to a connection that is in a transaction.
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    )
    while True:
        try:
            async with engine.connect() as connection:
                await _listen_for_events(connection, registry)
        except Exception:
            logger.exception("The event listener failed")
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _listen_for_events(connection: AsyncConnection, registry: SubscriberRegistry) -> None:
    raw_connection = await connection.get_raw_connection()
    driver_connection = cast(psycopg.AsyncConnection, raw_connection.driver_connection)
    await connection.execute(text(f"LISTEN {EVENT_CHANNEL}"))
    registry.listener_connected.set()
    try:
        while True:
            # This yields everything that arrived during the previous delivery as one batch.
            events = [
                EVENT_ADAPTER.validate_json(notification.payload)
                async for notification in driver_connection.notifies(stop_after=1)
            ]
            async with AsyncSession(connection) as session:
                await deliver_events(session, registry=registry, events=events)
    finally:
        # Events are missed from here on. A client whose socket closes reconnects and catches up.
        registry.listener_connected.clear()
        registry.close_all(
            UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "The event listener has stopped")
        )
        # SQLAlchemy has not seen the driver's error and would roll back on a broken connection.
        await connection.invalidate()
