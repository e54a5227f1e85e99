"""Loads the demo data. A repeated load adds the rows for new dates and keeps what users added."""

from datetime import datetime
from pathlib import Path

import psycopg
from psycopg import sql
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.accounts import OTHER_MEMBERS, create_missing_accounts
from dev.demo.coupons import create_claims, load_coupons
from dev.demo.facilities import copy_missing_photos, create_facilities
from dev.demo.files import ACCOUNTS, FACILITY_ROWS, derive_demo_id
from dev.demo.member_reservations import create_past_reservations, create_upcoming_reservations
from dev.demo.orders import create_past_order, fill_orders
from dev.demo.reservations import fill_reservations
from dev.demo.tickets import create_active_ticket, create_past_ticket, fill_queue
from sorosoro.core.clock import ONE_DAY, get_day_start, get_japan_date
from sorosoro.facilities.models import Facility
from sorosoro.favorites.service import add_favorite
from sorosoro.notifications.models import Notification
from sorosoro.queue.expiry import expire_ticket_batch
from sorosoro.slots.generation import generate_slot_batch

MARKER_FACILITY_ID = FACILITY_ROWS[0].id
FAVORITE_FACILITY_NAMES = ["Barber Jinnan", "Niji Kids Clinic", "Hinata Bento", "Trattoria Luce", "Café Komorebi"]
TABLE_NAMES_QUERY = "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'alembic_version'"


def has_foreign_data(database_url: str) -> bool:
    """Return whether the database has rows but lacks the demo facilities. It need not be migrated."""
    with psycopg.connect(database_url) as connection:
        populated_tables = [
            table_name
            for (table_name,) in connection.execute(TABLE_NAMES_QUERY).fetchall()
            if connection.execute(sql.SQL("SELECT 1 FROM {} LIMIT 1").format(sql.Identifier(table_name))).fetchone()
        ]
        if "facilities" in populated_tables:
            marker_query = "SELECT 1 FROM facilities WHERE id::text = %s"
            return connection.execute(marker_query, [str(MARKER_FACILITY_ID)]).fetchone() is None
        return bool(populated_tables)


async def load_demo_data(session: AsyncSession, media_directory: Path, now: datetime) -> None:
    await copy_missing_photos(media_directory)
    earlier_notification_ids = (await session.exec(select(Notification.id))).all()
    is_first_load = await session.get(Facility, MARKER_FACILITY_ID) is None
    if is_first_load:
        await create_facilities(session, now)
    profiles = await create_missing_accounts(session, now)
    member_id = profiles[ACCOUNTS.member.email].id
    other_members = [profiles[account.email] for account in OTHER_MEMBERS]
    # Generating from midnight gives the staff console today's earlier slots too.
    while await generate_slot_batch(session, get_day_start(get_japan_date(now))):
        pass

    await load_coupons(session, now)
    if is_first_load:
        await create_past_reservations(session, member_id, now)
        await create_past_ticket(session, member_id, now)
        await create_past_order(session, member_id, now)
        await create_claims(session, profiles[ACCOUNTS.member.email], other_members, now)
        for index, facility_name in enumerate(FAVORITE_FACILITY_NAMES):
            await add_favorite(session, member_id, derive_demo_id(facility_name), now - ONE_DAY * index)
    await expire_ticket_batch(session, now)
    for row in FACILITY_ROWS:
        facility = await session.get_one(Facility, row.id)
        await fill_reservations(session, facility, other_members, now)
        await fill_queue(session, facility, row.waiting_count, other_members, now)
        await fill_orders(session, facility, other_members, now)
    await create_upcoming_reservations(session, member_id, now)
    await create_active_ticket(session, member_id, now)
    # Nobody should be notified of the activity that this load invented.
    await session.exec(delete(Notification).where(col(Notification.id).not_in(earlier_notification_ids)))
