from collections.abc import AsyncIterator, Callable
from dataclasses import dataclass
from typing import Annotated, TypeVar

import anyio
from celery import Celery
from fastapi import Depends
from fastapi.concurrency import contextmanager_in_threadpool, run_in_threadpool
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from tidemark.adapters.event_bus import EventBus
from tidemark.adapters.file_storage import EncryptedFileStorage, FileStorage
from tidemark.adapters.identity_keys import IdentityKeys
from tidemark.adapters.mailer import Mailer
from tidemark.adapters.payment_gateway import PaymentGateway
from tidemark.core.database import REQUEST_CONNECTION_LIMIT, create_database_engine, create_session_factory
from tidemark.core.encrypted_columns import attach_cipher
from tidemark.core.encryption import create_cipher
from tidemark.core.events import attach_event_bus
from tidemark.core.settings import Settings

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class Adapters:
    mailer: Mailer
    file_storage: FileStorage
    event_bus: EventBus
    identity_keys: IdentityKeys
    task_queue: Celery
    payment_gateway: PaymentGateway | None


class AppContext:
    """The settings, adapters and connection pool of one process."""

    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.cipher = create_cipher(settings)
        self.files = EncryptedFileStorage(adapters.file_storage, self.cipher)
        self.engine = create_database_engine(settings.database_url)
        attach_cipher(self.engine, self.cipher)
        self.session_factory = create_session_factory(self.engine)
        # Requests wait for a connection here, not in a worker thread. Otherwise the waiting requests
        # could take every thread that the requests holding connections need in order to finish.
        self.request_semaphore = anyio.Semaphore(REQUEST_CONNECTION_LIMIT)
        attach_event_bus(self.session_factory, adapters.event_bus)

    async def run_transaction(self, operation: Callable[[Session], ResultT]) -> ResultT:
        """Run `operation` in a worker thread on an unscoped session, and commit."""

        def run_operation() -> ResultT:
            with self.session_factory.begin() as db:
                return operation(db)

        return await run_in_threadpool(run_operation)

    async def run_request_transaction(self, operation: Callable[[Session], ResultT]) -> ResultT:
        """Run one transaction of a request that waits for another service between its transactions."""
        async with self.request_semaphore:
            return await self.run_transaction(operation)


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_session(context: Context) -> AsyncIterator[Session]:
    async with context.request_semaphore, contextmanager_in_threadpool(context.session_factory()) as db:
        yield db
        await run_in_threadpool(db.commit)


# The "function" scope commits before the response is sent, so a 2xx status means that the data is durable.
UnscopedDatabase = Annotated[Session, Depends(open_session, scope="function")]
