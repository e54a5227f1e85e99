"""Normalization of text that users type."""

import unicodedata

KATAKANA_TO_HIRAGANA = {code_point: code_point - 0x60 for code_point in range(ord("ァ"), ord("ヶ") + 1)}
# U+0300 to U+036F holds Latin accents. Kana voicing marks are outside this block and are kept.
LATIN_ACCENT_REMOVAL = dict.fromkeys(range(0x0300, 0x0370))
DASH_TO_HYPHEN = dict.fromkeys(map(ord, "ー‐‑–—―−"), "-")


def normalize_width(text: str) -> str:
    """Convert full-width letters, digits and spaces to ASCII, and trim the result."""
    return unicodedata.normalize("NFKC", text).strip()


def normalize_email(email: str) -> str:
    return normalize_width(email).lower()


def normalize_phone(phone: str) -> str:
    return normalize_width(phone).translate(DASH_TO_HYPHEN)


def normalize_search_text(text: str) -> str:
    """Fold width, letter case, Latin accents and katakana, so that equivalent spellings compare equal."""
    without_accents = unicodedata.normalize("NFKD", text).translate(LATIN_ACCENT_REMOVAL)
    folded = unicodedata.normalize("NFC", without_accents).casefold().translate(KATAKANA_TO_HIRAGANA)
    return " ".join(folded.split())
