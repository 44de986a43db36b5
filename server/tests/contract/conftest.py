from datetime import timedelta

import pytest

from tests.support.calls import create_registration_token
from tests.support.pairs import create_messages, create_pair
from wabi.auth.sessions import SESSION_LIFETIME
from wabi.core.models import Model


@pytest.fixture
async def pair(factory):
    pair = await create_pair(factory)
    await create_messages(factory, pair, [pair.helper])
    return pair


@pytest.fixture
def dump_tables(sql):
    return lambda: {
        name: sql.execute(f"SELECT {name}::text FROM {name} ORDER BY 1").fetchall()
        for name in Model.metadata.tables
    }


@pytest.fixture
def invalidate_token(factory, sql, advance_time):
    """Return a token that has the named defect, in place of a valid one."""

    async def invalidate(token, defect):
        match defect:
            case "missing":
                return None
            case "registration":
                return await create_registration_token(factory)
            case "expired":
                advance_time(SESSION_LIFETIME + timedelta(seconds=1))
            case "revoked":
                sql.execute("DELETE FROM auth_sessions")
            case "suspended":
                sql.execute("UPDATE users SET status = 'suspended'")
        return token

    return invalidate
