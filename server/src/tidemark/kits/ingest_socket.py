from fastapi import WebSocket
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.auth.errors import UnauthenticatedError
from tidemark.auth.sockets import accept_socket, receive_payload, receive_token
from tidemark.core.clock import get_current_time
from tidemark.core.context import AppContext
from tidemark.core.encryption import hash_token
from tidemark.core.errors import InvalidRequestError
from tidemark.kits.frame_writer import FrameWriter
from tidemark.kits.frames import MAX_FRAME_READINGS, Frame, FrameAcknowledgment, select_measurements
from tidemark.kits.ingest import ReceivedFrame
from tidemark.kits.models import Kit


async def serve_ingest_socket(websocket: WebSocket, context: AppContext, kit_id: str) -> None:
    frame_writer: FrameWriter = websocket.app.state.frame_writer
    async with accept_socket(websocket):
        token_hash = hash_token(await receive_token(websocket))
        await context.run_transaction(lambda db: _check_kit_token(db, kit_id, token_hash))
        while True:
            frame = _parse_frame(await receive_payload(websocket))
            measurements = select_measurements(frame, get_current_time())
            await frame_writer.write_frame(
                ReceivedFrame(kit_id, token_hash, measurements, frame.oldest_buffered_at)
            )
            acknowledgment = FrameAcknowledgment(
                ack_sequence_number=frame.sequence_number, server_time=get_current_time()
            )
            await websocket.send_text(acknowledgment.model_dump_json())


def _check_kit_token(db: Session, kit_id: str, token_hash: str) -> None:
    if db.scalar(select(Kit.id).where(Kit.id == kit_id, Kit.token_hash == token_hash)) is None:
        raise UnauthenticatedError("token does not match the kit")


def _parse_frame(payload: str | bytes) -> Frame:
    try:
        return Frame.model_validate_json(payload)
    except ValidationError:
        raise InvalidRequestError(
            f"A frame needs sequenceNumber and at most {MAX_FRAME_READINGS} readings"
        ) from None
