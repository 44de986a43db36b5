import asyncio

import pytest


def list_device_tokens(sql):
    return sql.execute("SELECT token, user_id FROM device_tokens").fetchall()


async def test_a_new_token_replaces_the_previous_one(helper, register_device, sql):
    await register_device(helper, "old-token")

    await register_device(helper, "new-token")

    assert list_device_tokens(sql) == [("new-token", helper.id)]


async def test_a_token_moves_to_the_next_user_of_the_phone(family, helper, register_device, sql):
    await register_device(family, "shared-phone")

    await register_device(helper, "shared-phone")

    assert list_device_tokens(sql) == [("shared-phone", helper.id)]


async def test_signing_out_deletes_the_token(client, helper, register_device, sql):
    await register_device(helper)

    await client.post("/auth/sign-out", headers=helper.headers)

    assert list_device_tokens(sql) == []


async def test_parallel_registrations_all_succeed(helper, register_device):
    responses = await asyncio.gather(*(register_device(helper, token) for token in "aabbc"))

    assert {response.status_code for response in responses} == {204}


@pytest.mark.parametrize("fields", [{"token": ""}, {"token": "a" * 513}, {"platform": "web"}])
async def test_refuses_invalid_input(helper, register_device, fields):
    assert (await register_device(helper, **fields)).json()["fields"].keys() == fields.keys()
