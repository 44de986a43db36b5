import asyncio

import pytest

from tests.privacy.scenario import contains_number
from tests.support.pairs import create_pair, create_revealed_pair
from tests.support.sockets import open_socket, receive_pending_frames

SIDES = [("family", "helper"), ("helper", "family")]


@pytest.fixture
def share_phone(client):
    return lambda pair, user: client.post(f"{pair.url}/share-phone", headers=user.headers)


@pytest.fixture
def get_other_phone(client):
    async def send_request(pair, viewer):
        return (await client.get(pair.url, headers=viewer.headers)).json()["otherPhone"]

    return send_request


@pytest.fixture
def close_as_helper(client, sql):
    async def close_connection(pair, cause):
        headers = pair.helper.headers
        match cause:
            case "end":
                await client.post(f"{pair.url}/end", headers=headers)
            case "block":
                body = {"blockedId": str(pair.family.id)}
                await client.post("/blocks", json=body, headers=headers)
            case "deletion":
                await client.delete("/me", headers=headers)
            case "suspension":
                sql.execute("UPDATE users SET status = 'suspended' WHERE role = 'helper'")
            case "detachment":
                sql.execute("UPDATE users SET phone = NULL WHERE role = 'helper'")

    return close_connection


@pytest.mark.parametrize("sharer", ["family", "helper"])
async def test_acceptance_check_7_one_share_reveals_neither_number(
    factory, share_phone, get_other_phone, sharer
):
    pair = await create_pair(factory)

    await share_phone(pair, getattr(pair, sharer))

    assert await get_other_phone(pair, pair.family) is None
    assert await get_other_phone(pair, pair.helper) is None


async def test_acceptance_check_7_two_shares_reveal_both_numbers(
    factory, share_phone, get_other_phone
):
    pair = await create_pair(factory)

    await share_phone(pair, pair.family)
    await share_phone(pair, pair.helper)

    assert await get_other_phone(pair, pair.family) == pair.helper.phone
    assert await get_other_phone(pair, pair.helper) == pair.family.phone


@pytest.mark.parametrize(("viewer_role", "other_role"), SIDES)
async def test_simultaneous_and_repeated_shares_reveal_once(
    factory, server_address, sql, share_phone, viewer_role, other_role
):
    pair = await create_pair(factory)
    viewer = getattr(pair, viewer_role)
    async with open_socket(server_address, viewer) as socket:
        await asyncio.gather(*(share_phone(pair, user) for user in [pair.family, pair.helper] * 3))

        await receive_pending_frames(socket, sql, viewer)

    revealed_phones = [frame["phone"] for frame in socket.get_frames("phone.revealed")]
    assert revealed_phones == [getattr(pair, other_role).phone]


@pytest.mark.parametrize("cause", ["end", "block", "deletion", "suspension", "detachment"])
async def test_number_is_hidden_at_once_on_a_connected_phone(
    factory, server_address, sql, close_as_helper, cause
):
    pair = await create_revealed_pair(factory)
    async with open_socket(server_address, pair.family) as socket:
        await close_as_helper(pair, cause)

        await receive_pending_frames(socket, sql, pair.family)

    assert socket.frames[-1]["connection"]["otherPhone"] is None


@pytest.mark.parametrize("cause", ["end", "block", "deletion"])
async def test_share_that_races_a_closure_reveals_nothing_afterwards(
    factory, server_address, sql, share_phone, close_as_helper, cause
):
    pair = await create_pair(factory, recipient_shared_phone=True)
    async with open_socket(server_address, pair.family) as socket:
        await asyncio.gather(share_phone(pair, pair.family), close_as_helper(pair, cause))

        await receive_pending_frames(socket, sql, pair.family)

    states = [frame.get("connection", {}).get("state") for frame in socket.frames]
    assert not contains_number(str(socket.frames[states.index("ended") :]), pair.helper)


async def test_share_that_is_delivered_after_the_end_reveals_nothing(factory, server_address, sql):
    pair = await create_pair(factory, recipient_shared_phone=True)
    async with open_socket(server_address, pair.family) as socket:
        with sql.transaction():
            sql.execute("UPDATE connections SET requester_shared_phone = true")
            sql.execute("UPDATE connections SET state = 'ended'")

        await receive_pending_frames(socket, sql, pair.family)

    assert not contains_number(str(socket.frames), pair.helper)


async def test_sharing_with_a_suspended_user_is_refused(factory, share_phone, close_as_helper):
    pair = await create_pair(factory)
    await close_as_helper(pair, "suspension")

    assert (await share_phone(pair, pair.family)).json()["error"] == "connection_not_active"


async def test_new_connection_of_the_same_pair_starts_unshared(client, factory, close_as_helper):
    pair = await create_revealed_pair(factory)
    await close_as_helper(pair, "end")
    body = {"recipientId": str(pair.helper.id)}
    request = (await client.post("/connections", json=body, headers=pair.family.headers)).json()

    response = await client.post(
        f"/connections/{request['id']}/accept", headers=pair.helper.headers
    )

    unshared_fields = {"hasSharedPhone": False, "otherHasSharedPhone": False, "otherPhone": None}
    assert response.json().items() >= unshared_fields.items()
