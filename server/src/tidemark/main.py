from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from tidemark.core.context import Adapters, AppContext
from tidemark.core.middleware import BodyLimitMiddleware, ResponseHeadersMiddleware
from tidemark.core.problem_details import ProblemDetails, add_exception_handlers
from tidemark.core.settings import Settings
from tidemark.kits.frame_writer import FrameWriter
from tidemark.routes import PROTECTED_ROUTERS, PUBLIC_ROUTERS
from tidemark.worker import register_tasks


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with context.adapters.event_bus.run_listener():
        yield
    context.engine.dispose()


def create_api() -> FastAPI:
    """Return the routes and middleware, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Tidemark",
        version=version("tidemark"),
        lifespan=lifespan,
        # The documentation pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        responses={"4XX": {"model": ProblemDetails}, "5XX": {"model": ProblemDetails}},
        generate_unique_id_function=lambda route: route.name,
    )
    add_exception_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ResponseHeadersMiddleware)
    for router in [*PUBLIC_ROUTERS, *PROTECTED_ROUTERS]:
        app.include_router(router)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_api()
    app.state.context = AppContext(settings, adapters)
    app.state.frame_writer = FrameWriter(app.state.context)
    register_tasks(app.state.context)
    return app
