from datetime import datetime

from fastapi import APIRouter

from sorosoro.accounts import service
from sorosoro.accounts.dependencies import CurrentProfile, LockedProfile
from sorosoro.accounts.models import Profile
from sorosoro.accounts.schemas import ProfileRead, ProfileUpdate, SessionRead, SignInRequest, SignUpRequest
from sorosoro.accounts.tokens import create_access_token
from sorosoro.core.dependencies import Now, Session, Settings
from sorosoro.core.settings import ServerSettings

router = APIRouter(tags=["accounts"])


def build_session_read(profile: Profile, settings: ServerSettings, now: datetime) -> SessionRead:
    access_token = create_access_token(profile, settings.jwt_secret, now)
    return SessionRead(access_token=access_token, profile=ProfileRead.from_row(profile))


@router.post("/auth/signup")
async def sign_up(request: SignUpRequest, session: Session, settings: Settings, now: Now) -> SessionRead:
    return build_session_read(await service.create_account(session, request, now), settings, now)


@router.post("/auth/login")
async def sign_in(request: SignInRequest, session: Session, settings: Settings, now: Now) -> SessionRead:
    return build_session_read(await service.authenticate_credentials(session, request), settings, now)


@router.post("/auth/refresh")
async def refresh_session(profile: CurrentProfile, settings: Settings, now: Now) -> SessionRead:
    return build_session_read(profile, settings, now)


@router.get("/me")
async def get_profile(profile: CurrentProfile) -> ProfileRead:
    return ProfileRead.from_row(profile)


@router.patch("/me")
async def update_profile(request: ProfileUpdate, profile: LockedProfile) -> ProfileRead:
    return ProfileRead.from_row(profile.sqlmodel_update(dict(request)))
