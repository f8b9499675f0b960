from reportlab.platypus import Flowable

from tidemark.pdf.formatting import format_timestamp, join_parts
from tidemark.pdf.sections import build_section
from tidemark.pdf.tables import LabeledValue, build_value_grid
from tidemark.pdf.theme import ALERT_STYLE, STRONG_STYLE
from tidemark.records.chart_record import ChartRecord

# A label and two lines.
SIGNATURE_HEIGHT = 34


def build_signature_section(record: ChartRecord) -> list[Flowable]:
    return build_section("Signature", *build_value_grid(_build_row(record)), min_height=SIGNATURE_HEIGHT)


def _build_row(record: ChartRecord) -> list[LabeledValue]:
    chart = record.chart
    if chart.sent_at is None or chart.sent_by_id is None:
        return [LabeledValue("Provider", "Not signed. This draft can still change.", style=ALERT_STYLE)]
    signer = record.users_by_id[chart.sent_by_id]
    name = join_parts(signer.display_name, signer.credentials, separator=", ")
    return [
        LabeledValue("Electronically signed by", name, 2, STRONG_STYLE),
        LabeledValue("License", signer.license_number),
        LabeledValue("Signed", format_timestamp(chart.sent_at, record.zone), 2),
    ]
