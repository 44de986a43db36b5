from datetime import timedelta

from wabi.auth.sessions import SESSION_LIFETIME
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


async def test_deletes_expired_sessions_without_waiting_for_a_locked_one(
    resources, family, helper, sql, advance_time
):
    advance_time(SESSION_LIFETIME)

    with sql.transaction():
        sql.execute("SELECT FROM auth_sessions WHERE user_id = %s FOR UPDATE", [helper.id])
        await delete_expired_credentials(resources)

    assert sql.execute("SELECT user_id FROM auth_sessions").fetchall() == [(helper.id,)]
