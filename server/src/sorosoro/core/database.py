"""The engine, sessions and shared column types."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from enum import StrEnum
from typing import Any

from sqlalchemy import URL, Enum, make_url
from sqlalchemy.engine.interfaces import IsolationLevel
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

POOL_SIZE = 6
POOL_TIMEOUT_SECONDS = 5
# Keepalives detect a database host that disappeared without closing its connections.
CONNECTION_OPTIONS: dict[str, Any] = {
    "connect_timeout": 5,
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
}

SessionFactory = async_sessionmaker[AsyncSession]


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, isolation_level: IsolationLevel = "READ COMMITTED") -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        isolation_level=isolation_level,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        connect_args=CONNECTION_OPTIONS,
        # Parameters hold personal data, which must stay out of logged exceptions.
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


@asynccontextmanager
async def open_transaction(database_url: str) -> AsyncIterator[AsyncSession]:
    """Run one transaction on an engine of its own, for commands that exit afterwards."""
    engine = create_database_engine(database_url)
    try:
        async with create_session_factory(engine).begin() as session:
            yield session
    finally:
        await engine.dispose()


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the values of enum_class as text, so that a new member needs no migration."""
    return Enum(enum_class, native_enum=False, length=40, values_callable=lambda members: [*map(str, members)])
