from typing import Annotated
from uuid import UUID

from fastapi import Query

from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Database, Member, ProtectedRouter
from tidemark.core.downloads import PdfResponse, build_download_headers, build_file_name
from tidemark.core.queries import get_record
from tidemark.core.schemas import CalendarDate
from tidemark.exports.day_list_pdf import list_office_cases, render_day_list
from tidemark.offices.models import Office

router = ProtectedRouter(prefix="/exports", tags=["exports"])


@router.get("/day-pdf", response_class=PdfResponse)
def export_day_list(
    office_id: Annotated[UUID, Query(alias="officeId")], date: CalendarDate, actor: Member, db: Database
) -> PdfResponse:
    office = get_record(db, Office, office_id)
    cases = list_office_cases(db, office, date)
    record_access(db, actor, AuditAction.EXPORT, "schedule", *(case.patient_id for case in cases))
    file_name = build_file_name(f"Patient list {date} {office.name}", "pdf")
    return PdfResponse(render_day_list(db, office, date, cases), headers=build_download_headers(file_name))
