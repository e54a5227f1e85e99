"""Sends mail through the production mailer to a real SMTP server on loopback."""

import pytest

from dev.server_process import find_free_port
from sorosoro.core.settings import ProductionSettings
from sorosoro.core.smtp import SmtpMailer
from sorosoro.main import create_app
from tests.support.client import ApiClient
from tests.support.mail import run_smtp_server


@pytest.fixture
def smtp_server():
    with run_smtp_server(find_free_port()) as server:
        yield server


@pytest.fixture
def request_code_email(smtp_server, member_client, settings, clock):
    mail_settings = ProductionSettings(
        **dict(settings),
        smtp_host="127.0.0.1",
        smtp_port=smtp_server.port,
        smtp_security="none",
        mail_from="no-reply@example.com",
    )
    client = ApiClient(create_app(settings, clock, SmtpMailer(mail_settings)), access_token=member_client.access_token)

    async def request_with_profile(**profile_changes):
        await client.patch_json("/me", **profile_changes)
        await client.post("/me/email/code")
        [message] = smtp_server.handler.messages
        return message

    return request_with_profile


async def test_japanese_subject_arrives_intact(request_code_email):
    assert (await request_code_email(language="ja"))["Subject"] == "メールアドレスの確認コード"


async def test_markup_in_display_name_stays_plain_text(request_code_email):
    body = (await request_code_email(display_name="<b>x</b>")).get_body()

    assert (body.get_content_type(), body.get_content().splitlines()[0]) == ("text/plain", "Hello <b>x</b>,")


async def test_line_break_in_display_name_adds_no_header(request_code_email):
    message = await request_code_email(display_name="x\r\nBcc: other@example.com")

    assert message["Bcc"] is None
    assert message.get_body().get_content().startswith("Hello x Bcc: other@example.com,")
