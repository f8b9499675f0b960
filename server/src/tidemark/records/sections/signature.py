from datetime import datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from reportlab.platypus import Flowable

from tidemark.pdf.formatting import format_timestamp, join_parts
from tidemark.pdf.sections import build_section
from tidemark.pdf.tables import LabeledValue, build_value_grid
from tidemark.pdf.theme import ALERT_STYLE, STRONG_STYLE
from tidemark.records.chart_record import ChartRecord

# A label and two lines.
SIGNATURE_HEIGHT = 34


class Signature(NamedTuple):
    name: str
    credentials: str
    license_number: str
    signed_at: datetime


def build_signature_section(record: ChartRecord) -> list[Flowable]:
    return build_section("Signature", *build_value_grid(_build_row(record)), min_height=SIGNATURE_HEIGHT)


def _build_row(record: ChartRecord) -> list[LabeledValue]:
    chart = record.chart
    if chart.sent_at is None or chart.sent_by_id is None:
        return [LabeledValue("Provider", "Not signed. This draft can still change.", style=ALERT_STYLE)]
    signer = record.users_by_id[chart.sent_by_id]
    signature = Signature(signer.display_name, signer.credentials, signer.license_number, chart.sent_at)
    return build_signature_row(signature, record.zone)


def build_signature_row(signature: Signature, zone: ZoneInfo) -> list[LabeledValue]:
    name = join_parts(signature.name, signature.credentials, separator=", ")
    return [
        LabeledValue("Electronically signed by", name, 2, STRONG_STYLE),
        LabeledValue("License", signature.license_number),
        LabeledValue("Signed", format_timestamp(signature.signed_at, zone), 2),
    ]
