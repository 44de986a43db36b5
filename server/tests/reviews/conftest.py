from datetime import timedelta

import pytest

from wabi.core.clock import get_current_time


@pytest.fixture
def create_old_connection(factory):
    """Create a connection that was accepted 25 hours ago."""

    async def create_record(requester, recipient, state="active", **columns):
        columns.setdefault("responded_at", get_current_time() - timedelta(hours=25))
        return await factory.create_connection(requester, recipient, state, **columns)

    return create_record


@pytest.fixture
def post_review(client):
    async def send_request(author, connection, stars=4, **fields):
        body = {"connectionId": str(connection.id), "stars": stars, **fields}
        return await client.post("/reviews", json=body, headers=author.headers)

    return send_request
