"""What Celery needs in order to outlive an outage of its broker."""

from typing import Any

from celery import beat
from kombu.transport import sqlalchemy as sqlalchemy_transport
from sqlalchemy.exc import OperationalError, PendingRollbackError


class DatabaseChannel(sqlalchemy_transport.Channel):
    def close(self) -> None:
        """kombu leaves the session open, and its connection idle in a transaction."""
        if self._session is not None:
            self._session.close()
        super().close()


class DatabaseTransport(sqlalchemy_transport.Transport):
    Channel = DatabaseChannel
    # kombu commits after an interrupted poll. The worker exits on an error that is not listed.
    connection_errors = (OperationalError, PendingRollbackError)  # type: ignore[assignment]


class ReconnectingScheduler(beat.Scheduler):
    def apply_entry(self, entry: beat.ScheduleEntry, producer: Any = None) -> None:
        """Publish through the pool: once it has run out of retries, `producer` never reconnects."""
        super().apply_entry(entry)
