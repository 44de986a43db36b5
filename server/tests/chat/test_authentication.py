from datetime import timedelta

import pytest

from tests.support.sockets import open_socket
from wabi.chat import sockets
from wabi.core.clock import get_current_time


async def get_closure(socket):
    close_code = await socket.wait_until_closed()
    return socket.frames[-1]["error"], close_code


async def authenticate_until_closed(server_address, token):
    async with open_socket(server_address) as socket:
        await socket.send_frame("auth", token=token)
        return await get_closure(socket)


@pytest.mark.parametrize(
    "first_frame",
    [
        '{"type": "ping"}',
        '{"type": "auth"}',
        '{"type": "auth", "token": "not-a-token"}',
        '{"type": "auth", "token": "\\ud83d"}',
        "text",
        b"bytes",
    ],
)
async def test_first_frame_must_authenticate(server_address, first_frame):
    async with open_socket(server_address) as socket:
        await socket.websocket.send(first_frame)

        assert await get_closure(socket) == ("invalid_token", 1008)


async def test_silent_socket_is_closed_after_the_auth_timeout(server_address, monkeypatch):
    monkeypatch.setattr(sockets, "AUTH_TIMEOUT_SECONDS", 0)

    async with open_socket(server_address) as socket:
        assert await get_closure(socket) == ("required", 1008)


async def test_expired_token_is_refused(server_address, helper, advance_time):
    advance_time(timedelta(days=181))

    assert await authenticate_until_closed(server_address, helper.token) == ("invalid_token", 1008)


@pytest.mark.parametrize(
    ("statement", "expected_error"),
    [
        ("DELETE FROM auth_sessions", "invalid_token"),
        ("UPDATE users SET status = 'suspended'", "account_suspended"),
    ],
)
class TestLostAccess:
    async def test_new_socket_is_refused(
        self, server_address, helper, sql, statement, expected_error
    ):
        sql.execute(statement)

        closure = await authenticate_until_closed(server_address, helper.token)

        assert closure == (expected_error, 1008)

    async def test_open_socket_is_closed(self, helper_socket, sql, statement, expected_error):
        sql.execute(statement)

        assert await get_closure(helper_socket) == (expected_error, 1008)


async def test_suspended_user_receives_nothing_after_the_error(pair, helper_socket, sql):
    with sql.transaction():
        sql.execute("UPDATE users SET status = 'suspended' WHERE id = %s", [pair.helper.id])
        sql.execute("UPDATE connections SET state = 'ended'")

    await helper_socket.wait_until_closed()

    assert "ended" not in [
        frame["connection"]["state"] for frame in helper_socket.get_frames("connection.updated")
    ]
    assert helper_socket.frames[-1]["error"] == "account_suspended"


async def test_open_socket_is_closed_when_its_session_expires(server_address, helper, sql):
    # The token's own expiry is unchanged, so only the socket's timer can close it.
    sql.execute("UPDATE auth_sessions SET expires_at = %s", [get_current_time()])

    assert await authenticate_until_closed(server_address, helper.token) == ("invalid_token", 1008)


async def test_sign_out_keeps_the_socket_of_another_phone_open(
    client, factory, server_address, pair, helper_socket
):
    other_phone = await factory.create_second_session(pair.helper)
    async with open_socket(server_address, other_phone) as socket:
        await client.post("/auth/sign-out", headers=pair.helper.headers)
        await helper_socket.wait_until_closed()

        assert (await socket.send_message(pair.connection_id))["type"] == "message.new"
