import asyncio
from unittest.mock import patch

import pytest
from asgi_correlation_id import correlation_id
from celery.contrib.testing.worker import start_worker

from tests.support.polling import wait_until
from wabi.celery_app import create_worker_app
from wabi.core.jobs import Job
from wabi.core.logging import propagate_request_ids


@pytest.fixture(autouse=True)
def close_worker_event_loop():
    """A worker leaves its event loop open until its process exits."""
    with (
        asyncio.Runner(loop_factory=asyncio.new_event_loop) as runner,
        patch("wabi.celery_app.asyncio", Runner=lambda: runner),
    ):
        yield


async def test_each_job_runs_under_the_id_of_its_request(resources):
    job_request_ids = []

    async def record_request_id(_resources):
        job_request_ids.append(correlation_id.get())

    with patch("wabi.celery_app.JOBS", [Job(record_request_id)]):
        celery_app = create_worker_app(resources.settings, resources.adapters)
    propagate_request_ids()

    for request_id in ("first", "second"):
        correlation_id.set(request_id)
        celery_app.send_task("record_request_id")
    # The worker would otherwise replace the root logger's handlers for all later tests.
    with patch.object(celery_app.log, "setup"), start_worker(celery_app, perform_ping_check=False):
        await wait_until(lambda: len(job_request_ids) == 2)

    assert job_request_ids == ["first", "second"]
