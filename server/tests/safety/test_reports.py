import asyncio
from collections import Counter
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.listings import list_matched_helper_ids, list_matched_post_ids


@pytest.fixture
def post_report(client):
    async def send_request(reporter, subject, **fields):
        body = {"subjectId": str(subject.id), "reason": "harassment", **fields}
        return await client.post("/reports", json=body, headers=reporter.headers)

    return send_request


async def test_acceptance_check_12_the_third_reporter_hides_the_helper(
    client, factory, family, helper, post_report
):
    post = await factory.create_post(family)
    match_counts = []

    for _ in range(3):
        await post_report(await factory.create_family(), helper)
        match_counts.append(len(await list_matched_helper_ids(client, family, post)))

    assert match_counts == [1, 1, 0]


@pytest.mark.parametrize(("verification", "expected_count"), [("verified", 0), ("none", 1)])
async def test_only_verified_reporters_hide_the_posts_of_a_family(
    client, factory, family, helper, post_report, verification, expected_count
):
    await factory.create_post(family)

    for _ in range(3):
        await post_report(await factory.create_helper(verification), family)

    assert len(await list_matched_post_ids(client, helper)) == expected_count


async def test_three_reports_by_one_user_hide_nothing(client, factory, family, helper, post_report):
    post = await factory.create_post(family)

    for _ in range(3):
        await post_report(family, helper)

    assert await list_matched_helper_ids(client, family, post) == [str(helper.id)]


async def test_lists_only_the_reports_of_the_caller(client, family, helper, post_report):
    expected = (await post_report(family, helper, details="ገንዘብ ጠየቀችኝ")).json()
    await post_report(helper, family)

    response = await client.get("/reports", headers=family.headers)

    assert response.json()["items"] == [expected]


async def test_accepts_a_report_about_a_past_counterpart_who_blocked_the_caller(
    factory, family, helper, post_report
):
    connection = await factory.create_connection(family, helper, "ended")
    await factory.create_block(family, helper)

    report = (await post_report(helper, family, connectionId=str(connection.id))).json()

    assert (report["subjectName"], report["state"]) == ("Hanna T.", "open")


async def test_accepts_a_report_about_a_deleted_user(client, family, helper, post_report):
    await client.delete("/me", headers=family.headers)

    assert (await post_report(helper, family)).json()["subjectName"] is None


async def test_refuses_a_connection_without_the_subject(factory, family, helper, post_report):
    connection = await factory.create_connection(family, await factory.create_helper())

    assert (await post_report(family, helper, connectionId=str(connection.id))).status_code == 404


async def test_refuses_a_connection_without_the_caller(factory, family, helper, post_report):
    connection = await factory.create_connection(await factory.create_family(), helper)

    assert (await post_report(family, helper, connectionId=str(connection.id))).status_code == 404


async def test_refuses_an_unknown_subject(family, helper, post_report):
    assert (await post_report(family, helper, subjectId=str(uuid4()))).status_code == 404


async def test_refuses_the_caller_as_subject(family, post_report):
    assert (await post_report(family, family)).json()["fields"] == {"subjectId": "invalid_input"}


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"reason": "rude"}, {"reason": "invalid_input"}),
        ({"details": "a" * 1001}, {"details": "text_too_long"}),
        ({"details": "a\0"}, {"details": "invalid_text"}),
    ],
)
async def test_refuses_invalid_input(family, helper, post_report, fields, expected):
    assert (await post_report(family, helper, **fields)).json()["fields"] == expected


@pytest.mark.parametrize(("verification", "limit"), [("verified", 10), ("none", 3)])
async def test_the_daily_limit_holds_for_parallel_requests(
    factory, helper, post_report, verification, limit
):
    reporter = await factory.create_family(verification)

    responses = await asyncio.gather(*(post_report(reporter, helper) for _ in range(15)))

    assert Counter(response.status_code for response in responses) == {201: limit, 429: 15 - limit}


async def test_the_daily_limit_ends_after_24_hours(
    factory, family, helper, post_report, advance_time
):
    for _ in range(10):
        await factory.create_report(family, helper)
    advance_time(timedelta(hours=24))

    assert (await post_report(family, helper)).status_code == 201
