import pytest


@pytest.fixture
def list_reviews(client, helper):
    async def send_request(viewer, **params):
        path = f"/users/{helper.id}/reviews"
        return await client.get(path, params=params, headers=viewer.headers)

    return send_request


async def test_shows_the_content_and_the_name_of_the_author(factory, family, helper, list_reviews):
    author = await factory.create_family(display_name="Selam B.")
    await factory.create_review(author, helper, stars=4, comment="Always on time")

    [item] = (await list_reviews(family)).json()["items"]

    assert (item["authorName"], item["stars"], item["comment"]) == ("Selam B.", 4, "Always on time")


async def test_omits_the_name_of_a_blocked_author(factory, family, helper, list_reviews):
    author = await factory.create_family()
    await factory.create_review(author, helper)
    await factory.create_block(author, family)

    assert (await list_reviews(family)).json()["items"][0]["authorName"] is None


async def test_omits_hidden_reviews(factory, family, helper, list_reviews):
    await factory.create_review(family, helper, hidden=True)

    assert (await list_reviews(family)).json()["items"] == []


async def test_refuses_a_viewer_whom_the_subject_blocked(factory, family, helper, list_reviews):
    await factory.create_block(helper, family)

    assert (await list_reviews(family)).status_code == 404


async def test_pages_newest_first(factory, family, helper, list_reviews):
    reviews = [await factory.create_review(family, helper) for _ in range(21)]

    first_page = (await list_reviews(helper)).json()
    second_page = (await list_reviews(helper, cursor=first_page["nextCursor"])).json()

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert listed_ids == [str(review.id) for review in reversed(reviews)]
