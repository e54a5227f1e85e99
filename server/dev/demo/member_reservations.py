"""The demo member's past and upcoming reservations."""

from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.files import derive_demo_id
from sorosoro.core.clock import ONE_DAY, combine_japan_time, get_japan_date
from sorosoro.core.errors import DomainError
from sorosoro.menu.service import list_menu_items
from sorosoro.ratings.schemas import RatingCreate
from sorosoro.ratings.service import create_rating
from sorosoro.reservations.creation import create_member_reservation
from sorosoro.reservations.models import Reservation, ReservationStatus
from sorosoro.reservations.queries import list_reserved_slot_ids
from sorosoro.reservations.schemas import ReservationCreate
from sorosoro.reservations.service import set_reservation_status
from sorosoro.slots.models import Slot

# Facility, days ago, time, party size, stars.
PAST_RESERVATIONS = [
    ("Barber Jinnan", 1, "15:00", 1, None),
    ("Café Komorebi", 6, "11:00", 3, 5),
    ("Aroma Spa Ren", 12, "19:00", 1, 4),
    ("Dog Salon Mofu", 18, "10:00", 1, 5),
    ("Trattoria Luce", 25, "18:30", 4, 5),
    ("Sakuragaoka Dental", 38, "10:30", 1, 4),
    ("Barber Jinnan", 45, "14:00", 1, 5),
]
# Facility, days ahead, earliest time, party size.
UPCOMING_RESERVATIONS = [("Trattoria Luce", 2, "18:30", 3), ("Sakuragaoka Dental", 7, "10:00", 1)]


async def reserve_first_menu_item(
    session: AsyncSession, user_id: UUID, slot: Slot, party_size: int, now: datetime
) -> Reservation:
    menu_item_id = next((item.id for item in await list_menu_items(session, slot.facility_id)), None)
    request = ReservationCreate(slot_id=slot.id, party_size=party_size, menu_item_id=menu_item_id)
    reservation = await create_member_reservation(session, user_id, request, None, now)
    return await session.get_one(Reservation, reservation.id)


async def create_past_reservations(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    for facility_name, days_ago, time_of_day, party_size, stars in PAST_RESERVATIONS:
        starts_at = combine_japan_time(get_japan_date(now) - ONE_DAY * days_ago, time_of_day)
        slot = Slot(facility_id=derive_demo_id(facility_name), starts_at=starts_at, capacity=party_size, is_manual=True)
        session.add(slot)
        reservation = await reserve_first_menu_item(session, user_id, slot, party_size, starts_at - ONE_DAY)
        await set_reservation_status(session, reservation, ReservationStatus.COMPLETED, starts_at)
        if stars:
            rating = RatingCreate(source_id=reservation.id, stars=stars)
            await create_rating(session, user_id, rating, starts_at + timedelta(hours=2))


async def create_upcoming_reservations(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    if await list_reserved_slot_ids(session, user_id, now):
        return
    for facility_name, days_ahead, time_of_day, party_size in UPCOMING_RESERVATIONS:
        slots = await session.exec(
            select(Slot)
            .where(Slot.facility_id == derive_demo_id(facility_name), col(Slot.booked) + party_size <= Slot.capacity)
            .where(Slot.starts_at >= combine_japan_time(get_japan_date(now) + ONE_DAY * days_ahead, time_of_day))
            .order_by(col(Slot.starts_at))
        )
        if slot := slots.first():
            # A user may have closed the slot or turned reservations off.
            with suppress(DomainError):
                await reserve_first_menu_item(session, user_id, slot, party_size, now)
