import pytest

from sorosoro.accounts.models import Language
from sorosoro.jobs import drain_job
from sorosoro.notifications.models import NotificationKind
from sorosoro.notifications.outbox import purge_notification_batch
from sorosoro.notifications.texts import TEXTS
from tests.support.notifications import list_notification_kinds, list_notifications
from tests.support.queue import join_queue
from tests.support.reservations import create_reservation, post_cancellation, post_reschedule, post_staff_action


async def test_new_reservation_notifies_member(member_client, factory, reservation):
    [notification] = await list_notifications(factory, member_client)

    assert notification.body == f"Trattoria Luce, Fri Jan 8 at 18:00, party of 2. Code {reservation['code']}."


async def test_new_reservation_notifies_staff(staff_client, factory, reservation):
    assert await list_notification_kinds(factory, staff_client) == ["staff_reservation_created"]


async def test_member_reschedule_notifies_staff(staff_client, member_client, factory, slot, reservation):
    await post_reschedule(member_client, reservation, slot, 3)

    assert "staff_reservation_rescheduled" in await list_notification_kinds(factory, staff_client)


async def test_member_cancellation_notifies_staff(staff_client, member_client, factory, reservation):
    await post_cancellation(member_client, reservation)

    assert "staff_reservation_cancelled" in await list_notification_kinds(factory, staff_client)


@pytest.mark.parametrize(
    ("action", "kind"), [("confirm", "reservation_confirmed"), ("cancel", "reservation_cancelled")]
)
async def test_staff_action_notifies_member(member_client, staff_client, factory, reservation, action, kind):
    await post_staff_action(staff_client, reservation, action)

    assert kind in await list_notification_kinds(factory, member_client)


async def test_staff_reschedule_notifies_member(member_client, staff_client, factory, slot, reservation):
    await post_reschedule(staff_client, reservation, slot, 3)

    assert "reservation_rescheduled" in await list_notification_kinds(factory, member_client)


async def test_other_facilitys_staff_are_not_notified(member_client, factory, slot):
    other_staff_client = await factory.create_staff_client(await factory.create_facility())

    await create_reservation(member_client, slot)

    assert await list_notifications(factory, other_staff_client) == []


@pytest.mark.parametrize(
    ("setting", "expected"), [("notify_queue", "reservation_received"), ("notify_reservation", "ticket_approaching")]
)
async def test_setting_disables_only_its_own_kinds(member_client, factory, facility, slot, setting, expected):
    await member_client.patch_json("/me", **{setting: False})

    await create_reservation(member_client, slot)
    await join_queue(member_client, facility)

    assert await list_notification_kinds(factory, member_client) == [expected]


async def test_text_is_in_recipients_language(member_client, factory, facility):
    await member_client.patch_json("/me", language="ja")

    await join_queue(member_client, facility)

    assert [row.title for row in await list_notifications(factory, member_client)] == ["そろそろ順番です"]


@pytest.mark.parametrize("language", list(Language))
def test_every_kind_has_text(language):
    assert set(TEXTS[language]) == set(NotificationKind)


async def test_notifications_are_purged_after_7_days(member_client, factory, reservation, context, clock):
    clock.advance_time(days=8)

    await drain_job(context, purge_notification_batch)

    assert await list_notifications(factory, member_client) == []
