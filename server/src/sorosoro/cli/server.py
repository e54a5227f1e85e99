"""Commands that prepare and run the server."""

from typing import Annotated

import typer
import uvicorn

from sorosoro.cli.runtime import load_settings, report_errors
from sorosoro.core.settings import DatabaseSettings, ServerSettings
from sorosoro.migrations.runner import apply_migrations

# Longer than the 60 seconds of common proxies, so that none reuses a connection that the server is closing.
KEEP_ALIVE_SECONDS = 75


@report_errors()
def migrate_database() -> None:
    """Apply the database migrations."""
    apply_migrations(load_settings(DatabaseSettings).database_url)
    typer.echo("The database schema is up to date.")


def run_uvicorn(app_factory: str, host: str, port: int, worker_count: int = 1) -> None:
    # The access log is off because query strings hold members' positions.
    uvicorn.run(
        app_factory,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        access_log=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
    )


def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Run the API."""
    load_settings(ServerSettings)
    run_uvicorn("sorosoro.main:create_production_app", host, port, workers)
