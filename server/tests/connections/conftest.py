import pytest


@pytest.fixture
def request_connection(client):
    async def post(requester, recipient, post=None):
        body = {"recipientId": str(recipient.id), "jobPostId": post and str(post.id)}
        return await client.post("/connections", json=body, headers=requester.headers)

    return post


@pytest.fixture
def list_connection_ids(client):
    async def get(user, view):
        response = await client.get("/connections", params={"view": view}, headers=user.headers)
        return [connection["id"] for connection in response.json()["items"]]

    return get
