from datetime import timedelta

from wabi.auth.tasks import delete_expired_credentials


async def test_deletes_the_number_of_an_abandoned_registration(
    resources, request_code, verify_code, sql, advance_time
):
    await verify_code("+251911234567", await request_code("+251911234567"))
    advance_time(timedelta(hours=1))

    await delete_expired_credentials(resources)

    assert sql.execute("SELECT * FROM registrations").fetchall() == []


async def test_keeps_a_current_session(client, resources, factory):
    user = await factory.create_user()

    await delete_expired_credentials(resources)

    assert (await client.get("/me", headers=user.headers)).status_code == 200
