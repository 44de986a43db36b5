import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from tests.support.jobs import run_queued_jobs, take_queued_jobs
from tests.support.polling import wait_until
from tests.support.storage import patch_storage_to_fail
from tests.support.verification import MISMATCHING_ID_NUMBER, UNREADABLE_ID_NUMBER
from wabi.core.errors import UnavailableError
from wabi.verification.decisions import (
    MAX_CHECK_RUNS,
    decide_verification,
    requeue_undecided_verifications,
)
from wabi.verification.id_checker import PASSED, build_rejection

MISMATCH = build_rejection("face_mismatch")


@pytest.fixture
def run_recovery(resources, advance_time):
    async def requeue_and_run_jobs():
        advance_time(timedelta(minutes=1))
        await requeue_undecided_verifications(resources)
        await run_queued_jobs(resources)

    return requeue_and_run_jobs


async def start_blocked_runs(resources, run_count):
    """Start the queued job `run_count` times. Each run waits for a decision from the queue."""
    decision_queue = asyncio.Queue()

    async def wait_for_decision(**_):
        return await decision_queue.get()

    check_images = AsyncMock(side_effect=wait_for_decision)
    resources.adapters.id_checker.check_images = check_images
    [(_, arguments)] = take_queued_jobs(resources)
    runs = [
        asyncio.create_task(decide_verification(resources, **arguments)) for _ in range(run_count)
    ]
    await wait_until(lambda: check_images.await_count == run_count)
    return runs, decision_queue


async def test_acceptance_check_2_pass_shows_the_badge_and_enables_connect(
    applicant, client, factory, resources
):
    request = {"recipientId": str((await factory.create_family()).id)}
    await applicant.submit_verification()
    refusal = await client.post("/connections", json=request, headers=applicant.headers)

    await run_queued_jobs(resources)

    response = await client.post("/connections", json=request, headers=applicant.headers)
    assert refusal.json()["error"] == "verification_required"
    assert (await applicant.get_own_user())["verification"] == "verified"
    assert response.status_code == 201


@pytest.mark.parametrize(
    ("id_number", "expected_reason"),
    [(MISMATCHING_ID_NUMBER, "face_mismatch"), (UNREADABLE_ID_NUMBER, "id_photo_unreadable")],
)
async def test_failure_rejects_the_user_with_the_reason(applicant, id_number, expected_reason):
    status = await applicant.complete_attempt(id_number)

    user = await applicant.get_own_user()
    assert (status["result"], status["reason"]) == ("fail", expected_reason)
    assert (user["verification"], user["rejectReason"]) == ("rejected", expected_reason)


async def test_one_of_two_racing_passes_gets_the_id(create_applicant, resources):
    applicants = [await create_applicant(), await create_applicant()]
    for applicant in applicants:
        await applicant.submit_verification()

    await asyncio.gather(
        *(decide_verification(resources, **ids) for _, ids in take_queued_jobs(resources))
    )

    statuses = [await applicant.get_status() for applicant in applicants]
    outcomes = {(status["result"], status["reason"]) for status in statuses}
    assert outcomes == {("pass", None), ("fail", "id_already_registered")}


@pytest.mark.parametrize(
    ("decisions", "expected_reason"),
    [
        pytest.param([PASSED, PASSED], "id_already_registered", id="a pass reserves the ID"),
        pytest.param([MISMATCH, PASSED], None, id="a failure does not"),
        pytest.param([PASSED, MISMATCH], "face_mismatch", id="an impostor learns nothing"),
    ],
)
async def test_second_account_with_one_id(create_applicant, id_checker, decisions, expected_reason):
    id_checker.check_images = AsyncMock(side_effect=decisions)
    await (await create_applicant()).complete_attempt()

    status = await (await create_applicant()).complete_attempt()

    assert status["reason"] == expected_reason


async def test_lost_broker_message_is_recovered(applicant, resources, run_recovery):
    await applicant.submit_verification()
    take_queued_jobs(resources)

    await run_recovery()

    assert (await applicant.get_status())["result"] == "pass"


async def test_run_of_a_killed_worker_is_repeated(applicant, resources, run_recovery):
    await applicant.submit_verification()
    [run], decision_queue = await start_blocked_runs(resources, 1)
    run.cancel()
    decision_queue.put_nowait(PASSED)

    await run_recovery()

    assert (await applicant.get_status())["result"] == "pass"


async def test_slower_duplicate_run_does_not_change_the_decision(applicant, resources):
    await applicant.submit_verification()
    runs, decision_queue = await start_blocked_runs(resources, 2)
    decision_queue.put_nowait(MISMATCH)
    await asyncio.wait(runs, return_when=asyncio.FIRST_COMPLETED)

    decision_queue.put_nowait(PASSED)
    await asyncio.gather(*runs)

    assert (await applicant.get_status())["reason"] == "face_mismatch"


async def test_account_deleted_during_the_check_reserves_no_id(applicant, client, resources, sql):
    await applicant.submit_verification()
    [run], decision_queue = await start_blocked_runs(resources, 1)
    await client.delete("/me", headers=applicant.headers)

    decision_queue.put_nowait(PASSED)
    await run

    assert sql.execute("SELECT id FROM verifications").fetchall() == []


async def test_submission_that_keeps_crashing_goes_to_a_moderator(
    applicant, id_checker, run_recovery
):
    id_checker.check_images = AsyncMock(side_effect=MemoryError)
    await applicant.submit_verification()
    for _ in range(MAX_CHECK_RUNS):
        with pytest.raises(MemoryError):
            await run_recovery()

    await run_recovery()

    assert (await applicant.get_status())["isAwaitingModerator"]


async def test_storage_outage_does_not_count_as_a_crash(applicant, run_recovery):
    await applicant.submit_verification()
    for _ in range(MAX_CHECK_RUNS):
        with patch_storage_to_fail("cat_file"), pytest.raises(UnavailableError):
            await run_recovery()

    await run_recovery()

    assert (await applicant.get_status())["result"] == "pass"
