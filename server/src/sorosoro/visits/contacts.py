from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.accounts.models import Profile
from sorosoro.visits.models import Visit

# The contact_name and contact_phone fields of StaffVisitRead.
Contact = dict[str, str | None]


async def load_member_contacts(session: AsyncSession, visits: Sequence[Visit]) -> dict[UUID | None, Contact]:
    """Return what staff may see of the visits' members, by user_id."""
    user_ids = {visit.user_id for visit in visits if visit.user_id}
    rows = await session.exec(
        select(Profile.id, Profile.display_name, Profile.phone).where(col(Profile.id).in_(user_ids))
    )
    return {user_id: {"contact_name": name, "contact_phone": phone} for user_id, name, phone in rows}
