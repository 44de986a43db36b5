from datetime import timedelta

import pytest
from starlette.responses import Response

from tests.support.http_recorder import reserve_unreachable_url, run_http_recorder
from wabi.adapters.kannel_sms_sender import KannelSettings, KannelSmsSender
from wabi.auth.sms_sender import SmsDeliveryError

TEXT = "የዋቢ ኮድዎ 482913 ነው።"


async def send_sms(url):
    sender = KannelSmsSender(KannelSettings(url=url, username="app", password="k3y", sender="Wabi"))
    await sender.send_sms(phone="+251911234567", text=TEXT, validity=timedelta(minutes=10))


async def test_sends_utf8_text_for_ucs2_coding():
    async with run_http_recorder() as kannel:
        kannel.response = Response(status_code=202)
        await send_sms(kannel.url)

    expected_headers = {
        "content-type": "text/plain; charset=UTF-8",
        "x-kannel-username": "app",
        "x-kannel-password": "k3y",
        "x-kannel-from": "Wabi",
        "x-kannel-to": "+251911234567",
        "x-kannel-coding": "2",
        "x-kannel-validity": "10",
    }
    assert (kannel.path, kannel.body.decode()) == ("/cgi-bin/sendsms", TEXT)
    assert dict(kannel.headers).items() >= expected_headers.items()


@pytest.mark.parametrize("status_code", [200, 400, 403, 503])
async def test_any_status_but_202_is_a_delivery_error(status_code):
    async with run_http_recorder() as kannel:
        kannel.response = Response(status_code=status_code)

        with pytest.raises(SmsDeliveryError, match=f"answered {status_code}"):
            await send_sms(kannel.url)


async def test_a_stopped_gateway_is_a_delivery_error():
    with reserve_unreachable_url() as url, pytest.raises(SmsDeliveryError, match="unreachable"):
        await send_sms(url)
