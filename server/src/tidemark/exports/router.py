from uuid import UUID

from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Clinician, Database, ProtectedRouter
from tidemark.charts.models import Chart
from tidemark.core.context import Context
from tidemark.core.downloads import PdfResponse, build_download_headers, build_file_name
from tidemark.core.queries import get_record
from tidemark.core.schemas import CalendarDate
from tidemark.core.zip_streams import ZipResponse, stream_zip
from tidemark.exports import service
from tidemark.exports.day_summary import load_day_summary

router = ProtectedRouter(prefix="/exports", tags=["exports"])


@router.get("/chart/{chart_id}", response_class=PdfResponse)
def export_chart(chart_id: UUID, actor: Clinician, db: Database, context: Context) -> PdfResponse:
    chart = get_record(db, Chart, chart_id)
    file_name, content = service.export_chart(db, context.files, chart)
    record_access(db, actor, AuditAction.EXPORT, "chart", chart.patient_id)
    return PdfResponse(content, headers=build_download_headers(file_name))


@router.get("/day-zip", response_class=ZipResponse)
def export_day_zip(date: CalendarDate, actor: Clinician, db: Database, context: Context) -> ZipResponse:
    summary = load_day_summary(db, actor.user.org_id, date)
    record_access(db, actor, AuditAction.EXPORT, "chart", *(case.patient_id for case in summary.cases))
    return ZipResponse(
        stream_zip(service.generate_day_files(context, actor.user.org_id, summary)),
        headers=build_download_headers(build_file_name(f"Charts {date}", "zip")),
    )
