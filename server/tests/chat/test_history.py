import pytest

from tests.support.pairs import create_messages
from tests.support.sockets import open_socket


@pytest.fixture
def get_messages(client, pair):
    async def send_request(**params):
        return await client.get(f"{pair.url}/messages", params=params, headers=pair.helper.headers)

    return send_request


def get_sequence_numbers(response):
    return [message["sequenceNumber"] for message in response.json()["items"]]


async def test_pages_run_from_newest_to_oldest(factory, pair, get_messages):
    await create_messages(factory, pair, [pair.family] * 53)

    first_page = await get_messages()
    second_page = await get_messages(cursor=first_page.json()["nextCursor"])

    assert get_sequence_numbers(first_page) == list(range(53, 3, -1))
    assert get_sequence_numbers(second_page) == [3, 2, 1]


@pytest.mark.parametrize(("message_count", "after"), [(0, 0), (50, 0), (53, 3)])
async def test_last_page_has_no_cursor(factory, pair, get_messages, message_count, after):
    await create_messages(factory, pair, [pair.family] * message_count)

    assert (await get_messages(after=after)).json()["nextCursor"] is None


async def test_before_returns_earlier_messages(factory, pair, get_messages):
    await create_messages(factory, pair, [pair.family] * 5)

    assert get_sequence_numbers(await get_messages(before=3)) == [2, 1]


async def test_after_returns_the_messages_missed_before_a_live_one(
    factory, server_address, pair, family_socket, get_messages
):
    await create_messages(factory, pair, [pair.family] * 4)
    for _ in range(2):
        await family_socket.send_message(pair.connection_id)
    async with open_socket(server_address, pair.helper) as helper_socket:
        await family_socket.send_message(pair.connection_id)
        await helper_socket.receive_frame("message.new")

    assert get_sequence_numbers(await get_messages(after=4)) == [7, 6, 5]


async def test_history_stays_readable_after_its_sender_is_deleted(
    client, factory, pair, get_messages
):
    await create_messages(factory, pair, [pair.family])
    await client.delete("/me", headers=pair.family.headers)

    assert get_sequence_numbers(await get_messages()) == [1]


async def test_third_user_cannot_read_the_history(client, pair, helper):
    response = await client.get(f"{pair.url}/messages", headers=helper.headers)

    assert response.status_code == 404


@pytest.mark.parametrize("params", [{"cursor": "x"}, {"after": -1}, {"before": 2**31}])
async def test_invalid_parameter_is_named(get_messages, params):
    response = await get_messages(**params)

    assert (response.status_code, list(response.json()["fields"])) == (422, list(params))
