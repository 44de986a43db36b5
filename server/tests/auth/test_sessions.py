from datetime import timedelta


async def test_sign_out_revokes_the_token(client, factory):
    user = await factory.create_user()
    await client.post("/auth/sign-out", headers=user.headers)

    response = await client.get("/me", headers=user.headers)

    assert (response.status_code, response.json()["error"]) == (401, "invalid_token")


async def test_sign_out_keeps_other_phones_signed_in(client, factory):
    user = await factory.create_user()
    other_phone = await factory.create_second_session(user)
    await client.post("/auth/sign-out", headers=user.headers)

    response = await client.get("/me", headers=other_phone.headers)

    assert response.status_code == 200


async def test_token_expires(client, factory, advance_time):
    user = await factory.create_user()
    advance_time(timedelta(days=181))

    response = await client.get("/me", headers=user.headers)

    assert response.status_code == 401


async def test_suspension_applies_to_an_issued_token(client, factory, sql):
    user = await factory.create_user()
    sql.execute("UPDATE users SET status = 'suspended'")

    response = await client.get("/me", headers=user.headers)

    assert (response.status_code, response.json()["error"]) == (403, "account_suspended")


async def test_changing_the_number_revokes_every_token(client, factory, sql):
    user = await factory.create_user()
    sql.execute("UPDATE users SET phone = '+251911000001'")

    response = await client.get("/me", headers=user.headers)

    assert response.status_code == 401
