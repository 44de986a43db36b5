from datetime import timedelta

import jwt
import pytest

from tests.support.factory import build_auth_headers

PHONE = "+251911234567"


@pytest.fixture
async def registration_token(request_code, verify_code):
    response = await verify_code(PHONE, await request_code(PHONE))
    return response.json()["token"]


async def register_user(client, token):
    body = {"role": "helper", "language": "om"}
    return await client.post("/users", json=body, headers=build_auth_headers(token))


async def test_creates_an_unverified_user(client, registration_token):
    response = await register_user(client, registration_token)

    expected = {"role": "helper", "language": "om", "phone": PHONE, "verification": "none"}
    assert response.json()["user"].items() >= expected.items()


async def test_returns_a_session_token(client, registration_token):
    token = (await register_user(client, registration_token)).json()["token"]

    response = await client.get("/me", headers=build_auth_headers(token))

    assert response.json()["phone"] == PHONE


async def test_token_works_once(client, registration_token):
    await register_user(client, registration_token)

    response = await register_user(client, registration_token)

    assert response.status_code == 401


async def test_token_expires(client, registration_token, advance_time):
    advance_time(timedelta(minutes=31))

    response = await register_user(client, registration_token)

    assert response.status_code == 401


def test_token_has_no_phone_number(registration_token):
    claims = jwt.decode(registration_token, options={"verify_signature": False})

    assert "911234567" not in str(claims)


async def test_token_is_refused_once_its_number_has_an_account(
    client, registration_token, helper, sql
):
    sql.execute("UPDATE users SET phone = %s WHERE id = %s", [PHONE, helper.id])

    response = await register_user(client, registration_token)

    assert response.status_code == 401
