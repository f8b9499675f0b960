from typing import Annotated
from uuid import UUID

from fastapi import Query, WebSocket, status
from pydantic import BaseModel
from sqlalchemy.orm import Session

from tidemark.appointments.models import Appointment
from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Clinician, Coordinator, Database, Member, ProtectedRouter
from tidemark.auth.sessions import Actor
from tidemark.auth.sockets import relay_channel
from tidemark.charts.models import Chart
from tidemark.core.context import Context
from tidemark.core.queries import get_record
from tidemark.core.schemas import Instant
from tidemark.kits import reassignment, service, sessions, trends
from tidemark.kits.frame_writer import FrameWriter
from tidemark.kits.ingest_socket import serve_ingest_socket
from tidemark.kits.models import Kit, KitSession
from tidemark.kits.schemas import (
    KitConnectRequest,
    KitCreateRequest,
    KitId,
    KitMoveRequest,
    KitReleaseRequest,
    KitResponse,
    KitSessionRequest,
    KitSessionResponse,
    KitSignal,
    KitTakeoverRequest,
    KitTokenResponse,
    KitTrend,
    KitUpdateRequest,
)
from tidemark.kits.stream import get_kit_channel

router = ProtectedRouter(prefix="/kits", tags=["kits"])

ChartIdQuery = Annotated[UUID, Query(alias="chartId")]


@router.get("")
def list_kits(_actor: Member, db: Database) -> list[KitResponse]:
    return service.list_kits(db)


@router.post("", status_code=status.HTTP_201_CREATED)
def create_kit(request: KitCreateRequest, _actor: Coordinator, db: Database) -> KitTokenResponse:
    return service.create_kit(db, request)


@router.patch("/{kit_id}", status_code=status.HTTP_204_NO_CONTENT)
def update_kit(kit_id: KitId, request: KitUpdateRequest, _actor: Coordinator, db: Database) -> None:
    service.update_kit(db, kit_id, request)


@router.post("/{kit_id}/move", status_code=status.HTTP_204_NO_CONTENT)
def move_kit(kit_id: KitId, request: KitMoveRequest, _actor: Clinician, db: Database) -> None:
    service.update_kit(db, kit_id, KitUpdateRequest(office_id=request.office_id))


@router.post("/{kit_id}/token")
def rotate_kit_token(kit_id: KitId, _actor: Coordinator, db: Database) -> KitTokenResponse:
    return service.rotate_token(db, kit_id)


@router.delete("/{kit_id}/token", status_code=status.HTTP_204_NO_CONTENT)
def revoke_kit_token(kit_id: KitId, _actor: Coordinator, db: Database) -> None:
    service.revoke_token(db, kit_id)


@router.get("/sessions")
def list_kit_sessions(chart_id: ChartIdQuery, _actor: Clinician, db: Database) -> list[KitSessionResponse]:
    get_record(db, Appointment, chart_id)
    return [KitSessionResponse.model_validate(item) for item in sessions.list_chart_sessions(db, chart_id)]


@router.get("/{kit_id}/signal")
def get_kit_signal(kit_id: KitId, chart_id: ChartIdQuery, _actor: Clinician, db: Database) -> KitSignal:
    get_record(db, Appointment, chart_id)
    return trends.get_current_signal(db, kit_id, chart_id)


@router.get("/{kit_id}/trend")
def get_kit_trend(kit_id: KitId, start: Instant, end: Instant, actor: Clinician, db: Database) -> KitTrend:
    trend = trends.get_trend(db, kit_id, start, end)
    record_access(db, actor, AuditAction.READ, "kitSession", *(item.patient_id for item in trend.sessions))
    return trend


@router.post("/{kit_id}/connect")
def connect_kit(
    kit_id: KitId, request: KitConnectRequest, actor: Clinician, db: Database
) -> KitSessionResponse:
    session = sessions.connect_kit(db, actor, kit_id, request)
    _record_session_update(db, actor, request.chart_id)
    return KitSessionResponse.model_validate(session)


@router.post("/{kit_id}/takeover")
def take_over_kit(
    kit_id: KitId, request: KitTakeoverRequest, actor: Clinician, db: Database
) -> KitSessionResponse:
    changed_sessions = reassignment.take_over_kit(db, actor, kit_id, request)
    _record_session_update(db, actor, *(session.chart_id for session in changed_sessions))
    return KitSessionResponse.model_validate(changed_sessions[0])


@router.post("/{kit_id}/release", status_code=status.HTTP_204_NO_CONTENT)
def release_kit(kit_id: KitId, request: KitReleaseRequest, actor: Clinician, db: Database) -> None:
    sessions.release_kit(db, kit_id, request)
    _record_session_update(db, actor, request.chart_id)


@router.post("/{kit_id}/end-case", status_code=status.HTTP_204_NO_CONTENT)
def end_kit_case(kit_id: KitId, request: KitReleaseRequest, actor: Clinician, db: Database) -> None:
    reassignment.end_case(db, actor, kit_id, request)
    _record_session_update(db, actor, request.chart_id)


@router.put("/{kit_id}/sessions/{session_id}")
def save_kit_session(
    kit_id: KitId, session_id: UUID, request: KitSessionRequest, actor: Clinician, db: Database
) -> KitSessionResponse:
    session = reassignment.save_session(db, actor, kit_id, session_id, request)
    _record_session_update(db, actor, request.chart_id)
    return KitSessionResponse.model_validate(session)


@router.websocket("/{kit_id}/ingest")
async def ingest_readings(websocket: WebSocket, kit_id: KitId, context: Context) -> None:
    frame_writer: FrameWriter = websocket.app.state.frame_writer
    await serve_ingest_socket(websocket, context, kit_id, frame_writer.submit_frame)


@router.websocket("/{kit_id}/stream")
async def stream_readings(websocket: WebSocket, kit_id: KitId, context: Context) -> None:
    def check_kit_exists(db: Session) -> list[BaseModel]:
        get_record(db, Kit, kit_id)
        return []

    def find_patient_id(db: Session) -> UUID | None:
        open_sessions = sessions.list_sessions(db, KitSession.kit_id == kit_id, KitSession.ended_at.is_(None))
        return open_sessions[0].patient_id if open_sessions else None

    await relay_channel(
        websocket, context, get_kit_channel(kit_id), check_kit_exists, find_patient_id=find_patient_id
    )


def _record_session_update(db: Session, actor: Actor, *chart_ids: UUID) -> None:
    patient_ids = [get_record(db, Chart, chart_id).patient_id for chart_id in chart_ids]
    record_access(db, actor, AuditAction.UPDATE, "kitSession", *patient_ids)
