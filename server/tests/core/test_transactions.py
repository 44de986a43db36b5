from unittest.mock import patch

import pytest
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from tests.support.jobs import take_queued_jobs


def patch_commit_to_fail():
    error = OperationalError("COMMIT", None, ConnectionError())
    return patch.object(AsyncSession, "commit", side_effect=error)


async def enqueue_example_job(resources):
    async with resources.database.open_transaction() as session:
        resources.job_queue.enqueue_job(session, "example_job", record_id="1")


async def test_failed_commit_is_no_success_response(client, factory):
    user = await factory.create_user()

    with patch_commit_to_fail():
        response = await client.patch("/me", json={"language": "am"}, headers=user.headers)

    assert (response.status_code, response.json()["error"]) == (503, "service_unavailable")


async def test_commit_publishes_the_job(resources):
    await enqueue_example_job(resources)

    assert take_queued_jobs(resources) == [("example_job", {"record_id": "1"})]


async def test_failed_commit_publishes_no_job(resources):
    with patch_commit_to_fail(), pytest.raises(OperationalError):
        await enqueue_example_job(resources)

    assert take_queued_jobs(resources) == []


async def test_broker_outage_is_logged_and_not_raised(resources, caplog):
    with patch.object(resources.job_queue.celery_app, "send_task", side_effect=ConnectionError):
        await enqueue_example_job(resources)

    assert "Publishing job example_job failed" in caplog.text
