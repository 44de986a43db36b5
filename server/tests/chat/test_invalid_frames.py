import pytest

from wabi.core.body_limit import MAX_JSON_BYTES

MALFORMED_FRAMES = {
    "empty": "",
    "not JSON": "{",
    "binary": b'{"type": "ping"}',
    "array": "[]",
    "null": "null",
    "deeply nested": "[" * 60_000,
    "huge integer": "9" * 5000,
    "no type": "{}",
    "unknown type": '{"type": "typing"}',
    "type of a server frame": '{"type": "ready"}',
    "object as type": '{"type": {}}',
    "unpaired surrogate as type": '{"type": "\\ud83d"}',
    "second auth": '{"type": "auth", "token": "x"}',
    "invalid id": '{"type": "read", "connectionId": "1", "sequenceNumber": 1}',
}


@pytest.mark.parametrize("frame", MALFORMED_FRAMES.values(), ids=MALFORMED_FRAMES)
async def test_malformed_frame_is_refused(family_socket, frame):
    await family_socket.websocket.send(frame)

    assert (await family_socket.receive_frame("error"))["error"] == "invalid_input"


async def test_socket_stays_usable_after_a_malformed_frame(family_socket):
    await family_socket.websocket.send("{")

    await family_socket.send_frame("ping")

    assert await family_socket.receive_frame("pong") == {"type": "pong"}


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        pytest.param(" \n", "required", id="blank"),
        pytest.param("ሰ" * 2001, "text_too_long", id="too long"),
        pytest.param("a\0", "invalid_text", id="NUL"),
        pytest.param("a\ud83d", "invalid_text", id="unpaired surrogate"),
        pytest.param(7, "invalid_input", id="number"),
    ],
)
async def test_invalid_body_is_refused_with_its_client_id(
    pair, family_socket, body, expected_error
):
    reply = await family_socket.send_message(pair.connection_id, body, client_id="first")

    assert (reply["clientId"], reply["fields"]) == ("first", {"body": expected_error})


@pytest.mark.parametrize("client_id", ["", "x" * 65, "a\0", "a\ud83d", None], ids=ascii)
async def test_invalid_client_id_is_refused(pair, family_socket, client_id):
    await family_socket.send_frame(
        "message.send", connectionId=pair.connection_id, clientId=client_id, body="Selam"
    )

    assert list((await family_socket.receive_frame("error"))["fields"]) == ["clientId"]


async def test_oversized_frame_closes_the_socket(family_socket):
    await family_socket.websocket.send("x" * (MAX_JSON_BYTES + 1))

    assert await family_socket.wait_until_closed() == 1009
