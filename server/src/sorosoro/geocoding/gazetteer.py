"""Reads the bundled CSV files. data/README.md names their sources and licenses."""

import csv
from functools import cache
from importlib.resources import files

from sorosoro.geocoding.schemas import Area, AreaKind


def read_rows(file_name: str) -> list[dict[str, str]]:
    return list(csv.DictReader((files(__package__) / "data" / file_name).read_text(encoding="utf-8").splitlines()))


@cache
def load_areas() -> list[Area]:
    """Return the areas in their order of precedence, which decides among those that share a name."""
    prefecture_rows = read_rows("prefectures.csv")
    english_prefecture_names = {row["name_ja"]: row["name"] for row in prefecture_rows}
    municipality_rows = [row | {"kind": AreaKind.MUNICIPALITY} for row in read_rows("municipalities.csv")]
    rows = [
        *read_rows("stations_and_districts.csv"),
        *(row for row in municipality_rows if row["name_ja"].endswith("区")),
        *(row for row in municipality_rows if row["name_ja"].endswith("市")),
        *(row | {"kind": AreaKind.PREFECTURE, "prefecture": row["name_ja"]} for row in prefecture_rows),
        *(row for row in municipality_rows if row["name_ja"].endswith(("町", "村"))),
    ]
    return [
        Area.model_validate(
            row | {"prefecture": english_prefecture_names[row["prefecture"]], "prefecture_ja": row["prefecture"]}
        )
        for row in rows
    ]
