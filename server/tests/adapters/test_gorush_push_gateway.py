import json
from uuid import uuid4

import pytest
from starlette.responses import JSONResponse, Response

from tests.support.http_recorder import reserve_unreachable_url, run_http_recorder
from wabi.adapters.gorush_push_gateway import GorushPushGateway, GorushSettings
from wabi.notifications.push_gateway import PushDeliveryError, PushPayload

PAYLOAD = PushPayload("message_received", uuid4(), "ዋቢ", "አዲስ መልዕክት ደርሶዎታል።")


async def send_push(url, platform="android"):
    gateway = GorushPushGateway(GorushSettings(url=url))
    await gateway.send_push(token="device-1", platform=platform, payload=PAYLOAD)


@pytest.mark.parametrize(
    ("platform", "platform_fields"),
    [("ios", {"platform": 1, "topic": "et.wabi.app"}), ("android", {"platform": 2})],
)
async def test_posts_one_notification(platform, platform_fields):
    async with run_http_recorder() as relay:
        relay.response = JSONResponse({"success": "ok", "counts": 1, "logs": []})
        await send_push(relay.url, platform)

    expected = {
        "tokens": ["device-1"],
        "title": PAYLOAD.title,
        "message": PAYLOAD.body,
        "data": {"type": "message_received", "id": str(PAYLOAD.id)},
        **platform_fields,
    }
    assert (relay.path, json.loads(relay.body)) == ("/api/push", {"notifications": [expected]})


@pytest.mark.parametrize(
    ("response", "expected_message"),
    [
        (Response(status_code=500), "answered 500"),
        (Response("<html>"), "not in Gorush's format"),
        (JSONResponse({"logs": [{"type": "failed-push", "token": "***"}]}), "refused"),
    ],
)
async def test_a_refusal_is_a_delivery_error(response, expected_message):
    async with run_http_recorder() as relay:
        relay.response = response

        with pytest.raises(PushDeliveryError, match=expected_message):
            await send_push(relay.url)


async def test_a_stopped_relay_is_a_delivery_error():
    with reserve_unreachable_url() as url, pytest.raises(PushDeliveryError, match="unreachable"):
        await send_push(url)
