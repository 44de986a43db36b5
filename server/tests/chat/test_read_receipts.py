import pytest

from tests.support.pairs import create_messages
from tests.support.sockets import open_socket


@pytest.fixture(autouse=True)
async def messages(factory, pair):
    await create_messages(factory, pair, [pair.family, pair.helper, pair.family, pair.family])


@pytest.fixture
def read_as_helper(pair, helper_socket):
    async def send_read_frame(sequence_number):
        await helper_socket.send_frame(
            "read", connectionId=pair.connection_id, sequenceNumber=sequence_number
        )
        # Frames are handled in order, so the read is committed when the pong arrives.
        await helper_socket.send_frame("ping")
        await helper_socket.receive_frame("pong")

    return send_read_frame


async def test_read_marks_the_other_users_messages_up_to_the_number(read_as_helper, sql):
    await read_as_helper(3)

    rows = sql.execute("SELECT sequence_number FROM messages WHERE read_at IS NOT NULL")

    assert {row.sequence_number for row in rows} == {1, 3}


@pytest.mark.parametrize(("sequence_number", "expected_number"), [(3, 3), (99, 4)])
async def test_sender_receives_the_last_read_number(
    pair, family_socket, read_as_helper, sequence_number, expected_number
):
    await read_as_helper(sequence_number)

    assert await family_socket.receive_frame("message.read") == {
        "type": "message.read",
        "connectionId": str(pair.connection_id),
        "sequenceNumber": expected_number,
    }


async def test_repeated_read_sends_no_second_receipt(family_socket, read_as_helper):
    for sequence_number in (3, 3, 4):
        await read_as_helper(sequence_number)

    receipts = [await family_socket.receive_frame("message.read") for _ in range(2)]

    assert [receipt["sequenceNumber"] for receipt in receipts] == [3, 4]


async def test_other_phone_of_the_reader_receives_the_unread_count(
    server_address, pair, read_as_helper
):
    async with open_socket(server_address, pair.helper) as second_socket:
        await read_as_helper(3)

        frame = await second_socket.receive_frame("connection.updated")

    assert frame["connection"]["unreadCount"] == 1


@pytest.mark.parametrize(("sequence_number", "expected_push_count"), [(3, 1), (4, 0)])
async def test_push_stays_pending_until_everything_is_read(
    pair, read_as_helper, sql, sequence_number, expected_push_count
):
    await read_as_helper(sequence_number)

    pushes = sql.execute("SELECT FROM pending_notifications WHERE user_id = %s", [pair.helper.id])

    assert pushes.rowcount == expected_push_count


async def test_third_user_cannot_mark_messages_read(server_address, pair, helper):
    async with open_socket(server_address, helper) as socket:
        await socket.send_frame("read", connectionId=pair.connection_id, sequenceNumber=4)

        assert (await socket.receive_frame())["error"] == "not_found"
