import asyncio

import pytest

from tests.support.own_user import get_rating, upload_photo
from tests.support.sockets import open_socket
from tests.support.storage import list_stored_files, patch_storage_to_fail
from tests.support.verification import MISMATCHING_ID_NUMBER, Applicant
from wabi.chat.models import Message
from wabi.core.models import Model

DISPLAY_NAME = "Tsehay W."
DATE_OF_BIRTH = "1991-07-23"


@pytest.fixture(params=["family", "helper"])
async def account(request, client, resources, factory):
    """A user with a profile, a photo, a device, a failed and a passed verification."""
    create_user = getattr(factory, f"create_{request.param}")
    user = await create_user("none", display_name=DISPLAY_NAME)
    if request.param == "family":
        await factory.create_post(user)
    applicant = Applicant(client, resources, user)
    await applicant.complete_attempt(MISMATCHING_ID_NUMBER, dob=DATE_OF_BIRTH)
    await applicant.complete_attempt(dob=DATE_OF_BIRTH)
    (await upload_photo(client, user)).raise_for_status()
    device = {"token": "device-1", "platform": "ios"}
    (await client.put("/me/device-token", json=device, headers=user.headers)).raise_for_status()
    return user


async def create_message(factory, sender, recipient):
    connection = await factory.create_connection(sender, recipient)
    ids = {"connection_id": connection.id, "sender_id": sender.id, "client_id": "1"}
    return await factory.save_record(Message(sequence_number=1, body="Selam", **ids))


def find_tables_containing(sql, value):
    query = "SELECT FROM {} AS record WHERE strpos(record::text, %s) > 0"
    return {
        table_name
        for table_name in Model.metadata.tables
        if sql.execute(query.format(table_name), [str(value)]).rowcount
    }


async def test_no_table_keeps_the_phone_number_name_or_date_of_birth(client, account, sql):
    values = (account.phone, DISPLAY_NAME, DATE_OF_BIRTH)
    assert all(find_tables_containing(sql, value) for value in values)

    await client.delete("/me", headers=account.headers)

    assert not any(find_tables_containing(sql, value) for value in values)


async def test_only_the_documented_tables_keep_the_user_id(client, factory, account, helper, sql):
    await create_message(factory, account, helper)
    await factory.create_review(account, helper)
    await factory.create_report(account, helper)
    await factory.create_block(account, helper)

    await client.delete("/me", headers=account.headers)

    expected = {"users", "verifications", "connections", "messages", "reports"}
    assert find_tables_containing(sql, account.id) == expected


async def test_deletes_every_file_of_the_user_and_no_other(client, account, helper, settings):
    await upload_photo(client, helper)

    await client.delete("/me", headers=account.headers)

    assert {path.parents[1].name for path in list_stored_files(settings)} == {str(helper.id)}


async def test_the_id_stays_reserved(client, account, applicant):
    await client.delete("/me", headers=account.headers)

    status = await applicant.complete_attempt()

    assert status["reason"] == "id_already_registered"


@pytest.mark.parametrize(("state", "expected"), [("active", "ended"), ("requested", "withdrawn")])
async def test_closes_open_connections(client, factory, family, helper, state, expected):
    post = await factory.create_post(family)
    connection = await factory.create_connection(helper, family, state, job_post_id=post.id)

    await client.delete("/me", headers=family.headers)

    response = await client.get(f"/connections/{connection.id}", headers=helper.headers)
    assert response.json()["state"] == expected


async def test_the_other_user_keeps_the_messages_without_a_name(client, factory, family, helper):
    message = await create_message(factory, family, helper)

    await client.delete("/me", headers=family.headers)

    path = f"/connections/{message.connection_id}"
    connection = (await client.get(path, headers=helper.headers)).json()
    [item] = (await client.get(f"{path}/messages", headers=helper.headers)).json()["items"]
    assert (connection["otherUser"]["displayName"], item["body"]) == (None, "Selam")


async def test_anonymises_the_reviews_by_the_user(client, factory, family, helper):
    await factory.create_review(family, helper, comment="Kind to the children")

    await client.delete("/me", headers=family.headers)

    response = await client.get(f"/users/{helper.id}/reviews", headers=helper.headers)
    [item] = response.json()["items"]
    assert (item["authorName"], item["comment"]) == (None, "Kind to the children")


async def test_keeps_the_rating_that_the_user_gave(client, factory, family, helper):
    await factory.create_review(family, helper, stars=4)

    await client.delete("/me", headers=family.headers)

    assert await get_rating(client, helper) == (4, 1)


async def test_closes_an_open_socket(client, server_address, helper):
    async with open_socket(server_address, helper) as socket:
        await client.delete("/me", headers=helper.headers)
        await socket.wait_until_closed()

    assert socket.frames[-1]["error"] == "invalid_token"


async def test_a_concurrent_upload_leaves_no_file(client, helper, settings):
    await asyncio.gather(upload_photo(client, helper), client.delete("/me", headers=helper.headers))

    assert list_stored_files(settings) == []


async def test_a_storage_outage_keeps_the_account_for_a_retry(client, helper):
    with patch_storage_to_fail("rm"):
        refusal = await client.delete("/me", headers=helper.headers)

    retry = await client.delete("/me", headers=helper.headers)

    assert (refusal.status_code, retry.status_code) == (503, 204)
