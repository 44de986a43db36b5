import pytest


@pytest.fixture
def list_helpers(client):
    """Return the first page of helpers for a post."""

    async def fetch_items(family, post):
        response = await client.get(f"/matches?postId={post.id}", headers=family.headers)
        return response.raise_for_status().json()["items"]

    return fetch_items


@pytest.fixture
def list_posts(client):
    """Return the first page of posts for a helper."""

    async def fetch_items(helper, **params):
        response = await client.get("/posts", params=params, headers=helper.headers)
        return response.raise_for_status().json()["items"]

    return fetch_items
