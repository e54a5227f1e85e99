"""One-use codes sent by email. Every function needs the profile to be locked."""

import hmac
import secrets
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.accounts.emails import build_code_email
from sorosoro.accounts.models import CodePurpose, EmailCode, Profile
from sorosoro.core.clock import ONE_DAY
from sorosoro.core.errors import ErrorCode, FailedAttemptError
from sorosoro.core.mail import EmailMessage

CODE_LIFETIME = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 5
MAX_CODES_PER_DAY = 5


class InvalidCodeError(FailedAttemptError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_CODE, "code is wrong, expired or already used")


def hash_code(code: str, profile: Profile, secret: SecretStr) -> str:
    """The hash is keyed, because an unkeyed hash of 6 digits can be reversed by trying them all."""
    return hmac.digest(secret.get_secret_value().encode(), f"code {profile.id} {code}".encode(), "sha256").hex()


async def issue_code(
    session: AsyncSession, profile: Profile, purpose: CodePurpose, secret: SecretStr, now: datetime
) -> EmailMessage | None:
    """Replace any earlier code, and return the email to send. Return None at the daily limit."""
    await session.exec(
        delete(EmailCode).filter_by(user_id=profile.id).where(col(EmailCode.created_at) <= now - ONE_DAY)
    )
    earlier_codes = (await session.exec(select(EmailCode).filter_by(user_id=profile.id, purpose=purpose))).all()
    if len(earlier_codes) >= MAX_CODES_PER_DAY:
        return None
    for earlier_code in earlier_codes:
        earlier_code.remaining_attempt_count = 0

    code = f"{secrets.randbelow(1_000_000):06d}"
    session.add(
        EmailCode(
            user_id=profile.id,
            purpose=purpose,
            code_hash=hash_code(code, profile, secret),
            remaining_attempt_count=MAX_ATTEMPT_COUNT,
            created_at=now,
        )
    )
    return build_code_email(profile, purpose, code)


async def redeem_code(
    session: AsyncSession, profile: Profile, purpose: CodePurpose, code: str, secret: SecretStr, now: datetime
) -> None:
    statement = (
        select(EmailCode)
        .filter_by(user_id=profile.id, purpose=purpose)
        .where(EmailCode.remaining_attempt_count > 0, EmailCode.created_at > now - CODE_LIFETIME)
    )
    email_code = (await session.exec(statement)).first()
    if email_code is None:
        raise InvalidCodeError
    if not hmac.compare_digest(email_code.code_hash, hash_code(code, profile, secret)):
        email_code.remaining_attempt_count -= 1
        raise InvalidCodeError
    email_code.remaining_attempt_count = 0
