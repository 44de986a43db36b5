"""Runs the statements of docs/moderation.md on a plain connection, as a moderator does."""

import psycopg
import pytest

from tests.support.listings import list_matched_helper_ids
from tests.support.moderation_guide import build_statement
from tests.support.own_user import get_own_user, get_rating
from tests.support.sockets import open_socket
from tests.support.verification import BORDERLINE_ID_NUMBER


@pytest.fixture
def run_statement(sql):
    return lambda heading, **values: sql.execute(build_statement(heading, **values))


@pytest.fixture
def create_checked_user(create_applicant):
    """Create a user who has completed one verification attempt."""

    async def create_and_check(**fields):
        applicant = await create_applicant()
        await applicant.complete_attempt(**fields)
        return applicant

    return create_and_check


async def test_the_queue_has_open_reports_and_undecided_verifications(
    factory, family, helper, create_checked_user, run_statement
):
    await factory.create_report(family, helper)
    await factory.create_report(helper, family, state="dismissed")
    await create_checked_user()
    applicant = await create_checked_user(id_number=BORDERLINE_ID_NUMBER)

    rows = run_statement("List the queue")

    expected = [("report", helper.id), ("verification", applicant.id)]
    assert [(row.kind, row.user_id) for row in rows] == expected


async def test_reading_a_reported_chat(server_address, factory, family, helper, run_statement):
    connection = await factory.create_connection(family, helper)
    async with open_socket(server_address, family) as socket:
        await socket.send_message(connection.id, "Pay a fee first")
    report = await factory.create_report(helper, family, connection_id=connection.id)

    [row] = run_statement("Read a reported chat", report_id=report.id)

    assert (row.is_from_subject, row.body) == (True, "Pay a fee first")


@pytest.mark.parametrize("state", ["actioned", "dismissed"])
async def test_resolving_a_report_restores_the_listing(
    client, factory, family, helper, run_statement, state
):
    post = await factory.create_post(family)
    reports = await factory.create_auto_pause_reports(helper)

    run_statement("Resolve a report", report_id=reports[0].id, state=state)

    assert await list_matched_helper_ids(client, family, post) == [str(helper.id)]


async def test_the_database_refuses_a_mistyped_state(factory, family, helper, run_statement):
    report = await factory.create_report(family, helper)

    with pytest.raises(psycopg.errors.CheckViolation):
        run_statement("Resolve a report", report_id=report.id, state="resolved")


async def test_hiding_a_review_changes_the_rating(client, factory, family, helper, run_statement):
    await factory.create_review(family, helper, stars=1)
    [review] = run_statement("List the reviews of a user", user_id=helper.id)
    await factory.create_review(await factory.create_family(), helper, stars=5)

    run_statement("Hide a review", review_id=review.id)

    assert await get_rating(client, helper) == (5, 1)


async def test_suspension_closes_an_open_socket(server_address, helper, run_statement):
    async with open_socket(server_address, helper) as socket:
        run_statement("Suspend a user", user_id=helper.id)
        await socket.wait_until_closed()

    assert socket.frames[-1]["error"] == "account_suspended"


async def test_suspension_refuses_requests(client, helper, run_statement):
    run_statement("Suspend a user", user_id=helper.id)

    assert (await get_own_user(client, helper))["error"] == "account_suspended"


async def test_suspension_hides_the_listing(client, factory, family, helper, run_statement):
    post = await factory.create_post(family)

    run_statement("Suspend a user", user_id=helper.id)

    assert await list_matched_helper_ids(client, family, post) == []


async def test_restoring_a_user_accepts_requests_again(client, helper, run_statement):
    run_statement("Suspend a user", user_id=helper.id)

    run_statement("Restore a user", user_id=helper.id)

    assert (await get_own_user(client, helper))["status"] == "active"


@pytest.mark.parametrize(
    ("heading", "expected"),
    [
        ("Pass a verification", ("verified", None)),
        ("Fail a verification", ("rejected", "face_mismatch")),
    ],
)
async def test_deciding_a_verification_updates_the_user(
    client, create_checked_user, run_statement, heading, expected
):
    applicant = await create_checked_user(id_number=BORDERLINE_ID_NUMBER)
    [row] = run_statement("List the queue")

    run_statement(heading, verification_id=row.id, reason="face_mismatch")

    user = await get_own_user(client, applicant)
    assert (user["verification"], user["rejectReason"]) == expected


async def test_a_moved_account_signs_in_with_the_new_number(
    client, create_checked_user, run_statement, sms_sender
):
    old_account = await create_checked_user()
    phone = (await create_checked_user()).phone
    [holder] = run_statement("Find the account that holds the ID", phone=phone)

    run_statement("Move an account to a new number", user_id=holder.id, phone=phone)

    await client.post("/auth/request-code", json={"phone": phone})
    body = {"phone": phone, "code": sms_sender.get_code(phone)}
    sign_in = (await client.post("/auth/verify", json=body)).json()
    assert sign_in["user"]["id"] == str(old_account.id)


async def test_moving_an_account_signs_out_the_lost_phone(client, helper, run_statement):
    run_statement("Move an account to a new number", user_id=helper.id, phone="+251911234567")

    assert (await get_own_user(client, helper))["error"] == "invalid_token"


async def test_a_released_id_verifies_a_new_account(client, create_checked_user, run_statement):
    old_account = await create_checked_user()
    await client.delete("/me", headers=old_account.headers)

    run_statement("Release the ID of a deleted account", user_id=old_account.id)

    assert (await get_own_user(client, await create_checked_user()))["verification"] == "verified"


async def test_the_id_of_an_existing_account_is_not_released(create_checked_user, run_statement):
    account = await create_checked_user()

    assert run_statement("Release the ID of a deleted account", user_id=account.id).rowcount == 0
