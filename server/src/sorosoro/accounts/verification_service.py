"""Verifies a member's email address, after which notifications are emailed too."""

from datetime import datetime

from pydantic import SecretStr
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.accounts.codes import MAX_CODES_PER_DAY, issue_code, redeem_code
from sorosoro.accounts.models import CodePurpose, Profile
from sorosoro.core.errors import DomainError, ErrorCode
from sorosoro.core.mail import EmailMessage


async def issue_verification_code(
    session: AsyncSession, profile: Profile, jwt_secret: SecretStr, now: datetime
) -> EmailMessage:
    message = await issue_code(session, profile, CodePurpose.VERIFY_EMAIL, jwt_secret, now)
    if message is None:
        raise DomainError(ErrorCode.RATE_LIMITED, f"{MAX_CODES_PER_DAY} codes were issued in the last 24 hours")
    return message


async def verify_email(
    session: AsyncSession, profile: Profile, code: str, jwt_secret: SecretStr, now: datetime
) -> None:
    if not profile.is_email_verified:
        await redeem_code(session, profile, CodePurpose.VERIFY_EMAIL, code, jwt_secret, now)
        profile.is_email_verified = True
