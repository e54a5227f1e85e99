"""Sends mail through the production mailer to a real SMTP server on loopback."""

import email
import email.policy
import socket

import pytest
from aiosmtpd.controller import Controller

from sorosoro.core.mail import SmtpMailer
from sorosoro.core.settings import ProductionSettings
from sorosoro.main import create_app
from tests.support.client import ApiClient


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's name)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as probe_socket:
        return probe_socket.getsockname()[1]


@pytest.fixture
def request_code_email(member_client, settings, clock):
    handler = RecordingHandler()
    controller = Controller(handler, hostname="127.0.0.1", port=find_free_port(), server_hostname="localhost")
    controller.start()
    mail_settings = ProductionSettings(
        **dict(settings),
        smtp_host="127.0.0.1",
        smtp_port=controller.port,
        smtp_security="none",
        mail_from="no-reply@example.com",
    )
    client = ApiClient(create_app(settings, clock, SmtpMailer(mail_settings)), access_token=member_client.access_token)

    async def request_with_profile(**profile_changes):
        await client.patch_json("/me", **profile_changes)
        await client.post("/me/email/code")
        [message] = handler.messages
        return message

    yield request_with_profile
    controller.stop()


async def test_japanese_subject_arrives_intact(request_code_email):
    assert (await request_code_email(language="ja"))["Subject"] == "メールアドレスの確認コード"


async def test_markup_in_display_name_stays_plain_text(request_code_email):
    body = (await request_code_email(display_name="<b>x</b>")).get_body()

    assert (body.get_content_type(), body.get_content().splitlines()[0]) == ("text/plain", "Hello <b>x</b>,")


async def test_line_break_in_display_name_adds_no_header(request_code_email):
    message = await request_code_email(display_name="x\r\nBcc: other@example.com")

    assert message["Bcc"] is None
    assert message.get_body().get_content().startswith("Hello x Bcc: other@example.com,")
