"""The interface of a mail transport."""

import asyncio
import logging
from dataclasses import dataclass
from typing import Protocol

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


async def try_send_message(mailer: Mailer, message: EmailMessage, log_label: str) -> bool:
    """Return whether message was sent. A failure is logged with log_label and without the message."""
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await mailer.send_message(message)
    except Exception as error:
        logger.warning("Email failed for %s: %r", log_label, error)
        return False
    return True
