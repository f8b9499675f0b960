from typing import Annotated

from fastapi import Query
from sqlalchemy.orm import Session

from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Coordinator, Database, ProtectedRouter
from tidemark.auth.sessions import Actor
from tidemark.core.csv_export import CsvResponse
from tidemark.core.downloads import PdfResponse, build_download_headers, build_file_name
from tidemark.production import service
from tidemark.production.schemas import ProductionFilter, ProductionWorksheet
from tidemark.production.worksheet_csv import stream_worksheet_csv
from tidemark.production.worksheet_pdf import render_worksheet_pdf

router = ProtectedRouter(tags=["production"])

FilterQuery = Annotated[ProductionFilter, Query()]


@router.get("/production")
def get_production(filters: FilterQuery, actor: Coordinator, db: Database) -> ProductionWorksheet:
    return _load_audited_worksheet(db, actor, AuditAction.READ, filters)


@router.get("/exports/production-pdf", response_class=PdfResponse)
def export_production_pdf(filters: FilterQuery, actor: Coordinator, db: Database) -> PdfResponse:
    worksheet = _load_audited_worksheet(db, actor, AuditAction.EXPORT, filters)
    content = render_worksheet_pdf(db, actor.user.org_id, filters, worksheet)
    return PdfResponse(content, headers=_build_headers(filters, "pdf"))


@router.get("/exports/production-csv", response_class=CsvResponse)
def export_production_csv(filters: FilterQuery, actor: Coordinator, db: Database) -> CsvResponse:
    worksheet = _load_audited_worksheet(db, actor, AuditAction.EXPORT, filters)
    return CsvResponse(stream_worksheet_csv(worksheet), headers=_build_headers(filters, "csv"))


def _load_audited_worksheet(
    db: Session, actor: Actor, action: AuditAction, filters: ProductionFilter
) -> ProductionWorksheet:
    worksheet = service.load_worksheet(db, filters)
    record_access(db, actor, action, "production", *(line.patient_id for line in worksheet.lines))
    return worksheet


def _build_headers(filters: ProductionFilter, extension: str) -> dict[str, str]:
    dates = " to ".join(map(str, filters.boundary_dates))
    return build_download_headers(build_file_name(f"Production {dates}", extension))
