"""These tests run the production server as real processes, on the system clock."""

from datetime import timedelta

import pytest
from httpx import AsyncClient, Limits

from dev.server_process import run_server_process
from sorosoro.core.clock import get_system_time
from tests.support.reservation_load import RESERVATION_COUNT, ReservationLoad


@pytest.fixture
def server(reset_state, settings):
    """One for each test: the periodic jobs of a running server can deadlock with reset_state."""
    with run_server_process(settings) as server_process:
        yield server_process


@pytest.fixture(autouse=True)
def use_system_time(reset_state, clock):
    clock.now = get_system_time()


@pytest.fixture
async def http_client(server):
    async with AsyncClient(
        base_url=server.url, timeout=30, limits=Limits(max_keepalive_connections=0), trust_env=False
    ) as client:
        yield client


@pytest.fixture
async def slot(slot, factory, clock):
    return await factory.save_row(slot, starts_at=clock.now + timedelta(days=2), capacity=RESERVATION_COUNT)


@pytest.fixture
async def load(http_client, factory, slot):
    members = [await factory.create_member_client(is_email_verified=True) for _ in range(RESERVATION_COUNT)]
    return ReservationLoad(http_client, members, slot)
