import asyncio

import pytest
from typer.testing import CliRunner

from sorosoro.cli import app as cli_app


@pytest.fixture
def run_command(settings):
    """Runs in a thread, because a command starts its own event loop."""

    async def run_in_thread(*arguments, stdin=None, **environment):
        environment = {"DATABASE_URL": settings.database_url} | environment
        return await asyncio.to_thread(CliRunner().invoke, cli_app, [*map(str, arguments)], stdin, environment)

    return run_in_thread
