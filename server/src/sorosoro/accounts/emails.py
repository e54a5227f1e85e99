"""The text of emails to an account."""

import asyncio

from sorosoro.accounts.models import CodePurpose, Language, Profile
from sorosoro.core.mail import EmailMessage, Mailer, try_send_message

# A code is never stored in plain text, so its email is retried from memory instead of from the outbox.
CODE_SEND_DELAYS_SECONDS = (0, 5, 20)

LAYOUTS = {
    Language.EN: "Hello {name},\n\n{title}\n{body}\n\nSorosoro\n",
    Language.JA: "{name} 様\n\n{title}\n{body}\n\nそろそろ\n",
}
CODE_TITLES = {
    (CodePurpose.VERIFY_EMAIL, Language.EN): "Your verification code",
    (CodePurpose.VERIFY_EMAIL, Language.JA): "メールアドレスの確認コード",
    (CodePurpose.RESET_PASSWORD, Language.EN): "Your password reset code",
    (CodePurpose.RESET_PASSWORD, Language.JA): "パスワード再設定のコード",
}
CODE_BODIES = {
    Language.EN: "{code}\n\nEnter it in the app within 15 minutes. If you didn't ask for it, ignore this email.",
    Language.JA: "{code}\n\n15分以内にアプリへご入力ください。お心当たりがない場合は、このメールを破棄してください。",
}


def build_email(profile: Profile, title: str, body: str) -> EmailMessage:
    text = LAYOUTS[profile.language].format(name=profile.display_name, title=title, body=body)
    return EmailMessage(recipient=profile.email, subject=title, body=text)


def build_code_email(profile: Profile, purpose: CodePurpose, code: str) -> EmailMessage:
    return build_email(profile, CODE_TITLES[purpose, profile.language], CODE_BODIES[profile.language].format(code=code))


async def send_code_email(mailer: Mailer, message: EmailMessage) -> None:
    for delay_seconds in CODE_SEND_DELAYS_SECONDS:
        await asyncio.sleep(delay_seconds)
        if await try_send_message(mailer, message, log_label="an account code"):
            return
