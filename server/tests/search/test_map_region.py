import pytest

REGION = {"min_lat": 35.65, "max_lat": 35.67, "min_lng": 139.69, "max_lng": 139.71}


async def list_pin_names(client, region):
    return [facility["name"] for facility in await client.get_items("/facilities", **region)]


async def test_region_omits_facility_outside_bounds(guest_client, factory):
    await factory.create_facility(name="Inside")
    await factory.create_facility(name="Outside", lat=35.671)

    assert await list_pin_names(guest_client, REGION) == ["Inside"]


async def test_wide_region_is_searched_within_50_km_of_center(guest_client, factory):
    await factory.create_facility(name="44 km", lat=35.4, lng=139)
    await factory.create_facility(name="56 km", lat=35.5, lng=139)

    assert await list_pin_names(guest_client, {"min_lat": 30, "max_lat": 40, "min_lng": 134, "max_lng": 144}) == [
        "44 km"
    ]


async def test_region_returns_200_pins_nearest_its_center(guest_client, factory):
    for index in range(201):
        await factory.create_facility(name=str(index), lat=35.66 + index * 0.00001)

    assert await list_pin_names(guest_client, REGION) == [str(index) for index in range(200)]


@pytest.mark.parametrize("parameters", [{}, {"min_lat": 35}, REGION | {"min_lat": 36}])
async def test_incomplete_or_inverted_area_is_refused(guest_client, parameters):
    assert (await guest_client.get("/facilities", params=parameters)).status_code == 422
