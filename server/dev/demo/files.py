"""Reads the files in the repository's dev/demo-data/."""

import csv
from typing import Any
from uuid import NAMESPACE_URL, UUID, uuid5

from pydantic import BaseModel, TypeAdapter

from dev.settings import SERVER_DIRECTORY
from sorosoro.accounts.models import Language
from sorosoro.facilities.hours import OpeningHours
from sorosoro.facilities.models import Category

DEMO_DATA_DIRECTORY = SERVER_DIRECTORY.parent / "dev" / "demo-data"


def derive_demo_id(*key_parts: object) -> UUID:
    """Return the same id for the same key_parts, so that a second load finds the rows of the first."""
    return uuid5(NAMESPACE_URL, "/".join(map(str, ("sorosoro-demo", *key_parts))))


class MenuItemTemplate(BaseModel):
    name: dict[Language, str]
    price_yen: int
    photo: str | None = None
    available: bool = True


class FacilityTemplate(BaseModel):
    category: Category
    description: dict[Language, str]
    avg_service_minutes: int
    schedule: dict[str, Any]
    menu: list[MenuItemTemplate]


class FacilityRow(BaseModel):
    name: str
    name_kana: str
    language: Language
    template: str
    address: str
    lat: float
    lng: float
    phone: str
    hours: str
    feature_flags: str
    rating_avg: float
    rating_count: int
    waiting_count: int

    @property
    def id(self) -> UUID:
        return derive_demo_id(self.name)


class AccountRow(BaseModel):
    email: str
    display_name: str
    facility: str | None = None


class DemoAccounts(BaseModel):
    password: str
    member: AccountRow
    staff: list[AccountRow]
    other_member_names: list[str]


def read_demo_file(file_name: str) -> str:
    return (DEMO_DATA_DIRECTORY / file_name).read_text(encoding="utf-8")


ACCOUNTS = DemoAccounts.model_validate_json(read_demo_file("accounts.json"))
HOURS = TypeAdapter(dict[str, OpeningHours]).validate_json(read_demo_file("hours.json"))
TEMPLATES = TypeAdapter(dict[str, FacilityTemplate]).validate_json(read_demo_file("templates.json"))
FACILITY_ROWS = [
    FacilityRow.model_validate(row) for row in csv.DictReader(read_demo_file("facilities.csv").splitlines())
]
STAFFED_FACILITY_IDS = {derive_demo_id(account.facility) for account in ACCOUNTS.staff}
