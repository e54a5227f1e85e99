"""Creates the development database if it is missing, migrates it and loads the demo data."""

import asyncio
import sys

import psycopg
from pydantic import ValidationError
from sqlalchemy import make_url

from dev.databases import create_database_if_missing
from dev.demo.loader import has_foreign_data, load_demo_data
from dev.settings import build_development_settings
from sorosoro.core.clock import get_system_time
from sorosoro.core.database import open_transaction
from sorosoro.core.settings import ServerSettings
from sorosoro.migrations.runner import apply_migrations


async def load_in_transaction(settings: ServerSettings) -> None:
    async with open_transaction(settings.database_url) as session:
        await load_demo_data(session, settings.media_directory, get_system_time())


def main() -> None:
    try:
        settings = build_development_settings()
    except ValidationError:
        sys.exit("DATABASE_URL must start with postgresql://")
    # str(database_url) hides the password.
    database_url = make_url(settings.database_url)
    if not database_url.database:
        sys.exit("DATABASE_URL must end with a database name, as in postgresql:///sorosoro_dev")
    try:
        create_database_if_missing(database_url.database)
    except psycopg.Error as error:
        sys.exit(
            f"Cannot use PostgreSQL at {database_url}: {str(error).splitlines()[0]}\n"
            "Start PostgreSQL, or set DATABASE_URL to a server on which your role can create databases."
        )
    if has_foreign_data(settings.database_url):
        sys.exit(f"{database_url} holds data but not the demo facilities. Set DATABASE_URL to a new database.")
    apply_migrations(settings.database_url)
    asyncio.run(load_in_transaction(settings))


if __name__ == "__main__":
    main()
