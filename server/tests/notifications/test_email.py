import asyncio

import pytest

from sorosoro.notifications.email import send_due_emails
from tests.support.queue import join_queue, post_ticket_action


@pytest.fixture
async def member_client(factory):
    return await factory.create_member_client(is_email_verified=True)


async def test_two_workers_send_email_once(member_client, ticket, context, mailer):
    await asyncio.gather(send_due_emails(context), send_due_emails(context))

    assert [message.recipient for message in mailer.messages] == [member_client.profile.email]


async def test_unverified_address_gets_no_email(other_member_client, facility, context, mailer):
    await join_queue(other_member_client, facility)

    await send_due_emails(context)

    assert mailer.messages == []


async def test_request_does_not_use_mail_server(ticket, mailer):
    assert mailer.messages == []


async def test_failed_email_is_logged(ticket, context, mailer, caplog):
    mailer.is_down = True

    await send_due_emails(context)

    assert "Email failed for notification_id=" in caplog.text


async def test_failed_email_is_delivered_once_later(ticket, context, mailer, clock):
    mailer.is_down = True
    await send_due_emails(context)
    mailer.is_down = False

    for _ in range(2):
        clock.advance_time(minutes=10)
        await send_due_emails(context)

    assert len(mailer.messages) == 1


async def test_unsent_email_is_discarded_when_ticket_status_changes(staff_client, ticket, context, mailer):
    await post_ticket_action(staff_client, ticket, "call")

    await send_due_emails(context)

    assert [message.subject for message in mailer.messages] == ["It's your turn"]
