import pytest


@pytest.fixture
def request_code(client, sms_sender):
    """Request a sign-in code for an E.164 number and return it."""

    async def send_request(phone):
        response = await client.post("/auth/request-code", json={"phone": phone})
        response.raise_for_status()
        return sms_sender.get_code(phone)

    return send_request


@pytest.fixture
def verify_code(client):
    async def send_request(phone, code, **fields):
        return await client.post("/auth/verify", json={"phone": phone, "code": code, **fields})

    return send_request
