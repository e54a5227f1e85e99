from tests.support.client import get_error_code, read_json
from tests.support.reservations import get_booked_count, post_cancellation, reload_reservation


async def test_cancel_releases_slot_capacity(member_client, factory, slot, reservation):
    await post_cancellation(member_client, reservation)

    assert await get_booked_count(factory, slot) == 0


async def test_repeated_cancel_succeeds(member_client, reservation):
    await post_cancellation(member_client, reservation)

    assert read_json(await post_cancellation(member_client, reservation))["status"] == "cancelled"


async def test_cancel_succeeds_exactly_one_hour_before_start(member_client, reservation, clock):
    clock.set_japan_time("2027-01-08 17:00:00")

    assert (await post_cancellation(member_client, reservation)).is_success


async def test_cancel_is_refused_one_second_after_deadline(member_client, reservation, clock):
    clock.set_japan_time("2027-01-08 17:00:01")

    assert get_error_code(await post_cancellation(member_client, reservation)) == "cancel_window_closed"


async def test_reservation_after_deadline_offers_phone_instead_of_cancel(member_client, facility, reservation, clock):
    clock.set_japan_time("2027-01-08 17:00:01")

    reloaded = await reload_reservation(member_client, reservation)

    assert (reloaded["can_cancel"], reloaded["facility"]["phone"]) == (False, facility.phone)


async def test_cancel_works_with_feature_flag_off(member_client, factory, facility, reservation):
    await factory.save_row(facility, reserve_enabled=False)

    assert (await post_cancellation(member_client, reservation)).is_success


async def test_cancel_of_another_members_reservation_is_not_found(other_member_client, reservation):
    assert (await post_cancellation(other_member_client, reservation)).status_code == 404
