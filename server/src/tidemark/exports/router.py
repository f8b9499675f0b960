from typing import Annotated
from uuid import UUID

from fastapi import Query

from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Clinician, Database, Member, ProtectedRouter
from tidemark.charts.models import Chart
from tidemark.core.context import Context
from tidemark.core.downloads import PdfResponse, build_download_headers, build_file_name
from tidemark.core.queries import get_record
from tidemark.core.schemas import CalendarDate
from tidemark.core.zip_streams import ZipResponse, stream_zip
from tidemark.exports import service
from tidemark.exports.day_list_pdf import list_office_cases, render_day_list
from tidemark.exports.day_summary import load_day_summary
from tidemark.offices.models import Office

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


@router.get("/day-pdf", response_class=PdfResponse)
def export_day_list(
    office_id: Annotated[UUID, Query(alias="officeId")], date: CalendarDate, actor: Member, db: Database
) -> PdfResponse:
    office = get_record(db, Office, office_id)
    cases = list_office_cases(db, office, date)
    record_access(db, actor, AuditAction.EXPORT, "schedule", *(case.patient_id for case in cases))
    file_name = build_file_name(f"Patient list {date} {office.name}", "pdf")
    return PdfResponse(render_day_list(db, office, date, cases), headers=build_download_headers(file_name))
