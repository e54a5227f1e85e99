"""The production mailer. Messages are plain text, so nothing that users type is ever parsed as markup."""

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail

from sorosoro.core.fields import join_lines
from sorosoro.core.mail import EmailMessage
from sorosoro.core.settings import ProductionSettings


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
