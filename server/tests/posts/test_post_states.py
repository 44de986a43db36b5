import pytest

from wabi.core.pagination import PAGE_SIZE

REMOVALS = [pytest.param("POST", "/close", id="close"), pytest.param("DELETE", "", id="delete")]


async def test_acceptance_check_11_pause_unlists_a_post_and_reopen_restores_it(
    client, factory, family
):
    post = await factory.create_post(family)
    helper = await factory.create_helper()

    await client.post(f"/posts/{post.id}/pause", headers=family.headers)
    paused_page = (await client.get("/posts", headers=helper.headers)).json()
    await client.post(f"/posts/{post.id}/reopen", headers=family.headers)
    reopened_page = (await client.get("/posts", headers=helper.headers)).json()

    assert paused_page["items"] == []
    assert [item["post"]["id"] for item in reopened_page["items"]] == [str(post.id)]


@pytest.mark.parametrize(
    ("state", "action", "expected_state"),
    [
        ("open", "pause", "paused"),
        ("open", "reopen", "open"),
        ("open", "close", "closed"),
        ("paused", "pause", "paused"),
        ("paused", "reopen", "open"),
        ("paused", "close", "closed"),
        ("closed", "close", "closed"),
    ],
)
async def test_changes_the_state(client, factory, family, state, action, expected_state):
    post = await factory.create_post(family, state=state)

    response = await client.post(f"/posts/{post.id}/{action}", headers=family.headers)

    assert response.json()["state"] == expected_state


@pytest.mark.parametrize("action", ["pause", "reopen"])
async def test_closing_is_final(client, factory, family, action):
    post = await factory.create_post(family, state="closed")

    response = await client.post(f"/posts/{post.id}/{action}", headers=family.headers)

    assert (response.status_code, response.json()["error"]) == (409, "post_closed")


async def test_deletes_a_post(client, factory, family):
    post = await factory.create_post(family)

    await client.delete(f"/posts/{post.id}", headers=family.headers)

    assert (await client.get("/me/posts", headers=family.headers)).json()["items"] == []


@pytest.mark.parametrize(("method", "suffix"), REMOVALS)
@pytest.mark.parametrize(
    ("state", "is_about_post", "expected_state"),
    [
        ("requested", True, "withdrawn"),
        ("requested", False, "requested"),
        ("active", True, "active"),
    ],
)
async def test_removal_withdraws_only_the_pending_requests_of_the_post(
    client, factory, sql, family, method, suffix, state, is_about_post, expected_state
):
    post = await factory.create_post(family)
    await factory.create_connection(
        await factory.create_helper(), family, state, job_post_id=post.id if is_about_post else None
    )

    response = await client.request(method, f"/posts/{post.id}{suffix}", headers=family.headers)

    assert response.is_success
    assert sql.execute("SELECT state FROM connections").fetchone().state == expected_state


async def test_lists_unclosed_posts_before_the_pages_of_closed_ones(client, factory, family):
    unclosed = [await factory.create_post(family, state=state) for state in ("open", "paused")]
    closed = [await factory.create_post(family, state="closed") for _ in range(PAGE_SIZE + 1)]
    await factory.create_post(await factory.create_family())

    first_page = (await client.get("/me/posts", headers=family.headers)).json()
    params = {"cursor": first_page["nextCursor"]}
    last_page = (await client.get("/me/posts", params=params, headers=family.headers)).json()

    expected_ids = [str(post.id) for post in reversed(closed + unclosed)]
    assert [item["id"] for item in first_page["items"] + last_page["items"]] == expected_ids
