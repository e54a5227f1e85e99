import secrets
from datetime import date

from sqlmodel import select

from sorosoro.accounts.models import Language, Profile, Role
from sorosoro.accounts.passwords import password_context
from sorosoro.accounts.tokens import create_access_token
from sorosoro.coupons.models import Coupon
from sorosoro.facilities.models import Category, Facility
from sorosoro.facilities.service import build_search_text
from sorosoro.menu.models import MenuItem
from sorosoro.slots.models import Slot
from tests.support.client import ApiClient
from tests.support.clock import parse_japan_time
from tests.support.hours import build_hours

SHIBUYA = {"lat": 35.659, "lng": 139.7}


def generate_password():
    return secrets.token_urlsafe(12)


def generate_email():
    return f"{secrets.token_hex(6)}@example.com"


class Factory:
    """Reads and writes rows directly, for the state that a test is not about."""

    def __init__(self, app):
        self.app = app
        self.context = app.state.context

    async def save_row(self, row, **changes):
        async with self.context.session_factory.begin() as session:
            session.add(row.sqlmodel_update(changes))
        return row

    async def reload_row(self, row):
        async with self.context.session_factory() as session:
            return await session.get(type(row), row.id)

    async def list_rows(self, model, **filters):
        async with self.context.session_factory() as session:
            return (await session.exec(select(model).filter_by(**filters))).all()

    async def create_facility(self, **fields):
        defaults = {
            "name": "Trattoria Luce",
            "category": Category.RESTAURANT,
            "address": "1-8 Jinnan",
            "phone": "03-0000-0100",
            "hours": build_hours("00:00-24:00"),
            "avg_service_minutes": 5,
            "queue_enabled": True,
            "reserve_enabled": True,
            "takeout_enabled": True,
        }
        facility = Facility(**defaults | SHIBUYA | fields)
        return await self.save_row(facility, search_text=build_search_text(facility))

    async def create_slot(self, facility, starts_at="2027-01-08 18:00", capacity=4, **fields):
        slot = Slot(facility_id=facility.id, starts_at=parse_japan_time(starts_at), capacity=capacity, is_manual=True)
        return await self.save_row(slot, **fields)

    async def create_menu_item(self, facility, name="Pasta lunch", price_yen=1600, **fields):
        menu_item = MenuItem(facility_id=facility.id, name=name, price_yen=price_yen, created_at=self.context.clock())
        return await self.save_row(menu_item, **fields)

    async def create_member_client(self, **fields):
        now = self.context.clock()
        profile = Profile(
            role=Role.MEMBER,
            email=generate_email(),
            password_hash=password_context.hash(generate_password()),
            display_name="Aoi",
            language=Language.EN,
            created_at=now,
        )
        await self.save_row(profile, **fields)
        return ApiClient(
            self.app,
            profile,
            create_access_token(profile.id, profile.token_version, self.context.settings.jwt_secret, now),
        )

    async def create_member_clients(self, count):
        return [await self.create_member_client() for _ in range(count)]

    async def create_staff_client(self, facility, **fields):
        return await self.create_member_client(role=Role.STAFF, facility_id=facility.id, **fields)

    async def create_coupon(self, **fields):
        coupon = Coupon(
            genre=None,
            title="Any visit",
            discount_text="¥300 off",
            valid_until=date(2027, 1, 31),
            created_at=self.context.clock(),
        )
        return await self.save_row(coupon, **fields)
