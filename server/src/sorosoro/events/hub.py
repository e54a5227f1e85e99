"""One worker's LISTEN connection, which forwards each envelope to its audience's send queues."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from pydantic import ValidationError

from sorosoro.core.database import CONNECTION_OPTIONS
from sorosoro.events.publishing import CHANNEL_NAME, Envelope
from sorosoro.events.schemas import CloseCode, ServerMessage

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1

# A close code in the queue ends its socket.
SendQueue = asyncio.Queue[ServerMessage | CloseCode]


class EventHub:
    def __init__(self, database_url: str) -> None:
        self.database_url = database_url
        self.is_listening = asyncio.Event()
        self.queues_by_audience: defaultdict[UUID, set[SendQueue]] = defaultdict(set)

    @contextmanager
    def subscribe_queue(self, send_queue: SendQueue, audience_id: UUID) -> Iterator[None]:
        self.queues_by_audience[audience_id].add(send_queue)
        try:
            yield
        finally:
            self.queues_by_audience[audience_id].discard(send_queue)
            if not self.queues_by_audience[audience_id]:
                del self.queues_by_audience[audience_id]

    def forward_envelope(self, envelope: Envelope) -> None:
        for audience_id in envelope.audience_ids:
            for send_queue in self.queues_by_audience.get(audience_id, ()):
                send_queue.put_nowait(envelope.message)

    def close_sockets(self) -> None:
        for send_queues in self.queues_by_audience.values():
            for send_queue in send_queues:
                send_queue.put_nowait(CloseCode.TRY_AGAIN_LATER)

    async def listen_forever(self) -> None:
        while True:
            try:
                connection = await psycopg.AsyncConnection.connect(
                    self.database_url, autocommit=True, **CONNECTION_OPTIONS
                )
                async with connection:
                    await connection.execute(f"LISTEN {CHANNEL_NAME}")
                    self.is_listening.set()
                    async for notification in connection.notifies():
                        self.forward_envelope(Envelope.model_validate_json(notification.payload))
            except (psycopg.Error, ValidationError) as error:
                logger.warning("The event listener stopped with %s and reconnects", type(error).__name__)
            # Events are lost until it listens again. Clients refetch when they reconnect.
            self.is_listening.clear()
            self.close_sockets()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
