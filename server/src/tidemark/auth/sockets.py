"""Authentication and event relay for WebSockets."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager, suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tidemark.adapters.event_bus import Subscription
from tidemark.auth.access import CLINICAL_ROLES, check_role
from tidemark.auth.errors import UnauthenticatedError
from tidemark.auth.schemas import SocketCredentials
from tidemark.auth.sessions import authenticate_session
from tidemark.core.context import AppContext
from tidemark.core.errors import DomainError

CREDENTIALS_TIMEOUT_SECONDS = 10
SESSION_CHECK_INTERVAL_SECONDS = 10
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
) -> None:
    """Send a clinician the events of `channel` until the socket or their session ends.

    `load_initial_messages` gets a scoped session and must raise `NotFoundError` for a record of
    another organization. It runs after subscribing, so no event falls between it and the stream.
    """
    async with accept_socket(websocket):
        token = await receive_token(websocket)

        def check_access(db: Session) -> None:
            check_role(authenticate_session(db, context.settings, token, is_activity=False), CLINICAL_ROLES)

        def open_stream(db: Session) -> list[BaseModel]:
            check_access(db)
            return load_initial_messages(db)

        with context.adapters.event_bus.subscriptions.open_subscription(channel) as subscription:
            for message in await context.run_transaction(open_stream):
                await websocket.send_text(message.model_dump_json())
            await _wait_for_first_task(
                asyncio.create_task(_forward_messages(subscription, websocket)),
                asyncio.create_task(_wait_for_disconnect(websocket)),
                asyncio.create_task(_check_access_periodically(context, check_access)),
            )


async def _forward_messages(subscription: Subscription, websocket: WebSocket) -> None:
    while (message := await subscription.get_message()) is not None:
        await websocket.send_text(message)
    await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "eventsMissed")


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while True:
        await receive_payload(websocket)


async def _check_access_periodically(context: AppContext, check_access: Callable[[Session], None]) -> None:
    while True:
        await asyncio.sleep(SESSION_CHECK_INTERVAL_SECONDS)
        await context.run_transaction(check_access)


async def _wait_for_first_task(*tasks: asyncio.Task[None]) -> None:
    """Cancel the other tasks when one finishes, and raise its exception if it has one."""
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        await asyncio.gather(*finished_tasks)
    finally:
        for task in tasks:
            task.cancel()
