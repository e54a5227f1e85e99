from tests.support.queue import join_queue, post_ticket_action
from tests.support.reservations import create_reservation


async def test_staff_action_on_another_worker_reaches_member(socket_worker, member_client, staff_client, ticket):
    device = await socket_worker.connect_device(member_client)

    await post_ticket_action(staff_client, ticket, "call")

    assert (await device.receive_message("change"))["visit_kind"] == "ticket"


async def test_member_further_back_receives_change_event(
    socket_worker, other_member_client, staff_client, facility, ticket
):
    await join_queue(other_member_client, facility)
    device = await socket_worker.connect_device(other_member_client)

    await post_ticket_action(staff_client, ticket, "seated")

    assert (await device.receive_message("change"))["visit_kind"] == "ticket"


async def test_new_reservation_reaches_staff(socket_worker, member_client, staff_client, slot):
    device = await socket_worker.connect_device(staff_client)

    await create_reservation(member_client, slot)

    assert (await device.receive_message("change"))["visit_kind"] == "reservation"


async def test_change_reaches_no_other_member_or_facility(
    socket_worker, member_client, other_member_client, factory, slot
):
    other_staff_client = await factory.create_staff_client(await factory.create_facility())
    devices = [await socket_worker.connect_device(client) for client in (other_member_client, other_staff_client)]

    await create_reservation(member_client, slot)

    assert [await device.has_message("change") for device in devices] == [False, False]


async def test_invalid_token_closes_socket(socket_worker):
    device = await socket_worker.open_socket()

    await device.send_message("authenticate", access_token="invalid")

    assert await device.get_close_code() == 4401


async def test_malformed_message_closes_socket(socket_worker, member_client):
    device = await socket_worker.connect_device(member_client)

    await device.send_message("unknown")

    assert await device.get_close_code() == 1008


async def test_member_receives_change_event_when_service_time_changes(
    socket_worker, member_client, staff_client, ticket
):
    device = await socket_worker.connect_device(member_client)

    await staff_client.patch_json("/staff/facility", avg_service_minutes=20)

    assert await device.receive_message("change")
