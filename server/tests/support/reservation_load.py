import asyncio
from contextlib import suppress

from httpx import TransportError

from tests.support.client import read_json

RESERVATION_COUNT = 80
CONNECTION_COUNT = 16
RESERVATION_COUNT_BEFORE_FAULT = 20
LOAD_TIMEOUT_SECONDS = 60


class ReservationLoad:
    """Each member reserves the slot once. Like the app, a member repeats a failed request with the same key."""

    def __init__(self, http_client, members, slot):
        self.http_client = http_client
        self.members = members
        self.body = {"slot_id": str(slot.id), "party_size": 1}
        self.acknowledged_ids = []

    async def reserve_until_acknowledged(self, member):
        headers = {"Authorization": f"Bearer {member.access_token}", "Idempotency-Key": "first"}
        while True:
            with suppress(TransportError):
                response = await self.http_client.post("/reservations", json=self.body, headers=headers)
                if response.status_code != 503:
                    return read_json(response)["id"]
            await asyncio.sleep(0.05)

    async def send_requests(self, inject_fault=None):
        """Call inject_fault once, while requests are in flight."""
        connection_limit = asyncio.Semaphore(CONNECTION_COUNT)

        async def run_member(member):
            async with connection_limit:
                self.acknowledged_ids.append(await self.reserve_until_acknowledged(member))
            if inject_fault and len(self.acknowledged_ids) == RESERVATION_COUNT_BEFORE_FAULT:
                inject_fault()

        async with asyncio.timeout(LOAD_TIMEOUT_SECONDS):
            await asyncio.gather(*map(run_member, self.members))
