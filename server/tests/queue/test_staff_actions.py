import asyncio

import pytest

from tests.support.client import get_error_code
from tests.support.hours import build_hours
from tests.support.points import get_points_balance, post_rating
from tests.support.queue import add_walk_ins, join_queue, post_join, post_ticket_action, reload_ticket


async def test_called_ticket_still_counts_as_ahead(member_client, staff_client, facility):
    [first_ticket] = await add_walk_ins(staff_client, 1)
    ticket = await join_queue(member_client, facility)

    await post_ticket_action(staff_client, first_ticket, "call")

    assert (await reload_ticket(member_client, ticket))["people_ahead"] == 1


async def test_two_devices_calling_next_at_once_call_one_ticket(staff_client):
    next_ticket, _ = await add_walk_ins(staff_client, 2)

    await asyncio.gather(*(post_ticket_action(staff_client, next_ticket, "call") for _ in range(2)))

    assert [ticket["status"] for ticket in await staff_client.get_items("/staff/queue")] == ["called", "waiting"]


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(14 * 60 + 59, "invalid_transition"), (15 * 60, None)])
async def test_no_show_is_allowed_15_minutes_after_call(staff_client, ticket, clock, elapsed_seconds, expected):
    await post_ticket_action(staff_client, ticket, "call")
    clock.advance_time(seconds=elapsed_seconds)

    assert get_error_code(await post_ticket_action(staff_client, ticket, "no-show")) == expected


async def test_no_show_without_call_is_refused(staff_client, ticket):
    assert get_error_code(await post_ticket_action(staff_client, ticket, "no-show")) == "invalid_transition"


async def test_no_show_can_be_seated_after_late_arrival(staff_client, ticket, clock):
    await post_ticket_action(staff_client, ticket, "call")
    clock.advance_time(minutes=15)
    await post_ticket_action(staff_client, ticket, "no-show")

    assert (await post_ticket_action(staff_client, ticket, "seated")).is_success


async def test_seating_twice_awards_10_points_once(member_client, staff_client, ticket):
    await post_ticket_action(staff_client, ticket, "seated")
    await post_ticket_action(staff_client, ticket, "seated")

    assert await get_points_balance(member_client) == 10


async def test_seated_ticket_can_be_rated(member_client, staff_client, ticket):
    await post_ticket_action(staff_client, ticket, "seated")

    assert (await post_rating(member_client, ticket)).is_success


@pytest.mark.parametrize("changes", [{"queue_paused": True}, {"hours": build_hours()}], ids=["paused", "closed"])
async def test_walk_in_is_added_while_members_cannot_join(staff_client, factory, facility, changes):
    await factory.save_row(facility, **changes)

    assert (await staff_client.post_json("/staff/queue", party_size=2))["status"] == "waiting"


async def test_walk_in_keeps_contact_name(staff_client):
    assert (await staff_client.post_json("/staff/queue", party_size=2, contact_name="Sato"))["contact_name"] == "Sato"


async def test_resume_lets_members_join_again(member_client, staff_client, facility):
    await staff_client.post_json("/staff/queue/pause")

    await staff_client.post_json("/staff/queue/resume")

    assert (await post_join(member_client, facility)).is_success
