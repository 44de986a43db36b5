from typing import Annotated, Literal

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import BeforeValidator, EmailStr, Field, NameEmail, SecretStr
from pydantic_settings import NoDecode

from wabi.core.settings import StrictSettings
from wabi.safety.moderator_mailer import MailDeliveryError

TIMEOUT_SECONDS = 10


class SmtpSettings(StrictSettings):
    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65535)] = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: EmailStr
    moderator_emails: Annotated[
        list[NameEmail], NoDecode, BeforeValidator(lambda addresses: addresses.split(","))
    ]


class SmtpModeratorMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._recipients = settings.moderator_emails
        self._mail_client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == "starttls",
                MAIL_SSL_TLS=settings.smtp_security == "tls",
                USE_CREDENTIALS=bool(settings.smtp_username),
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                MAIL_FROM=settings.smtp_sender,
                TIMEOUT=TIMEOUT_SECONDS,
            )
        )

    async def send_mail(self, *, subject: str, body: str) -> None:
        message = MessageSchema(
            recipients=self._recipients, subject=subject, body=body, subtype=MessageType.plain
        )
        try:
            await self._mail_client.send_message(message)
        except (ConnectionErrors, SMTPException) as error:
            # fastapi-mail wraps connection and login errors. Their text can contain addresses.
            cause = error.__context__ or error
            raise MailDeliveryError(f"SMTP failed with {type(cause).__name__}") from error
