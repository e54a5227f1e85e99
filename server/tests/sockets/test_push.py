import pytest

from sorosoro.jobs import drain_job
from sorosoro.notifications.models import DeviceToken, Notification
from sorosoro.notifications.push import fail_unacknowledged_push_batch
from tests.support.notifications import list_notifications
from tests.support.queue import join_queue, post_ticket_action
from tests.support.sockets import wait_until


async def receive_push(socket_worker, client):
    device = await socket_worker.connect_device(client)
    await device.register_device()
    return device, await device.receive_message("notification")


async def acknowledge_notification(device, notification, factory):
    await device.send_message("acknowledge", notification_id=notification["id"])
    await wait_until(lambda: factory.list_rows(Notification, push_status="sent"))


@pytest.fixture
async def failed_push(ticket, context, clock):
    """The ticket's approaching push, which no device was connected to acknowledge."""
    clock.advance_time(minutes=1)
    await drain_job(context, fail_unacknowledged_push_batch)


async def test_connected_device_receives_push(socket_worker, member_client, staff_client, ticket):
    device, _ = await receive_push(socket_worker, member_client)

    await post_ticket_action(staff_client, ticket, "call")

    assert (await device.receive_message("notification"))["kind"] == "ticket_called"


async def test_unregistered_device_receives_no_push(socket_worker, member_client, facility):
    device = await socket_worker.connect_device(member_client)

    await join_queue(member_client, facility)

    assert not await device.has_message("notification")


async def test_failed_push_is_logged(failed_push, caplog):
    assert "no device acknowledged" in caplog.get_records("setup")[-1].message


async def test_failed_push_stays_unsent(member_client, factory, failed_push):
    assert [row.push_status for row in await list_notifications(factory, member_client)] == ["failed"]


async def test_failed_push_is_delivered_once_later(socket_worker, member_client, factory, failed_push):
    await acknowledge_notification(*await receive_push(socket_worker, member_client), factory)

    device = await socket_worker.connect_device(member_client)
    await device.register_device()

    assert not await device.has_message("notification")


async def test_call_during_disconnection_arrives_once_on_reconnection(
    socket_worker, member_client, staff_client, ticket
):
    first_device, _ = await receive_push(socket_worker, member_client)
    await first_device.connection.close()
    await post_ticket_action(staff_client, ticket, "call")

    device, notification = await receive_push(socket_worker, member_client)

    assert notification["kind"] == "ticket_called"
    assert not await device.has_message("notification")


async def test_removing_device_deletes_its_token(socket_worker, member_client, factory):
    await (await socket_worker.connect_device(member_client)).register_device()
    await wait_until(lambda: factory.list_rows(DeviceToken))

    await member_client.delete("/me/devices/phone-1")

    assert await factory.list_rows(DeviceToken) == []


async def test_unsent_push_arrives_days_later(socket_worker, member_client, reservation, clock):
    clock.advance_time(days=3)

    _, notification = await receive_push(socket_worker, member_client)

    assert notification["visit_id"] == reservation["id"]


async def test_second_registration_on_one_socket_resends_no_push(socket_worker, member_client, ticket):
    device, _ = await receive_push(socket_worker, member_client)

    await device.register_device()

    assert not await device.has_message("notification")
