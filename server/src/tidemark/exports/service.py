from collections.abc import Iterator
from uuid import UUID

from sqlalchemy.orm import Session

from tidemark.adapters.file_storage import FileStorage
from tidemark.appointments.service import get_appointment
from tidemark.charts.models import Chart, ChartState
from tidemark.core.context import AppContext
from tidemark.core.database import scope_to_organization
from tidemark.core.downloads import ExportedFile, build_file_name
from tidemark.core.queries import get_record
from tidemark.exports.addenda_pdf import render_addenda_pdf
from tidemark.exports.day_summary import DaySummary, render_day_summary
from tidemark.pdf.merging import append_pages
from tidemark.records.chart_pdf import render_chart_pdf
from tidemark.records.chart_record import load_chart_record
from tidemark.submissions.addenda import list_addenda
from tidemark.submissions.service import read_signed_pdf


def export_chart(db: Session, files: FileStorage, chart: Chart) -> ExportedFile:
    appointment = get_appointment(db, chart.id)
    stem = f"Anesthesia record {appointment.local_date} {appointment.patient.name}"
    if chart.state is ChartState.DRAFT:
        return ExportedFile(
            build_file_name(f"DRAFT {stem}", "pdf"), render_chart_pdf(load_chart_record(db, chart))
        )
    pdf = read_signed_pdf(db, files, chart.id)
    if addenda := list_addenda(db, chart.id):
        pdf = append_pages(pdf, render_addenda_pdf(load_chart_record(db, chart), addenda))
    return ExportedFile(build_file_name(stem, "pdf"), pdf)


def generate_day_files(context: AppContext, org_id: UUID, summary: DaySummary) -> Iterator[ExportedFile]:
    """Each chart uses its own session, so a slow download holds no database connection."""
    yield ExportedFile(build_file_name(f"Summary {summary.local_date}", "pdf"), render_day_summary(summary))
    for chart_id in summary.chart_ids:
        with context.session_factory() as db:
            scope_to_organization(db, org_id)
            file = export_chart(db, context.files, get_record(db, Chart, chart_id))
        yield file
