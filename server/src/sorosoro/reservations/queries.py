"""What creating and rescheduling a reservation read."""

from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func
from sqlalchemy.orm import load_only
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from sorosoro.core.errors import NotFoundError
from sorosoro.core.statements import NOW, USER_ID, execute_statement
from sorosoro.facilities.models import Facility
from sorosoro.facilities.service import VISIT_FACILITY_COLUMNS
from sorosoro.reservations.models import Reservation
from sorosoro.reservations.rules import IS_ACTIVE_RESERVATION
from sorosoro.reservations.schemas import SlotSelection
from sorosoro.slots.capacity import HAS_CAPACITY_FOR_PARTY
from sorosoro.slots.models import Slot
from sorosoro.visits.lookup import build_repeated_visit_statement

SELECT_RESERVED_SLOT_IDS = select(Reservation.slot_id).where(
    col(Reservation.user_id) == USER_ID, IS_ACTIVE_RESERVATION, col(Reservation.starts_at) > NOW
)
SELECT_CREATION_STATE: Select[*tuple[Any, ...]] = (
    Select(
        Slot,
        Facility,
        HAS_CAPACITY_FOR_PARTY,
        func.array(SELECT_RESERVED_SLOT_IDS.scalar_subquery()),
        build_repeated_visit_statement(Reservation).scalar_subquery(),
    )
    .join_from(Slot, Facility)
    .where(col(Slot.id) == bindparam("slot_id"))
    .options(load_only(*VISIT_FACILITY_COLUMNS))
)


class CreationState(NamedTuple):
    """All that a new reservation is checked against, read with one statement."""

    slot: Slot
    facility: Facility
    # A concurrent request can take the capacity after this is read.
    has_capacity: bool
    reserved_slot_ids: list[UUID]
    repeated_reservation_id: UUID | None


async def get_creation_state(
    session: AsyncSession, user_id: UUID, selection: SlotSelection, idempotency_key: UUID | None, now: datetime
) -> CreationState:
    parameters = {"user_id": user_id, "idempotency_key": idempotency_key, "now": now, **selection.model_dump()}
    row = (await session.exec(SELECT_CREATION_STATE, params=parameters)).first()
    if row is None:
        raise NotFoundError("slot_id", selection.slot_id)
    return CreationState(*row)


async def list_reserved_slot_ids(session: AsyncSession, user_id: UUID, now: datetime) -> set[UUID]:
    return set((await execute_statement(session, SELECT_RESERVED_SLOT_IDS, user_id=user_id, now=now)).scalars())
