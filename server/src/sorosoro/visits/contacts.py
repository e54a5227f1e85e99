from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import any_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.accounts.models import Profile
from sorosoro.core.statements import IDS
from sorosoro.visits.models import Visit

# The contact_name and contact_phone fields of StaffVisitRead.
Contact = dict[str, str | None]

SELECT_CONTACTS = select(Profile.id, Profile.display_name, Profile.phone).where(col(Profile.id) == any_(IDS))


async def load_member_contacts(session: AsyncSession, visits: Sequence[Visit]) -> dict[UUID | None, Contact]:
    """Return what staff may see of the visits' members, by user_id."""
    user_ids = [visit.user_id for visit in visits if visit.user_id]
    rows = await session.exec(SELECT_CONTACTS, params={"ids": user_ids})
    return {user_id: {"contact_name": name, "contact_phone": phone} for user_id, name, phone in rows}
