from tests.support.reservations import create_reservation, post_cancellation, post_staff_action


async def test_day_shows_members_name_phone_and_note(member_client, staff_client, slot):
    await member_client.patch_json("/me", phone="090-0000-0001")
    await create_reservation(member_client, slot, note="High chair")

    [listed_slot] = await staff_client.get_items("/staff/slots", date="2027-01-08")

    [listed] = listed_slot["reservations"]
    assert (listed["contact_name"], listed["contact_phone"], listed["note"]) == ("Aoi", "090-0000-0001", "High chair")


async def test_pending_list_omits_confirmed_reservations(other_member_client, staff_client, slot, reservation):
    await post_staff_action(staff_client, await create_reservation(other_member_client, slot), "confirm")

    items = await staff_client.get_items("/staff/reservations/pending")

    assert [item["id"] for item in items] == [reservation["id"]]


async def test_pending_list_omits_other_facilities(factory, reservation):
    other_staff_client = await factory.create_staff_client(await factory.create_facility())

    assert await other_staff_client.get_items("/staff/reservations/pending") == []


async def test_calendar_counts_reservations_that_are_not_cancelled(
    other_member_client, staff_client, slot, reservation
):
    await post_cancellation(other_member_client, await create_reservation(other_member_client, slot))

    days = await staff_client.get_items("/staff/reservations/calendar")

    assert {day["date"]: day["reservation_count"] for day in days if day["reservation_count"]} == {"2027-01-08": 1}


async def test_calendar_counts_pending_reservations(staff_client, reservation):
    assert (await staff_client.get_json("/staff/reservations/calendar"))["pending_count"] == 1
