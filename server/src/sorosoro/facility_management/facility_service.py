from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.events.publishing import publish_message
from sorosoro.facilities.closed_periods import refresh_closed_period
from sorosoro.facilities.service import build_search_text, lock_facility
from sorosoro.facility_management.schemas import ChangeImpact, FacilityUpdate
from sorosoro.facility_management.slot_synchronization import synchronize_slots
from sorosoro.queue.service import TICKET_CHANGE, notify_position_changes


async def update_facility(
    session: AsyncSession, facility_id: UUID, changes: FacilityUpdate, now: datetime
) -> ChangeImpact:
    facility = await lock_facility(session, facility_id)
    facility.sqlmodel_update(dict(changes))
    facility.search_text = build_search_text(facility)
    refresh_closed_period(facility, now)
    if changes.keys() & {"avg_service_minutes", "queue_enabled", "queue_paused"}:
        publish_message(session, TICKET_CHANGE, [facility_id])
        await notify_position_changes(session, facility_id, now)
    if "hours" in changes:
        return await synchronize_slots(session, facility, now)
    return ChangeImpact(affected_reservations=[])
