"""Authentication and event relay for WebSockets."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager, suppress
from random import SystemRandom
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tidemark.adapters.event_bus import Subscription
from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_event
from tidemark.auth.access import CLINICAL_ROLES, check_role
from tidemark.auth.devices import get_access_channel
from tidemark.auth.errors import UnauthenticatedError
from tidemark.auth.schemas import SocketCredentials
from tidemark.auth.sessions import Actor, extend_session, load_session
from tidemark.core.context import AppContext
from tidemark.core.errors import DomainError

CREDENTIALS_TIMEOUT_SECONDS = 10
SESSION_CHECK_INTERVAL_SECONDS = 60
# A refusal closes the socket with this base plus the HTTP status, and its error code as the reason.
CLOSE_CODE_BASE = 4000


@asynccontextmanager
async def accept_socket(websocket: WebSocket) -> AsyncIterator[None]:
    """Accept a socket, and turn an error in the block into a close frame."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            yield
        except DomainError as error:
            await websocket.close(CLOSE_CODE_BASE + error.status, error.code)
        except OperationalError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "serviceUnavailable")


async def receive_payload(websocket: WebSocket) -> str | bytes:
    """Return the content of the next text or binary message."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or message.get("bytes") or ""


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(CREDENTIALS_TIMEOUT_SECONDS):
            return SocketCredentials.model_validate_json(await receive_payload(websocket)).token
    except (TimeoutError, ValidationError):
        raise UnauthenticatedError("The first message must be an object with a token") from None


async def relay_channel(
    websocket: WebSocket,
    context: AppContext,
    channel: str,
    load_initial_messages: Callable[[Session], list[BaseModel]],
    *,
    find_patient_id: Callable[[Session], UUID | None] = lambda _db: None,
    is_activity: Callable[[Session], bool] = lambda _db: False,
) -> None:
    """Send a clinician the events of `channel` until the socket or their session ends.

    Each callback gets a scoped session. `load_initial_messages` must raise `NotFoundError` for a record
    of another organization. It runs after subscribing, so no event falls between it and the stream.
    Opening the channel "chart:1" is audited as a read of "chartStream" for `find_patient_id`'s patient.
    The open socket resets the session's idle timeout while `is_activity` returns True.
    """
    async with accept_socket(websocket):
        token = await receive_token(websocket)

        def check_access(db: Session) -> Actor:
            session = load_session(db, context.settings, token)
            actor = Actor(session.device.user, session.device)
            check_role(actor, CLINICAL_ROLES)
            if is_activity(db):
                extend_session(session)
            return actor

        def open_stream(db: Session) -> tuple[Actor, list[BaseModel]]:
            actor = check_access(db)
            messages = load_initial_messages(db)
            resource = f"{channel.partition(':')[0]}Stream"
            record_event(db, actor, AuditAction.READ, resource, find_patient_id(db))
            return actor, messages

        subscriptions = context.adapters.event_bus.subscriptions
        with subscriptions.open_subscription(channel) as subscription:
            actor, initial_messages = await context.run_transaction(open_stream)
            with subscriptions.open_subscription(get_access_channel(actor.user.id)) as access_changes:
                for message in initial_messages:
                    await websocket.send_text(message.model_dump_json())
                await wait_for_first_task(
                    asyncio.create_task(_forward_messages(subscription, websocket)),
                    asyncio.create_task(_wait_for_disconnect(websocket)),
                    asyncio.create_task(_monitor_access(context, access_changes, check_access)),
                )


async def _forward_messages(subscription: Subscription, websocket: WebSocket) -> None:
    while (message := await subscription.get_message()) is not None:
        await websocket.send_text(message)
    await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "eventsMissed")


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while True:
        await receive_payload(websocket)


async def _monitor_access(
    context: AppContext, access_changes: Subscription, check_access: Callable[[Session], Actor]
) -> None:
    """Check after each access change, and periodically, since sessions expire and events can be lost."""
    while True:
        # The jitter spreads the checks of sockets that opened together, as after a restart.
        delay_seconds = SystemRandom().uniform(0.5, 1) * SESSION_CHECK_INTERVAL_SECONDS
        with suppress(TimeoutError):
            async with asyncio.timeout(delay_seconds):
                await access_changes.get_message()
        await context.run_transaction(check_access)


async def wait_for_first_task(*tasks: asyncio.Task[None]) -> None:
    """Cancel the other tasks when one finishes, and raise its exception if it has one."""
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        await asyncio.gather(*finished_tasks)
    finally:
        for task in tasks:
            task.cancel()
