from datetime import datetime
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.accounts.models import Profile
from sorosoro.core.pagination import PageParameters, build_epoch_seconds, fetch_page, paginate_statement
from sorosoro.core.schemas import Page
from sorosoro.points.models import PointEntry, PointReason
from sorosoro.points.schemas import PointEntryRead
from sorosoro.visits.models import Visit

POINTS_BY_REASON = {PointReason.VISIT: 10, PointReason.RATING: 5}


async def record_point_entry(session: AsyncSession, entry: PointEntry) -> None:
    """The only code that changes points_balance, which therefore equals the sum of the entries."""
    session.add(entry)
    await session.exec(
        update(Profile)
        .where(col(Profile.id) == entry.user_id)
        .values(points_balance=Profile.points_balance + entry.delta)
    )


async def award_points(session: AsyncSession, visit: Visit, reason: PointReason, now: datetime) -> None:
    """The profile of the visit's member must be locked. A visit without a member earns nothing."""
    if visit.user_id is None:
        return
    entry = PointEntry(
        user_id=visit.user_id,
        delta=POINTS_BY_REASON[reason],
        reason=reason,
        ref_id=visit.id,
        facility_id=visit.facility_id,
        created_at=now,
    )
    await record_point_entry(session, entry)


async def list_point_entries(session: AsyncSession, user_id: UUID, page: PageParameters) -> Page[PointEntryRead]:
    newest_first = -build_epoch_seconds(col(PointEntry.created_at))
    statement = select(PointEntry, newest_first, PointEntry.id).where(PointEntry.user_id == user_id)
    rows, next_cursor = await fetch_page(session, paginate_statement(statement), page.cursor, page.limit)
    return Page(items=[PointEntryRead.from_row(row.PointEntry) for row in rows], next_cursor=next_cursor)
