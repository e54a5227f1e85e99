"""Keyword matching: every word must occur in the facility's text or name its category."""

from sqlalchemy import ColumnElement, or_
from sqlmodel import col

from sorosoro.core.text import normalize_search_text
from sorosoro.facilities.models import Category, Facility

CATEGORY_VOCABULARY = {
    Category.RESTAURANT: "restaurants dining food レストラン グルメ 飲食店 いんしょくてん 食事 ごはん",
    Category.RELAXATION: "relaxation massage spa リラクゼーション マッサージ スパ エステ",
    Category.HOSPITAL: "hospitals clinics doctors 病院 びょういん クリニック 医院 診療所 医者 いしゃ",
    Category.DENTIST: "dentists dental clinics 歯医者 はいしゃ 歯科医院 しか デンタル",
    Category.PHARMACY: "pharmacy pharmacies drugstores 薬局 やっきょく 調剤薬局 くすり ドラッグストア",
    Category.TAKEOUT: "takeout takeaway テイクアウト 持ち帰り お持ち帰り もちかえり",
    Category.OSTEOPATHY: "osteopathy osteopaths 整骨院 せいこついん 接骨院 せっこついん 整体 せいたい",
    Category.VETERINARY: "veterinary veterinarians vets animal pets 動物病院 どうぶつびょういん 獣医 じゅうい ペット",
    Category.PET_TRIMMING: "pets trimming grooming groomers salons トリミングサロン ペットサロン",
    Category.HAIR_SALON: "haircut hairdressers salons ヘアサロン サロン 美容院 びよういん 美容室 床屋 理容室",
    Category.MEDICAL_CHECKUP: "medical checkups health 健診 検診 けんしん 健康診断 けんこうしんだん 人間ドック",
}
CATEGORY_WORDS = {category: normalize_search_text(words).split() for category, words in CATEGORY_VOCABULARY.items()}


def list_matching_categories(keyword: str) -> list[Category]:
    return [category for category, words in CATEGORY_WORDS.items() if any(word.startswith(keyword) for word in words)]


def build_keyword_conditions(query_text: str) -> list[ColumnElement[bool]]:
    return [
        or_(
            col(Facility.search_text).contains(keyword, autoescape=True),
            col(Facility.category).in_(list_matching_categories(keyword)),
        )
        for keyword in normalize_search_text(query_text).split()
    ]
