from datetime import datetime

import pytest

from sorosoro.facilities.models import Category
from tests.support.factory import SHIBUYA
from tests.support.search import search_names


async def test_results_are_sorted_by_ground_distance(guest_client, factory):
    # At this latitude, 0.011 degrees of longitude is shorter than 0.010 degrees of latitude.
    await factory.create_facility(name="North", lat=SHIBUYA["lat"] + 0.010)
    await factory.create_facility(name="East", lng=SHIBUYA["lng"] + 0.011)

    assert await search_names(guest_client) == ["East", "North"]


async def test_default_radius_is_5_km(guest_client, factory):
    await factory.create_facility(name="4.9 km", lat=SHIBUYA["lat"] + 0.044)
    await factory.create_facility(name="5.1 km", lat=SHIBUYA["lat"] + 0.046)

    assert await search_names(guest_client) == ["4.9 km"]


async def test_rating_sort_lists_best_first(guest_client, factory):
    await factory.create_facility(name="Good", rating_avg=4.1)
    await factory.create_facility(name="Best", rating_avg=4.9, lat=SHIBUYA["lat"] + 0.01)

    assert await search_names(guest_client, sort="rating") == ["Best", "Good"]


async def test_category_filters_results(guest_client, factory, facility):
    await factory.create_facility(name="Dental", category=Category.DENTIST)

    assert await search_names(guest_client, category="dentist") == ["Dental"]


async def test_reservable_filters_results(guest_client, factory, facility):
    await factory.create_facility(name="Walk-in only", reserve_enabled=False)

    assert await search_names(guest_client, reservable=True) == [facility.name]


@pytest.mark.parametrize("sort", ["distance", "rating"])
async def test_equal_sort_keys_are_neither_repeated_nor_skipped_across_pages(guest_client, factory, sort):
    expected_ids = [str((await factory.create_facility()).id) for _ in range(7)]

    items = await guest_client.get_all_pages("/facilities", lat=35.66, lng=139.71, sort=sort, limit=3)

    assert sorted(item["id"] for item in items) == sorted(expected_ids)


async def test_next_slot_skips_full_slots(guest_client, factory, facility):
    await factory.create_slot(facility, "2027-01-07 12:00", capacity=1, booked=1)
    free_slot = await factory.create_slot(facility, "2027-01-07 13:00")

    [listing] = await guest_client.get_items("/facilities", **SHIBUYA)

    assert datetime.fromisoformat(listing["next_slot_at"]) == free_slot.starts_at


@pytest.mark.parametrize(
    "parameters", [{"lat": "NaN"}, {"lat": 91}, {"radius": -1}, {"radius": 50_001}, {"limit": 101}]
)
async def test_out_of_range_parameter_is_refused(guest_client, parameters):
    response = await guest_client.get("/facilities", params=SHIBUYA | parameters)

    assert response.status_code == 422


async def test_equal_ratings_are_ordered_by_distance(guest_client, factory):
    for index in range(5):
        await factory.create_facility(name=str(index), lat=SHIBUYA["lat"] + 0.001 * index, rating_avg=4)

    assert await search_names(guest_client, sort="rating") == ["0", "1", "2", "3", "4"]


async def test_statement_count_does_not_depend_on_page_size(guest_client, factory, executed_statements):
    for _ in range(20):
        await factory.create_slot(await factory.create_facility())
    executed_statements.clear()
    await search_names(guest_client, limit=1)
    expected_count = len(executed_statements)
    executed_statements.clear()

    await search_names(guest_client, limit=20)

    assert len(executed_statements) == expected_count


async def test_radius_applies_at_pole(guest_client, facility):
    assert await search_names(guest_client, lat=90, lng=0) == []
