import asyncio
from datetime import timedelta

import pytest

PHONE = "+251911234567"


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_new_number_gets_no_user(request_code, verify_code):
    response = await verify_code(PHONE, await request_code(PHONE))

    assert (response.json()["isNew"], response.json()["user"]) == (True, None)


async def test_returning_number_gets_its_user(helper, request_code, verify_code):
    response = await verify_code(helper.phone, await request_code(helper.phone))

    assert (response.json()["isNew"], response.json()["user"]["id"]) == (False, str(helper.id))


async def test_accepts_a_code_typed_with_a_space(request_code, verify_code):
    code = await request_code(PHONE)

    response = await verify_code(PHONE, f"{code[:3]} {code[3:]}")

    assert response.status_code == 200


async def test_refuses_a_wrong_code(request_code, verify_code):
    response = await verify_code(PHONE, build_wrong_code(await request_code(PHONE)))

    assert (response.status_code, response.json()["error"]) == (400, "wrong_code")


@pytest.mark.parametrize(("wrong_count", "expected_error"), [(4, None), (5, "code_attempt_limit")])
async def test_allows_five_attempts(request_code, verify_code, wrong_count, expected_error):
    code = await request_code(PHONE)
    await asyncio.gather(*(verify_code(PHONE, build_wrong_code(code)) for _ in range(wrong_count)))

    response = await verify_code(PHONE, code)

    assert response.json().get("error") == expected_error


async def test_code_expires_after_ten_minutes(request_code, verify_code, advance_time):
    code = await request_code(PHONE)
    advance_time(timedelta(minutes=10))

    response = await verify_code(PHONE, code)

    assert response.json()["error"] == "code_expired"


async def test_parallel_correct_codes_yield_one_token(request_code, verify_code):
    code = await request_code(PHONE)

    responses = await asyncio.gather(*(verify_code(PHONE, code) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [200] + [400] * 9


async def test_new_code_replaces_the_previous_one(request_code, verify_code, advance_time):
    previous_code = await request_code(PHONE)
    advance_time(timedelta(minutes=2))
    await request_code(PHONE)

    response = await verify_code(PHONE, previous_code)

    assert response.json()["error"] == "wrong_code"


async def test_refuses_a_suspended_user(factory, request_code, verify_code):
    user = await factory.create_user(status="suspended")

    response = await verify_code(user.phone, await request_code(user.phone))

    assert (response.status_code, response.json()["error"]) == (403, "account_suspended")
