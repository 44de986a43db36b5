import asyncio

import pytest

from tests.support.listings import list_matched_helper_ids, list_matched_post_ids


@pytest.fixture
def post_block(client):
    async def send_request(blocker, blocked):
        body = {"blockedId": str(blocked.id)}
        return await client.post("/blocks", json=body, headers=blocker.headers)

    return send_request


async def list_blocks(client, user):
    return (await client.get("/blocks", headers=user.headers)).json()["items"]


async def get_connection(client, user, connection):
    return (await client.get(f"/connections/{connection.id}", headers=user.headers)).json()


async def test_acceptance_check_8_a_block_ends_the_connection_and_hides_both_users(
    client, factory, family, helper, post_block
):
    post = await factory.create_post(family)
    connection = await factory.create_connection(family, helper)

    await post_block(family, helper)

    assert (await get_connection(client, helper, connection))["state"] == "ended"
    assert await list_matched_helper_ids(client, family, post) == []
    assert await list_matched_post_ids(client, helper) == []


async def test_withdraws_a_pending_request(client, factory, family, helper, post_block):
    connection = await factory.create_connection(family, helper, "requested")

    await post_block(helper, family)

    assert (await get_connection(client, family, connection))["state"] == "withdrawn"


async def test_keeps_the_other_connections_of_the_blocker(
    client, factory, family, helper, post_block
):
    connection = await factory.create_connection(family, await factory.create_helper())

    await post_block(family, helper)

    assert (await get_connection(client, family, connection))["state"] == "active"


async def test_a_concurrent_request_leaves_no_open_connection(
    client, factory, helper, post_block, sql
):
    for _ in range(10):
        family = await factory.create_family()
        body = {"recipientId": str(helper.id)}
        request = client.post("/connections", json=body, headers=family.headers)
        await asyncio.gather(request, post_block(helper, family))

    assert sql.execute("SELECT FROM connections WHERE state = 'requested'").rowcount == 0


async def test_parallel_repeats_return_the_one_block(client, family, helper, post_block):
    responses = await asyncio.gather(*(post_block(family, helper) for _ in range(5)))

    assert [response.json() for response in responses] == await list_blocks(client, family) * 5


async def test_the_blocked_user_does_not_see_the_block(client, family, helper, post_block):
    await post_block(family, helper)

    assert await list_blocks(client, helper) == []


async def test_the_blocked_user_can_block_too(family, helper, post_block):
    await post_block(family, helper)

    assert (await post_block(helper, family)).json()["displayName"] == "Hanna T."


async def test_refuses_the_caller(family, post_block):
    assert (await post_block(family, family)).json()["fields"] == {"blockedId": "invalid_input"}


async def test_unblocking_lists_the_user_again(client, factory, family, helper):
    post = await factory.create_post(family)
    await factory.create_block(family, helper)

    await client.delete(f"/blocks/{helper.id}", headers=family.headers)

    assert await list_matched_helper_ids(client, family, post) == [str(helper.id)]


async def test_the_blocked_user_cannot_remove_or_detect_the_block(client, factory, family, helper):
    await factory.create_block(family, helper)

    response = await client.delete(f"/blocks/{family.id}", headers=helper.headers)

    assert (response.status_code, len(await list_blocks(client, family))) == (204, 1)
