"""Validated field types for request schemas."""

import re
from collections.abc import Callable
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BeforeValidator, EmailStr, Field, StringConstraints

from sorosoro.core.text import normalize_email, normalize_phone

MAX_NAME_LENGTH = 100
MAX_PARTY_SIZE = 20
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")


def reject_control_characters(text: str) -> str:
    if CONTROL_CHARACTER_PATTERN.search(text):
        raise ValueError("must not contain control characters")
    return text


def join_lines(text: str) -> str:
    return " ".join(text.splitlines())


def build_normalizer(normalize_text: Callable[[str], str]) -> BeforeValidator:
    """Apply normalize_text to strings, and leave other input for the type check to refuse."""
    return BeforeValidator(lambda value: normalize_text(value) if isinstance(value, str) else value)


def build_length_constraint(min_length: int, max_length: int) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


PRINTABLE = AfterValidator(reject_control_characters)
SINGLE_LINE = AfterValidator(join_lines)
# About 1 cm. It also removes subnormal values, which underflow in PostgreSQL.
COORDINATE_PRECISION = AfterValidator(lambda degrees: round(degrees, 7))

Name = Annotated[str, build_length_constraint(1, MAX_NAME_LENGTH), PRINTABLE, SINGLE_LINE]
ShortText = Annotated[str, build_length_constraint(0, MAX_NAME_LENGTH), PRINTABLE, SINGLE_LINE]
Address = Annotated[str, build_length_constraint(1, 200), PRINTABLE, SINGLE_LINE]
Note = Annotated[str, build_length_constraint(0, 500), PRINTABLE]
Description = Annotated[str, build_length_constraint(0, 2000), PRINTABLE]
Email = Annotated[EmailStr, build_normalizer(normalize_email)]
Phone = Annotated[str, StringConstraints(pattern=r"^\+?[0-9(][0-9() -]{4,18}[0-9]$"), build_normalizer(normalize_phone)]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False), COORDINATE_PRECISION]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False), COORDINATE_PRECISION]
PartySize = Annotated[int, Field(ge=1, le=MAX_PARTY_SIZE, strict=True)]
TimeOfDay = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]

# The bounds keep date arithmetic away from the limits of the date type.
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2100, 1, 1))]
Timestamp = Annotated[AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC))]
