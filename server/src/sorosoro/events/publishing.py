from collections.abc import Iterable
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy import event, orm, text
from sqlmodel import Session
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.events.schemas import CloseCode, ServerMessage

CHANNEL_NAME = "sorosoro_events"
# Keeps a payload under PostgreSQL's limit of 8,000 bytes.
MAX_AUDIENCE_SIZE = 150
PAYLOADS_KEY = "event_payloads"
NOTIFY_STATEMENT = text(f"SELECT pg_notify('{CHANNEL_NAME}', string_to_table(:payload_lines, chr(10)))")


class Envelope(BaseModel):
    """A user's id in audience_ids stands for that user's devices; a facility's id, for those of its staff."""

    audience_ids: list[UUID]
    message: ServerMessage | CloseCode = Field(union_mode="left_to_right")


def publish_message(
    session: AsyncSession, message: ServerMessage | CloseCode, audience_ids: Iterable[UUID | None]
) -> None:
    """Send message if and when the session's transaction commits. A close code closes the sockets."""
    known_ids = [audience_id for audience_id in audience_ids if audience_id]
    for start_index in range(0, len(known_ids), MAX_AUDIENCE_SIZE):
        envelope = Envelope(audience_ids=known_ids[start_index : start_index + MAX_AUDIENCE_SIZE], message=message)
        session.info.setdefault(PAYLOADS_KEY, []).append(envelope.model_dump_json())


@event.listens_for(Session, "before_commit")
def notify_payloads(session: orm.Session) -> None:
    """Send all of a transaction's messages with one statement."""
    if payloads := session.info.pop(PAYLOADS_KEY, None):
        session.connection().execute(NOTIFY_STATEMENT, {"payload_lines": "\n".join(payloads)})


async def flush_messages(session: AsyncSession) -> None:
    """Run the statement now instead of before the commit. PostgreSQL still delivers the messages only on commit."""
    await session.run_sync(notify_payloads)


def close_user_sockets(session: AsyncSession, user_id: UUID) -> None:
    publish_message(session, CloseCode.UNAUTHORIZED, [user_id])
