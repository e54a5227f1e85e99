"""Serves the end-to-end tests from two workers, on a database and a media directory that it removes on exit."""

import os
from tempfile import TemporaryDirectory

import typer

from dev.databases import create_temporary_database
from sorosoro.cli.server import run_uvicorn


def main(port: int, database_name: str) -> None:
    with create_temporary_database(database_name) as database_url, TemporaryDirectory() as media_directory:
        os.environ.update(DATABASE_URL=database_url, MEDIA_DIRECTORY=media_directory)
        run_uvicorn("dev.serve:create_development_app", "127.0.0.1", port, worker_count=2)


if __name__ == "__main__":
    typer.run(main)
