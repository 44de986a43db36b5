from contextlib import AsyncExitStack

import pytest

from tests.support.live_server import serve_app
from tests.support.pairs import create_messages, create_pair
from tests.support.sockets import open_socket
from wabi.app import create_app
from wabi.chat.listener import APPLICATION_NAME


def terminate_listener(sql):
    sql.execute(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = %s",
        [APPLICATION_NAME],
    )


async def test_message_crosses_api_instances(settings, adapters, pair, family_socket):
    async with (
        serve_app(create_app(settings, adapters)) as second_address,
        open_socket(second_address, pair.helper) as helper_socket,
    ):
        acknowledgement = await family_socket.send_message(pair.connection_id)

        assert await helper_socket.receive_frame("message.new") == acknowledgement


async def test_third_user_receives_no_message_of_another_chat(
    factory, server_address, pair, family_socket
):
    other_pair = await create_pair(factory, family=pair.family)
    async with open_socket(server_address, other_pair.helper) as socket:
        await family_socket.send_message(pair.connection_id, "other chat")
        await family_socket.send_message(other_pair.connection_id, "own chat")

        assert (await socket.receive_frame("message.new"))["message"]["body"] == "own chat"


async def test_events_of_users_without_a_socket_are_skipped(factory, pair, family_socket):
    offline_pair = await create_pair(factory)
    await create_messages(factory, offline_pair, [offline_pair.family])

    assert (await family_socket.send_message(pair.connection_id))["type"] == "message.new"


@pytest.mark.parametrize(("role", "is_requester"), [("family", True), ("helper", False)])
async def test_new_request_reaches_each_user_from_their_side(
    client, server_address, family, helper, role, is_requester
):
    async with open_socket(server_address, {"family": family, "helper": helper}[role]) as socket:
        body = {"recipientId": str(helper.id)}
        await client.post("/connections", json=body, headers=family.headers)

        connection = (await socket.receive_frame("connection.updated"))["connection"]

    assert (connection["state"], connection["isRequester"]) == ("requested", is_requester)


async def test_verification_change_sends_user_updated(helper_socket, sql):
    sql.execute("UPDATE users SET verification = 'rejected'")

    assert await helper_socket.receive_frame("user.updated") == {"type": "user.updated"}


async def test_http_request_is_served_while_50_sockets_are_open(client, server_address, pair):
    async with AsyncExitStack() as stack:
        for _ in range(50):
            await stack.enter_async_context(open_socket(server_address, pair.family))

        response = await client.get(pair.url, headers=pair.family.headers)

    assert response.status_code == 200


async def test_dropped_listener_closes_the_sockets(family_socket, sql):
    terminate_listener(sql)

    assert await family_socket.wait_until_closed() == 1013


async def test_delivery_resumes_after_a_dropped_listener(server_address, pair, family_socket, sql):
    terminate_listener(sql)
    await family_socket.wait_until_closed()

    async with open_socket(server_address, pair.family) as socket:
        assert (await socket.send_message(pair.connection_id))["type"] == "message.new"


@pytest.fixture
async def failed_commit(pair, family_socket, helper_socket, sql):
    """Send a message whose transaction fails at COMMIT, as it does in a database outage."""
    sql.execute(
        """
        CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql
            AS 'BEGIN RAISE disk_full; END';
        CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON messages INITIALLY DEFERRED
            FOR EACH ROW WHEN (NEW.body = 'uncommitted') EXECUTE FUNCTION fail_commit()
        """
    )
    await family_socket.send_frame(
        "message.send", connectionId=pair.connection_id, clientId="first", body="uncommitted"
    )
    yield
    sql.execute("DROP FUNCTION fail_commit CASCADE")


@pytest.mark.usefixtures("failed_commit")
async def test_failed_commit_closes_the_socket_without_an_acknowledgement(family_socket):
    close_code = await family_socket.wait_until_closed()

    assert (close_code, family_socket.get_frames("message.new")) == (1013, [])


@pytest.mark.usefixtures("failed_commit")
async def test_failed_commit_leaves_no_event_or_gap(pair, family_socket, helper_socket):
    await family_socket.wait_until_closed()

    await helper_socket.send_message(pair.connection_id, "committed")

    [frame] = helper_socket.get_frames("message.new")
    assert (frame["message"]["body"], frame["message"]["sequenceNumber"]) == ("committed", 1)
