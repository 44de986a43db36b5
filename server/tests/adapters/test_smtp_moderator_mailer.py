import asyncio
import email
import email.policy

import pytest
from aiosmtpd.smtp import SMTP

from wabi.adapters.smtp_moderator_mailer import SmtpModeratorMailer, SmtpSettings
from wabi.safety.moderator_mailer import MailDeliveryError


class SmtpRecorder:
    def __init__(self):
        self.port = None
        self.reply = "250 OK"
        self.envelopes = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        return self.reply


@pytest.fixture
async def smtp_server():
    recorder = SmtpRecorder()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(recorder, hostname="localhost"), "127.0.0.1", 0
    )
    recorder.port = server.sockets[0].getsockname()[1]
    yield recorder
    server.close()


async def send_mail(smtp_server, security="none"):
    settings = SmtpSettings(
        smtp_host="127.0.0.1",
        smtp_port=smtp_server.port,
        smtp_security=security,
        smtp_sender="server@wabi.et",
        moderator_emails="abeba@wabi.et, tolosa@wabi.et",
    )
    await SmtpModeratorMailer(settings).send_mail(subject="New reports", body="One id")


async def test_delivers_plain_text_to_every_moderator(smtp_server):
    await send_mail(smtp_server)

    [envelope] = smtp_server.envelopes
    message = email.message_from_bytes(envelope.content, policy=email.policy.default)
    assert envelope.rcpt_tos == ["abeba@wabi.et", "tolosa@wabi.et"]
    assert (message["Subject"], message.get_body().get_content()) == ("New reports", "One id")


async def test_a_refusal_is_a_delivery_error(smtp_server):
    smtp_server.reply = "451 Try again later"

    with pytest.raises(MailDeliveryError, match="SMTPDataError"):
        await send_mail(smtp_server)


async def test_starttls_does_not_fall_back_to_plain_text(smtp_server):
    with pytest.raises(MailDeliveryError):
        await send_mail(smtp_server, security="starttls")

    assert smtp_server.envelopes == []
