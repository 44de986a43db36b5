"""Interleaves the statements of docs/moderation.md with requests and jobs that lock the same rows.

PostgreSQL aborts one side of a deadlock: a statement or job raises, and a request answers 503.
"""

import asyncio

import psycopg
import pytest

from tests.support.jobs import run_queued_jobs
from tests.support.moderation_guide import build_statement
from tests.support.own_user import get_own_user, get_rating
from tests.support.polling import wait_until
from tests.support.verification import BORDERLINE_ID_NUMBER, ISSUER_CODE_ID_NUMBER

BLOCKED_BACKENDS_QUERY = """
SELECT FROM pg_stat_activity WHERE datname = current_database() AND pg_blocking_pids(pid) <> '{}'
"""


@pytest.fixture
def run_statement(database_url):
    async def run(heading, **values):
        async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as console:
            await console.execute(build_statement(heading, **values))

    return run


@pytest.fixture
def interleave_operations(database_url, sql):
    """Run each operation until it blocks or returns, then release the locks of `lock_query`."""

    def are_blocked_or_done(tasks):
        running_count = sum(not task.done() for task in tasks)
        return sql.execute(BLOCKED_BACKENDS_QUERY).rowcount == running_count

    async def interleave(*operations, lock_query):
        tasks = []
        with psycopg.connect(database_url) as lock_holder:
            lock_holder.execute(lock_query)
            for operation in operations:
                tasks.append(asyncio.create_task(operation))
                await wait_until(lambda: are_blocked_or_done(tasks))
        await asyncio.wait(tasks)
        return [task.result() for task in tasks]

    return interleave


@pytest.fixture
async def verification_id(applicant, sql):
    await applicant.complete_attempt(BORDERLINE_ID_NUMBER)
    return sql.execute(build_statement("List the queue")).fetchone().id


def sort_in_lock_order(*users):
    return sorted(users, key=lambda user: user.id)


def build_user_lock_query(user):
    return f"SELECT FROM users WHERE id = '{user.id}' FOR NO KEY UPDATE"


@pytest.mark.parametrize("heading", ["Pass a verification", "Fail a verification"])
async def test_a_decision_during_account_deletion_has_no_effect(
    client, applicant, verification_id, interleave_operations, run_statement, sql, heading
):
    deletion, _ = await interleave_operations(
        client.delete("/me", headers=applicant.headers),
        run_statement(heading, verification_id=verification_id, reason="face_mismatch"),
        lock_query=build_user_lock_query(applicant),
    )

    assert deletion.status_code == 204
    assert sql.execute("SELECT result FROM verifications").fetchall() == []


async def test_account_deletion_during_a_pass_erases_the_passed_verification(
    client, applicant, verification_id, interleave_operations, run_statement, sql
):
    _, deletion = await interleave_operations(
        run_statement("Pass a verification", verification_id=verification_id),
        client.delete("/me", headers=applicant.headers),
        lock_query=build_user_lock_query(applicant),
    )

    assert deletion.status_code == 204
    assert sql.execute("SELECT result, dob FROM verifications").fetchall() == [("pass", None)]


async def test_account_deletion_during_an_issuer_code_attempt(
    client, applicant, interleave_operations
):
    await applicant.submit_verification(ISSUER_CODE_ID_NUMBER)

    attempt, deletion = await interleave_operations(
        applicant.confirm_code(ISSUER_CODE_ID_NUMBER, "000000"),
        client.delete("/me", headers=applicant.headers),
        lock_query=build_user_lock_query(applicant),
    )

    assert (attempt.json()["error"], deletion.status_code) == ("wrong_code", 204)


async def test_a_pass_that_waits_for_its_user_does_not_reserve_the_id(
    client, resources, applicant, create_applicant, interleave_operations, run_statement, sql
):
    first, second = sort_in_lock_order(applicant, await create_applicant())
    await first.complete_attempt(BORDERLINE_ID_NUMBER)
    await second.submit_verification()
    sql.execute("UPDATE verifications SET id_number_hash = 'shared'")
    [row] = sql.execute(build_statement("List the queue"))

    with pytest.raises(psycopg.errors.UniqueViolation):
        await interleave_operations(
            client.post("/blocks", json={"blockedId": str(second.id)}, headers=first.headers),
            run_statement("Pass a verification", verification_id=row.id),
            run_queued_jobs(resources),
            lock_query=build_user_lock_query(first),
        )

    assert (await second.get_status())["result"] == "pass"


async def test_hiding_a_review_while_its_author_is_deleted_and_blocked(
    client, factory, family, helper, interleave_operations, run_statement
):
    subject, author = sort_in_lock_order(family, helper)
    review = await factory.create_review(author, subject)

    deletion, block, _ = await interleave_operations(
        client.delete("/me", headers=author.headers),
        client.post("/blocks", json={"blockedId": str(author.id)}, headers=subject.headers),
        run_statement("Hide a review", review_id=review.id),
        lock_query=build_user_lock_query(author),
    )

    assert (deletion.status_code, block.status_code) == (204, 201)
    assert await get_rating(client, subject) == (0, 0)


async def test_moving_an_account_deletes_a_concurrently_registered_device_token(
    client, helper, interleave_operations, run_statement, sql
):
    device = {"token": "device-1", "platform": "ios"}

    registration, _ = await interleave_operations(
        client.put("/me/device-token", json=device, headers=helper.headers),
        run_statement("Move an account to a new number", user_id=helper.id, phone="+251911234567"),
        lock_query="SELECT FROM auth_sessions FOR UPDATE",
    )

    assert registration.status_code == 204
    assert sql.execute("SELECT token FROM device_tokens").fetchall() == []


async def test_moving_an_account_during_a_request_that_locks_both_accounts(
    client, applicant, create_applicant, interleave_operations, run_statement
):
    old_account, new_account = sort_in_lock_order(applicant, await create_applicant())
    body = {"recipientId": str(old_account.id)}

    response, _ = await interleave_operations(
        client.post("/connections", json=body, headers=new_account.headers),
        run_statement(
            "Move an account to a new number", user_id=old_account.id, phone=new_account.phone
        ),
        lock_query=build_user_lock_query(old_account),
    )

    assert response.json()["error"] == "verification_required"
    assert (await get_own_user(client, old_account))["error"] == "invalid_token"


async def test_moving_an_account_revokes_a_concurrent_sign_in_with_its_old_number(
    client, helper, sms_sender, interleave_operations, run_statement, sql
):
    await client.post("/auth/request-code", json={"phone": helper.phone})
    credentials = {"phone": helper.phone, "code": sms_sender.get_code(helper.phone)}

    await interleave_operations(
        run_statement("Move an account to a new number", user_id=helper.id, phone="+251911234567"),
        client.post("/auth/verify", json=credentials),
        lock_query="SELECT FROM auth_sessions FOR UPDATE",
    )

    assert sql.execute("SELECT id FROM auth_sessions").fetchall() == []
