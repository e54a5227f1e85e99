"""Commands that prepare and run the server."""

from typing import Annotated

import typer
import uvicorn

from sorosoro.cli.runtime import load_settings, report_errors
from sorosoro.core.settings import DatabaseSettings, ProductionSettings

PRODUCTION_APP_FACTORY = "sorosoro.main:create_production_app"
# Longer than the 60 seconds of common proxies, so that none reuses a connection that the server is closing.
KEEP_ALIVE_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 10
MAX_SOCKET_MESSAGE_BYTES = 4096


@report_errors()
def migrate_database() -> None:
    """Apply the database migrations."""
    # Every worker imports this module, and none needs Alembic in its memory.
    from sorosoro.migrations.runner import apply_migrations

    apply_migrations(load_settings(DatabaseSettings).database_url)
    typer.echo("The database schema is up to date.")


def run_uvicorn(app_factory: str, host: str, port: int, worker_count: int = 1) -> None:
    uvicorn.run(
        app_factory,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        # Query strings hold members' positions.
        access_log=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Messages are too short to compress, and compression doubles a socket's memory.
        ws_per_message_deflate=False,
    )


def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Run the API."""
    load_settings(ProductionSettings)
    run_uvicorn(PRODUCTION_APP_FACTORY, host, port, workers)
