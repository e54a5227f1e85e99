"""FastAPI dependencies that every domain uses. They are async so that none occupies a worker thread."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.clock import Clock
from sorosoro.core.database import SessionFactory
from sorosoro.core.errors import FailedAttemptError
from sorosoro.core.mail import Mailer
from sorosoro.core.settings import ServerSettings


@dataclass(frozen=True)
class AppContext:
    settings: ServerSettings
    clock: Clock
    mailer: Mailer
    session_factory: SessionFactory
    # For reads: no BEGIN or COMMIT, and a separate pool, which writes that wait for a lock cannot exhaust.
    read_session_factory: SessionFactory


def get_app_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    context = get_app_context(connection)
    session_factory = context.read_session_factory if connection.scope["method"] == "GET" else context.session_factory
    async with session_factory.begin() as session:
        try:
            yield session
        except FailedAttemptError:
            await session.commit()
            raise


async def get_request_time(connection: HTTPConnection) -> datetime:
    return get_app_context(connection).clock()


async def get_settings(connection: HTTPConnection) -> ServerSettings:
    return get_app_context(connection).settings


async def get_mailer(connection: HTTPConnection) -> Mailer:
    return get_app_context(connection).mailer


# scope="function" commits before the response is sent, so a failed commit cannot answer 200.
Session = Annotated[AsyncSession, Depends(get_session, scope="function")]
Now = Annotated[datetime, Depends(get_request_time)]
Settings = Annotated[ServerSettings, Depends(get_settings)]
AppMailer = Annotated[Mailer, Depends(get_mailer)]
