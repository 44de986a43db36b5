import json
from contextlib import suppress

import pytest
from websockets import ConnectionClosed

from tests.support.api_document import AUTHENTICATED_FRAME_TYPES, OPERATIONS, build_frame
from tests.support.calls import arrange_call
from tests.support.sockets import open_socket, receive_pending_frames

FRAME_TYPES_WITHOUT_IDS = {"ping"}


async def send_valid_frame(socket, pair, frame_type):
    frame = build_frame(frame_type, connection_id=pair.connection_id, user_id=pair.helper.id)
    with suppress(ConnectionClosed):
        await socket.websocket.send(json.dumps(frame))


@pytest.mark.parametrize("defect", ["missing", "expired", "revoked", "registration", "suspended"])
class TestInvalidToken:
    @pytest.fixture
    async def token(self, invalidate_token, pair, defect):
        return await invalidate_token(pair.family.token, defect)

    async def send_every_frame(self, server_address, pair, token):
        async with open_socket(server_address) as socket:
            if token:
                await socket.send_frame("auth", token=token)
            for frame_type in AUTHENTICATED_FRAME_TYPES:
                await send_valid_frame(socket, pair, frame_type)
            await socket.wait_until_closed()
        return socket.frames

    async def test_only_frame_is_the_refusal(self, server_address, pair, token, defect):
        frames = await self.send_every_frame(server_address, pair, token)

        expected_error = "account_suspended" if defect == "suspended" else "invalid_token"
        assert [frame.get("error") for frame in frames] == [expected_error]

    async def test_nothing_changes(self, server_address, dump_tables, pair, token):
        initial_tables = dump_tables()

        await self.send_every_frame(server_address, pair, token)

        assert dump_tables() == initial_tables


@pytest.mark.parametrize(
    "frame_type", sorted(set(AUTHENTICATED_FRAME_TYPES) - FRAME_TYPES_WITHOUT_IDS)
)
async def test_third_user_gets_not_found(server_address, pair, helper, frame_type):
    async with open_socket(server_address, helper) as socket:
        await send_valid_frame(socket, pair, frame_type)

        assert (await socket.receive_frame())["error"] == "not_found"


async def test_third_user_receives_no_event_of_any_route(
    client, factory, server_address, sql, helper
):
    async with open_socket(server_address, helper) as socket:
        for operation in OPERATIONS.values():
            call = await arrange_call(factory, operation)
            await call.send_request(client, operation)
        await receive_pending_frames(socket, sql, helper)

    assert socket.frames == [{"type": "ready"}]


async def test_third_user_receives_no_event_of_a_chat(server_address, sql, pair, helper):
    async with (
        open_socket(server_address, helper) as socket,
        open_socket(server_address, pair.family) as family_socket,
    ):
        for frame_type in AUTHENTICATED_FRAME_TYPES:
            await send_valid_frame(family_socket, pair, frame_type)
        await family_socket.send_message(pair.connection_id)
        sql.execute(
            "UPDATE connections SET requester_shared_phone = true, recipient_shared_phone = true"
        )
        await receive_pending_frames(socket, sql, helper)

    assert socket.frames == [{"type": "ready"}]
