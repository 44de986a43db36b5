import pytest


@pytest.fixture
def register_device(client):
    async def send_request(user, token="device-1", platform="android"):
        body = {"token": token, "platform": platform}
        return await client.put("/me/device-token", json=body, headers=user.headers)

    return send_request
