import asyncio
from datetime import datetime, timedelta

import pytest

from tests.support.pairs import create_messages, create_pair
from tests.support.sockets import open_socket
from wabi.core.clock import get_current_time


def count_messages(sql):
    return sql.execute("SELECT FROM messages").rowcount


async def test_acceptance_check_6_requester_cannot_send_before_acceptance(factory, server_address):
    pair = await create_pair(factory, "requested")

    async with open_socket(server_address, pair.family) as socket:
        reply = await socket.send_message(pair.connection_id)

    assert reply["error"] == "connection_not_active"


@pytest.mark.parametrize(("sender", "receiver"), [("family", "helper"), ("helper", "family")])
async def test_acceptance_check_6_both_send_and_receive_after_acceptance(
    client, factory, server_address, sender, receiver
):
    pair = await create_pair(factory, "requested")
    async with (
        open_socket(server_address, getattr(pair, sender)) as sender_socket,
        open_socket(server_address, getattr(pair, receiver)) as receiver_socket,
    ):
        await client.post(f"{pair.url}/accept", headers=pair.helper.headers)

        acknowledgement = await sender_socket.send_message(pair.connection_id)

        assert await receiver_socket.receive_frame("message.new") == acknowledgement


@pytest.mark.parametrize(
    "body",
    ["ሰላም፣ እንዴት ነሽ?", "Ga'aa <b>%s</b>\n'; --", "0911234567", "👍" * 2000],
    ids=["amharic", "markup", "phone number", "above the NOTIFY payload limit"],
)
async def test_body_arrives_as_typed(pair, family_socket, helper_socket, body):
    await family_socket.send_message(pair.connection_id, body)

    assert (await helper_socket.receive_frame("message.new"))["message"]["body"] == body


async def test_message_reaches_the_other_phone_of_its_sender(server_address, pair, family_socket):
    async with open_socket(server_address, pair.family) as second_socket:
        acknowledgement = await family_socket.send_message(pair.connection_id)

        assert await second_socket.receive_frame("message.new") == acknowledgement


async def test_frames_sent_without_waiting_keep_their_order(pair, family_socket, helper_socket):
    for body in "1234":
        await family_socket.send_frame(
            "message.send", connectionId=pair.connection_id, clientId=body, body=body
        )

    frames = [await helper_socket.receive_frame("message.new") for _ in range(4)]

    assert [frame["message"]["body"] for frame in frames] == ["1", "2", "3", "4"]


async def test_parallel_senders_get_gapless_ordered_sequence_numbers(
    server_address, pair, family_socket
):
    async def send_messages(user):
        async with open_socket(server_address, user) as socket:
            for _ in range(5):
                await socket.send_message(pair.connection_id)

    await asyncio.gather(*map(send_messages, [pair.family, pair.helper] * 2))

    frames = [await family_socket.receive_frame("message.new") for _ in range(20)]
    assert [frame["message"]["sequenceNumber"] for frame in frames] == list(range(1, 21))


async def test_acceptance_check_10_retry_a_week_later_is_delivered_once(
    pair, family_socket, helper_socket, advance_time
):
    await family_socket.send_message(pair.connection_id, client_id="first")
    advance_time(timedelta(days=7))

    await family_socket.send_message(pair.connection_id, client_id="first")
    await family_socket.send_message(pair.connection_id, client_id="second")

    frames = [await helper_socket.receive_frame("message.new") for _ in range(2)]
    assert [frame["message"]["clientId"] for frame in frames] == ["first", "second"]


async def test_parallel_retries_store_one_message(server_address, pair, sql):
    async def send_retry():
        async with open_socket(server_address, pair.family) as socket:
            return await socket.send_message(pair.connection_id, client_id="same")

    replies = await asyncio.gather(*(send_retry() for _ in range(5)))

    assert len({reply["message"]["id"] for reply in replies}) == count_messages(sql) == 1


async def test_retry_is_acknowledged_after_the_connection_has_ended(client, pair, family_socket):
    acknowledgement = await family_socket.send_message(pair.connection_id, client_id="first")
    await client.post(f"{pair.url}/end", headers=pair.helper.headers)

    reply = await family_socket.send_message(pair.connection_id, client_id="first")

    assert reply == acknowledgement


@pytest.mark.parametrize("state", ["declined", "withdrawn", "ended"])
async def test_message_needs_an_active_connection(factory, pair, family_socket, state):
    closed_pair = await create_pair(factory, state, family=pair.family)

    reply = await family_socket.send_message(closed_pair.connection_id)

    assert reply["error"] == "connection_not_active"


async def test_refused_message_does_not_block_other_chats(factory, pair, family_socket):
    ended_pair = await create_pair(factory, "ended", family=pair.family)
    await family_socket.send_message(ended_pair.connection_id)

    reply = await family_socket.send_message(pair.connection_id)

    assert reply["type"] == "message.new"


@pytest.mark.parametrize("assignment", ["status = 'suspended'", "phone = NULL"])
async def test_message_to_an_unreachable_user_is_refused(pair, family_socket, sql, assignment):
    sql.execute(f"UPDATE users SET {assignment} WHERE id = %s", [pair.helper.id])

    reply = await family_socket.send_message(pair.connection_id)

    assert reply["error"] == "connection_not_active"


async def test_third_user_cannot_send(factory, family_socket):
    other_pair = await create_pair(factory)

    reply = await family_socket.send_message(other_pair.connection_id)

    assert reply["error"] == "not_found"


async def test_message_121_in_a_minute_gets_the_retry_time(factory, pair, family_socket):
    sent_at = get_current_time()
    await create_messages(factory, pair, [pair.family] * 120, sent_at=sent_at)

    reply = await family_socket.send_message(pair.connection_id)

    assert reply["error"] == "message_limit"
    assert datetime.fromisoformat(reply["retryAt"]) == sent_at + timedelta(minutes=1)


async def test_limit_holds_across_parallel_chats(factory, server_address, pair, sql):
    await create_messages(factory, pair, [pair.family] * 118)

    async def send_in_new_chat():
        new_pair = await create_pair(factory, family=pair.family)
        async with open_socket(server_address, pair.family) as socket:
            await socket.send_message(new_pair.connection_id)

    await asyncio.gather(*(send_in_new_chat() for _ in range(5)))

    assert count_messages(sql) == 120


async def test_message_refused_at_the_limit_is_stored_a_minute_later(
    factory, pair, family_socket, advance_time
):
    await create_messages(factory, pair, [pair.family] * 120)
    await family_socket.send_message(pair.connection_id, client_id="delayed")
    advance_time(timedelta(minutes=1))

    reply = await family_socket.send_message(pair.connection_id, client_id="delayed")

    assert reply["message"]["sequenceNumber"] == 121


async def test_retry_is_acknowledged_at_the_limit(factory, pair, family_socket):
    await create_messages(factory, pair, [pair.family] * 119)
    await family_socket.send_message(pair.connection_id, client_id="last")

    reply = await family_socket.send_message(pair.connection_id, client_id="last")

    assert reply["message"]["sequenceNumber"] == 120


async def test_messages_queue_one_push_for_the_receiver(pair, family_socket, sql):
    await family_socket.send_message(pair.connection_id)
    await family_socket.send_message(pair.connection_id)

    pushes = sql.execute("SELECT user_id, type, record_id FROM pending_notifications").fetchall()

    assert pushes == [(pair.helper.id, "message_received", pair.connection_id)]
