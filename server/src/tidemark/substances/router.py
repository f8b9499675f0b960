from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlalchemy.orm import Session

from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Clinician, Coordinator, Database, ProtectedRouter
from tidemark.auth.sessions import Actor
from tidemark.charts.models import Chart
from tidemark.core.csv_export import CsvResponse
from tidemark.core.downloads import PdfResponse, build_download_headers, build_file_name
from tidemark.core.queries import get_record
from tidemark.substances import service
from tidemark.substances.log_csv import stream_log_csv
from tidemark.substances.log_pdf import render_log_pdf
from tidemark.substances.report import list_log_cases
from tidemark.substances.schemas import SubstanceCase, SubstanceLine, SubstanceLogFilter, SubstanceSaveRequest

AUDIT_RESOURCE = "substanceLog"

LogFilter = Annotated[SubstanceLogFilter, Query()]

router = ProtectedRouter(tags=["substances"])


@router.get("/charts/{chart_id}/substances")
def list_substance_lines(chart_id: UUID, actor: Clinician, db: Database) -> list[SubstanceLine]:
    chart = get_record(db, Chart, chart_id)
    record_access(db, actor, AuditAction.READ, AUDIT_RESOURCE, chart.patient_id)
    return service.list_lines(db, chart)


@router.put("/charts/{chart_id}/substances")
def save_substance_entry(
    chart_id: UUID, request: SubstanceSaveRequest, actor: Clinician, db: Database
) -> list[SubstanceLine]:
    chart = service.save_entry(db, actor.user, chart_id, request)
    record_access(db, actor, AuditAction.UPDATE, AUDIT_RESOURCE, chart.patient_id)
    return service.list_lines(db, chart)


@router.get("/substance-log")
def get_substance_log(log_filter: LogFilter, actor: Coordinator, db: Database) -> list[SubstanceCase]:
    return _list_audited_cases(db, actor, AuditAction.READ, log_filter)


@router.get("/exports/substance-log-pdf", response_class=PdfResponse)
def export_substance_log_pdf(log_filter: LogFilter, actor: Coordinator, db: Database) -> PdfResponse:
    cases = _list_audited_cases(db, actor, AuditAction.EXPORT, log_filter)
    content = render_log_pdf(db, actor.user, log_filter, cases)
    return PdfResponse(content, headers=_build_headers(log_filter, "pdf"))


@router.get("/exports/substance-log-csv", response_class=CsvResponse)
def export_substance_log_csv(log_filter: LogFilter, actor: Coordinator, db: Database) -> CsvResponse:
    cases = _list_audited_cases(db, actor, AuditAction.EXPORT, log_filter)
    return CsvResponse(stream_log_csv(cases), headers=_build_headers(log_filter, "csv"))


def _list_audited_cases(
    db: Session, actor: Actor, action: AuditAction, log_filter: SubstanceLogFilter
) -> list[SubstanceCase]:
    cases = list_log_cases(db, log_filter)
    record_access(db, actor, action, AUDIT_RESOURCE, *(case.patient_id for case in cases))
    return cases


def _build_headers(log_filter: SubstanceLogFilter, extension: str) -> dict[str, str]:
    stem = f"Controlled substances {log_filter.first_date} to {log_filter.last_date}"
    return build_download_headers(build_file_name(stem, extension))
