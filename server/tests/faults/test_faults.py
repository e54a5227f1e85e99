import asyncio
import json
from collections import Counter
from contextlib import AsyncExitStack

import psycopg
import pytest
from sqlmodel import update

from dev.invariants import list_broken_invariants
from dev.server_process import LOOPBACK_HOST
from sorosoro.notifications.models import Notification
from sorosoro.reservations.models import Reservation
from tests.support.mail import run_smtp_server
from tests.support.queue import post_ticket_action
from tests.support.reservation_load import RESERVATION_COUNT
from tests.support.sockets import SocketWorker, wait_until


@pytest.fixture
def drop_database_connections(settings):
    def terminate_backends():
        with psycopg.connect(settings.database_url) as connection:
            assert connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND application_name = 'server_process'"
            ).fetchall()

    return terminate_backends


@pytest.fixture
def assert_reservations_stored(load, factory, settings):
    async def compare_with_database():
        stored_ids = [str(reservation.id) for reservation in await factory.list_rows(Reservation)]
        assert sorted(stored_ids) == sorted(load.acknowledged_ids)
        assert list_broken_invariants(settings.database_url) == []

    return compare_with_database


async def write_reservation_request(server, member, body):
    content = json.dumps(body)
    reader, writer = await asyncio.open_connection(LOOPBACK_HOST, server.port)
    writer.write(
        f"POST /reservations HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {member.access_token}\r\n"
        f"Idempotency-Key: first\r\nContent-Type: application/json\r\nContent-Length: {len(content)}\r\n\r\n"
        f"{content}".encode()
    )
    return reader, writer


async def test_dropped_database_connections_lose_no_reservation(
    load, drop_database_connections, assert_reservations_stored
):
    await load.send_requests(drop_database_connections)

    await assert_reservations_stored()


async def test_live_events_resume_after_dropped_database_connections(
    server, load, drop_database_connections, member_client, staff_client, ticket
):
    async with AsyncExitStack() as exit_stack:
        sockets = SocketWorker(server.port, exit_stack)
        first_device = await sockets.connect_device_with_retries(member_client)
        await load.send_requests(drop_database_connections)
        await first_device.get_close_code()
        device = await sockets.connect_device_with_retries(member_client)

        await post_ticket_action(staff_client, ticket, "call")

        assert await device.receive_message("change")


async def test_requests_repeated_after_lost_responses_reserve_once(server, load, assert_reservations_stored):
    for member in load.members[::2]:
        _, writer = await write_reservation_request(server, member, load.body)
        await asyncio.sleep(0.005)
        writer.close()

    await load.send_requests()

    await assert_reservations_stored()


async def test_each_email_arrives_once_after_mail_server_returns(server, load, factory, context, clock):
    async def has_every_attempt_failed():
        log_text = server.log_path.read_text()
        return all(
            f"Email failed for notification_id={row.id}" in log_text for row in await factory.list_rows(Notification)
        )

    async def is_outbox_empty():
        return len(await factory.list_rows(Notification, email_due_at=None)) == RESERVATION_COUNT

    await load.send_requests()
    await wait_until(has_every_attempt_failed)

    with run_smtp_server(server.smtp_port) as smtp_server:
        # Skips the minute until the first retry.
        async with context.session_factory.begin() as session:
            await session.exec(update(Notification).values(email_due_at=clock.now))
        await wait_until(is_outbox_empty)

    recipients = [message["To"].addresses[0].addr_spec for message in smtp_server.handler.messages]
    assert sorted(recipients) == sorted(member.profile.email for member in load.members)


async def test_500_simultaneous_connections_are_all_answered(server, load, factory):
    async def get_status(member):
        reader, writer = await write_reservation_request(server, member, load.body)
        status_line = await reader.readline()
        writer.close()
        return int(status_line.split()[1])

    members = await factory.create_member_clients(500)

    status_counts = Counter(await asyncio.wait_for(asyncio.gather(*map(get_status, members)), timeout=30))

    assert status_counts.keys() <= {200, 409, 503}
    assert status_counts[200] == len(await factory.list_rows(Reservation)) == RESERVATION_COUNT


async def test_log_holds_no_password_token_or_position(server, http_client, member_client, password):
    await http_client.post("/auth/login", json={"email": member_client.profile.email, "password": password})
    await http_client.get("/facilities?lat=35.654321&lng=139.7", headers=member_client.headers)

    log_text = server.log_path.read_text()

    assert [secret for secret in (password, member_client.access_token, "35.654321") if secret in log_text] == []


async def test_killed_worker_loses_no_reservation(server, load, assert_reservations_stored):
    await load.send_requests(server.list_workers()[0].kill)

    await assert_reservations_stored()


async def test_killed_workers_are_replaced(server, http_client):
    for worker in server.list_workers():
        worker.kill()
        await asyncio.to_thread(worker.wait)

    assert (await http_client.get("/health")).is_success
