from datetime import timedelta

import psycopg
import pytest

from tests.support.jobs import take_queued_jobs
from tests.support.verification import (
    BORDERLINE_ID_NUMBER,
    ISSUER_CODE_ID_NUMBER,
    MISMATCHING_ID_NUMBER,
)
from wabi.verification.decisions import requeue_undecided_verifications
from wabi.verification.id_checker import PASSED


async def test_borderline_match_awaits_a_moderator(applicant):
    status = await applicant.complete_attempt(BORDERLINE_ID_NUMBER)

    assert (status["result"], status["isAwaitingModerator"]) == ("pending", True)


async def test_borderline_match_is_not_checked_again(applicant, resources, advance_time):
    await applicant.complete_attempt(BORDERLINE_ID_NUMBER)
    advance_time(timedelta(hours=1))

    await requeue_undecided_verifications(resources)

    assert take_queued_jobs(resources) == []


@pytest.mark.parametrize(("result", "reason"), [("pass", None), ("fail", "face_mismatch")])
class TestDecisionInSql:
    @pytest.fixture(autouse=True)
    async def decide_in_sql(self, applicant, sql, result, reason):
        await applicant.complete_attempt(BORDERLINE_ID_NUMBER)
        sql.execute("UPDATE verifications SET result = %s, reason = %s", [result, reason])

    async def test_changes_the_status(self, applicant, result):
        status = await applicant.get_status()

        assert (status["result"], status["isAwaitingModerator"]) == (result, False)

    async def test_queues_a_push(self, applicant, sql):
        notifications = sql.execute("SELECT user_id, type FROM pending_notifications").fetchall()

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
