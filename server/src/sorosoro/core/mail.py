"""The mail transport. Messages are plain text, so nothing that users type is ever parsed as markup."""

import asyncio
import logging
from dataclasses import dataclass
from typing import Protocol

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail

from sorosoro.core.fields import join_lines
from sorosoro.core.settings import ProductionSettings

logger = logging.getLogger(__name__)

# Shorter than the outbox's first retry delay, so that two attempts never overlap.
SEND_TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class EmailMessage:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None: ...


class SmtpMailer:
    def __init__(self, settings: ProductionSettings) -> None:
        self.client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == "starttls",
                MAIL_SSL_TLS=settings.smtp_security == "tls",
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                USE_CREDENTIALS=bool(settings.smtp_username),
                MAIL_FROM=settings.mail_from.email,
                MAIL_FROM_NAME="Sorosoro",
            )
        )

    async def send_message(self, message: EmailMessage) -> None:
        await self.client.send_message(
            MessageSchema(
                recipients=[NameEmail("", message.recipient)],
                subject=join_lines(message.subject),
                body=message.body,
                subtype=MessageType.plain,
            )
        )


async def try_send_message(mailer: Mailer, message: EmailMessage, log_label: str) -> bool:
    """Return whether message was sent. A failure is logged with log_label and without the message."""
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await mailer.send_message(message)
    except Exception as error:
        logger.warning("Email failed for %s: %r", log_label, error)
        return False
    return True
