"""Dependencies that identify the caller. The Locked variants serialize one caller's concurrent writes."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sorosoro.accounts.models import Profile, Role
from sorosoro.accounts.service import authenticate_claims
from sorosoro.accounts.tokens import TokenClaims, decode_access_token
from sorosoro.core.dependencies import Session, get_app_context
from sorosoro.core.errors import DomainError, ErrorCode

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


@dataclass(frozen=True)
class StaffIdentity:
    user_id: UUID
    facility_id: UUID


async def get_token_claims(credentials: BearerCredentials, request: Request) -> TokenClaims:
    if credentials is None:
        raise DomainError(ErrorCode.UNAUTHORIZED, "The Authorization header with a Bearer token is required")
    context = get_app_context(request)
    return decode_access_token(credentials.credentials, context.settings.jwt_secret, context.clock())


Claims = Annotated[TokenClaims, Depends(get_token_claims)]


def require_member(profile: Profile) -> Profile:
    if profile.role is not Role.MEMBER:
        raise DomainError(ErrorCode.FORBIDDEN, f"role={profile.role} cannot use a member route")
    return profile


def require_staff(profile: Profile) -> StaffIdentity:
    if profile.facility_id is None:
        raise DomainError(ErrorCode.FORBIDDEN, f"role={profile.role} cannot use a staff route")
    return StaffIdentity(profile.id, profile.facility_id)


async def get_current_profile(session: Session, claims: Claims) -> Profile:
    return await authenticate_claims(session, claims)


async def lock_current_profile(session: Session, claims: Claims) -> Profile:
    return await authenticate_claims(session, claims, should_lock=True)


async def get_current_member(session: Session, claims: Claims) -> Profile:
    return require_member(await get_current_profile(session, claims))


async def lock_current_member(session: Session, claims: Claims) -> Profile:
    return require_member(await lock_current_profile(session, claims))


async def get_current_staff(session: Session, claims: Claims) -> StaffIdentity:
    return require_staff(await get_current_profile(session, claims))


async def lock_current_staff(session: Session, claims: Claims) -> StaffIdentity:
    return require_staff(await lock_current_profile(session, claims))


async def find_current_user_id(session: Session, credentials: BearerCredentials, request: Request) -> UUID | None:
    if credentials is None:
        return None
    return (await get_current_profile(session, await get_token_claims(credentials, request))).id


OptionalUserId = Annotated[UUID | None, Depends(find_current_user_id)]
CurrentProfile = Annotated[Profile, Depends(get_current_profile)]
LockedProfile = Annotated[Profile, Depends(lock_current_profile)]
CurrentMember = Annotated[Profile, Depends(get_current_member)]
LockedMember = Annotated[Profile, Depends(lock_current_member)]
CurrentStaff = Annotated[StaffIdentity, Depends(get_current_staff)]
LockedStaff = Annotated[StaffIdentity, Depends(lock_current_staff)]
