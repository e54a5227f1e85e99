import asyncio

from sqlalchemy import Text, cast
from sqlmodel import SQLModel, select

from sorosoro.ratings.models import Rating
from tests.support.accounts import post_sign_in
from tests.support.client import get_error_code
from tests.support.coupons import post_claim
from tests.support.notifications import list_notification_kinds
from tests.support.points import post_rating
from tests.support.queue import add_walk_ins, join_queue
from tests.support.reservations import (
    create_completed_reservation,
    create_reservation,
    get_booked_count,
    post_staff_action,
)
from tests.support.takeout import post_order_action


async def dump_database(context):
    async with context.session_factory() as session:
        statements = [select(cast(table.table_valued(), Text)) for table in SQLModel.metadata.sorted_tables]
        return str([(await session.exec(statement)).all() for statement in statements])


async def test_deleted_account_cannot_sign_in(guest_client, member_client, password):
    await member_client.delete("/me")

    assert (
        get_error_code(await post_sign_in(guest_client, member_client.profile.email, password)) == "invalid_credentials"
    )


async def test_deletion_ends_token(member_client):
    await member_client.delete("/me")

    assert (await member_client.get("/me")).status_code == 401


async def test_deletion_closes_sockets(socket_worker, member_client):
    device = await socket_worker.connect_device(member_client)

    await member_client.delete("/me")

    assert await device.get_close_code() == 4401


async def test_deletion_releases_capacity_inside_cancel_window(member_client, factory, slot, reservation, clock):
    clock.set_japan_time("2027-01-08 17:45")

    await member_client.delete("/me")

    assert await get_booked_count(factory, slot) == 0


async def test_staff_see_cancelled_ticket_without_name(member_client, staff_client, ticket):
    await member_client.delete("/me")

    [listed] = await staff_client.get_items("/staff/queue")

    assert (listed["status"], listed["contact_name"]) == ("cancelled", None)


async def test_deletion_cancels_ready_order(member_client, staff_client, order):
    await post_order_action(staff_client, order, "ready")

    await member_client.delete("/me")

    assert [listed["status"] for listed in await staff_client.get_items("/staff/orders")] == ["cancelled"]


async def test_rating_outlives_account(member_client, staff_client, factory, imminent_slot):
    await post_rating(member_client, await create_completed_reservation(member_client, staff_client, imminent_slot))

    await member_client.delete("/me")

    assert [rating.user_id for rating in await factory.list_rows(Rating)] == [None]


async def test_no_table_keeps_personal_data(staff_client, factory, facility, imminent_slot, context):
    client = await factory.create_member_client(display_name="Private Name", phone="090-1111-2222")
    reservation = await create_reservation(client, imminent_slot, note="Private note")
    await post_staff_action(staff_client, reservation, "complete")
    await post_rating(client, reservation)
    await post_claim(client, await factory.create_coupon())
    await client.put(f"/favorites/{facility.id}")
    await client.post("/me/email/code")

    await client.delete("/me")

    dump = await dump_database(context)
    personal_values = [str(client.profile.id), client.profile.email, "Private", "090-1111-2222"]
    assert [value for value in personal_values if value in dump] == []


async def test_deletion_racing_completion_neither_deadlocks_nor_fails(member_client, staff_client, imminent_slot):
    reservation = await create_reservation(member_client, imminent_slot)

    deletion, completion = await asyncio.gather(
        member_client.delete("/me"), post_staff_action(staff_client, reservation, "complete")
    )

    assert deletion.status_code == 204
    assert completion.status_code in (200, 409)


async def test_deleted_ticket_sends_approaching_once(
    member_client, other_member_client, staff_client, factory, facility, ticket
):
    await add_walk_ins(staff_client, 3)
    await join_queue(other_member_client, facility)

    await member_client.delete("/me")

    assert await list_notification_kinds(factory, other_member_client) == ["ticket_approaching"]


async def test_deletion_does_not_notify_staff_of_past_reservation(
    member_client, staff_client, factory, reservation, clock
):
    clock.advance_time(days=3)

    await member_client.delete("/me")

    assert "staff_reservation_cancelled" not in await list_notification_kinds(factory, staff_client)
