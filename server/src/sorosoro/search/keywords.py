"""Keyword matching: every word must occur in the facility's text or name its category."""

import re

from sqlalchemy import ARRAY, ColumnElement, Text, any_, bindparam, func, or_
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
# Each of these phrases is one keyword, because its second word alone names another category.
VETERINARY_PHRASE_PATTERN = re.compile(r"(?:animal|pet|vet|veterinary) (?:clinic|hospital)s?\b")


def list_matching_categories(keyword: str) -> list[Category]:
    if VETERINARY_PHRASE_PATTERN.fullmatch(keyword):
        return [Category.VETERINARY]
    return [category for category, words in CATEGORY_WORDS.items() if any(word.startswith(keyword) for word in words)]


def split_keywords(query_text: str) -> list[str]:
    return re.findall(rf"{VETERINARY_PHRASE_PATTERN.pattern}|\S+", normalize_search_text(query_text))


def build_keyword_condition(keyword_index: int) -> ColumnElement[bool]:
    return or_(
        func.strpos(Facility.search_text, bindparam(f"keyword_{keyword_index}", type_=Text)) > 0,
        col(Facility.category) == any_(bindparam(f"categories_{keyword_index}", type_=ARRAY(Text))),
    )


def build_keyword_parameters(keywords: list[str]) -> dict[str, object]:
    parameters: dict[str, object] = {}
    for index, keyword in enumerate(keywords):
        parameters[f"keyword_{index}"] = keyword
        parameters[f"categories_{index}"] = [category.value for category in list_matching_categories(keyword)]
    return parameters
