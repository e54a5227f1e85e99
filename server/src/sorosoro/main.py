"""Builds the FastAPI application."""

import asyncio
import gc
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from sorosoro.core.body_limit import BodyLimitMiddleware
from sorosoro.core.clock import Clock, get_system_time
from sorosoro.core.database import create_database_engine, create_session_factory
from sorosoro.core.dependencies import AppContext
from sorosoro.core.error_handlers import ErrorResponse, register_error_handlers
from sorosoro.core.mail import Mailer
from sorosoro.core.settings import ProductionSettings, ServerSettings
from sorosoro.core.smtp import SmtpMailer
from sorosoro.events.hub import EventHub
from sorosoro.jobs import run_jobs_forever
from sorosoro.routers import ROUTERS

# With the default of 700, the collector scans the objects of each request several times before it ends.
GC_ALLOCATION_THRESHOLD = 20_000


def create_app(settings: ServerSettings, clock: Clock, mailer: Mailer) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    read_engine = create_database_engine(settings.database_url, "AUTOCOMMIT")
    context = AppContext(settings, clock, mailer, create_session_factory(engine), create_session_factory(read_engine))
    event_hub = EventHub(settings.database_url)

    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        # Objects from startup live as long as the process, so garbage collection need not scan them.
        gc.freeze()
        gc.set_threshold(GC_ALLOCATION_THRESHOLD)
        background_tasks = [
            asyncio.create_task(run_jobs_forever(context)),
            asyncio.create_task(event_hub.listen_forever()),
        ]
        yield
        for task in background_tasks:
            task.cancel()
        await asyncio.gather(*background_tasks, return_exceptions=True)
        await engine.dispose()
        await read_engine.dispose()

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
    app.state.event_hub = event_hub
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_production_app() -> FastAPI:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    settings = ProductionSettings()
    return create_app(settings, get_system_time, SmtpMailer(settings))
