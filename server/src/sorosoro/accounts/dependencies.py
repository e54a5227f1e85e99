"""Dependencies that identify the caller. The Locked variants serialize one caller's concurrent writes."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sorosoro.accounts.identity import Identity, MemberIdentity, StaffIdentity, authenticate_claims
from sorosoro.accounts.models import Profile
from sorosoro.accounts.tokens import TokenClaims, decode_access_token
from sorosoro.core.dependencies import Session, get_app_context
from sorosoro.core.errors import DomainError, ErrorCode

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_token_claims(credentials: BearerCredentials, request: Request) -> TokenClaims:
    if credentials is None:
        raise DomainError(ErrorCode.UNAUTHORIZED, "The Authorization header with a Bearer token is required")
    context = get_app_context(request)
    return decode_access_token(credentials.credentials, context.settings.jwt_secret, context.clock())


Claims = Annotated[TokenClaims, Depends(get_token_claims)]


def require_member(identity: Identity) -> MemberIdentity:
    if isinstance(identity, StaffIdentity):
        raise DomainError(ErrorCode.FORBIDDEN, "role=staff cannot use a member route")
    return identity


def require_staff(identity: Identity) -> StaffIdentity:
    if isinstance(identity, MemberIdentity):
        raise DomainError(ErrorCode.FORBIDDEN, "role=member cannot use a staff route")
    return identity


async def get_current_profile(session: Session, claims: Claims) -> Profile:
    profile = await session.get(Profile, (await authenticate_claims(session, claims)).user_id)
    if profile is None:
        raise DomainError(ErrorCode.UNAUTHORIZED, "The account has been deleted")
    return profile


async def lock_current_profile(session: Session, claims: Claims) -> Profile:
    return await session.get_one(Profile, (await authenticate_claims(session, claims, should_lock=True)).user_id)


async def get_current_member(session: Session, claims: Claims) -> MemberIdentity:
    return require_member(await authenticate_claims(session, claims))


async def lock_current_member(session: Session, claims: Claims) -> MemberIdentity:
    return require_member(await authenticate_claims(session, claims, should_lock=True))


async def get_current_staff(session: Session, claims: Claims) -> StaffIdentity:
    return require_staff(await authenticate_claims(session, claims))


async def lock_current_staff(session: Session, claims: Claims) -> StaffIdentity:
    return require_staff(await authenticate_claims(session, claims, should_lock=True))


async def find_current_user_id(session: Session, credentials: BearerCredentials, request: Request) -> UUID | None:
    if credentials is None:
        return None
    return (await authenticate_claims(session, await get_token_claims(credentials, request))).user_id


OptionalUserId = Annotated[UUID | None, Depends(find_current_user_id)]
CurrentProfile = Annotated[Profile, Depends(get_current_profile)]
LockedProfile = Annotated[Profile, Depends(lock_current_profile)]
CurrentMember = Annotated[MemberIdentity, Depends(get_current_member)]
LockedMember = Annotated[MemberIdentity, Depends(lock_current_member)]
CurrentStaff = Annotated[StaffIdentity, Depends(get_current_staff)]
LockedStaff = Annotated[StaffIdentity, Depends(lock_current_staff)]
