import asyncio

import pytest

from tests.support.client import count_outcomes, get_error_code
from tests.support.hours import build_hours
from tests.support.queue import add_walk_ins, join_queue, post_join, post_ticket_action, reload_ticket


async def test_ticket_behind_4_has_wait_of_4_service_times(member_client, staff_client, facility):
    await add_walk_ins(staff_client, 4)

    ticket = await join_queue(member_client, facility)

    assert (ticket["people_ahead"], ticket["estimated_wait_minutes"]) == (4, 4 * facility.avg_service_minutes)


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"queue_enabled": False}, "feature_off"),
        ({"queue_paused": True}, "feature_off"),
        ({"hours": build_hours("18:00-22:00")}, "facility_closed"),
        ({"hours": None}, None),
    ],
)
async def test_facility_state_decides_join(member_client, factory, facility, changes, expected):
    await factory.save_row(facility, **changes)

    assert get_error_code(await post_join(member_client, facility)) == expected


async def test_second_ticket_at_one_facility_is_refused(member_client, facility, ticket):
    assert get_error_code(await post_join(member_client, facility)) == "duplicate_ticket"


async def test_member_rejoins_with_new_number_after_cancelling(member_client, facility, ticket):
    await member_client.post(f"/queue/{ticket['id']}/cancel")

    assert (await join_queue(member_client, facility))["number"] == 2


async def test_repeated_idempotency_key_returns_first_ticket(member_client, facility):
    first = await join_queue(member_client, facility, headers={"Idempotency-Key": "key"})

    second = await join_queue(member_client, facility, headers={"Idempotency-Key": "key"})

    assert second["id"] == first["id"]


async def test_50_concurrent_joins_get_numbers_1_to_50(factory, facility):
    clients = await factory.create_member_clients(50)

    tickets = await asyncio.gather(*(join_queue(client, facility) for client in clients))

    assert sorted(ticket["number"] for ticket in tickets) == list(range(1, 51))


async def test_member_joining_5_queues_at_once_gets_3_tickets(member_client, factory):
    facilities = [await factory.create_facility() for _ in range(5)]

    responses = await asyncio.gather(*(post_join(member_client, facility) for facility in facilities))

    assert count_outcomes(responses) == {"success": 3, "ticket_limit_reached": 2}


@pytest.mark.parametrize(
    ("first_time", "second_time", "expected"),
    [("2027-01-07 23:59", "2027-01-08 00:01", 1), ("2027-01-08 08:59", "2027-01-08 09:01", 2)],
)
async def test_number_restarts_only_at_japan_midnight(
    member_client, staff_client, facility, clock, first_time, second_time, expected
):
    clock.set_japan_time(first_time)
    await add_walk_ins(staff_client, 1)
    clock.set_japan_time(second_time)

    assert (await join_queue(member_client, facility))["number"] == expected


@pytest.fixture
async def ticket_behind_yesterdays_57(member_client, staff_client, facility, clock):
    clock.set_japan_time("2027-01-07 23:55")
    for earlier_ticket in (await add_walk_ins(staff_client, 57))[:-1]:
        await post_ticket_action(staff_client, earlier_ticket, "seated")
    clock.set_japan_time("2027-01-08 00:05")
    return await join_queue(member_client, facility)


async def test_yesterdays_ticket_is_ahead_of_todays_number_1(member_client, ticket_behind_yesterdays_57):
    ticket = await reload_ticket(member_client, ticket_behind_yesterdays_57)

    assert (ticket["number"], ticket["people_ahead"]) == (1, 1)


async def test_staff_see_yesterdays_waiting_ticket_first(staff_client, ticket_behind_yesterdays_57):
    assert [ticket["number"] for ticket in await staff_client.get_items("/staff/queue")] == [57, 1]


async def test_facility_shows_current_wait(guest_client, staff_client, facility):
    await add_walk_ins(staff_client, 2)

    detail = await guest_client.get_json(f"/facilities/{facility.id}")

    assert (detail["waiting_count"], detail["estimated_wait_minutes"]) == (2, 10)


async def test_active_ticket_leads_history(member_client, reservation, ticket):
    assert [item["kind"] for item in await member_client.get_items("/history")] == ["ticket", "reservation"]
