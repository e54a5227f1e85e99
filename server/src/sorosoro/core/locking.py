"""Row locks. To prevent deadlocks, take them in one order: profile, facility, visit, slots; each by ascending id."""

from typing import Any, TypeVar

from sqlalchemy import Select
from sqlmodel import SQLModel

SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])


def lock_rows(statement: SelectT, model: type[SQLModel], *, skip_locked: bool = False) -> SelectT:
    """Add FOR NO KEY UPDATE on the table of model, and refresh objects that the session loaded before the lock."""
    locking_statement = statement.with_for_update(key_share=True, of=model, skip_locked=skip_locked)
    return locking_statement.execution_options(populate_existing=True)
