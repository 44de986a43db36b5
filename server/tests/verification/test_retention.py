from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from dev.fake_id_checker import ISSUER_CODE
from tests.support.images import BLANK_IMAGE
from tests.support.jobs import run_queued_jobs
from tests.support.verification import (
    BORDERLINE_ID_NUMBER,
    ISSUER_CODE_ID_NUMBER,
    MISMATCHING_ID_NUMBER,
    PASSING_ID_NUMBER,
)
from wabi.verification import retention
from wabi.verification.id_checker import NEEDS_REVIEW, PASSED, IssuerConfirmation


async def decide_with_registry_photo(applicant, decision):
    id_checker = applicant.resources.adapters.id_checker
    id_checker.confirm_code = AsyncMock(return_value=IssuerConfirmation(BLANK_IMAGE))
    id_checker.check_images = AsyncMock(return_value=decision)
    await applicant.submit_verification(ISSUER_CODE_ID_NUMBER)
    await applicant.confirm_code(ISSUER_CODE_ID_NUMBER, ISSUER_CODE)
    await run_queued_jobs(applicant.resources)


def has_registry_photo(applicant):
    return any(path.stem == "registry-photo" for path in applicant.list_stored_files())


async def test_every_stored_image_is_encrypted(applicant):
    await decide_with_registry_photo(applicant, NEEDS_REVIEW)

    contents = {path.read_bytes() for path in applicant.list_stored_files()}

    assert len(contents) == 6
    assert not any(b"JFIF\0" in content for content in contents)


@pytest.mark.parametrize(
    ("id_number", "day_count", "expected_file_count"),
    [
        (PASSING_ID_NUMBER, 29, 5),
        (PASSING_ID_NUMBER, 30, 0),
        (MISMATCHING_ID_NUMBER, 30, 0),
        (BORDERLINE_ID_NUMBER, 60, 5),
    ],
)
async def test_images_are_deleted_30_days_after_the_decision(
    applicant, resources, advance_time, id_number, day_count, expected_file_count
):
    await applicant.complete_attempt(id_number)
    advance_time(timedelta(days=day_count, minutes=1))

    await retention.delete_expired_images(resources)

    assert len(applicant.list_stored_files()) == expected_file_count


async def test_id_stays_reserved_after_its_images_are_deleted(
    create_applicant, resources, advance_time
):
    await (await create_applicant()).complete_attempt()
    advance_time(timedelta(days=31))
    await retention.delete_expired_images(resources)

    status = await (await create_applicant()).complete_attempt()

    assert status["reason"] == "id_already_registered"


@pytest.mark.parametrize(("decision", "is_kept"), [(PASSED, False), (NEEDS_REVIEW, True)])
async def test_registry_photo_is_kept_only_for_a_review(applicant, decision, is_kept):
    await decide_with_registry_photo(applicant, decision)

    assert has_registry_photo(applicant) == is_kept


async def test_registry_photo_is_deleted_after_a_decision_in_sql(applicant, resources, sql):
    await decide_with_registry_photo(applicant, NEEDS_REVIEW)
    sql.execute("UPDATE verifications SET result = 'pass'")

    await retention.delete_registry_photos(resources)

    assert not has_registry_photo(applicant)


@pytest.mark.parametrize(
    ("id_number", "minute_count", "expected_state", "expected_file_count"),
    [
        (ISSUER_CODE_ID_NUMBER, 14, "pending", 5),
        (ISSUER_CODE_ID_NUMBER, 15, "none", 0),
        (BORDERLINE_ID_NUMBER, 15, "pending", 5),
    ],
)
async def test_unconfirmed_submission_is_deleted_after_15_minutes(
    applicant, resources, advance_time, id_number, minute_count, expected_state, expected_file_count
):
    await applicant.submit_verification(id_number)
    advance_time(timedelta(minutes=minute_count))

    await retention.delete_unconfirmed_submissions(resources)

    assert (await applicant.get_own_user())["verification"] == expected_state
    assert len(applicant.list_stored_files()) == expected_file_count


async def test_deleting_an_unconfirmed_submission_restores_the_last_rejection(
    applicant, resources, advance_time
):
    await applicant.complete_attempt(MISMATCHING_ID_NUMBER)
    await applicant.submit_verification(ISSUER_CODE_ID_NUMBER)
    advance_time(timedelta(minutes=15))

    await retention.delete_unconfirmed_submissions(resources)

    user = await applicant.get_own_user()
    assert (user["verification"], user["rejectReason"]) == ("rejected", "face_mismatch")


async def test_only_images_without_a_committed_row_are_deleted_as_orphans(
    applicant, resources, sql
):
    await applicant.complete_attempt(MISMATCHING_ID_NUMBER)
    expected_files = applicant.list_stored_files()
    await applicant.submit_verification()
    sql.execute("DELETE FROM verifications WHERE result = 'pending'")

    await retention.delete_orphaned_images(resources)

    assert applicant.list_stored_files() == expected_files
