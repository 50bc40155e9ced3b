"""The FastAPI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.responses import RedirectResponse

from pinard.clock import Clock
from pinard.database import create_request_engine
from pinard.dependencies import Resources
from pinard.error_handlers import register_error_handlers
from pinard.errors import ErrorResponse
from pinard.events.hub import EventHub
from pinard.mail import Mailer
from pinard.middleware.body_limit import BodyLimitMiddleware
from pinard.middleware.compression import CompressionMiddleware
from pinard.middleware.headers import ResponseHeadersMiddleware
from pinard.middleware.request_log import RequestLogMiddleware
from pinard.routers import ROUTERS
from pinard.settings import Settings


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    listener = asyncio.create_task(app.state.event_hub.listen())
    yield
    listener.cancel()
    await asyncio.wait([listener])
    app.state.resources.engine.dispose()


def create_api() -> FastAPI:
    """Create the routes without their resources, which is enough for the OpenAPI document."""
    app = FastAPI(
        title="Pinard",
        version=version("pinard"),
        openapi_url=None,
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, mailer: Mailer, clock: Clock) -> FastAPI:
    app = create_api()
    engine = create_request_engine(settings.database_url)
    app.state.resources = Resources(settings, engine, mailer, clock)
    app.state.event_hub = EventHub(settings.database_url)
    app.add_middleware(CompressionMiddleware)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(ResponseHeadersMiddleware, clock=clock)
    if settings.web_directory:
        app.frontend("/app", directory=settings.web_directory, fallback="index.html")

        @app.get("/", include_in_schema=False)
        async def redirect_to_web_app() -> RedirectResponse:
            return RedirectResponse("/app/")

    return app
