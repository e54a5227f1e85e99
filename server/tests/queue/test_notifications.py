import asyncio

import pytest

from sorosoro.jobs import drain_job
from sorosoro.queue.expiry import expire_ticket_batch
from tests.support.notifications import list_notification_kinds
from tests.support.queue import add_walk_ins, join_queue, post_ticket_action


@pytest.mark.parametrize(("people_ahead", "expected"), [(3, ["ticket_approaching"]), (4, [])])
async def test_join_notifies_approaching_with_3_or_fewer_ahead(
    member_client, staff_client, factory, facility, people_ahead, expected
):
    await add_walk_ins(staff_client, people_ahead)

    await join_queue(member_client, facility)

    assert await list_notification_kinds(factory, member_client) == expected


async def test_approaching_is_sent_once_as_queue_keeps_moving(member_client, staff_client, factory, facility):
    earlier_tickets = await add_walk_ins(staff_client, 4)
    await join_queue(member_client, facility)

    for earlier_ticket in earlier_tickets:
        await post_ticket_action(staff_client, earlier_ticket, "seated")

    assert await list_notification_kinds(factory, member_client) == ["ticket_approaching"]


async def test_approaching_is_not_sent_when_4_remain_ahead(member_client, staff_client, factory, facility):
    first_ticket, *_ = await add_walk_ins(staff_client, 5)
    await join_queue(member_client, facility)

    await post_ticket_action(staff_client, first_ticket, "seated")

    assert await list_notification_kinds(factory, member_client) == []


async def test_cancellation_ahead_sends_approaching(
    member_client, other_member_client, staff_client, factory, facility, ticket
):
    await add_walk_ins(staff_client, 3)
    await join_queue(other_member_client, facility)

    await member_client.post(f"/queue/{ticket['id']}/cancel")

    assert await list_notification_kinds(factory, other_member_client) == ["ticket_approaching"]


async def test_expiry_ahead_sends_approaching(
    other_member_client, staff_client, factory, facility, ticket, context, clock
):
    clock.advance_time(hours=12)
    await add_walk_ins(staff_client, 3)
    await join_queue(other_member_client, facility)

    await drain_job(context, expire_ticket_batch)

    assert await list_notification_kinds(factory, other_member_client) == ["ticket_approaching"]


async def test_two_concurrent_seatings_send_approaching_once(member_client, staff_client, factory, facility):
    earlier_tickets = await add_walk_ins(staff_client, 5)
    await join_queue(member_client, facility)

    await asyncio.gather(*(post_ticket_action(staff_client, ticket, "seated") for ticket in earlier_tickets[:2]))

    assert await list_notification_kinds(factory, member_client) == ["ticket_approaching"]


async def test_repeated_call_notifies_once(member_client, staff_client, factory, ticket):
    await post_ticket_action(staff_client, ticket, "call")
    await post_ticket_action(staff_client, ticket, "call")

    assert (await list_notification_kinds(factory, member_client)).count("ticket_called") == 1


async def test_staff_cancellation_notifies_member(member_client, staff_client, factory, ticket):
    await post_ticket_action(staff_client, ticket, "cancel")

    assert "ticket_cancelled" in await list_notification_kinds(factory, member_client)
