from fastapi import APIRouter, BackgroundTasks

from sorosoro.accounts import verification_service
from sorosoro.accounts.dependencies import LockedProfile
from sorosoro.accounts.emails import send_code_email
from sorosoro.accounts.schemas import CodeRequest, ProfileRead
from sorosoro.core.dependencies import AppMailer, Now, Session, Settings

router = APIRouter(prefix="/me/email", tags=["accounts"])


@router.post("/code", status_code=204)
async def request_verification_code(
    profile: LockedProfile, session: Session, settings: Settings, mailer: AppMailer, tasks: BackgroundTasks, now: Now
) -> None:
    message = await verification_service.issue_verification_code(session, profile, settings.jwt_secret, now)
    tasks.add_task(send_code_email, mailer, message)


@router.post("/verify")
async def verify_email(
    request: CodeRequest, profile: LockedProfile, session: Session, settings: Settings, now: Now
) -> ProfileRead:
    await verification_service.verify_email(session, profile, request.code, settings.jwt_secret, now)
    return ProfileRead.from_row(profile)
