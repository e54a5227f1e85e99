"""Builds the FastAPI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from sorosoro.core.clock import Clock, get_system_time
from sorosoro.core.database import create_database_engine, create_session_factory
from sorosoro.core.dependencies import AppContext
from sorosoro.core.error_handlers import ErrorResponse, register_error_handlers
from sorosoro.core.settings import ServerSettings
from sorosoro.jobs import run_jobs_forever
from sorosoro.routers import ROUTERS


def create_app(settings: ServerSettings, clock: Clock) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    context = AppContext(settings, clock, create_session_factory(engine))

    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        background_tasks = [asyncio.create_task(run_jobs_forever(context))]
        yield
        for task in background_tasks:
            task.cancel()
        await asyncio.gather(*background_tasks, return_exceptions=True)
        await engine.dispose()

    app = FastAPI(
        title="Sorosoro",
        version=version("sorosoro"),
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    app.state.context = context
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_production_app() -> FastAPI:
    return create_app(ServerSettings(), get_system_time)
