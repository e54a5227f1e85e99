from fastapi import APIRouter, BackgroundTasks

from sorosoro.accounts import password_service
from sorosoro.accounts.dependencies import LockedProfile
from sorosoro.accounts.emails import send_code_email
from sorosoro.accounts.password_concurrency import LIMIT_PASSWORD_CONCURRENCY
from sorosoro.accounts.rate_limits import LIMIT_AUTH_REQUESTS, ClientAddress
from sorosoro.accounts.schemas import PasswordChangeRequest, PasswordResetRequest, ResetCodeRequest, SessionRead
from sorosoro.accounts.service import build_session_read
from sorosoro.core.dependencies import AppMailer, Now, Session, Settings

router = APIRouter(tags=["accounts"], dependencies=[LIMIT_AUTH_REQUESTS])


@router.post("/me/password", dependencies=[LIMIT_PASSWORD_CONCURRENCY])
async def change_password(
    request: PasswordChangeRequest,
    profile: LockedProfile,
    client_address: ClientAddress,
    session: Session,
    settings: Settings,
    now: Now,
) -> SessionRead:
    await password_service.change_password(session, profile, request, client_address, now)
    return build_session_read(profile, settings, now)


@router.post("/auth/password-reset/code", status_code=204)
async def request_reset_code(
    request: ResetCodeRequest, session: Session, settings: Settings, mailer: AppMailer, tasks: BackgroundTasks, now: Now
) -> None:
    """Answer the same whether or not the email has an account."""
    if message := await password_service.issue_reset_code(session, request.email, settings.jwt_secret, now):
        tasks.add_task(send_code_email, mailer, message)


@router.post("/auth/password-reset", dependencies=[LIMIT_PASSWORD_CONCURRENCY])
async def reset_password(request: PasswordResetRequest, session: Session, settings: Settings, now: Now) -> SessionRead:
    profile = await password_service.reset_password(session, request, settings.jwt_secret, now)
    return build_session_read(profile, settings, now)
