"""Other people's reservations, which fill the staff console and make some slots scarce."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import date, datetime, timedelta
from random import Random
from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.files import STAFFED_FACILITY_IDS
from sorosoro.accounts.identity import StaffIdentity
from sorosoro.accounts.models import Profile
from sorosoro.core.clock import ONE_DAY, get_japan_date, list_dates
from sorosoro.core.errors import DomainError
from sorosoro.facilities.models import Category, Facility
from sorosoro.menu.service import list_menu_items
from sorosoro.reservations.creation import create_member_reservation, create_phone_reservation
from sorosoro.reservations.models import Reservation, ReservationStatus
from sorosoro.reservations.service import set_reservation_status
from sorosoro.reservations.staff_schemas import PhoneReservationCreate
from sorosoro.slots.queries import list_day_slots

CALLER_NAMES = ["Sato", "Suzuki", "Takahashi", "Tanaka", "Watanabe", "Kobayashi"]
RESTAURANT_NOTES = ["", "", "", "One high chair, please", "A birthday dinner", "One of us has a shrimp allergy"]
OTHER_NOTES = ["", "", "", "First visit", "For my daughter Rin, age 6"]


async def advance_reservation(session: AsyncSession, reservation: Reservation, random: Random, now: datetime) -> None:
    if reservation.starts_at < now - timedelta(minutes=45):
        await set_reservation_status(session, reservation, ReservationStatus.COMPLETED, reservation.starts_at)
    elif random.random() < 0.8:
        await set_reservation_status(session, reservation, ReservationStatus.CONFIRMED, now)


async def fill_day(
    session: AsyncSession, facility: Facility, japan_date: date, members: Sequence[Profile], now: datetime
) -> None:
    """With no members, every reservation is a phone reservation."""
    slots = await list_day_slots(session, facility.id, japan_date)
    if any(slot.booked for slot in slots):
        return
    random = Random(f"{facility.id} {japan_date}")
    menu_item_ids = [item.id for item in await list_menu_items(session, facility.id)]
    for slot in random.choices(slots, k=min(len(slots) // 2 + random.randint(0, 2), len(slots), 9)):
        request = PhoneReservationCreate(
            slot_id=slot.id,
            party_size=random.randint(2, 4) if facility.category is Category.RESTAURANT else 1,
            menu_item_id=random.choice([None, *menu_item_ids[:2]]) if members else None,
            note=random.choice(RESTAURANT_NOTES if facility.category is Category.RESTAURANT else OTHER_NOTES),
            contact_name=random.choice(CALLER_NAMES),
            contact_phone=f"080-0000-{random.randint(100, 999):04d}",
        )
        # A randomly chosen slot may be full or already reserved by the same member.
        with suppress(DomainError):
            if members and random.random() < 0.8:
                reservation = await create_member_reservation(
                    session, random.choice(members).id, request, None, now - ONE_DAY
                )
            else:
                staff = StaffIdentity(uuid4(), facility.id)
                reservation = await create_phone_reservation(session, staff, request, None, now - ONE_DAY)
            await advance_reservation(session, await session.get_one(Reservation, reservation.id), random, now)


async def fill_reservations(
    session: AsyncSession, facility: Facility, members: Sequence[Profile], now: datetime
) -> None:
    is_staffed = facility.id in STAFFED_FACILITY_IDS
    today = get_japan_date(now)
    for japan_date in list_dates(today, today + timedelta(days=7 if is_staffed else 1)):
        await fill_day(session, facility, japan_date, members if is_staffed else [], now)
