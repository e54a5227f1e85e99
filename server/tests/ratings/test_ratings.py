import asyncio

import pytest

from tests.support.client import get_error_code
from tests.support.points import post_rating
from tests.support.reservations import create_completed_reservation, reload_reservation


@pytest.fixture
async def completed_reservation(member_client, staff_client, imminent_slot):
    return await create_completed_reservation(member_client, staff_client, imminent_slot)


async def test_rating_replaces_can_rate_with_stars(member_client, completed_reservation):
    await post_rating(member_client, completed_reservation, stars=4)

    reloaded = await reload_reservation(member_client, completed_reservation)

    assert (reloaded["can_rate"], reloaded["rating_stars"]) == (False, 4)


async def test_second_rating_is_refused(member_client, completed_reservation):
    await post_rating(member_client, completed_reservation)

    assert get_error_code(await post_rating(member_client, completed_reservation)) == "duplicate_rating"


async def test_rating_before_completion_is_refused(member_client, reservation):
    assert get_error_code(await post_rating(member_client, reservation)) == "rating_not_allowed"


async def test_rating_of_another_members_visit_is_not_found(other_member_client, completed_reservation):
    assert (await post_rating(other_member_client, completed_reservation)).status_code == 404


async def test_concurrent_ratings_both_count(
    member_client, other_member_client, staff_client, facility, imminent_slot, completed_reservation
):
    other_reservation = await create_completed_reservation(other_member_client, staff_client, imminent_slot)

    await asyncio.gather(
        post_rating(member_client, completed_reservation, 5), post_rating(other_member_client, other_reservation, 2)
    )

    detail = await member_client.get_json(f"/facilities/{facility.id}")
    assert (detail["rating_count"], detail["rating_avg"]) == (2, 3.5)
