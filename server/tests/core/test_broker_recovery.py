"""Celery must outlive a restart of the database that is its broker."""

import asyncio
from contextlib import contextmanager

import psycopg
import pytest
from celery.beat import Service
from sqlalchemy import make_url

from dev.databases import create_temporary_database
from tests.support.jobs import take_queued_jobs
from tests.support.polling import wait_until
from wabi.celery_app import create_worker_app
from wabi.resources import Resources

JOB_NAME = "send_pending_notifications"
TERMINATE_CONNECTIONS = """
    SELECT pg_terminate_backend(pid, timeout => 10000) FROM pg_stat_activity
    WHERE datname = %s AND backend_type = 'client backend'
"""


@pytest.fixture
async def resources(settings, adapters):
    """Resources on a database of their own, with that database as the broker."""
    with create_temporary_database("wabi_test") as database_url:
        changes = {"database_url": database_url, "celery_broker_url": None}
        resources = Resources(settings.model_copy(update=changes), adapters)
        resources.job_queue.declare_queue()
        yield resources
        await resources.database.engine.dispose()


@pytest.fixture
def database_name(resources):
    return make_url(resources.settings.database_url).database


@contextmanager
def simulate_outage(sql, database_name):
    sql.execute(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS false")
    sql.execute(TERMINATE_CONNECTIONS, [database_name])
    yield
    sql.execute(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS true")


def test_schedule_publishes_again_after_an_outage(resources, adapters, sql, database_name):
    celery_app = create_worker_app(resources.settings, adapters)
    scheduler = Service(celery_app, scheduler_cls=celery_app.conf.beat_scheduler).scheduler
    entry = scheduler.schedule[JOB_NAME]
    with simulate_outage(sql, database_name):
        scheduler.apply_entry(entry, scheduler.producer)

    scheduler.apply_entry(entry, scheduler.producer)

    assert take_queued_jobs(resources) == [(JOB_NAME, {})]


async def test_first_job_after_a_restart_is_published(resources, sql, database_name):
    sql.execute(TERMINATE_CONNECTIONS, [database_name])

    async with resources.database.open_transaction() as session:
        resources.job_queue.enqueue_job(session, JOB_NAME)

    assert take_queued_jobs(resources) == [(JOB_NAME, {})]


async def test_interrupted_poll_raises_a_recoverable_error(resources, sql, database_name):
    terminate_poll = f"{TERMINATE_CONNECTIONS} AND wait_event_type = 'Lock'"
    with (
        resources.job_queue.celery_app.connection_for_read() as connection,
        psycopg.connect(resources.settings.database_url) as lock_holder,
    ):
        lock_holder.execute("LOCK TABLE kombu_message NOWAIT")
        poll = asyncio.create_task(
            asyncio.to_thread(connection.default_channel.basic_get, "celery")
        )

        await wait_until(lambda: sql.execute(terminate_poll, [database_name]).rowcount)

        with pytest.raises(connection.connection_errors):
            await poll
