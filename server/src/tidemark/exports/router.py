from uuid import UUID

from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Clinician, Database, ProtectedRouter
from tidemark.charts.models import Chart
from tidemark.core.context import Context
from tidemark.core.downloads import PdfResponse, build_download_headers
from tidemark.core.queries import get_record
from tidemark.exports import service

router = ProtectedRouter(prefix="/exports", tags=["exports"])


@router.get("/chart/{chart_id}", response_class=PdfResponse)
def export_chart(chart_id: UUID, actor: Clinician, db: Database, context: Context) -> PdfResponse:
    chart = get_record(db, Chart, chart_id)
    file_name, content = service.export_chart(db, context.files, chart)
    record_access(db, actor, AuditAction.EXPORT, "chart", chart.patient_id)
    return PdfResponse(content, headers=build_download_headers(file_name))
