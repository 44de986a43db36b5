"""An upload can decode to a gigabyte, which takes seconds."""

import asyncio
import threading

import pytest
from PIL import Image

from tests.support.api_document import OPERATIONS
from tests.support.calls import arrange_call

UPLOAD_ROUTES = [
    route for route in OPERATIONS if "multipart/form-data" in OPERATIONS[route].get_content()
]

pytestmark = pytest.mark.parametrize("route", UPLOAD_ROUTES)


def record_at_each_decode(monkeypatch, get_value):
    values, open_image = set(), Image.open

    def record_and_open_image(*arguments, **options):
        values.add(get_value())
        return open_image(*arguments, **options)

    monkeypatch.setattr(Image, "open", record_and_open_image)
    return values


async def test_parallel_uploads_are_decoded_by_one_thread(client, factory, monkeypatch, route):
    calls = [await arrange_call(factory, OPERATIONS[route]) for _ in range(6)]
    thread_ids = record_at_each_decode(monkeypatch, threading.get_ident)

    await asyncio.gather(*(call.send_request(client, OPERATIONS[route]) for call in calls))

    assert len(thread_ids) == 1


async def test_decoding_holds_no_database_connection(client, factory, monkeypatch, route):
    call = await arrange_call(factory, OPERATIONS[route])
    pool = factory.resources.database.engine.pool
    connection_counts = record_at_each_decode(monkeypatch, pool.checkedout)

    await call.send_request(client, OPERATIONS[route])

    assert connection_counts == {0}


async def test_upload_without_a_token_is_not_decoded(client, monkeypatch, route):
    thread_ids = record_at_each_decode(monkeypatch, threading.get_ident)

    await client.request(**OPERATIONS[route].build_request({}))

    assert thread_ids == set()
