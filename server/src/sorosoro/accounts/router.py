from fastapi import APIRouter

from sorosoro.accounts import service
from sorosoro.accounts.dependencies import CurrentProfile, LockedProfile
from sorosoro.accounts.password_concurrency import LIMIT_PASSWORD_CONCURRENCY
from sorosoro.accounts.rate_limits import LIMIT_AUTH_REQUESTS, ClientAddress
from sorosoro.accounts.schemas import ProfileRead, ProfileUpdate, SessionRead, SignInRequest, SignUpRequest
from sorosoro.accounts.service import build_session_read
from sorosoro.core.dependencies import Now, Session, Settings

router = APIRouter(tags=["accounts"])


@router.post("/auth/signup", dependencies=[LIMIT_AUTH_REQUESTS, LIMIT_PASSWORD_CONCURRENCY])
async def sign_up(request: SignUpRequest, session: Session, settings: Settings, now: Now) -> SessionRead:
    return build_session_read(await service.create_account(session, request, now), settings, now)


@router.post("/auth/login", dependencies=[LIMIT_AUTH_REQUESTS, LIMIT_PASSWORD_CONCURRENCY])
async def sign_in(
    request: SignInRequest, client_address: ClientAddress, session: Session, settings: Settings, now: Now
) -> SessionRead:
    profile = await service.authenticate_credentials(session, request, client_address, now)
    return build_session_read(profile, settings, now)


@router.post("/auth/refresh", dependencies=[LIMIT_AUTH_REQUESTS])
async def refresh_session(profile: CurrentProfile, settings: Settings, now: Now) -> SessionRead:
    return build_session_read(profile, settings, now)


@router.get("/me")
async def get_profile(profile: CurrentProfile) -> ProfileRead:
    return ProfileRead.from_row(profile)


@router.patch("/me")
async def update_profile(request: ProfileUpdate, profile: LockedProfile) -> ProfileRead:
    return ProfileRead.from_row(profile.sqlmodel_update(dict(request)))
