"""Resolves a token's claims to the caller."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.accounts.models import Profile
from sorosoro.accounts.tokens import TokenClaims
from sorosoro.core.errors import DomainError, ErrorCode
from sorosoro.core.locking import lock_rows
from sorosoro.core.statements import USER_ID, execute_statement

SELECT_CALLER = select(Profile.facility_id).where(
    col(Profile.id) == USER_ID, col(Profile.token_version) == bindparam("token_version")
)
LOCK_CALLER = lock_rows(SELECT_CALLER, Profile)


@dataclass(frozen=True)
class MemberIdentity:
    user_id: UUID


@dataclass(frozen=True)
class StaffIdentity:
    user_id: UUID
    facility_id: UUID


Identity = MemberIdentity | StaffIdentity


async def authenticate_claims(session: AsyncSession, claims: TokenClaims, *, should_lock: bool = False) -> Identity:
    statement = LOCK_CALLER if should_lock else SELECT_CALLER
    row = (
        await execute_statement(session, statement, user_id=claims.user_id, token_version=claims.token_version)
    ).first()
    if row is None:
        raise DomainError(ErrorCode.UNAUTHORIZED, "The Bearer token has been revoked")
    # A constraint gives every staff profile, and no member's, a facility_id.
    return StaffIdentity(claims.user_id, row.facility_id) if row.facility_id else MemberIdentity(claims.user_id)
