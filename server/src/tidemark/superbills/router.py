from uuid import UUID

from tidemark.appointments.service import get_appointment
from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Coordinator, Database, ProtectedRouter
from tidemark.core.downloads import PdfResponse, build_download_headers, build_file_name
from tidemark.superbills.service import load_superbill
from tidemark.superbills.superbill_pdf import render_superbill

router = ProtectedRouter(tags=["superbills"])


@router.get("/exports/superbill/{appointment_id}", response_class=PdfResponse)
def export_superbill(appointment_id: UUID, actor: Coordinator, db: Database) -> PdfResponse:
    appointment = get_appointment(db, appointment_id)
    content = render_superbill(load_superbill(db, appointment))
    record_access(db, actor, AuditAction.EXPORT, "superbill", appointment.patient_id)
    file_name = build_file_name(f"Superbill {appointment.local_date} {appointment.patient.name}", "pdf")
    return PdfResponse(content, headers=build_download_headers(file_name))
