import asyncio
from collections.abc import Callable

from fastapi import WebSocket
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.auth.errors import UnauthenticatedError
from tidemark.auth.sockets import accept_socket, receive_payload, receive_token, wait_for_first_task
from tidemark.core.clock import get_current_time
from tidemark.core.context import AppContext
from tidemark.core.encryption import hash_token
from tidemark.core.errors import InvalidRequestError
from tidemark.kits.frames import MAX_FRAME_READINGS, Frame, FrameAcknowledgment, select_measurements
from tidemark.kits.ingest import ReceivedFrame
from tidemark.kits.models import Kit

# A kit may send ahead of its acknowledgments. Beyond this many frames, the socket is not read.
MAX_PENDING_FRAMES = 32

SubmitFrame = Callable[[ReceivedFrame], asyncio.Future[None]]
# Each frame's sequence number, and the future of its commit.
PendingFrames = asyncio.Queue[tuple[int, asyncio.Future[None]]]


async def serve_ingest_socket(
    websocket: WebSocket, context: AppContext, kit_id: str, submit_frame: SubmitFrame
) -> None:
    pending_frames = PendingFrames(MAX_PENDING_FRAMES)

    async def receive_frames(token_hash: str) -> None:
        while frame := _parse_frame(await receive_payload(websocket)):
            measurements = select_measurements(frame, get_current_time())
            commit = submit_frame(ReceivedFrame(kit_id, token_hash, measurements, frame.oldest_buffered_at))
            await pending_frames.put((frame.sequence_number, commit))
        await pending_frames.join()
        raise InvalidRequestError(f"A frame needs sequenceNumber and at most {MAX_FRAME_READINGS} readings")

    async with accept_socket(websocket):
        token_hash = hash_token(await receive_token(websocket))
        await context.run_transaction(lambda db: _check_kit_token(db, kit_id, token_hash))
        await wait_for_first_task(
            asyncio.create_task(receive_frames(token_hash)),
            asyncio.create_task(_acknowledge_frames(websocket, pending_frames)),
        )


async def _acknowledge_frames(websocket: WebSocket, pending_frames: PendingFrames) -> None:
    while True:
        sequence_number, commit = await pending_frames.get()
        await commit
        acknowledgment = FrameAcknowledgment(
            ack_sequence_number=sequence_number, server_time=get_current_time()
        )
        await websocket.send_text(acknowledgment.model_dump_json())
        pending_frames.task_done()


def _check_kit_token(db: Session, kit_id: str, token_hash: str) -> None:
    if db.scalar(select(Kit.id).where(Kit.id == kit_id, Kit.token_hash == token_hash)) is None:
        raise UnauthenticatedError("token does not match the kit")


def _parse_frame(payload: str | bytes) -> Frame | None:
    try:
        return Frame.model_validate_json(payload)
    except ValidationError:
        return None
