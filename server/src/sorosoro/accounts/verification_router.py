from fastapi import APIRouter, BackgroundTasks

from sorosoro.accounts.codes import MAX_CODES_PER_DAY, issue_code, redeem_code
from sorosoro.accounts.dependencies import LockedProfile
from sorosoro.accounts.emails import send_code_email
from sorosoro.accounts.models import CodePurpose
from sorosoro.accounts.schemas import CodeRequest, ProfileRead
from sorosoro.core.dependencies import AppMailer, Now, Session, Settings
from sorosoro.core.errors import DomainError, ErrorCode

router = APIRouter(prefix="/me/email", tags=["accounts"])


@router.post("/code", status_code=204)
async def request_verification_code(
    profile: LockedProfile, session: Session, settings: Settings, mailer: AppMailer, tasks: BackgroundTasks, now: Now
) -> None:
    message = await issue_code(session, profile, CodePurpose.VERIFY_EMAIL, settings.jwt_secret, now)
    if message is None:
        raise DomainError(ErrorCode.RATE_LIMITED, f"{MAX_CODES_PER_DAY} codes were issued in the last 24 hours")
    tasks.add_task(send_code_email, mailer, message)


@router.post("/verify")
async def verify_email(
    request: CodeRequest, profile: LockedProfile, session: Session, settings: Settings, now: Now
) -> ProfileRead:
    if not profile.is_email_verified:
        await redeem_code(session, profile, CodePurpose.VERIFY_EMAIL, request.code, settings.jwt_secret, now)
        profile.is_email_verified = True
    return ProfileRead.from_row(profile)
