from tidemark.pdf.document import DocumentInfo, render_document
from tidemark.pdf.formatting import format_date, format_timestamp, join_parts
from tidemark.records.chart_record import ChartRecord
from tidemark.records.sections.checklist import build_checklist_page
from tidemark.records.sections.corrections import build_corrections_section
from tidemark.records.sections.drugs import build_drugs_section
from tidemark.records.sections.events import build_events_section
from tidemark.records.sections.general import build_general_section
from tidemark.records.sections.intraop import build_intraop_section
from tidemark.records.sections.postop import build_postop_section
from tidemark.records.sections.preop import build_preop_section
from tidemark.records.sections.signature import build_signature_section


def render_chart_pdf(record: ChartRecord) -> bytes:
    content = [
        *build_general_section(record),
        *build_preop_section(record),
        *build_intraop_section(record),
        *build_drugs_section(record),
        *build_events_section(record),
        *build_corrections_section(record),
        *build_postop_section(record),
        *build_signature_section(record),
    ]
    if record.is_checklist_enabled or any(record.chart.checklist.values()):
        content += build_checklist_page(record)
    return render_document(build_document_info(record), content)


def build_document_info(record: ChartRecord) -> DocumentInfo:
    patient = record.case.patient
    return DocumentInfo(
        title="Anesthesia record",
        practice_name=record.practice_name,
        subject=patient.name,
        subject_details=join_parts(
            f"Date of birth {format_date(patient.dob)}", f"Date of service {format_date(record.service_date)}"
        ),
        footer=join_parts(
            f"Chart {record.chart.id}",
            f"Generated {format_timestamp(record.printed_at, record.zone)}",
            f"Times are in {record.zone.key}",
        ),
        is_draft=record.chart.sent_at is None,
    )
