from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from pathlib import Path

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fakes.event_bus import InProcessEventBus
from dev.fakes.identity_keys import FakeIdentityKeys
from dev.fakes.kit import FakeKit, FakeKitConfig, FakeKitRegistry
from dev.fakes.mailer import ConsoleMailer
from dev.fakes.payment_gateway import FakePaymentGateway
from dev.fakes.task_queue import create_eager_task_queue
from dev.routes import fake_gateway, fake_kits, identity_tokens, practices, sign_in_codes
from tidemark.adapters.file_storage import DirectoryFileStorage
from tidemark.core.context import Adapters
from tidemark.core.middleware import SERVER_TIME_HEADER
from tidemark.core.settings import Settings
from tidemark.main import create_app

LOCAL_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1)(:\d+)?"
DEV_ROUTERS = [
    fake_gateway.router,
    fake_kits.router,
    identity_tokens.router,
    practices.router,
    sign_in_codes.router,
]


def create_dev_adapters(file_directory: Path, server_url: str = "") -> Adapters:
    """Payment links point to `server_url`."""
    return Adapters(
        mailer=ConsoleMailer(),
        file_storage=DirectoryFileStorage(file_directory),
        event_bus=InProcessEventBus(),
        identity_keys=FakeIdentityKeys(),
        task_queue=create_eager_task_queue(),
        payment_gateway=FakePaymentGateway(server_url),
    )


def create_dev_app(
    settings: Settings, adapters: Adapters, server_url: str, kit_configs: Sequence[FakeKitConfig] = ()
) -> FastAPI:
    """Return the application. Fake kits connect to it at `server_url`; `kit_configs` start with it."""
    registry = FakeKitRegistry(server_url)

    @asynccontextmanager
    async def run_fake_kits(_app: FastAPI) -> AsyncIterator[None]:
        for config in kit_configs:
            registry.start_kit(FakeKit(server_url, config))
        yield
        await registry.stop_all_kits()

    dev_router = APIRouter(prefix="/dev", lifespan=run_fake_kits, include_in_schema=False)
    for router in DEV_ROUTERS:
        dev_router.include_router(router)

    app = create_app(settings, adapters)
    app.state.fake_kits = registry
    app.include_router(dev_router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOCAL_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[SERVER_TIME_HEADER, "Content-Disposition", "Retry-After"],
    )
    return app
