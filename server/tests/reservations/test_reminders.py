import pytest

from sorosoro.jobs import drain_job
from sorosoro.reservations.reminders import enqueue_reminder_batch
from tests.support.notifications import list_notification_kinds
from tests.support.reservations import create_reservation, post_reschedule, post_staff_action


@pytest.fixture
def count_reminders_at(member_client, factory, context, clock):
    async def run_reminders(japan_time):
        clock.set_japan_time(japan_time)
        await drain_job(context, enqueue_reminder_batch)
        return (await list_notification_kinds(factory, member_client)).count("reservation_reminder")

    return run_reminders


async def test_reminders_are_sent_24_and_2_hours_before_start(staff_client, reservation, count_reminders_at):
    await post_staff_action(staff_client, reservation, "confirm")

    counts = [await count_reminders_at(f"2027-01-{time}") for time in ("07 17:59", "07 18:00", "08 15:59", "08 16:00")]

    assert counts == [0, 1, 1, 2]


async def test_reservation_made_inside_24_hours_skips_first_reminder(
    member_client, factory, facility, slot, clock, count_reminders_at
):
    await factory.save_row(facility, auto_confirm=True)
    clock.set_japan_time("2027-01-08 09:00")
    await create_reservation(member_client, slot)

    assert await count_reminders_at("2027-01-08 15:59") == 0


async def test_pending_reservation_gets_no_reminder(reservation, count_reminders_at):
    assert await count_reminders_at("2027-01-08 16:00") == 0


async def test_cancelled_reservation_gets_no_reminder(staff_client, reservation, count_reminders_at):
    await post_staff_action(staff_client, reservation, "confirm")
    await post_staff_action(staff_client, reservation, "cancel")

    assert await count_reminders_at("2027-01-08 16:00") == 0


async def test_reminder_follows_rescheduled_start(staff_client, factory, facility, reservation, count_reminders_at):
    await post_staff_action(staff_client, reservation, "confirm")
    await post_reschedule(staff_client, reservation, await factory.create_slot(facility, "2027-01-20 12:00"), 2)

    assert [await count_reminders_at("2027-01-08 16:00"), await count_reminders_at("2027-01-19 12:00")] == [0, 1]
