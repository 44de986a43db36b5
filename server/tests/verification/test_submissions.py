import asyncio
import hashlib
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.images import BLANK_IMAGE
from tests.support.jobs import run_queued_jobs
from tests.support.storage import patch_storage_to_fail
from tests.support.verification import (
    MISMATCHING_ID_NUMBER,
    OUTAGE_ID_NUMBER,
    PASSING_ID_NUMBER,
)
from wabi.core.images import MAX_IMAGE_BYTES
from wabi.verification.id_numbers import compute_id_number_hash
from wabi.verification.router import MAX_SUBMISSION_BYTES

INITIAL_STATUS = {
    "result": None,
    "reason": None,
    "submittedAt": None,
    "remainingAttempts": 3,
    "retryAt": None,
    "requiresIssuerCode": False,
    "maskedIssuerPhone": None,
    "isAwaitingModerator": False,
    "isIssuerAvailable": True,
}


async def fail_attempts(applicant, attempt_count):
    return [await applicant.complete_attempt(MISMATCHING_ID_NUMBER) for _ in range(attempt_count)]


async def test_status_before_the_first_submission_has_no_result(applicant):
    assert await applicant.get_status() == INITIAL_STATUS


@pytest.mark.parametrize("frame_count", [0, 3])
async def test_submission_is_pending_until_the_worker_runs(applicant, frame_count):
    response = await applicant.submit_verification(liveness_frames=[BLANK_IMAGE] * frame_count)

    assert response.status_code == 201
    assert (response.json()["result"], response.json()["remainingAttempts"]) == ("pending", 2)
    assert (await applicant.get_own_user())["verification"] == "pending"


@pytest.mark.parametrize("typed_number", ["735192846075", "7351 9284 6075", " 7351-9284-6075\n"])
async def test_submission_stores_a_keyed_hash_of_the_digits(applicant, settings, sql, typed_number):
    await applicant.submit_verification(typed_number)

    (stored_hash,) = sql.execute("SELECT id_number_hash FROM verifications").fetchone()
    assert stored_hash == compute_id_number_hash(settings, PASSING_ID_NUMBER)
    assert stored_hash != hashlib.sha256(PASSING_ID_NUMBER.encode()).hexdigest()


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"id_number": "73519284607"}, {"idNumber": "invalid_id_number"}),
        ({"id_number": "7351 9284 6075 1234"}, {"idNumber": "invalid_id_number"}),
        ({"dob": "21/03/1995"}, {"dob": "invalid_input"}),
        ({"dob": "0995-03-21"}, {"dob": "out_of_range"}),
        ({"dob": "9999-12-31"}, {"dob": "below_minimum_age"}),
        ({"blink": "false"}, {"blink": "invalid_input"}),
        ({"selfie": None}, {"selfie": "required"}),
        ({"selfie": BLANK_IMAGE[:-20]}, {"selfie": "invalid_image"}),
        ({"id_photo": b"%PDF-1.7"}, {"idPhoto": "invalid_image"}),
        ({"liveness_frames": [BLANK_IMAGE, b"text"]}, {"livenessFrames": "invalid_image"}),
        ({"liveness_frames": [BLANK_IMAGE] * 4}, {"livenessFrames": "invalid_input"}),
    ],
)
async def test_malformed_submission_is_refused_at_no_cost(applicant, fields, expected_errors):
    response = await applicant.submit_verification(**fields)

    assert (response.status_code, response.json()["fields"]) == (422, expected_errors)
    assert await applicant.get_status() == INITIAL_STATUS


@pytest.mark.parametrize(
    ("byte_count", "expected_error"),
    [(MAX_IMAGE_BYTES + 1, "image_too_large"), (MAX_SUBMISSION_BYTES, "request_too_large")],
)
async def test_oversized_upload_is_refused(applicant, byte_count, expected_error):
    response = await applicant.submit_verification(selfie=BLANK_IMAGE.ljust(byte_count))

    assert (response.status_code, response.json()["error"]) == (413, expected_error)


@pytest.mark.parametrize(
    ("dob", "expected_error"),
    [("2008-02-29", None), ("2008-03-01", None), ("2008-03-02", "below_minimum_age")],
)
async def test_minimum_age_is_reached_at_midnight_in_ethiopia(
    time_machine, create_applicant, dob, expected_error
):
    time_machine.move_to(datetime(2026, 2, 28, 21, 0, tzinfo=UTC))
    applicant = await create_applicant()

    response = await applicant.submit_verification(dob=dob)

    assert response.json().get("error") == expected_error


async def test_issuer_outage_costs_no_attempt_and_stores_nothing(applicant):
    response = await applicant.submit_verification(OUTAGE_ID_NUMBER)

    assert (response.status_code, response.json()["error"]) == (503, "issuer_unavailable")
    assert await applicant.get_status() == INITIAL_STATUS
    assert applicant.list_stored_files() == []


async def test_storage_outage_costs_no_attempt(applicant):
    with patch_storage_to_fail("pipe_file"):
        response = await applicant.submit_verification()

    assert (response.status_code, response.json()["error"]) == (503, "service_unavailable")
    assert await applicant.get_status() == INITIAL_STATUS


async def test_submission_is_refused_while_another_is_pending(applicant):
    await applicant.submit_verification()

    response = await applicant.submit_verification()

    assert (response.status_code, response.json()["error"]) == (409, "verification_pending")


async def test_submission_is_refused_for_a_verified_user(applicant):
    await applicant.complete_attempt()

    response = await applicant.submit_verification(MISMATCHING_ID_NUMBER)

    assert (response.status_code, response.json()["error"]) == (409, "already_verified")


async def test_submission_is_refused_for_a_suspended_user(applicant, sql):
    sql.execute("UPDATE users SET status = 'suspended'")

    response = await applicant.submit_verification()

    assert (response.status_code, response.json()["error"]) == (403, "account_suspended")


async def test_acceptance_check_3_fourth_attempt_is_blocked_with_the_next_time(applicant):
    first_status, _, last_status = await fail_attempts(applicant, 3)

    response = await applicant.submit_verification()

    expected_retry_time = datetime.fromisoformat(first_status["submittedAt"]) + timedelta(hours=24)
    assert (response.status_code, response.json()["error"]) == (429, "verification_attempt_limit")
    assert datetime.fromisoformat(response.json()["retryAt"]) == expected_retry_time
    assert last_status["retryAt"] == response.json()["retryAt"]
    assert last_status["remainingAttempts"] == 0


async def test_attempts_return_one_by_one_over_a_rolling_day(applicant, advance_time):
    await fail_attempts(applicant, 1)
    advance_time(timedelta(hours=12))
    await fail_attempts(applicant, 2)
    advance_time(timedelta(hours=12))

    response = await applicant.submit_verification()

    assert (response.status_code, response.json()["remainingAttempts"]) == (201, 0)


async def test_parallel_submissions_stay_within_the_attempt_limit(applicant, resources):
    accepted_counts = []
    for _ in range(4):
        responses = await asyncio.gather(
            *(applicant.submit_verification(MISMATCHING_ID_NUMBER) for _ in range(5))
        )
        accepted_counts.append(sum(response.is_success for response in responses))
        await run_queued_jobs(resources)

    assert accepted_counts == [1, 1, 1, 0]
