from tests.support.client import read_json
from tests.support.photos import build_image, has_photo_file


async def put_item_photo(staff_client, menu_item):
    response = await staff_client.put(f"/staff/menu-items/{menu_item.id}/photo", files={"file": build_image()})
    return read_json(response)["photo"]


async def test_repeated_idempotency_key_creates_one_item(staff_client, facility):
    for _ in range(2):
        await staff_client.post(
            "/staff/menu-items", json={"name": "Gyoza", "price_yen": 420}, headers={"Idempotency-Key": "key"}
        )

    assert [item["name"] for item in await staff_client.get_items("/menu-items", facility_id=facility.id)] == ["Gyoza"]


async def test_marking_sold_out_keeps_other_fields(staff_client, menu_item):
    updated = await staff_client.patch_json(f"/staff/menu-items/{menu_item.id}", available=False)

    assert (updated["available"], updated["price_yen"]) == (False, menu_item.price_yen)


async def test_replacing_photo_deletes_previous_file(staff_client, menu_item):
    photo_ids = [await put_item_photo(staff_client, menu_item) for _ in range(2)]

    assert [await has_photo_file(staff_client, photo_id) for photo_id in photo_ids] == [False, True]


async def test_deleting_item_deletes_its_photo(staff_client, menu_item):
    photo_id = await put_item_photo(staff_client, menu_item)

    await staff_client.delete(f"/staff/menu-items/{menu_item.id}")

    assert not await has_photo_file(staff_client, photo_id)
