import asyncio
from datetime import UTC, datetime, timedelta
from unittest.mock import AsyncMock, patch

import pytest

from wabi.auth.codes import SMS_TEMPLATES
from wabi.auth.sms_sender import SmsDeliveryError
from wabi.users.models import Language

PHONE = "+251911234567"
START_TIME = datetime(2027, 3, 1, 9, tzinfo=UTC)
UCS2_SEGMENT_LENGTH = 70


async def post_code_request(client, phone=PHONE, **fields):
    return await client.post("/auth/request-code", json={"phone": phone, **fields})


async def test_sends_the_code_to_the_normalised_number(client, sms_sender):
    await post_code_request(client, "0911 23 45 67")

    assert list(sms_sender.texts_by_phone) == [PHONE]


async def test_writes_the_sms_in_the_requested_language(client, sms_sender):
    await post_code_request(client, language="am")

    assert sms_sender.texts_by_phone[PHONE].startswith("የዋቢ ኮድዎ")


@pytest.mark.parametrize("language", Language)
def test_sms_fits_one_segment(language):
    assert len(SMS_TEMPLATES[language].format(code="123456")) <= UCS2_SEGMENT_LENGTH


async def test_refuses_a_foreign_number(client):
    response = await post_code_request(client, "+254712345678")

    assert response.status_code == 422
    assert response.json()["fields"] == {"phone": "invalid_phone_number"}


async def test_answers_identically_for_new_existing_and_suspended_numbers(
    client, factory, time_machine
):
    existing_user = await factory.create_user()
    suspended_user = await factory.create_user(status="suspended")
    time_machine.move_to(START_TIME, tick=False)

    responses = [
        await post_code_request(client, phone)
        for phone in (PHONE, existing_user.phone, suspended_user.phone)
    ]

    assert {response.text for response in responses} == {'{"resendAt":"2027-03-01T09:01:00Z"}'}


async def test_stores_neither_the_code_nor_the_number(request_code, sql):
    code = await request_code(PHONE)

    row = sql.execute("SELECT * FROM sign_in_codes").fetchone()

    assert {code, PHONE}.isdisjoint(row)


@pytest.mark.parametrize(
    ("allowed_count", "interval", "window"),
    [
        (1, timedelta(seconds=30), timedelta(minutes=1)),
        (5, timedelta(minutes=2), timedelta(hours=1)),
        (10, timedelta(hours=1), timedelta(days=1)),
    ],
)
async def test_limits_codes_per_number(
    client, request_code, time_machine, allowed_count, interval, window
):
    time_machine.move_to(START_TIME, tick=False)
    for _ in range(allowed_count):
        await request_code(PHONE)
        time_machine.shift(interval)

    response = await post_code_request(client)

    assert response.status_code == 429
    assert datetime.fromisoformat(response.json()["retryAt"]) == START_TIME + window


async def test_refusal_has_a_retry_after_header(client, request_code, time_machine):
    time_machine.move_to(START_TIME, tick=False)
    await request_code(PHONE)

    response = await post_code_request(client)

    assert response.headers["Retry-After"] == "60"


async def test_parallel_requests_send_one_code(client):
    responses = await asyncio.gather(*(post_code_request(client) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [200] + [429] * 9


async def test_limits_codes_per_ip_address(client, request_code, sql):
    await request_code(PHONE)
    sql.execute(
        "INSERT INTO rate_limit_events (key)"
        " SELECT key FROM rate_limit_events, generate_series(2, 300)"
        " WHERE starts_with(key, 'sign-in-address')"
    )

    response = await post_code_request(client, "+251911000001")

    assert response.status_code == 429


async def test_reports_an_sms_outage(client, sms_sender):
    sms_sender.send_sms = AsyncMock(side_effect=SmsDeliveryError)

    response = await post_code_request(client)

    assert (response.status_code, response.json()["error"]) == (503, "sms_unavailable")


async def test_a_failed_sms_allows_an_immediate_retry(client, sms_sender):
    with patch.object(sms_sender, "send_sms", side_effect=SmsDeliveryError):
        await post_code_request(client)

    response = await post_code_request(client)

    assert response.status_code == 200


async def test_holds_no_database_connection_while_sending(client, resources, sms_sender):
    connection_counts = []
    sms_sender.send_sms = AsyncMock(
        side_effect=lambda **_: connection_counts.append(
            resources.database.engine.pool.checkedout()
        )
    )

    await post_code_request(client)

    assert connection_counts == [0]
