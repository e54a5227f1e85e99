import pytest

from sorosoro.jobs import drain_job
from sorosoro.queue.expiry import expire_ticket_batch
from tests.support.hours import build_hours
from tests.support.queue import add_walk_ins, join_queue, post_ticket_action, reload_ticket


@pytest.fixture
def is_expired_at(member_client, context, clock):
    async def run_expiry(ticket, japan_time):
        clock.set_japan_time(japan_time)
        await drain_job(context, expire_ticket_batch)
        return (await reload_ticket(member_client, ticket))["is_expired"]

    return run_expiry


@pytest.mark.parametrize(("time_of_day", "expected"), [("21:59", False), ("22:00", True)])
async def test_ticket_expires_12_hours_after_issue(ticket, is_expired_at, time_of_day, expected):
    assert await is_expired_at(ticket, f"2027-01-07 {time_of_day}") is expected


async def test_ticket_expires_when_closed_queue_is_idle_for_2_hours(factory, facility, ticket, is_expired_at):
    await factory.save_row(facility, hours=build_hours("09:00-12:00"))

    assert await is_expired_at(ticket, "2027-01-07 12:00")


async def test_closed_facility_that_runs_late_keeps_queue(
    member_client, staff_client, factory, facility, clock, is_expired_at
):
    await factory.save_row(facility, hours=build_hours("09:00-12:00"))
    [earlier_ticket] = await add_walk_ins(staff_client, 1)
    ticket = await join_queue(member_client, facility)
    clock.set_japan_time("2027-01-07 13:00")
    await post_ticket_action(staff_client, earlier_ticket, "seated")

    assert not await is_expired_at(ticket, "2027-01-07 14:30")
