from datetime import datetime

from pydantic import SecretStr
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.accounts.codes import InvalidCodeError, issue_code, redeem_code
from sorosoro.accounts.models import CodePurpose, Profile
from sorosoro.accounts.passwords import hash_password
from sorosoro.accounts.schemas import PasswordChangeRequest, PasswordResetRequest, SignInRequest
from sorosoro.accounts.service import authenticate_credentials
from sorosoro.core.locking import lock_rows
from sorosoro.core.mail import EmailMessage
from sorosoro.events.publishing import close_user_sockets


async def set_password(session: AsyncSession, profile: Profile, new_password: str) -> None:
    """Also end every earlier token and its sockets."""
    profile.password_hash = await hash_password(new_password)
    profile.token_version += 1
    close_user_sockets(session, profile.id)


async def change_password(
    session: AsyncSession, profile: Profile, request: PasswordChangeRequest, client_address: str, now: datetime
) -> None:
    credentials = SignInRequest(email=profile.email, password=request.current_password)
    await authenticate_credentials(session, credentials, client_address, now)
    await set_password(session, profile, request.new_password)


async def lock_profile_by_email(session: AsyncSession, email: str) -> Profile | None:
    return (await session.exec(lock_rows(select(Profile).where(Profile.email == email), Profile))).first()


async def issue_reset_code(session: AsyncSession, email: str, secret: SecretStr, now: datetime) -> EmailMessage | None:
    profile = await lock_profile_by_email(session, email)
    return await issue_code(session, profile, CodePurpose.RESET_PASSWORD, secret, now) if profile else None


async def reset_password(
    session: AsyncSession, request: PasswordResetRequest, secret: SecretStr, now: datetime
) -> Profile:
    profile = await lock_profile_by_email(session, request.email)
    if profile is None:
        raise InvalidCodeError
    await redeem_code(session, profile, CodePurpose.RESET_PASSWORD, request.code, secret, now)
    # The code arrived at this address.
    profile.is_email_verified = True
    await set_password(session, profile, request.new_password)
    return profile
