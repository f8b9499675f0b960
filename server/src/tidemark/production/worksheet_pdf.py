from itertools import groupby
from uuid import UUID

from reportlab.platypus import Flowable
from sqlalchemy.orm import Session

from tidemark.accounts.models import Organization, User
from tidemark.core.queries import get_record
from tidemark.offices.models import Office
from tidemark.pdf import theme
from tidemark.pdf.document import DocumentInfo, render_document
from tidemark.pdf.formatting import format_date, format_money, join_parts
from tidemark.pdf.sections import build_section
from tidemark.pdf.tables import Cell, Column, LabeledValue, build_table, build_value_grid
from tidemark.pdf.text_lines import StyledText
from tidemark.production.schemas import ProductionFilter, ProductionLine, ProductionTotal, ProductionWorksheet
from tidemark.rates.labels import format_age_band, format_time_charge

NUMBER_STYLE = theme.align_right(theme.BODY_STYLE)
RATE_MISSING = StyledText("Rate missing", theme.align_right(theme.ALERT_STYLE))
AMOUNT_COLUMN = Column("Amount", 1, theme.align_right(theme.STRONG_STYLE))
LINE_COLUMNS = (
    Column("Patient", 2.1, theme.STRONG_STYLE),
    Column("Office and provider", 1.7),
    Column("Payer", 1),
    Column("Age band", 0.9),
    Column("Rate", 2),
    AMOUNT_COLUMN,
)


def render_worksheet_pdf(
    db: Session, org_id: UUID, filters: ProductionFilter, worksheet: ProductionWorksheet
) -> bytes:
    info = DocumentInfo(
        title="Production worksheet",
        practice_name=get_record(db, Organization, org_id).name,
        subject=" to ".join(map(format_date, filters.boundary_dates)),
        subject_details=join_parts(
            get_record(db, User, filters.provider_id).display_name
            if filters.provider_id
            else "All providers",
            get_record(db, Office, filters.office_id).name if filters.office_id else "All offices",
        ),
        footer="Cancelled patients are left out. A unit is a started 15 minutes.",
    )
    payer_rows = [_build_subtotal_row(item.payer_name, item) for item in worksheet.payer_subtotals]
    band_rows = [
        _build_subtotal_row(format_age_band(item.age_band), item) for item in worksheet.age_band_subtotals
    ]
    content = _build_total(worksheet)
    if worksheet.total.charted_count:
        content += _build_subtotals("Subtotals by payer", "Payer", payer_rows)
        content += _build_subtotals("Subtotals by age", "Age band", band_rows)
    # One table per day: reportlab takes quadratic time to split a long table into pages.
    for day, lines in groupby(worksheet.lines, key=lambda line: line.date):
        table = build_table(LINE_COLUMNS, map(_build_line_row, lines))
        content += build_section(f"{day:%A}, {format_date(day)}", table)
    return render_document(info, content)


def _build_total(worksheet: ProductionWorksheet) -> list[Flowable]:
    total = worksheet.total
    amount_text = RATE_MISSING.text if total.amount_cents is None else format_money(total.amount_cents)
    values = {
        "Total charted": amount_text,
        "Patients": f"{total.charted_count:,} of {len(worksheet.lines):,} charted",
        "Anesthesia minutes": f"{total.minutes:,}",
    }
    if total.missing_rate_count:
        values["Not in the total"] = f"{total.missing_rate_count:,} with no rate"
    cells = [LabeledValue(label, value, style=theme.TITLE_STYLE) for label, value in values.items()]
    return build_section("Total", *build_value_grid(cells))


def _build_subtotals(title: str, group_title: str, rows: list[list[Cell]]) -> list[Flowable]:
    columns = [
        Column(group_title, 5.7),
        Column("Patients", 1, NUMBER_STYLE),
        Column("Minutes", 1, NUMBER_STYLE),
        AMOUNT_COLUMN,
    ]
    return build_section(title, build_table(columns, rows))


def _build_subtotal_row(label: str, total: ProductionTotal) -> list[Cell]:
    return [
        join_parts(label, f"{total.missing_rate_count:,} with no rate" if total.missing_rate_count else None),
        f"{total.charted_count:,}",
        f"{total.minutes:,}",
        RATE_MISSING if total.amount_cents is None else format_money(total.amount_cents),
    ]


def _build_line_row(line: ProductionLine) -> list[Cell]:
    return [
        line.patient_name,
        "\n".join([line.office_name, *line.provider_names]),
        line.payer_name,
        format_age_band(line.age_band),
        *_build_charge_cells(line),
    ]


def _build_charge_cells(line: ProductionLine) -> tuple[Cell, Cell]:
    if line.minutes is None:
        return "", StyledText("Not charted", theme.align_right(theme.MUTED_STYLE))
    if line.rate is None or line.amount_cents is None:
        return f"{line.minutes} min", RATE_MISSING
    suffix = ", raised to minimum" if line.is_raised_to_minimum else ""
    return format_time_charge(line.rate, line.minutes) + suffix, format_money(line.amount_cents)
