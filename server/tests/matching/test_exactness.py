"""Compares every page of both lists with a plain Python reference."""

import pytest

from tests.matching.random_market import RandomMarket
from tests.support.factory import build_auth_headers
from wabi.auth.sessions import start_session
from wabi.profiles.models import Service

VIEWER_COUNT = 10


@pytest.fixture(params=[(0, 3), (1, 7), (2, 20)], ids="seed {0[0]}, page size {0[1]}".format)
async def market(request, resources, monkeypatch):
    seed, page_size = request.param
    # Small pages end at every threshold, and inside ties.
    monkeypatch.setattr("wabi.matching.rankings.PAGE_SIZE", page_size)
    market = RandomMarket(seed)
    async with resources.database.open_transaction() as session:
        session.add_all(market.users.values())
        await session.flush()
        session.add_all(market.helpers + market.families + market.posts)
        session.add_all(market.blocks + market.reports)
    return market


@pytest.fixture
def fetch_ranking(client, resources, settings):
    async def fetch_all_pages(user, path, **params):
        async with resources.database.open_transaction() as session:
            headers = build_auth_headers(await start_session(session, settings=settings, user=user))
        items, cursor = [], ""
        while cursor is not None:
            response = await client.get(path, params=params | {"cursor": cursor}, headers=headers)
            page = response.raise_for_status().json()
            items += page["items"]
            cursor = page["nextCursor"]
        return [(item["score"], (item.get("helper") or item["post"])["id"]) for item in items]

    return fetch_all_pages


def select_viewers(market, sources, owner_column):
    pairs = [(market.users[getattr(source, owner_column)], source) for source in sources]
    return [(user, source) for user, source in pairs if user.status == "active"][:VIEWER_COUNT]


async def test_helper_pages_equal_the_reference(market, fetch_ranking):
    for user, post in select_viewers(market, market.posts, "family_id"):
        ranking = await fetch_ranking(user, "/matches", postId=str(post.id))

        assert ranking == market.rank_helpers(post)


async def test_post_pages_equal_the_reference(market, fetch_ranking):
    for user, helper in select_viewers(market, market.helpers, "user_id"):
        ranking = await fetch_ranking(user, "/posts")

        assert ranking == market.rank_posts(helper)


async def test_filtered_post_pages_equal_the_reference(market, fetch_ranking):
    for user, helper in select_viewers(market, market.helpers, "user_id"):
        service, max_km = market.random.choice(list(Service)), market.random.choice([2, 10, 40])

        ranking = await fetch_ranking(user, "/posts", service=service.value, maxKm=max_km)

        assert ranking == market.rank_posts(helper, service, max_km)
