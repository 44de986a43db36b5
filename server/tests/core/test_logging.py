import logging
import re

import httpx
import pytest
from sqlalchemy.exc import IntegrityError

from wabi.core.log_formatter import RedactingFormatter
from wabi.core.request_log import RequestLogMiddleware
from wabi.users.models import User

PHONE = "+251911234567"

logger = logging.getLogger("wabi.test")


@pytest.fixture(autouse=True)
def use_production_format(caplog, monkeypatch):
    caplog.set_level(logging.INFO, "wabi")
    monkeypatch.setattr(caplog.handler, "formatter", RedactingFormatter())


@pytest.fixture
async def duplicate_phone_error(factory):
    await factory.save_record(User(role="helper", language="en", phone=PHONE))
    with pytest.raises(IntegrityError, match=re.escape(PHONE)) as error_info:
        await factory.save_record(User(role="helper", language="en", phone=PHONE))
    return error_info.value


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        (f"/users/{PHONE}/reviews?cursor=abc", "GET /users/{user_id}/reviews 401"),
        (f"/{PHONE}", "GET (no route) 404"),
    ],
)
async def test_logs_a_request_with_its_id_and_route_template(app, client, caplog, path, expected):
    app.add_middleware(RequestLogMiddleware)

    request_id = (await client.get(path)).headers["X-Request-ID"]

    expected_text = re.escape(f"INFO [{request_id}] wabi.requests: {expected}")
    assert re.fullmatch(rf"\S+ {expected_text} \d+ ms\n", caplog.text)


async def test_a_500_response_has_the_id_of_its_log_line(app, caplog):
    app.add_middleware(RequestLogMiddleware)
    app.get("/failure")(lambda: 1 / 0)
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)

    async with httpx.AsyncClient(transport=transport) as client:
        request_id = (await client.get("http://wabi.test/failure")).headers["X-Request-ID"]

    assert f"[{request_id}] wabi.requests: GET /failure 500" in caplog.text


def test_logs_the_constraint_of_a_database_error_without_its_values(duplicate_phone_error, caplog):
    logger.error("Failed: %s", duplicate_phone_error, exc_info=duplicate_phone_error)

    assert "SQLSTATE 23505 uq_users_phone" in caplog.text
    assert PHONE not in caplog.text


@pytest.mark.parametrize("error", [ValueError(PHONE), ExceptionGroup("", [ValueError(PHONE)])])
def test_logs_the_type_of_an_exception_without_its_text(caplog, error):
    logger.error("Failed: %s", error, exc_info=error)

    assert "ValueError" in caplog.text
    assert PHONE not in caplog.text


def test_logs_a_failed_job_without_row_values(resources, duplicate_phone_error, caplog):
    @resources.job_queue.celery_app.task(shared=False)
    def raise_error():
        raise duplicate_phone_error

    raise_error.apply()

    assert "in raise_error" in caplog.text
    assert PHONE not in caplog.text
