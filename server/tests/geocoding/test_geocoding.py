import pytest

from tests.support.client import get_error_code


@pytest.mark.parametrize("query_text", ["渋谷", "しぶや", "シブヤ", "Shibuya", "渋谷駅", "shibuya station"])
async def test_spellings_of_shibuya_resolve(guest_client, query_text):
    area = await guest_client.get_json("/geocode", q=query_text)

    assert (area["name"], area["lat"], area["lng"]) == ("Shibuya", 35.659, 139.7)


@pytest.mark.parametrize(
    ("query_text", "expected"),
    [
        ("Namba", "難波"),
        ("Nanba", "難波"),
        ("Kyouto", "京都"),
        ("Ōsaka-shi", "大阪市"),
        ("自由ヶ丘", "自由が丘"),
        ("三ノ宮", "三宮"),
        ("飯塚", "飯塚市"),
        ("Kagawa Prefecture", "香川県"),
        ("東京都渋谷区道玄坂2-10", "渋谷区"),
        ("香川県木田郡三木町氷上310", "三木町"),
        ("Chiyoda", "千代田区"),
        ("Ishikawa", "石川県"),
    ],
)
async def test_spelling_variant_resolves(guest_client, query_text, expected):
    assert (await guest_client.get_json("/geocode", q=query_text))["name_ja"] == expected


@pytest.mark.parametrize("query_text", ["広島県府中市", "Fuchu, Hiroshima"])
async def test_prefecture_selects_among_same_names(guest_client, query_text):
    assert (await guest_client.get_json("/geocode", q=query_text))["prefecture"] == "Hiroshima"


async def test_suggestions_tell_same_names_apart_by_prefecture(guest_client):
    areas = await guest_client.get_items("/geocode/suggestions", q="府中市")

    assert [area["prefecture_ja"] for area in areas] == ["東京都", "広島県"]


@pytest.mark.parametrize(("prefix", "expected"), [("shinj", "Shinjuku"), ("Nam", "Namba"), ("自由が", "Jiyugaoka")])
async def test_suggestions_complete_prefix(guest_client, prefix, expected):
    assert expected in [area["name"] for area in await guest_client.get_items("/geocode/suggestions", q=prefix)]


@pytest.mark.parametrize("query_text", ["Atlantis", "%", "-"])
async def test_unknown_area_is_not_found(guest_client, query_text):
    assert get_error_code(await guest_client.get("/geocode", params={"q": query_text})) == "not_found"


async def test_nearest_area_names_position(guest_client):
    assert (await guest_client.get_json("/geocode/nearest", lat=35.69, lng=139.701))["name"] == "Shinjuku"


async def test_position_abroad_has_no_nearest_area(guest_client):
    assert (await guest_client.get("/geocode/nearest", params={"lat": 48.8, "lng": 2.3})).status_code == 404
