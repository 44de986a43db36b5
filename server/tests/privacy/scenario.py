"""A connection, its two users and a third user, with everything that they receive recorded."""

import re
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from tests.support.factory import SignedInUser
from tests.support.sockets import SocketClient, open_socket, receive_pending_frames
from wabi.core.clock import get_current_time

VIEWERS = ("requester", "recipient", "third_user")

# The rule of docs/chat.md, written independently of the server's code.
IS_DISCLOSURE_ALLOWED = """
    SELECT FROM connections
    JOIN users requester ON requester.id = requester_id AND requester.status = 'active'
    JOIN users recipient ON recipient.id = recipient_id AND recipient.status = 'active'
    WHERE state = 'active' AND requester_shared_phone AND recipient_shared_phone
        AND requester.phone IS NOT NULL AND recipient.phone IS NOT NULL
        AND ARRAY[requester_id, recipient_id] @> %s
"""
SELECT_SNAPSHOT = """
    SELECT state, requester_shared_phone, recipient_shared_phone, job_post_id,
        (SELECT count(*) FROM blocks) AS block_count,
        (SELECT count(*) FROM auth_sessions) AS session_count
    FROM connections WHERE ARRAY[requester_id, recipient_id] && %s
    ORDER BY created_at
"""


def contains_number(text, user):
    """Find the number in any format, by its nine national digits."""
    return user.phone.removeprefix("+251") in re.sub(r"[\s().-]", "", text)


@dataclass(frozen=True)
class Scenario:
    users: dict[str, SignedInUser]
    sockets: dict[str, SocketClient]
    connection_id: UUID
    post_id: UUID

    def take_snapshot(self, sql):
        user_ids = [user.id for user in self.users.values()]
        return sql.execute(SELECT_SNAPSHOT, [user_ids]).fetchall()

    def is_disclosure_allowed(self, sql, viewer, owner):
        user_ids = [self.users[viewer].id, self.users[owner].id]
        return sql.execute(IS_DISCLOSURE_ALLOWED, [user_ids]).rowcount > 0

    def find_number_owners(self, text):
        return {name for name, user in self.users.items() if contains_number(text, user)}

    async def take_frames(self, sql):
        """Return each (viewer, frame) that has been sent since the previous call."""
        frames = []
        for viewer, socket in self.sockets.items():
            await receive_pending_frames(socket, sql, self.users[viewer])
            frames += [(viewer, frame) for frame in socket.frames]
            socket.frames.clear()
        return frames


@asynccontextmanager
async def open_scenario(factory, sql, server_address, *, state, flags):
    users = {
        "requester": await factory.create_family(),
        "recipient": await factory.create_helper(),
        "third_user": await factory.create_helper(),
    }
    sql.execute(
        "INSERT INTO device_tokens (token, user_id, auth_session_id, platform)"
        " SELECT id, user_id, id, 'android' FROM auth_sessions ON CONFLICT DO NOTHING"
    )
    post = await factory.create_post(users["requester"])
    async with AsyncExitStack() as stack:
        sockets = {
            viewer: await stack.enter_async_context(open_socket(server_address, user))
            for viewer, user in users.items()
        }
        connection = await factory.create_connection(
            users["requester"],
            users["recipient"],
            state,
            job_post_id=post.id,
            requester_shared_phone=flags[0],
            recipient_shared_phone=flags[1],
            responded_at=get_current_time() - timedelta(days=2),
        )
        yield Scenario(users, sockets, connection.id, post.id)
