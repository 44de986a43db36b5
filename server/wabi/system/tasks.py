from datetime import timedelta

from sqlalchemy import text

from wabi.core.jobs import Job
from wabi.core.rate_limits import delete_expired_events
from wabi.resources import Resources


async def delete_expired_rate_limit_events(resources: Resources) -> None:
    async with resources.database.open_transaction() as session:
        await delete_expired_events(session)


async def delete_consumed_broker_messages(resources: Resources) -> None:
    """The database broker only marks a consumed message as invisible."""
    if resources.settings.celery_broker_url is None:
        async with resources.database.open_transaction() as session:
            await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


JOBS = [
    Job(delete_expired_rate_limit_events, interval=timedelta(minutes=10)),
    Job(delete_consumed_broker_messages, interval=timedelta(minutes=10)),
]
