from datetime import timedelta

import pytest

from wabi.verification.id_numbers import compute_id_number_hash
from wabi.verification.models import Verification

ID_NUMBER = "123456789012"
OTHER_ID_NUMBER = "999999999999"


@pytest.fixture
async def idle_user(factory, settings, sql):
    user = await factory.create_helper()
    id_number_hash = compute_id_number_hash(settings, ID_NUMBER)
    await factory.save_record(
        Verification(
            user_id=user.id, id_number_hash=id_number_hash, provider_ref="1", result="pass"
        )
    )
    sql.execute("UPDATE users SET last_active_at = now() - %s", [timedelta(days=181)])
    return user


@pytest.fixture
async def code(idle_user, request_code):
    return await request_code(idle_user.phone)


async def test_requires_the_id_number(idle_user, code, verify_code):
    response = await verify_code(idle_user.phone, code)

    assert (response.status_code, response.json()["error"]) == (403, "id_number_required")


async def test_same_code_signs_in_with_the_id_number(idle_user, code, verify_code):
    await verify_code(idle_user.phone, code)

    response = await verify_code(idle_user.phone, code, idNumber="1234-5678 9012")

    assert response.json()["user"]["id"] == str(idle_user.id)


async def test_wrong_id_numbers_count_as_code_attempts(idle_user, code, verify_code):
    for _ in range(5):
        await verify_code(idle_user.phone, code, idNumber=OTHER_ID_NUMBER)

    response = await verify_code(idle_user.phone, code, idNumber=ID_NUMBER)

    assert response.json()["error"] == "code_attempt_limit"


async def test_detaching_starts_a_new_registration(idle_user, code, verify_code):
    response = await verify_code(idle_user.phone, code, detachAccount=True)

    assert response.json()["isNew"] is True


async def test_detaching_removes_the_number_from_the_account(idle_user, code, verify_code, sql):
    await verify_code(idle_user.phone, code, detachAccount=True)

    assert sql.execute("SELECT phone FROM users").fetchone().phone is None


async def test_account_in_use_cannot_be_detached(factory, request_code, verify_code):
    user = await factory.create_helper()

    response = await verify_code(user.phone, await request_code(user.phone), detachAccount=True)

    assert response.json()["user"]["id"] == str(user.id)


async def test_any_request_ends_the_idle_period(client, idle_user, code, verify_code):
    await client.get("/me", headers=idle_user.headers)

    response = await verify_code(idle_user.phone, code)

    assert response.status_code == 200
