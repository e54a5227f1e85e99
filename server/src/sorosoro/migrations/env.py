"""Alembic's entry point, for both `sorosoro migrate` and the `alembic` command."""

from typing import Literal

from alembic import context
from sqlalchemy import Enum, NullPool, create_engine
from sqlmodel import AutoString, SQLModel
from sqlmodel.sql.sqltypes import UTCDateTime

import sorosoro.routers  # noqa: F401 (registers every table)
from sorosoro.core.database import build_driver_url
from sorosoro.core.settings import DatabaseSettings
from sorosoro.facilities.column_types import OpeningHoursType

# A migration names plain SQL types only, so that later changes to the models cannot alter it.
RENDERED_TYPES: dict[type, str] = {
    AutoString: "sa.String()",
    Enum: "sa.String(length=40)",
    OpeningHoursType: "postgresql.JSONB()",
    UTCDateTime: "sa.DateTime(timezone=True)",
}


def render_item(_item_kind: str, item: object, _context: object) -> str | Literal[False]:
    return RENDERED_TYPES.get(type(item)) or False


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
with create_engine(build_driver_url(database_url), poolclass=NullPool).begin() as connection:
    context.configure(connection, target_metadata=SQLModel.metadata, render_item=render_item)
    context.run_migrations()
