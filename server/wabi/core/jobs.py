"""Background jobs: their declaration, and publishing to Celery's broker."""

import asyncio
import logging
from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from typing import Any

from celery import Celery
from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.core.database import run_after_commit
from wabi.core.settings import Settings

logger = logging.getLogger(__name__)

# One retry replaces a stale connection; more would delay the response during an outage.
PUBLISH_RETRY_POLICY = {"max_retries": 1}


@dataclass(frozen=True)
class Job:
    """An idempotent `async def name(resources, **ids)`. With an `interval` it is periodic."""

    function: Callable[..., Coroutine[Any, Any, None]]
    interval: timedelta | None = None

    @property
    def name(self) -> str:
        return self.function.__name__


def create_celery_app(settings: Settings) -> Celery:
    if settings.celery_broker_url:
        return Celery("wabi", broker=settings.celery_broker_url)
    # kombu would read "postgresql+psycopg" as a transport name. psycopg is the default driver.
    database_url = make_url(settings.database_url).set(drivername="postgresql")
    return Celery(
        "wabi",
        broker=database_url.render_as_string(hide_password=False),
        broker_transport="wabi.core.broker:DatabaseTransport",
        broker_transport_options={"pool_pre_ping": True},
    )


class JobQueue:
    def __init__(self, settings: Settings) -> None:
        self.celery_app = create_celery_app(settings)

    def declare_queue(self) -> None:
        """Create the broker's queue, which processes that start together would race to create."""
        with self.celery_app.connection_for_write() as connection:
            self.celery_app.amqp.default_queue(connection.default_channel).declare()

    def enqueue_job(self, session: AsyncSession, job_name: str, **ids: str) -> None:
        """Publish the job after `session` commits, so that the worker finds its rows."""
        run_after_commit(session, partial(self._publish_job, job_name, ids))

    async def _publish_job(self, job_name: str, ids: dict[str, str]) -> None:
        try:
            await asyncio.to_thread(
                self.celery_app.send_task, job_name, kwargs=ids, retry_policy=PUBLISH_RETRY_POLICY
            )
        except Exception:
            # The request is committed and must succeed; a periodic job finds the due work.
            logger.exception("Publishing job %s failed", job_name)
