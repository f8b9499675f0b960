from typing import NamedTuple

from sqlalchemy.orm import Session

from tidemark.adapters.file_storage import FileStorage
from tidemark.appointments.service import get_appointment
from tidemark.charts.models import Chart, ChartState
from tidemark.core.downloads import build_file_name
from tidemark.records.chart_pdf import render_chart_pdf
from tidemark.records.chart_record import load_chart_record
from tidemark.submissions.service import read_signed_pdf


class ExportedFile(NamedTuple):
    file_name: str
    content: bytes


def export_chart(db: Session, files: FileStorage, chart: Chart) -> ExportedFile:
    appointment = get_appointment(db, chart.id)
    stem = f"Anesthesia record {appointment.local_date} {appointment.patient.name}"
    if chart.state is ChartState.SENT:
        return ExportedFile(build_file_name(stem, "pdf"), read_signed_pdf(db, files, chart.id))
    return ExportedFile(
        build_file_name(f"DRAFT {stem}", "pdf"), render_chart_pdf(load_chart_record(db, chart))
    )
