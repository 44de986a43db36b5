"""Malformed socket frames. `--hypothesis-profile thorough` runs many more."""

import json

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from pydantic import TypeAdapter

from tests.support.api_document import CLIENT_FRAME_REFERENCES, build_frame
from tests.support.sockets import open_socket
from wabi.chat.frames import ServerFrame

SERVER_FRAMES = TypeAdapter(list[ServerFrame])
REFUSAL_CODES = {"invalid_input", "invalid_text", "out_of_range", "required", "text_too_long"}

# `st.characters()` includes NUL and surrogates.
texts = st.text(st.characters())
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | texts,
    lambda children: st.lists(children) | st.dictionaries(texts, children),
    max_leaves=4,
)
# Each example opens its own socket.
share_fixtures = settings(suppress_health_check=[HealthCheck.function_scoped_fixture])


@st.composite
def mutate_frame(draw, pair):
    """Draw a valid frame with one field removed or replaced."""
    frame_type = draw(st.sampled_from(list(CLIENT_FRAME_REFERENCES)))
    frame = build_frame(frame_type, connection_id=pair.connection_id)
    field_name = draw(st.sampled_from(list(frame)))
    del frame[field_name]
    return frame | draw(st.just({}) | st.fixed_dictionaries({field_name: json_values}))


@pytest.fixture
def frames(pair):
    return st.one_of(st.binary(), st.text(), (json_values | mutate_frame(pair)).map(json.dumps))


@share_fixtures
@given(data=st.data())
async def test_first_frame_closes_the_socket_with_a_refusal(server_address, frames, data):
    # The first draw builds Hypothesis's Unicode tables, which can outlast the auth timeout.
    first_frame = data.draw(frames)

    async with open_socket(server_address) as socket:
        await socket.websocket.send(first_frame)
        close_code = await socket.wait_until_closed()

    [refusal] = SERVER_FRAMES.validate_python(socket.frames)
    assert (refusal.error, close_code) == ("invalid_token", 1008)


@share_fixtures
@given(data=st.data())
async def test_later_frames_get_documented_replies(server_address, sql, pair, frames, data):
    sql.execute("DELETE FROM messages")
    async with open_socket(server_address, pair.family) as socket:
        for frame in data.draw(st.lists(frames, min_size=1)):
            await socket.websocket.send(frame)
        # Frames are handled in order, so this acknowledgement follows every reply.
        await socket.send_message(pair.connection_id)

    replies = SERVER_FRAMES.validate_python(socket.frames)
    assert {reply.error for reply in replies if reply.type == "error"} <= REFUSAL_CODES
