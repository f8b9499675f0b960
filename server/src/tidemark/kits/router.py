from fastapi import WebSocket, status
from pydantic import BaseModel
from sqlalchemy.orm import Session

from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Clinician, Coordinator, Database, Member, ProtectedRouter
from tidemark.auth.sockets import relay_channel
from tidemark.charts.models import Chart
from tidemark.core.context import Context
from tidemark.core.queries import get_record
from tidemark.kits import service, sessions
from tidemark.kits.ingest import get_kit_channel
from tidemark.kits.ingest_socket import serve_ingest_socket
from tidemark.kits.models import Kit
from tidemark.kits.schemas import (
    KitConnectRequest,
    KitCreateRequest,
    KitId,
    KitReleaseRequest,
    KitResponse,
    KitSessionResponse,
    KitTokenResponse,
)

router = ProtectedRouter(prefix="/kits", tags=["kits"])


@router.get("")
def list_kits(_actor: Member, db: Database) -> list[KitResponse]:
    return service.list_kits(db)


@router.post("", status_code=status.HTTP_201_CREATED)
def create_kit(request: KitCreateRequest, _actor: Coordinator, db: Database) -> KitTokenResponse:
    return service.create_kit(db, request)


@router.post("/{kit_id}/connect")
def connect_kit(
    kit_id: KitId, request: KitConnectRequest, actor: Clinician, db: Database
) -> KitSessionResponse:
    session = sessions.connect_kit(db, actor, kit_id, request)
    record_access(
        db, actor, AuditAction.UPDATE, "kitSession", get_record(db, Chart, request.chart_id).patient_id
    )
    return KitSessionResponse.model_validate(session)


@router.post("/{kit_id}/release", status_code=status.HTTP_204_NO_CONTENT)
def release_kit(kit_id: KitId, request: KitReleaseRequest, actor: Clinician, db: Database) -> None:
    sessions.release_kit(db, kit_id, request)
    record_access(
        db, actor, AuditAction.UPDATE, "kitSession", get_record(db, Chart, request.chart_id).patient_id
    )


@router.websocket("/{kit_id}/ingest")
async def ingest_readings(websocket: WebSocket, kit_id: KitId, context: Context) -> None:
    await serve_ingest_socket(websocket, context, kit_id)


@router.websocket("/{kit_id}/stream")
async def stream_readings(websocket: WebSocket, kit_id: KitId, context: Context) -> None:
    def check_kit_exists(db: Session) -> list[BaseModel]:
        get_record(db, Kit, kit_id)
        return []

    await relay_channel(websocket, context, get_kit_channel(kit_id), check_kit_exists)
