"""Reads a facility list in CSV, whatever its separator, its column order, or the rows above its header."""

import csv
import io
import re
from dataclasses import dataclass
from itertools import islice

from charset_normalizer import from_bytes

from sorosoro.core.errors import InvalidInputError
from sorosoro.core.text import normalize_search_text

ENCODINGS = ["utf_8", "cp932", "utf_16"]
SEPARATORS = ",\t;|"
MAX_HEADER_ROW_INDEX = 30

# For each field, its column names in order of preference.
COLUMN_NAMES = {
    "name": "name facility_name 名称 正式名称 施設名 施設名称 事業所名 医療機関名 店舗名 店名 名前",
    "name_kana": "name_kana reading kana fullNameInKana 名称_カナ 正式名称（フリガナ） フリガナ よみがな 読み",
    "category": "category genre type カテゴリ カテゴリー 業種 種別 種類 分類 ジャンル 医療機関の種類 alternativeName",
    # The health ministry's numeric facility type.
    "ministry_type": "機関区分",
    "address": "address 所在地_連結表記 所在地 住所",
    "lat": "lat latitude 緯度 所在地座標（緯度）",
    "lng": "lng lon long longitude 経度 所在地座標（経度）",
    "phone": "phone phone_number tel telephone telephoneNumber 電話番号 電話",
}
REQUIRED_FIELDS = {
    "name": "name column (name, 名称)",
    "lat": "position columns (lat and lng, 緯度 and 経度)",
    "lng": "position columns (lat and lng, 緯度 and 経度)",
    "address": "address column (address, 住所)",
}


@dataclass(frozen=True)
class SourceRow:
    line_number: int
    values: dict[str, str]
    # The row has more cells than the header, so its values may be in the wrong columns.
    has_extra_cells: bool


def fold_column_name(column_name: str) -> str:
    return re.sub(r"[\W_]", "", normalize_search_text(column_name))


def map_columns(cells: list[str]) -> dict[str, int]:
    """Return the column index of each field that cells name."""
    folded_cells = [fold_column_name(cell) for cell in cells]
    index_by_field: dict[str, int] = {}
    for field_name, column_names in COLUMN_NAMES.items():
        for column_name in map(fold_column_name, column_names.split()):
            if column_name in folded_cells:
                index_by_field.setdefault(field_name, folded_cells.index(column_name))
    return index_by_field


def find_header(text: str) -> tuple[str, list[str]]:
    """Return the separator and the row that together name the most fields."""
    candidates = [
        (separator, cells)
        for separator in SEPARATORS
        for line in islice(io.StringIO(text, newline=""), MAX_HEADER_ROW_INDEX)
        for cells in csv.reader([line], delimiter=separator, skipinitialspace=True)
    ]
    return max(candidates, key=lambda candidate: len(map_columns(candidate[1])), default=(",", []))


def parse_rows(text: str) -> list[SourceRow]:
    if not text.strip():
        raise InvalidInputError({"file": "is empty"})
    separator, header = find_header(text)
    index_by_field = map_columns(header)
    for field_name, description in REQUIRED_FIELDS.items():
        if field_name not in index_by_field:
            raise InvalidInputError({"file": f"has no {description}"})

    reader = csv.reader(io.StringIO(text, newline=""), delimiter=separator, skipinitialspace=True)
    rows = []
    has_passed_header = False
    line_number = 1
    for cells in reader:
        if cells == header:
            has_passed_header = True
        elif has_passed_header and "".join(cells).strip():
            padded_cells = cells + [""] * len(header)
            values = {field_name: padded_cells[index].strip() for field_name, index in index_by_field.items()}
            rows.append(SourceRow(line_number, values, has_extra_cells=any(map(str.strip, cells[len(header) :]))))
        # A quote that is never closed takes the rest of the file into one cell, and leaves its row short.
        if reader.line_num > line_number and len(cells) < len(header) and has_passed_header:
            raise InvalidInputError({"file": f"line {line_number} has a quote that is not closed"})
        line_number = reader.line_num + 1
    return rows


def read_rows(content: bytes) -> list[SourceRow]:
    decoded = from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best()
    if decoded is None:
        raise InvalidInputError({"file": "is not CSV text in UTF-8 or Shift_JIS"})
    try:
        return parse_rows(str(decoded))
    except csv.Error as error:
        raise InvalidInputError({"file": f"is not valid CSV; look for a quote that is not closed ({error})"}) from error
