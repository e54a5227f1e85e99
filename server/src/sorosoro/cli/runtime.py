"""Runs a command's work, and reports expected failures as one line each instead of a traceback."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import typer
from psycopg.errors import UndefinedColumn, UndefinedTable
from pydantic import ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.database import open_transaction
from sorosoro.core.errors import DomainError
from sorosoro.core.settings import DatabaseSettings

ResultT = TypeVar("ResultT")
SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def exit_with_errors(*messages: str) -> NoReturn:
    for message in messages:
        typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        exit_with_errors(
            *(f"environment variable {str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors())
        )


@contextmanager
def report_errors() -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        exit_with_errors(*(f"{detail['loc'][0]}: {detail['msg']}" for detail in error.errors()))
    except DomainError as error:
        exit_with_errors(error.message)
    except OperationalError as error:
        exit_with_errors(f"cannot use the database at DATABASE_URL: {str(error.orig).splitlines()[0]}")
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable | UndefinedColumn):
            raise
        exit_with_errors("the database schema is out of date; run `sorosoro migrate`")


def run_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    database_url = load_settings(DatabaseSettings).database_url

    async def run_operation() -> ResultT:
        async with open_transaction(database_url) as session:
            return await operation(session)

    return asyncio.run(run_operation())
