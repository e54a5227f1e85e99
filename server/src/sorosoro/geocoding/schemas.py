from enum import StrEnum, auto

from sorosoro.core.schemas import ResponseModel


class AreaKind(StrEnum):
    STATION = auto()
    DISTRICT = auto()
    MUNICIPALITY = auto()
    PREFECTURE = auto()


class Area(ResponseModel):
    kind: AreaKind
    name: str
    name_ja: str
    name_kana: str
    prefecture: str
    prefecture_ja: str
    lat: float
    lng: float
