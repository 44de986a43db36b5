"""The one database connection on which an API process receives events."""

import asyncio
import logging

from psycopg import AsyncConnection

from wabi.chat.delivery import deliver_events
from wabi.chat.events import EVENT_ADAPTER, EVENT_CHANNEL
from wabi.chat.subscribers import SubscriberRegistry
from wabi.core.error_codes import ErrorCode
from wabi.core.errors import UnavailableError
from wabi.resources import Resources

APPLICATION_NAME = "wabi_event_listener"
RECONNECT_DELAY_SECONDS = 0.5

logger = logging.getLogger(__name__)


async def run_listener(resources: Resources, registry: SubscriberRegistry) -> None:
    """Deliver events until cancelled."""
    while True:
        try:
            await _listen_for_events(resources, registry)
        except Exception:
            logger.exception("The event listener failed")
        # Events may have been missed. A client whose socket closes reconnects and catches up.
        registry.listener_connected.clear()
        registry.close_all(
            UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "The event listener is reconnecting")
        )
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _listen_for_events(resources: Resources, registry: SubscriberRegistry) -> None:
    async with await AsyncConnection.connect(
        resources.settings.database_url,
        autocommit=True,
        application_name=APPLICATION_NAME,
        connect_timeout=10,
        # The listener never writes, so only TCP keepalives detect a half-open connection.
        keepalives_idle=10,
        keepalives_interval=5,
        keepalives_count=3,
    ) as connection:
        await connection.execute(f"LISTEN {EVENT_CHANNEL}")
        registry.listener_connected.set()
        while True:
            # This yields everything that arrived during the previous delivery as one batch.
            events = [
                EVENT_ADAPTER.validate_json(notification.payload)
                async for notification in connection.notifies(stop_after=1)
            ]
            async with resources.database.open_transaction() as session:
                await deliver_events(session, registry=registry, events=events)
