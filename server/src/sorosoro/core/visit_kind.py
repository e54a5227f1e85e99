from enum import StrEnum, auto


class VisitKind(StrEnum):
    RESERVATION = auto()
    TICKET = auto()
    ORDER = auto()
