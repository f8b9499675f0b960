from uuid import UUID

from fastapi import WebSocket

from tidemark.appointments.models import Appointment
from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Clinician, Database, ProtectedRouter
from tidemark.auth.sockets import relay_channel
from tidemark.charts import service
from tidemark.charts.active_case import is_case_active
from tidemark.charts.chart_view import build_chart_view
from tidemark.charts.models import Chart
from tidemark.charts.schemas.chart import ChartOpenRequest, ChartResponse, VersionMessage
from tidemark.charts.stream import get_chart_channel
from tidemark.core.context import Context
from tidemark.core.queries import get_record, lock_record

router = ProtectedRouter(prefix="/charts", tags=["charts"])


@router.put("/{chart_id}")
def open_chart(chart_id: UUID, request: ChartOpenRequest, actor: Clinician, db: Database) -> ChartResponse:
    action = AuditAction.READ if lock_record(db, Appointment, chart_id).has_chart else AuditAction.CREATE
    chart = service.open_chart(db, chart_id, request.patient_id)
    record_access(db, actor, action, "chart", chart.patient_id)
    return build_chart_view(db, chart)


@router.get("/{chart_id}")
def get_chart(chart_id: UUID, actor: Clinician, db: Database) -> ChartResponse:
    chart = get_record(db, Chart, chart_id)
    record_access(db, actor, AuditAction.READ, "chart", chart.patient_id)
    return build_chart_view(db, chart)


@router.websocket("/{chart_id}/stream")
async def stream_chart(websocket: WebSocket, chart_id: UUID, context: Context) -> None:
    await relay_channel(
        websocket,
        context,
        get_chart_channel(chart_id),
        lambda db: [VersionMessage.model_validate(get_record(db, Chart, chart_id))],
        find_patient_id=lambda db: get_record(db, Chart, chart_id).patient_id,
        is_activity=lambda db: is_case_active(db, chart_id),
    )
