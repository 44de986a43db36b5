import httpx
import psycopg
import pytest
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from psycopg.rows import namedtuple_row
from sqlalchemy import Pool, event

from dev.databases import create_temporary_database
from dev.fake_id_checker import FakeIdChecker
from dev.fake_moderator_mailer import FakeModeratorMailer
from dev.fake_sms_sender import FakeSmsSender
from dev.settings import DevSettings
from tests.fakes.fake_push_gateway import FakePushGateway
from tests.support.factory import Factory
from tests.support.jobs import take_queued_jobs
from tests.support.live_server import serve_app
from tests.support.verification import Applicant
from wabi.app import create_app
from wabi.core.clock import get_current_time
from wabi.core.models import Model
from wabi.resources import Adapters

UNTIMED = hypothesis_settings(deadline=None, suppress_health_check=[HealthCheck.too_slow])
hypothesis_settings.register_profile("seeded", UNTIMED, derandomize=True)
hypothesis_settings.register_profile("thorough", UNTIMED, max_examples=1000)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session", autouse=True)
def close_broker_connections():
    """kombu never disposes of the engine of its database broker."""
    connections = []

    @event.listens_for(Pool, "connect")
    def record_connection(connection, _record):
        if isinstance(connection, psycopg.Connection):
            connections.append(connection)

    yield
    for connection in connections:
        connection.close()


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("wabi_test") as url:
        yield url


@pytest.fixture(scope="session")
def sql(database_url):
    """A plain connection in autocommit mode, such as a moderator has."""
    with psycopg.connect(database_url, autocommit=True, row_factory=namedtuple_row) as connection:
        yield connection


@pytest.fixture
def settings(database_url, tmp_path):
    return DevSettings(
        database_url=database_url,
        storage_url=str(tmp_path / "storage"),
        celery_broker_url="memory://",
    )


@pytest.fixture
def sms_sender():
    return FakeSmsSender()


@pytest.fixture
def id_checker():
    return FakeIdChecker()


@pytest.fixture
def moderator_mailer():
    return FakeModeratorMailer()


@pytest.fixture
def push_gateway():
    return FakePushGateway()


@pytest.fixture
def adapters(sms_sender, id_checker, moderator_mailer, push_gateway):
    return Adapters(sms_sender, id_checker, moderator_mailer, push_gateway)


@pytest.fixture
async def app(settings, adapters, sql):
    """The application on an empty database and an empty job queue."""
    for table in reversed(Model.metadata.sorted_tables):
        sql.execute(f"DELETE FROM {table.name}")
    app = create_app(settings, adapters)
    take_queued_jobs(app.state.resources)
    yield app
    await app.state.resources.database.engine.dispose()


@pytest.fixture
def resources(app):
    return app.state.resources


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://wabi.test") as client:
        yield client


@pytest.fixture
async def server_address(app):
    """The `host:port` at which uvicorn serves `app`, for tests that need sockets."""
    async with serve_app(app) as address:
        yield address


@pytest.fixture
def factory(resources):
    return Factory(resources)


@pytest.fixture
async def family(factory):
    return await factory.create_family()


@pytest.fixture
async def helper(factory):
    return await factory.create_helper()


@pytest.fixture
def create_applicant(client, resources, factory):
    async def create_unverified_helper():
        return Applicant(client, resources, await factory.create_helper(verification="none"))

    return create_unverified_helper


@pytest.fixture
async def applicant(create_applicant):
    return await create_applicant()


@pytest.fixture
def advance_time(time_machine):
    """Move Python's clock forward by a `timedelta`. PostgreSQL's `now()` stays as it is."""
    return lambda duration: time_machine.move_to(get_current_time() + duration)


@pytest.fixture
def count_queries(resources):
    """Await a request and return how many SQL statements it ran."""
    statements = []
    event.listen(
        resources.database.engine.sync_engine,
        "before_cursor_execute",
        lambda statement, **_: statements.append(statement),
        named=True,
    )

    async def count_during(request):
        statements.clear()
        (await request).raise_for_status()
        return len(statements)

    return count_during
