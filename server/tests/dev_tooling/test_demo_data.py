import pytest

from dev.demo.loader import has_foreign_data, load_demo_data
from sorosoro.facilities.models import Category, Facility
from tests.support.factory import SHIBUYA


@pytest.fixture(scope="module")
def load_demo(context, tmp_path_factory):
    media_directory = tmp_path_factory.mktemp("demo-media")

    async def load_in_transaction():
        async with context.session_factory.begin() as session:
            await load_demo_data(session, media_directory, context.clock())

    return load_in_transaction


async def test_demo_data_covers_every_category_near_shibuya(load_demo, guest_client):
    await load_demo()

    facilities = await guest_client.get_items("/facilities", **SHIBUYA, limit=100)

    assert {facility["category"] for facility in facilities} == set(Category)


async def test_load_one_week_later_keeps_same_facilities(load_demo, factory, clock):
    await load_demo()
    await factory.create_facility(name="Added by a user")
    expected_ids = {facility.id for facility in await factory.list_rows(Facility)}
    clock.advance_time(days=7)

    await load_demo()

    assert {facility.id for facility in await factory.list_rows(Facility)} == expected_ids


def test_database_with_other_facilities_has_foreign_data(settings, facility):
    assert has_foreign_data(settings.database_url)


def test_empty_database_has_no_foreign_data(settings):
    assert not has_foreign_data(settings.database_url)
