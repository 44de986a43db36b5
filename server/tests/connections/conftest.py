import pytest


@pytest.fixture
def request_connection(client):
    async def send_request(requester, recipient, post=None):
        body = {"recipientId": str(recipient.id), "jobPostId": post and str(post.id)}
        return await client.post("/connections", json=body, headers=requester.headers)

    return send_request


@pytest.fixture
def list_connection_ids(client):
    async def send_request(user, view):
        response = await client.get("/connections", params={"view": view}, headers=user.headers)
        return [connection["id"] for connection in response.json()["items"]]

    return send_request
