from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.listings import list_helpers, list_posts
from wabi.core.clock import get_current_time

MATCH_FIELD_NAMES = ("score", "distanceKm", "scoreBreakdown")


@pytest.fixture
async def helper(factory):
    return await factory.create_helper(services=["cooking"], lat=9.045)


@pytest.fixture
async def post(factory, family):
    return await factory.create_post(family, lat=9.11, notes="Two children")


async def test_lists_and_details_give_the_same_match(client, family, helper, post):
    items = await list_helpers(client, family, post) + await list_posts(client, helper)
    details = [
        await client.get(f"/users/{helper.id}?postId={post.id}", headers=family.headers),
        await client.get(f"/users/{family.id}?postId={post.id}", headers=helper.headers),
        await client.get(f"/posts/{post.id}", headers=helper.headers),
    ]

    matches = [{name: item[name] for name in MATCH_FIELD_NAMES} for item in items]
    matches += [response.json()["match"] for response in details]
    assert matches == [matches[0]] * 5


async def test_no_route_discloses_a_phone_number_or_coordinates(
    client, factory, family, helper, post
):
    await factory.create_connection(
        family, helper, requester_shared_phone=True, recipient_shared_phone=True
    )
    requests = [
        (family, f"/matches?postId={post.id}"),
        (family, f"/users/{helper.id}?postId={post.id}"),
        (helper, "/posts"),
        (helper, f"/posts/{post.id}"),
        (helper, f"/users/{family.id}"),
    ]

    responses = [await client.get(path, headers=viewer.headers) for viewer, path in requests]

    text = "".join(response.raise_for_status().text for response in responses)
    private_values = [family.phone[4:], helper.phone[4:], '"lat"', '"lng"']
    assert [value for value in private_values if value in text] == []


async def test_profile_distance_is_between_the_profiles_without_a_post(client, family, helper):
    profile = (await client.get(f"/users/{helper.id}", headers=family.headers)).json()

    assert (profile["distanceKm"], profile["match"]) == (5, None)


async def test_profile_distance_is_from_the_post(client, family, helper, post):
    response = await client.get(f"/users/{helper.id}?postId={post.id}", headers=family.headers)

    assert response.json()["distanceKm"] == 7


async def test_profile_opens_for_a_viewer_without_a_profile(client, factory, helper):
    viewer = await factory.create_user("family")

    response = await client.get(f"/users/{helper.id}?postId={uuid4()}", headers=viewer.headers)

    assert (response.status_code, response.json()["distanceKm"]) == (200, None)


async def test_profile_has_no_match_for_the_post_of_another_family(client, factory, helper, post):
    viewer = await factory.create_family()

    response = await client.get(f"/users/{helper.id}?postId={post.id}", headers=viewer.headers)

    assert response.json()["match"] is None


async def test_profile_has_no_match_for_a_hidden_post(client, factory, family, helper):
    post = await factory.create_post(family, state="paused")

    response = await client.get(f"/users/{family.id}?postId={post.id}", headers=helper.headers)

    assert response.json()["match"] is None


async def test_profile_names_the_open_connection(client, factory, family, helper):
    connection = await factory.create_connection(helper, family, "requested")

    response = await client.get(f"/users/{helper.id}", headers=family.headers)

    assert response.json()["connectStatus"]["connection"]["id"] == str(connection.id)


async def test_family_profile_lists_only_open_posts(client, factory, family, helper, post):
    await factory.create_post(family, state="paused")
    await factory.create_post(family, state="closed")

    response = await client.get(f"/users/{family.id}", headers=helper.headers)

    assert [item["id"] for item in response.json()["openPosts"]] == [str(post.id)]


@pytest.mark.usefixtures("post")
async def test_auto_paused_family_shows_no_posts_to_a_contact(client, factory, family, helper):
    await factory.create_connection(family, helper)
    await factory.create_auto_pause_reports(family)

    response = await client.get(f"/users/{family.id}", headers=helper.headers)

    assert response.json()["openPosts"] == []


async def test_unlisted_user_sees_the_own_profile(client, factory):
    helper = await factory.create_helper(verification="none")

    response = await client.get(f"/users/{helper.id}", headers=helper.headers)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("state", "age_days", "expected_status"),
    [
        ("requested", 13, 200),
        ("requested", 15, 404),
        ("active", 15, 200),
        ("ended", 15, 200),
        ("declined", 0, 404),
        ("withdrawn", 0, 404),
    ],
)
async def test_unlisted_profile_opens_only_for_a_contact(
    client, factory, family, state, age_days, expected_status
):
    helper = await factory.create_helper(is_available=False)
    created_at = get_current_time() - timedelta(days=age_days)
    await factory.create_connection(helper, family, state, created_at=created_at)

    response = await client.get(f"/users/{helper.id}", headers=family.headers)

    assert response.status_code == expected_status


async def test_block_hides_the_profile_of_a_contact(client, factory, family, helper):
    await factory.create_connection(family, helper, "ended")
    await factory.create_block(helper, family)

    response = await client.get(f"/users/{helper.id}", headers=family.headers)

    assert response.status_code == 404


async def test_suspension_hides_the_profile_of_a_contact(client, factory, sql, family, helper):
    await factory.create_connection(family, helper)
    sql.execute("UPDATE users SET status = 'suspended' WHERE id = %s", [helper.id])

    response = await client.get(f"/users/{helper.id}", headers=family.headers)

    assert response.status_code == 404


async def test_post_shows_a_helper_the_notes_and_the_family(client, helper, post):
    body = (await client.get(f"/posts/{post.id}", headers=helper.headers)).json()

    assert (body["notes"], body["family"]["householdSize"]) == ("Two children", 4)


async def test_post_shows_its_family_the_coordinates(client, family, post):
    response = await client.get(f"/posts/{post.id}", headers=family.headers)

    assert response.json()["lat"] == 9.11


async def test_post_is_hidden_from_another_family(client, factory, post):
    viewer = await factory.create_family()

    response = await client.get(f"/posts/{post.id}", headers=viewer.headers)

    assert response.status_code == 404


@pytest.mark.parametrize(("is_about_post", "expected_status"), [(True, 200), (False, 404)])
async def test_closed_post_opens_only_from_its_connection(
    client, factory, family, helper, is_about_post, expected_status
):
    post = await factory.create_post(family, state="closed")
    await factory.create_connection(family, helper, job_post_id=post.id if is_about_post else None)

    response = await client.get(f"/posts/{post.id}", headers=helper.headers)

    assert response.status_code == expected_status
