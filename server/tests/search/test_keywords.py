import pytest

from sorosoro.facilities.models import Category
from tests.support.factory import SHIBUYA
from tests.support.search import search_names


@pytest.fixture(autouse=True)
async def facilities(factory):
    await factory.create_facility(name="Kohaku", name_kana="こはく", description="醤油ラーメン", address="道玄坂2-10")
    await factory.create_facility(name="Café Komorebi", description="パンケーキ", address="道玄坂1-1")
    await factory.create_facility(name="Sakura", category=Category.DENTIST)


@pytest.mark.parametrize("keyword", ["らーめん", "ラーメン", "ﾗｰﾒﾝ", "コハク"])
async def test_keyword_ignores_kana_script_and_width(guest_client, keyword):
    assert await search_names(guest_client, q=keyword) == ["Kohaku"]


@pytest.mark.parametrize("keyword", ["ＣＡＦＥ", "cafe", "café"])
async def test_keyword_ignores_case_width_and_accents(guest_client, keyword):
    assert await search_names(guest_client, q=keyword) == ["Café Komorebi"]


async def test_keyword_keeps_kana_voicing(guest_client):
    assert await search_names(guest_client, q="バンケーキ") == []


@pytest.mark.parametrize("keyword", ["歯医者", "dentist", "はいしゃ"])
async def test_keyword_matches_category_words(guest_client, keyword):
    assert await search_names(guest_client, q=keyword) == ["Sakura"]


async def test_words_separated_by_full_width_space_must_all_match(guest_client):
    assert await search_names(guest_client, q="道玄坂\u3000ラーメン") == ["Kohaku"]


@pytest.mark.parametrize("keyword", ["%", "_", "\\"])
async def test_pattern_character_is_literal(guest_client, factory, keyword):
    await factory.create_facility(name=f"100{keyword}")

    assert await search_names(guest_client, q=keyword) == [f"100{keyword}"]


async def test_nul_character_is_refused(guest_client):
    assert (await guest_client.get("/facilities", params=SHIBUYA | {"q": "a\0"})).status_code == 422


@pytest.mark.parametrize("phrase", ["veterinary hospital", "Animal Hospital", "vet clinic"])
async def test_english_phrase_matches_veterinary_category(guest_client, factory, phrase):
    await factory.create_facility(name="Pochi", category=Category.VETERINARY)

    assert await search_names(guest_client, q=phrase) == ["Pochi"]
