import asyncio
from collections import Counter
from datetime import timedelta
from unittest.mock import patch

import pytest

from dev.fake_id_checker import ISSUER_CODE
from tests.support.jobs import run_queued_jobs, take_queued_jobs
from tests.support.storage import patch_storage_to_fail
from tests.support.verification import ISSUER_CODE_ID_NUMBER, OUTAGE_ID_NUMBER, PASSING_ID_NUMBER
from wabi.verification.decisions import requeue_undecided_verifications
from wabi.verification.id_checker import IssuerUnavailableError


@pytest.fixture(autouse=True)
async def submit_unconfirmed_verification(applicant):
    await applicant.submit_verification(ISSUER_CODE_ID_NUMBER)


async def count_errors(requests):
    return Counter(response.json().get("error") for response in await asyncio.gather(*requests))


async def test_unconfirmed_submission_asks_for_the_code_and_costs_no_attempt(applicant):
    status = await applicant.get_status()

    assert (status["result"], status["requiresIssuerCode"]) == ("pending", True)
    assert (status["maskedIssuerPhone"], status["remainingAttempts"]) == ("XXXXXXX567", 3)


async def test_unconfirmed_submission_is_never_queued(resources, advance_time):
    advance_time(timedelta(minutes=5))

    await requeue_undecided_verifications(resources)

    assert take_queued_jobs(resources) == []


async def test_correct_code_leads_to_a_decision(applicant, resources):
    await applicant.confirm_code("7351 9284 0004", "123 456")
    await run_queued_jobs(resources)

    status = await applicant.get_status()
    assert (status["result"], status["maskedIssuerPhone"]) == ("pass", None)


async def test_wrong_code_can_be_corrected(applicant):
    refusal = await applicant.confirm_code(ISSUER_CODE_ID_NUMBER, "000000")
    response = await applicant.confirm_code(ISSUER_CODE_ID_NUMBER, ISSUER_CODE)

    assert (refusal.status_code, refusal.json()["error"]) == (400, "wrong_code")
    assert not response.json()["requiresIssuerCode"]


async def test_code_allows_five_attempts_in_parallel(applicant):
    error_counts = await count_errors(
        applicant.confirm_code(ISSUER_CODE_ID_NUMBER, "000000") for _ in range(8)
    )

    assert error_counts == {"wrong_code": 5, "code_attempt_limit": 3}


async def test_outages_do_not_use_up_the_attempts_of_a_code(applicant, id_checker):
    with patch.object(id_checker, "confirm_code", side_effect=IssuerUnavailableError):
        for _ in range(5):
            await applicant.confirm_code(ISSUER_CODE_ID_NUMBER, ISSUER_CODE)

    assert (await applicant.confirm_code(ISSUER_CODE_ID_NUMBER, ISSUER_CODE)).status_code == 200


async def test_new_code_has_attempts_of_its_own(applicant):
    for _ in range(5):
        await applicant.confirm_code(ISSUER_CODE_ID_NUMBER, "000000")

    await applicant.request_code(ISSUER_CODE_ID_NUMBER)

    assert (await applicant.confirm_code(ISSUER_CODE_ID_NUMBER, ISSUER_CODE)).status_code == 200


async def test_parallel_confirmations_queue_one_decision(applicant, resources):
    await asyncio.gather(
        *(applicant.confirm_code(ISSUER_CODE_ID_NUMBER, ISSUER_CODE) for _ in range(4))
    )

    assert len(take_queued_jobs(resources)) == 1


async def test_id_number_must_be_the_submitted_one(applicant):
    error_counts = await count_errors(
        [
            applicant.request_code(PASSING_ID_NUMBER),
            applicant.confirm_code(PASSING_ID_NUMBER, ISSUER_CODE),
        ]
    )

    assert error_counts == {"wrong_id_number": 2}


async def test_another_user_cannot_confirm_the_submission(create_applicant):
    other_applicant = await create_applicant()

    response = await other_applicant.confirm_code(ISSUER_CODE_ID_NUMBER, ISSUER_CODE)

    assert (response.status_code, response.json()["error"]) == (409, "submission_expired")


async def test_submission_expires_before_the_deletion_job_runs(applicant, advance_time):
    advance_time(timedelta(minutes=15))

    response = await applicant.confirm_code(ISSUER_CODE_ID_NUMBER, ISSUER_CODE)

    assert (response.status_code, response.json()["error"]) == (409, "submission_expired")
    assert (await applicant.get_status())["result"] is None


async def test_resubmission_replaces_the_submission_and_its_images(applicant):
    replaced_files = applicant.list_stored_files()

    status = await applicant.complete_attempt(PASSING_ID_NUMBER)

    assert (status["result"], status["remainingAttempts"]) == ("pass", 2)
    assert not any(path.exists() for path in replaced_files)


async def test_failed_resubmission_keeps_the_images(applicant):
    expected_files = applicant.list_stored_files()

    with patch_storage_to_fail("pipe_file"):
        await applicant.submit_verification(PASSING_ID_NUMBER)

    assert applicant.list_stored_files() == expected_files


async def test_parallel_requests_stop_at_five_codes_a_day(applicant):
    error_counts = await count_errors(
        applicant.request_code(ISSUER_CODE_ID_NUMBER) for _ in range(7)
    )

    assert error_counts == {None: 4, "issuer_code_limit": 3}


async def test_code_limit_of_a_user_covers_all_id_numbers(applicant):
    responses = [await applicant.submit_verification(f"{index:08}0004") for index in range(5)]

    assert [response.status_code for response in responses] == [201] * 4 + [429]


async def test_code_limit_of_an_id_number_covers_all_users(create_applicant):
    applicants = [await create_applicant() for _ in range(5)]

    error_counts = await count_errors(
        applicant.submit_verification(ISSUER_CODE_ID_NUMBER) for applicant in applicants
    )

    assert error_counts == {None: 4, "issuer_code_limit": 1}


async def test_outages_do_not_count_against_the_code_limit(applicant):
    for _ in range(5):
        await applicant.submit_verification(OUTAGE_ID_NUMBER)

    assert (await applicant.request_code(ISSUER_CODE_ID_NUMBER)).status_code == 200
