from datetime import datetime
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.accounts.models import Profile, Role
from sorosoro.accounts.passwords import hash_password, verify_password
from sorosoro.accounts.rate_limits import FAILED_SIGN_IN_LIMIT, count_attempt, reset_counter
from sorosoro.accounts.schemas import ProfileRead, SessionRead, SignInRequest, SignUpRequest
from sorosoro.accounts.tokens import create_access_token
from sorosoro.core.errors import DomainError, ErrorCode, FailedAttemptError
from sorosoro.core.settings import ServerSettings


async def create_account(
    session: AsyncSession, request: SignUpRequest, now: datetime, facility_id: UUID | None = None
) -> Profile:
    """Create a member, or a staff account when facility_id names an existing facility."""
    profile = Profile(
        role=Role.STAFF if facility_id else Role.MEMBER,
        facility_id=facility_id,
        email=request.email,
        is_email_verified=facility_id is not None,
        password_hash=await hash_password(request.password),
        display_name=request.display_name,
        language=request.language,
        created_at=now,
    )
    session.add(profile)
    try:
        await session.flush()
    except IntegrityError as error:
        raise DomainError(ErrorCode.DUPLICATE_EMAIL, f"email={request.email} already has an account") from error
    return profile


async def authenticate_credentials(
    session: AsyncSession, request: SignInRequest, client_address: str, now: datetime
) -> Profile:
    # Counting before the check keeps concurrent guesses inside the limit.
    limit_subject = f"{request.email} {client_address}"
    await count_attempt(session, FAILED_SIGN_IN_LIMIT, limit_subject, now)
    profile = (await session.exec(select(Profile).where(Profile.email == request.email))).first()
    is_password_valid = await verify_password(request.password, profile.password_hash if profile else None)
    if profile is None or not is_password_valid:
        raise FailedAttemptError(ErrorCode.INVALID_CREDENTIALS, "email and password do not match an account")
    await reset_counter(session, FAILED_SIGN_IN_LIMIT, limit_subject)
    return profile


def build_session_read(profile: Profile, settings: ServerSettings, now: datetime) -> SessionRead:
    access_token = create_access_token(profile.id, profile.token_version, settings.jwt_secret, now)
    return SessionRead(access_token=access_token, profile=ProfileRead.from_row(profile))
