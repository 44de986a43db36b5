"""A WebSocket client that records every frame it receives."""

import asyncio
import json
from contextlib import asynccontextmanager, suppress
from uuid import uuid4

from websockets import ConnectionClosed, connect

from tests.support.polling import TIMEOUT_SECONDS
from wabi.chat.events import EVENT_CHANNEL, MessagesRead


class SocketClient:
    def __init__(self, websocket):
        self.websocket = websocket
        self.frames = []

    async def send_frame(self, frame_type, **fields):
        await self.websocket.send(json.dumps({"type": frame_type, **fields}, default=str))

    async def receive_frame(self, *frame_types):
        """Return the next frame, skipping those whose type is not among `frame_types`."""
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                frame = json.loads(await self.websocket.recv())
                self.frames.append(frame)
                if not frame_types or frame["type"] in frame_types:
                    return frame

    async def send_message(self, connection_id, body="Selam", client_id=None):
        """Send a message and return its `message.new` acknowledgement or its `error` frame."""
        client_id = client_id or str(uuid4())
        await self.send_frame(
            "message.send", connectionId=connection_id, clientId=client_id, body=body
        )
        while True:
            frame = await self.receive_frame("message.new", "error")
            subject = frame["message"] if frame["type"] == "message.new" else frame
            if subject.get("clientId") == client_id:
                return frame

    async def wait_until_closed(self):
        """Record the remaining frames and return the close code."""
        with suppress(ConnectionClosed):
            while True:
                await self.receive_frame()
        return self.websocket.close_code

    def get_frames(self, frame_type):
        return [frame for frame in self.frames if frame["type"] == frame_type]


@asynccontextmanager
async def open_socket(server_address, user=None):
    """Connect to `/ws`. With a `user`, authenticate and wait for `ready`."""
    async with connect(f"ws://{server_address}/ws", proxy=None, max_queue=None) as websocket:
        socket = SocketClient(websocket)
        if user:
            await socket.send_frame("auth", token=user.token)
            await socket.receive_frame("ready")
        yield socket


async def receive_pending_frames(socket, sql, user):
    """Record the frames of everything committed so far, which a marker event follows in order."""
    marker = MessagesRead(connection_id=uuid4(), sender_id=user.id, sequence_number=0)
    sql.execute("SELECT pg_notify(%s, %s)", [EVENT_CHANNEL, marker.model_dump_json()])
    with suppress(ConnectionClosed):
        while (await socket.receive_frame("message.read"))["sequenceNumber"] != 0:
            pass
        socket.frames.pop()
