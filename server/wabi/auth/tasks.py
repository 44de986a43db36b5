from datetime import timedelta

from sqlalchemy import delete, select

from wabi.auth.models import AuthSession, Registration, SignInCode
from wabi.core.clock import get_current_time
from wabi.core.jobs import Job
from wabi.resources import Resources


async def delete_expired_credentials(resources: Resources) -> None:
    now = get_current_time()
    # A phone change deletes the user's sessions in another order, so waiting could deadlock.
    expired_session_ids = (
        select(AuthSession.id).where(AuthSession.expires_at < now).with_for_update(skip_locked=True)
    )
    async with resources.database.open_transaction() as session:
        for model in (SignInCode, Registration):
            await session.execute(delete(model).where(model.expires_at < now))
        await session.execute(delete(AuthSession).where(AuthSession.id.in_(expired_session_ids)))


JOBS = [Job(delete_expired_credentials, interval=timedelta(minutes=10))]
