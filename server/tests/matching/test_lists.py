from random import Random
from uuid import uuid4

import pytest

from dev.synthetic_records import (
    generate_family_profile,
    generate_helper_profile,
    generate_post,
)
from tests.support.listings import list_helpers, list_posts
from wabi.core.pagination import PAGE_SIZE, encode_cursor


@pytest.fixture(params=["helpers", "posts"])
async def fetch_page(request, client, factory):
    """Request either list as a new verified user. The two users match each other fully."""
    family, helper = await factory.create_family(), await factory.create_helper()
    post = await factory.create_post(family)
    viewer, path = (family, "/matches") if request.param == "helpers" else (helper, "/posts")
    return lambda **params: client.get(
        path, params={"postId": str(post.id), **params}, headers=viewer.headers
    )


async def test_query_count_is_independent_of_the_page_size(
    factory, fetch_page, count_queries, monkeypatch
):
    for _ in range(PAGE_SIZE):
        await factory.create_helper()
        await factory.create_post(await factory.create_family())
    full_page_count = await count_queries(fetch_page())
    monkeypatch.setattr("wabi.matching.rankings.PAGE_SIZE", 1)

    single_item_count = await count_queries(fetch_page())

    assert single_item_count == full_page_count == 4


async def test_full_page_is_at_most_4_kb_compressed(factory, fetch_page):
    random = Random(0)
    for _ in range(PAGE_SIZE + 10):
        await factory.create_helper(**generate_helper_profile(random))
        family = await factory.create_family(**generate_family_profile(random))
        await factory.create_post(family, **generate_post(random))

    response = await fetch_page()

    assert len(response.json()["items"]) == PAGE_SIZE
    assert response.num_bytes_downloaded <= 4000


@pytest.mark.parametrize(
    "cursor",
    [
        "not a cursor",
        encode_cursor([98, 4.5]),
        encode_cursor([10**12, 4.5, "2027-01-01T00:00:00Z", "0" * 32]),
    ],
)
async def test_rejects_an_invalid_cursor(fetch_page, cursor):
    response = await fetch_page(cursor=cursor)

    assert (response.status_code, response.json()["fields"]) == (422, {"cursor": "invalid_input"})


@pytest.mark.parametrize(
    ("name", "value"), [("service", "driving"), ("maxKm", "-1"), ("maxKm", "nan"), ("maxKm", "inf")]
)
async def test_rejects_an_invalid_filter(client, helper, name, value):
    response = await client.get("/posts", params={name: value}, headers=helper.headers)

    assert (response.status_code, list(response.json()["fields"])) == (422, [name])


async def test_unverified_family_browses_helpers_without_photos(client, factory):
    family = await factory.create_family(verification="none")
    await factory.create_helper(photo_path="photos/a/b")

    [match] = await list_helpers(client, family, await factory.create_post(family))

    assert (match["helper"]["photoUrl"], match["helper"]["thumbnailUrl"]) == (None, None)


async def test_unverified_helper_browses_posts_without_photos(client, factory):
    await factory.create_post(await factory.create_family(photo_path="photos/a/b"))

    [match] = await list_posts(client, await factory.create_helper(verification="none"))

    assert (match["family"]["photoUrl"], match["family"]["thumbnailUrl"]) == (None, None)


@pytest.mark.parametrize("is_existing_post", [True, False])
async def test_helpers_are_ranked_only_for_an_own_post(client, factory, is_existing_post):
    post = await factory.create_post(await factory.create_family())
    viewer = await factory.create_family()
    post_id = post.id if is_existing_post else uuid4()

    response = await client.get(f"/matches?postId={post_id}", headers=viewer.headers)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("role", "expected_code"), [("family", "wrong_role"), ("helper", "profile_required")]
)
async def test_posts_are_ranked_only_for_a_helper_profile(client, factory, role, expected_code):
    user = await factory.create_user(role)

    response = await client.get("/posts", headers=user.headers)

    assert (response.status_code, response.json()["error"]) == (403, expected_code)


async def test_new_family_rating_reorders_existing_posts(client, factory, family, sql):
    older_post = await factory.create_post(family)
    await factory.create_post(await factory.create_family(rating_avg=4))

    sql.execute("UPDATE family_profiles SET rating_avg = 5 WHERE user_id = %s", [family.id])

    match, _ = await list_posts(client, await factory.create_helper())
    assert match["post"]["id"] == str(older_post.id)


async def test_new_post_ranks_by_the_rating_of_its_family(client, factory):
    older_post = await factory.create_post(await factory.create_family(rating_avg=5))
    await factory.create_post(await factory.create_family(rating_avg=4))

    match, _ = await list_posts(client, await factory.create_helper())

    assert match["post"]["id"] == str(older_post.id)
