from tests.support.reservations import create_reservation, post_cancellation


async def reserve_days(client, factory, facility, days):
    slots = [await factory.create_slot(facility, f"2027-01-{day} 12:00") for day in days]
    return [(await create_reservation(client, slot))["id"] for slot in slots]


async def test_history_lists_upcoming_soonest_first_then_past_latest_first(member_client, factory, facility, clock):
    day_10, day_11, day_20, day_21 = await reserve_days(member_client, factory, facility, [10, 11, 20, 21])
    clock.set_japan_time("2027-01-15 12:00")

    items = await member_client.get_items("/history")

    assert [item["id"] for item in items] == [day_20, day_21, day_11, day_10]


async def test_history_pages_equal_unpaged_list(member_client, factory, facility, clock):
    await reserve_days(member_client, factory, facility, [10, 11, 12, 20, 21, 22])
    clock.set_japan_time("2027-01-15 12:00")

    assert await member_client.get_all_pages("/history", limit=2) == await member_client.get_items("/history")


async def test_upcoming_only_omits_cancelled_reservation(member_client, slot):
    await post_cancellation(member_client, await create_reservation(member_client, slot))

    assert await member_client.get_items("/history", upcoming_only=True) == []


async def test_reservation_stays_upcoming_for_late_arrival(member_client, slot, clock):
    await create_reservation(member_client, slot)
    clock.set_japan_time("2027-01-08 18:30")

    assert len(await member_client.get_items("/history", upcoming_only=True)) == 1


async def test_history_filters_by_kind(member_client, slot):
    await create_reservation(member_client, slot)

    assert await member_client.get_items("/history", kind="ticket") == []


async def test_history_omits_other_members_visits(member_client, other_member_client, slot):
    await create_reservation(other_member_client, slot)

    assert await member_client.get_items("/history") == []


async def test_malformed_cursor_is_refused(member_client):
    response = await member_client.get("/history", params={"cursor": "malformed"})

    assert list(response.json()["field_errors"]) == ["cursor"]
