from dev.demo.loader import load_demo_data
from dev.demo.logins import DEMO_LOGINS
from wabi.connections.models import ConnectionState


async def test_every_demo_login_is_a_verified_user(resources, sql):
    await load_demo_data(resources)

    rows = sql.execute("SELECT phone, role FROM users WHERE verification = 'verified'")
    assert set(rows) >= {(login.phone, login.role) for login in DEMO_LOGINS}


async def test_has_a_connection_in_every_state(resources, sql):
    await load_demo_data(resources)

    rows = sql.execute("SELECT state FROM connections")
    assert {row.state for row in rows} == set(ConnectionState)


async def test_leaves_a_database_with_users_unchanged(resources, factory, sql):
    await factory.create_user()

    await load_demo_data(resources)

    assert sql.execute("SELECT FROM users").rowcount == 1
