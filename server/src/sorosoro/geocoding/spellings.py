"""The ways in which users type an area's name."""

import re

from sorosoro.core.text import normalize_search_text
from sorosoro.geocoding.schemas import Area, AreaKind

# For each kanji suffix: its kana readings, and its Latin forms.
SUFFIXES = {
    "駅": (["えき"], ["station", "sta", "eki"]),
    "市": (["し"], ["city", "shi"]),
    "区": (["く"], ["city", "ward", "ku"]),
    "町": (["ちょう", "まち"], ["town", "cho", "machi"]),
    "村": (["むら", "そん"], ["village", "mura", "son"]),
    "都": (["と"], ["prefecture", "to"]),
    "府": (["ふ"], ["prefecture", "fu"]),
    "県": (["けん"], ["prefecture", "ken"]),
}

SPELLING_FOLDS = [
    (re.compile(r"[\s\-'’.,、・]"), ""),
    # Romanizations: Namba and Nanba; Tokyo and Toukyou; Fuchu and Fuchuu.
    (re.compile(r"m(?=[bmp])"), "n"),
    (re.compile(r"o[ou]+"), "o"),
    (re.compile(r"u+"), "u"),
    # Particles between kanji: 自由が丘 and 自由ヶ丘; 三ノ宮 and 三宮.
    (re.compile(r"(?<=[一-鿿])[がけゖつっの](?=[一-鿿])"), ""),
]


def fold_spelling(text: str) -> str:
    folded_text = normalize_search_text(text)
    for pattern, replacement in SPELLING_FOLDS:
        folded_text = pattern.sub(replacement, folded_text)
    return folded_text


def list_spellings(area: Area) -> set[str]:
    """Return folded spellings: with and without the suffix, and with and without the prefecture."""
    suffix = {AreaKind.STATION: "駅", AreaKind.DISTRICT: ""}.get(area.kind, area.name_ja[-1])
    kana_suffixes, latin_suffixes = SUFFIXES.get(suffix, ([], []))
    kanji_stem = area.name_ja.removesuffix(suffix)
    japanese_names = {kanji_stem, kanji_stem + suffix}
    kana_names = {area.name_kana}
    for kana_suffix in kana_suffixes:
        kana_stem = area.name_kana.removesuffix(kana_suffix)
        kana_names |= {kana_stem, kana_stem + kana_suffix}
    latin_names = {area.name, *(area.name + latin_suffix for latin_suffix in latin_suffixes)}
    qualified_names = {area.prefecture_ja + name for name in japanese_names} | {
        name + area.prefecture for name in latin_names
    }
    folded_names = {fold_spelling(name) for name in japanese_names | kana_names | latin_names | qualified_names}
    # A partly typed name can end before its fold applies (Nam, 自由が), so the unfolded names are included.
    return folded_names | {area.name.lower(), normalize_search_text(area.name_ja)}
