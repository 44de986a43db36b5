from datetime import timedelta

from sqlalchemy import delete

from wabi.auth.models import AuthSession, Registration, SignInCode
from wabi.core.clock import get_current_time
from wabi.core.jobs import Job
from wabi.resources import Resources


async def delete_expired_credentials(resources: Resources) -> None:
    async with resources.database.open_transaction() as session:
        for model in (SignInCode, Registration, AuthSession):
            await session.execute(delete(model).where(model.expires_at < get_current_time()))


JOBS = [Job(delete_expired_credentials, interval=timedelta(minutes=10))]
