from tests.support.own_user import get_own_user


async def test_includes_the_profile(client, factory):
    helper = await factory.create_helper(display_name="Chaltu D.")

    response = await client.get("/me", headers=helper.headers)

    assert response.json()["profile"]["displayName"] == "Chaltu D."


async def test_tells_an_auto_paused_user(client, factory, helper):
    await factory.create_auto_pause_reports(helper)

    response = await client.get("/me", headers=helper.headers)

    assert response.json()["isUnderReview"] is True


async def test_saves_the_language(client, factory):
    user = await factory.create_user()

    await client.patch("/me", json={"language": "ti"}, headers=user.headers)

    assert (await get_own_user(client, user))["language"] == "ti"


async def test_changes_only_the_given_notification_settings(client, factory):
    user = await factory.create_user(notify_requests=False)
    body = {"notificationSettings": {"messages": False}}

    await client.patch("/me", json=body, headers=user.headers)

    toggles = (await get_own_user(client, user))["notificationSettings"]
    assert toggles == {"requests": False, "messages": False, "verification": True}


async def test_ignores_fields_that_the_server_owns(client, factory):
    user = await factory.create_helper(verification="none")
    expected = await get_own_user(client, user)
    body = {"verification": "verified", "status": "suspended", "role": "family", "ratingAvg": 5}

    response = await client.patch("/me", json=body, headers=user.headers)

    assert response.json() == expected
