from datetime import datetime, timedelta

from wabi.connections.models import Connection, ConnectionState

MIN_ACTIVE_DURATION = timedelta(hours=24)


def get_review_opening_time(connection: Connection) -> datetime | None:
    """Return when the connection has been active for long enough, or None if it never will be."""
    was_accepted = connection.state in (ConnectionState.ACTIVE, ConnectionState.ENDED)
    if not was_accepted or connection.responded_at is None:
        return None
    opens_at = connection.responded_at + MIN_ACTIVE_DURATION
    if connection.ended_at is not None and connection.ended_at < opens_at:
        return None
    return opens_at
