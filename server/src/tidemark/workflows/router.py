from uuid import UUID

from tidemark.appointments.schemas import AppointmentResponse, AppointmentUpdateRequest
from tidemark.appointments.service import build_appointment_response
from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Clinician, Database, Member, ProtectedRouter, Provider
from tidemark.charts.chart_view import build_chart_view
from tidemark.charts.schemas.chart import ChartResponse
from tidemark.charts.schemas.operations import OperationBatchRequest, OperationBatchResponse
from tidemark.core.context import Context
from tidemark.submissions.schemas import ChartSendRequest
from tidemark.workflows import service

router = ProtectedRouter()


@router.patch("/appointments/{appointment_id}", tags=["appointments"])
def update_appointment(
    appointment_id: UUID, request: AppointmentUpdateRequest, actor: Member, db: Database
) -> AppointmentResponse:
    """An anesthesia assistant may change only `status` and `cancelReason`."""
    appointment = service.update_appointment(db, actor.user, appointment_id, request)
    record_access(db, actor, AuditAction.UPDATE, "appointment", appointment.patient_id)
    return build_appointment_response(actor.user, appointment)


@router.post("/charts/{chart_id}/operations", tags=["charts"])
def apply_operations(
    chart_id: UUID, request: OperationBatchRequest, actor: Clinician, db: Database
) -> OperationBatchResponse:
    result = service.apply_operations(db, actor, chart_id, request)
    record_access(db, actor, AuditAction.UPDATE, "chart", result.chart.patient_id)
    return OperationBatchResponse(version=result.chart.version, rejections=result.rejections)


@router.post("/charts/{chart_id}/send", tags=["submissions"])
def send_chart(
    chart_id: UUID, request: ChartSendRequest, actor: Provider, db: Database, context: Context
) -> ChartResponse:
    chart = service.send_chart(db, context.files, actor.user, chart_id, request)
    record_access(db, actor, AuditAction.SEND, "chart", chart.patient_id)
    return build_chart_view(db, chart)
