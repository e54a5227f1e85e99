from tests.support.hours import build_intervals
from tests.support.search import search_names


async def test_renamed_facility_is_found_by_new_name(staff_client):
    await staff_client.patch_json("/staff/facility", name="Osteria Vento")

    assert await search_names(staff_client, q="vento") == ["Osteria Vento"]


async def test_rating_fields_are_not_editable(staff_client):
    assert (await staff_client.patch_json("/staff/facility", rating_avg=5))["rating_avg"] == 0


async def test_overlapping_hours_error_names_weekday(staff_client):
    response = await staff_client.put(
        "/staff/facility/hours", json={"weekly": {"tue": build_intervals("09:00-13:00 12:00-17:00")}}
    )

    assert list(response.json()["field_errors"]) == ["weekly.tue"]


async def test_dry_run_keeps_hours(staff_client, facility):
    await staff_client.put_json("/staff/facility/hours?dry_run=true", weekly={})

    assert (await staff_client.get_json(f"/facilities/{facility.id}"))["is_open"]
