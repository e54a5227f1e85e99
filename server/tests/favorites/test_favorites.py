from uuid import uuid4

from sorosoro.favorites import service
from tests.support.client import get_error_code


async def list_favorite_names(client):
    return [favorite["facility"]["name"] for favorite in await client.get_items("/favorites")]


async def test_adding_twice_lists_facility_once(member_client, facility):
    await member_client.put(f"/favorites/{facility.id}")
    await member_client.put(f"/favorites/{facility.id}")

    assert await list_favorite_names(member_client) == [facility.name]


async def test_removed_favorite_is_not_listed(member_client, facility):
    await member_client.put(f"/favorites/{facility.id}")

    await member_client.delete(f"/favorites/{facility.id}")

    assert await list_favorite_names(member_client) == []


async def test_created_at_restores_position_in_list(member_client, factory):
    older, newer = await factory.create_facility(name="Older"), await factory.create_facility(name="Newer")
    await member_client.put(f"/favorites/{newer.id}")

    await member_client.put(f"/favorites/{older.id}", params={"created_at": "2027-01-01T00:00:00Z"})

    assert await list_favorite_names(member_client) == ["Newer", "Older"]


async def test_favorites_belong_to_one_member(member_client, other_member_client, facility):
    await other_member_client.put(f"/favorites/{facility.id}")

    assert await list_favorite_names(member_client) == []


async def test_unknown_facility_cannot_be_added(member_client):
    assert (await member_client.put(f"/favorites/{uuid4()}")).status_code == 404


async def test_favorite_beyond_limit_is_refused(member_client, factory, facility, monkeypatch):
    monkeypatch.setattr(service, "MAX_FAVORITE_COUNT", 1)
    await member_client.put(f"/favorites/{facility.id}")

    response = await member_client.put(f"/favorites/{(await factory.create_facility()).id}")

    assert get_error_code(response) == "favorite_limit_reached"
