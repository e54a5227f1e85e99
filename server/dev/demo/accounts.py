"""The demo logins, and the other members whose visits fill the staff console."""

from datetime import datetime

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.files import ACCOUNTS, AccountRow, derive_demo_id
from sorosoro.accounts.models import Language, Profile, Role
from sorosoro.accounts.passwords import hash_password

OTHER_MEMBERS = [
    AccountRow(email=f"{name.lower()}@members.example.com", display_name=name) for name in ACCOUNTS.other_member_names
]


async def create_missing_accounts(session: AsyncSession, now: datetime) -> dict[str, Profile]:
    """Return every profile by email."""
    profiles = {profile.email: profile for profile in await session.exec(select(Profile))}
    password_hash = await hash_password(ACCOUNTS.password)
    for index, account in enumerate([ACCOUNTS.member, *ACCOUNTS.staff, *OTHER_MEMBERS]):
        if account.email in profiles:
            continue
        profiles[account.email] = Profile(
            role=Role.STAFF if account.facility else Role.MEMBER,
            facility_id=derive_demo_id(account.facility) if account.facility else None,
            email=account.email,
            is_email_verified=account.facility is not None,
            password_hash=password_hash,
            display_name=account.display_name,
            phone=f"090-0000-{index + 101:04d}",
            language=Language.EN,
            created_at=now,
        )
        session.add(profiles[account.email])
    await session.flush()
    return profiles
