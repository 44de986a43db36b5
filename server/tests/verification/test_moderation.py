from datetime import timedelta
from uuid import uuid4

import psycopg
import pytest
from PIL import ExifTags, Image

from tests.support.images import create_image_bytes
from tests.support.jobs import take_queued_jobs
from tests.support.verification import (
    BORDERLINE_ID_NUMBER,
    ISSUER_CODE_ID_NUMBER,
    MISMATCHING_ID_NUMBER,
)
from wabi.safety.tasks import notify_moderators
from wabi.verification.decisions import requeue_undecided_verifications
from wabi.verification.export import export_images
from wabi.verification.id_checker import PASSED
from wabi.verification.retention import delete_expired_images


def get_verification_id(sql):
    return sql.execute("SELECT id FROM verifications").fetchone().id


async def test_borderline_match_is_mailed_to_moderators(
    applicant, resources, moderator_mailer, sql
):
    status = await applicant.complete_attempt(BORDERLINE_ID_NUMBER)

    await notify_moderators(resources)

    [(_, mail_body)] = moderator_mailer.mails
    assert (status["result"], status["isAwaitingModerator"]) == ("pending", True)
    assert str(get_verification_id(sql)) in mail_body


async def test_borderline_match_is_not_checked_again(applicant, resources, advance_time):
    await applicant.complete_attempt(BORDERLINE_ID_NUMBER)
    advance_time(timedelta(hours=1))

    await requeue_undecided_verifications(resources)

    assert take_queued_jobs(resources) == []


@pytest.mark.parametrize(
    ("result", "reason", "expected_state"),
    [("pass", None, "verified"), ("fail", "face_mismatch", "rejected")],
)
async def test_decision_in_sql_takes_full_effect(applicant, sql, result, reason, expected_state):
    await applicant.complete_attempt(BORDERLINE_ID_NUMBER)

    sql.execute("UPDATE verifications SET result = %s, reason = %s", [result, reason])

    user, status = await applicant.get_own_user(), await applicant.get_status()
    notifications = sql.execute("SELECT user_id, type FROM pending_notifications").fetchall()
    assert (user["verification"], user["rejectReason"]) == (expected_state, reason)
    assert (status["result"], status["isAwaitingModerator"]) == (result, False)
    assert notifications == [(applicant.id, "verification_decided")]


async def test_worker_does_not_wait_for_the_row_lock_of_a_moderator(applicant, id_checker, sql):
    async def lock_row_during_check(**_arguments):
        sql.execute("SELECT FROM verifications FOR UPDATE")
        return PASSED

    id_checker.check_images = lock_row_during_check

    with sql.transaction():
        await applicant.complete_attempt()
        sql.execute("UPDATE verifications SET result = 'fail', reason = 'face_mismatch'")

    assert (await applicant.get_status())["result"] == "fail"


async def test_submission_does_not_wait_for_the_row_lock_of_a_moderator(applicant, sql):
    await applicant.complete_attempt(BORDERLINE_ID_NUMBER)

    with sql.transaction():
        sql.execute("SELECT FROM verifications FOR UPDATE")
        response = await applicant.submit_verification()

    assert response.json()["error"] == "verification_pending"


async def test_revoking_a_pass_removes_the_badge(applicant, sql):
    await applicant.complete_attempt()

    sql.execute("UPDATE verifications SET result = 'fail', reason = 'face_mismatch'")

    user = await applicant.get_own_user()
    assert (user["verification"], user["verifiedAt"]) == ("rejected", None)


async def test_editing_an_earlier_attempt_keeps_the_badge(applicant, sql):
    await applicant.complete_attempt(MISMATCHING_ID_NUMBER)
    await applicant.complete_attempt()

    sql.execute("UPDATE verifications SET reason = 'selfie_blurry' WHERE result = 'fail'")

    assert (await applicant.get_own_user())["verification"] == "verified"


async def test_submission_without_its_issuer_code_cannot_be_passed(applicant, sql):
    await applicant.submit_verification(ISSUER_CODE_ID_NUMBER)

    with pytest.raises(psycopg.errors.CheckViolation):
        sql.execute("UPDATE verifications SET result = 'pass'")


async def test_one_id_cannot_be_passed_for_two_accounts(create_applicant, sql):
    for _ in range(2):
        await (await create_applicant()).complete_attempt(BORDERLINE_ID_NUMBER)

    with pytest.raises(psycopg.errors.UniqueViolation):
        sql.execute("UPDATE verifications SET result = 'pass'")


async def test_export_writes_upright_images_without_metadata(applicant, settings, sql, tmp_path):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    await applicant.submit_verification(selfie=create_image_bytes((80, 60), exif=exif))

    paths = await export_images(
        settings, verification_id=get_verification_id(sql), output_directory=tmp_path
    )

    frame_names = [f"liveness-frame-{index}" for index in range(3)]
    assert [path.stem for path in paths] == ["id-photo", "selfie", *frame_names]
    with Image.open(paths[1]) as selfie:
        assert (selfie.size, dict(selfie.getexif())) == ((60, 80), {})


async def test_export_names_an_unknown_verification(settings, tmp_path):
    with pytest.raises(LookupError, match="does not exist"):
        await export_images(settings, verification_id=uuid4(), output_directory=tmp_path)


async def test_export_says_that_images_are_deleted(
    applicant, resources, sql, tmp_path, advance_time
):
    await applicant.complete_attempt()
    advance_time(timedelta(days=31))
    await delete_expired_images(resources)

    with pytest.raises(LookupError, match="have been deleted"):
        await export_images(
            resources.settings, verification_id=get_verification_id(sql), output_directory=tmp_path
        )
