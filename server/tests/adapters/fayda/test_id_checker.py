"""The verification routes with the production `IdChecker` and the loopback issuer."""

import asyncio
import logging
from datetime import timedelta
from io import BytesIO
from unittest.mock import AsyncMock, patch

import httpx
import pytest
from celery.signals import before_task_publish
from PIL import Image

from tests.fakes.fayda_issuer import ISSUER_CODE
from tests.support.faces import read_face_fixture, read_genuine_submission
from tests.support.jobs import run_queued_jobs
from tests.support.polling import wait_until
from tests.support.verification import PASSING_ID_NUMBER
from wabi.adapters.fayda.connection import PROBE_INTERVAL
from wabi.adapters.fayda.transport import SecretPathTransport
from wabi.adapters.fayda_id_checker import FaydaIdChecker
from wabi.verification.id_checker import PASSED

UNKNOWN_ID_NUMBER = "111122223333"


@pytest.fixture
def id_checker(fayda_settings):
    return FaydaIdChecker(fayda_settings)


@pytest.fixture
def broker_messages():
    messages = []

    def record_message(body, headers, properties, **_):
        messages.append(repr((body, headers, properties)))

    before_task_publish.connect(record_message)
    yield messages
    before_task_publish.disconnect(record_message)


def convert_to_jpeg_2000(jpeg):
    buffer = BytesIO()
    Image.open(BytesIO(jpeg)).save(buffer, "JPEG2000")
    return buffer.getvalue()


def dump_tables(sql):
    return sql.execute("SELECT schema_to_xml('public', true, false, '')::text").fetchone()[0]


async def verify_person(applicant, person):
    images = read_genuine_submission(person)
    await applicant.submit_verification(
        id_photo=images.id_photo, selfie=images.selfie, liveness_frames=images.liveness_frames
    )
    await applicant.confirm_code(PASSING_ID_NUMBER, ISSUER_CODE)
    await run_queued_jobs(applicant.resources)
    return await applicant.get_status()


@pytest.mark.parametrize(("person", "ida_version"), [("female", "1.2"), ("male", "1.1.5")])
async def test_holder_of_the_id_passes(applicant, issuer, holder, person, ida_version):
    issuer.ida_version = ida_version
    holder.photo = convert_to_jpeg_2000(read_face_fixture(f"{person}_eyes_reopened"))

    assert (await verify_person(applicant, person))["result"] == "pass"


async def test_other_person_with_the_code_and_a_forged_card_fails(applicant, holder):
    holder.photo = convert_to_jpeg_2000(read_face_fixture("female_eyes_open"))

    assert (await verify_person(applicant, "male"))["reason"] == "face_mismatch"


@pytest.mark.parametrize("photo", [None, b"not an image"])
async def test_record_without_a_usable_photo_goes_to_a_moderator(applicant, holder, photo):
    holder.photo = photo

    assert (await verify_person(applicant, "female"))["isAwaitingModerator"]


async def test_unknown_id_fails_at_submission(applicant):
    status = (await applicant.submit_verification(UNKNOWN_ID_NUMBER)).json()

    assert (status["reason"], status["remainingAttempts"]) == ("id_not_found", 2)


async def test_wrong_date_of_birth_fails_at_confirmation(applicant):
    await applicant.submit_verification(dob="1995-03-22")

    status = (await applicant.confirm_code(PASSING_ID_NUMBER, ISSUER_CODE)).json()

    assert (status["reason"], status["remainingAttempts"]) == ("dob_mismatch", 2)


async def test_parallel_rejections_stop_at_the_attempt_limit(applicant):
    responses = await asyncio.gather(
        *(applicant.submit_verification(UNKNOWN_ID_NUMBER) for _ in range(10))
    )

    assert sorted(response.status_code for response in responses) == [201] * 3 + [429] * 7


async def test_new_code_replaces_an_expired_one(applicant, issuer):
    await applicant.submit_verification()
    issuer.open_transactions.clear()

    await applicant.request_code(PASSING_ID_NUMBER)

    assert (await applicant.confirm_code(PASSING_ID_NUMBER, ISSUER_CODE)).status_code == 200


async def test_status_follows_an_outage_and_the_recovery(applicant, issuer, advance_time):
    issuer.drops_connections = True
    status_in_outage = await applicant.get_status()
    issuer.drops_connections = False
    advance_time(PROBE_INTERVAL + timedelta(seconds=1))

    assert not status_in_outage["isIssuerAvailable"]
    assert (await applicant.get_status())["isIssuerAvailable"]


async def test_status_requests_share_one_availability_probe(applicant, issuer):
    await asyncio.gather(*(applicant.get_status() for _ in range(5)))

    assert len(issuer.valid_tokens) == 1


async def test_outage_at_confirmation_keeps_the_submission(applicant, issuer):
    await applicant.submit_verification()
    issuer.drops_connections = True

    response = await applicant.confirm_code(PASSING_ID_NUMBER, ISSUER_CODE)

    status = await applicant.get_status()
    assert (response.status_code, response.json()["error"]) == (503, "issuer_unavailable")
    assert (status["requiresIssuerCode"], status["remainingAttempts"]) == (True, 3)


async def test_issuer_timeout_leaves_the_submission_pending(applicant):
    read_timeout = httpx.ReadTimeout("No response")

    with patch.object(SecretPathTransport, "handle_async_request", side_effect=read_timeout):
        status = (await applicant.submit_verification()).json()

    assert (status["result"], status["requiresIssuerCode"]) == ("pending", True)


@pytest.mark.parametrize(
    ("method_name", "arguments"),
    [("submit_verification", []), ("request_code", []), ("confirm_code", [ISSUER_CODE])],
)
async def test_slow_issuer_holds_no_database_connection(
    applicant, issuer, resources, method_name, arguments
):
    await applicant.submit_verification()
    issuer.operation_received.clear()
    issuer.response_allowed.clear()

    request = asyncio.create_task(getattr(applicant, method_name)(PASSING_ID_NUMBER, *arguments))
    await wait_until(issuer.operation_received.is_set)
    connection_count = resources.database.engine.pool.checkedout()
    issuer.response_allowed.set()

    assert (await request).is_success
    assert connection_count == 0


async def test_id_number_reaches_no_table_broker_message_or_log(
    applicant, id_checker, sql, broker_messages, caplog
):
    caplog.set_level(logging.DEBUG)
    caplog.set_level(logging.DEBUG, logger="sqlalchemy.engine")
    # The face checks never receive the number, and this test must run without their libraries.
    id_checker.check_images = AsyncMock(return_value=PASSED)
    typed_number = "7351 9284 6075"

    responses = [
        await applicant.submit_verification(typed_number, dob="not a date"),
        await applicant.submit_verification(typed_number),
        await applicant.confirm_code(typed_number, "000000"),
        await applicant.request_code(typed_number),
    ]
    unconfirmed_tables = dump_tables(sql)
    responses.append(await applicant.confirm_code(typed_number, ISSUER_CODE))
    await run_queued_jobs(applicant.resources)

    outputs = {
        "tables": unconfirmed_tables + dump_tables(sql),
        "broker messages": "".join(broker_messages),
        "log": caplog.text,
        "responses": "".join(response.text for response in responses),
        "file paths": "".join(map(str, applicant.list_stored_files())),
    }
    assert (await applicant.get_status())["result"] == "pass"
    assert all(outputs.values())
    for name, output in outputs.items():
        assert PASSING_ID_NUMBER not in output.replace(" ", ""), name
