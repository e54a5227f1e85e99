"""Deletes an account in one transaction. Its visits stay, without anything that identifies the member."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.accounts.models import Profile
from sorosoro.core.locking import lock_rows
from sorosoro.events.publishing import close_user_sockets
from sorosoro.notifications.models import Notification, NotificationKind
from sorosoro.notifications.visit_events import publish_visit_change
from sorosoro.queue import service as queue_service
from sorosoro.queue.models import QueueTicket
from sorosoro.queue.positions import IS_ACTIVE_TICKET
from sorosoro.reservations import service as reservation_service
from sorosoro.reservations.models import Reservation, ReservationStatus
from sorosoro.reservations.rules import IS_ACTIVE_RESERVATION, is_reservation_upcoming
from sorosoro.slots.capacity import lock_slots
from sorosoro.takeout.models import OrderStatus, TakeoutOrder
from sorosoro.takeout.rules import IS_ACTIVE_ORDER, is_order_upcoming
from sorosoro.takeout.service import transition_order


async def cancel_tickets(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    statement = select(QueueTicket.id).where(QueueTicket.user_id == user_id, IS_ACTIVE_TICKET)
    for ticket_id in await session.exec(statement.order_by(col(QueueTicket.facility_id))):
        await queue_service.cancel_member_ticket(session, user_id, ticket_id, now)


async def cancel_reservations(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    statement = select(Reservation).where(Reservation.user_id == user_id, IS_ACTIVE_RESERVATION)
    reservations = (await session.exec(lock_rows(statement.order_by(col(Reservation.id)), Reservation))).all()
    await lock_slots(session, [reservation.slot_id for reservation in reservations])
    for reservation in reservations:
        is_upcoming = is_reservation_upcoming(reservation, now)
        await reservation_service.set_reservation_status(session, reservation, ReservationStatus.CANCELLED, now)
        kinds = [NotificationKind.STAFF_RESERVATION_CANCELLED] if is_upcoming else []
        await publish_visit_change(session, reservation, kinds, now)


async def cancel_orders(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    statement = select(TakeoutOrder).where(TakeoutOrder.user_id == user_id, IS_ACTIVE_ORDER)
    for order in await session.exec(lock_rows(statement, TakeoutOrder)):
        kinds = [NotificationKind.STAFF_ORDER_CANCELLED] if is_order_upcoming(order, now) else []
        await transition_order(session, order, OrderStatus.CANCELLED, kinds, now)


async def delete_account(session: AsyncSession, profile: Profile, now: datetime) -> None:
    """profile must be locked."""
    # Tickets come first because they lock facilities, which precede visits and slots in the lock order.
    await cancel_tickets(session, profile.id, now)
    await cancel_orders(session, profile.id, now)
    await cancel_reservations(session, profile.id, now)
    for model in (QueueTicket, Reservation, TakeoutOrder):
        await session.exec(
            update(model).filter_by(user_id=profile.id).values(user_id=None, note="", idempotency_key=None)
        )
    close_user_sockets(session, profile.id)
    # A cascade would wait for these rows while it holds the profile, and deadlock with a writer of notifications.
    await session.exec(delete(Notification).filter_by(user_id=profile.id))
    # Foreign keys delete the favorites, claims, point entries, device tokens and codes.
    await session.delete(profile)
