import asyncio
from datetime import timedelta

import pytest

from tests.support.own_user import get_rating


@pytest.fixture
def put_review(client):
    async def send_request(author, review, stars):
        body = {"stars": stars}
        return await client.put(f"/reviews/{review.id}", json=body, headers=author.headers)

    return send_request


async def test_an_edit_within_7_days_changes_the_rating(
    client, factory, family, helper, put_review, advance_time
):
    review = await factory.create_review(family, helper, stars=5)
    advance_time(timedelta(days=6, hours=23))

    await put_review(family, review, stars=2)

    assert await get_rating(client, helper) == (2, 1)


async def test_refuses_an_edit_after_7_days(factory, family, helper, put_review, advance_time):
    review = await factory.create_review(family, helper)
    advance_time(timedelta(days=7, minutes=1))

    assert (await put_review(family, review, stars=2)).json()["error"] == "review_locked"


async def test_refuses_an_edit_by_the_subject(factory, family, helper, put_review):
    review = await factory.create_review(family, helper, stars=1)

    assert (await put_review(helper, review, stars=5)).status_code == 404


async def test_an_edit_keeps_a_hidden_review_hidden(client, factory, family, helper, put_review):
    review = await factory.create_review(family, helper, hidden=True)

    await put_review(family, review, stars=2)

    assert await get_rating(client, helper) == (0, 0)


async def test_the_rating_includes_every_concurrent_insert_and_edit(
    client, factory, helper, create_old_connection, post_review, put_review
):
    requests = []
    for _ in range(10):
        author = await factory.create_family()
        review = await factory.create_review(author, helper, stars=1)
        connection = await create_old_connection(author, helper)
        requests += [put_review(author, review, stars=4), post_review(author, connection, stars=5)]

    await asyncio.gather(*requests)

    assert await get_rating(client, helper) == (4.5, 20)
