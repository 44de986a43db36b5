from datetime import timedelta

from wabi.connections.closing import withdraw_requests
from wabi.connections.queries import build_expired_condition
from wabi.core.jobs import Job
from wabi.resources import Resources


async def withdraw_expired_requests(resources: Resources) -> None:
    async with resources.database.open_transaction() as session:
        await withdraw_requests(session, condition=build_expired_condition())


JOBS = [Job(withdraw_expired_requests, interval=timedelta(minutes=10))]
