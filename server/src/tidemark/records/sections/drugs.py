from reportlab.platypus import Flowable

from tidemark.charts import dose_totals
from tidemark.charts.dose_totals import DoseTotal
from tidemark.charts.schemas.drugs import ChartedDrugEntry, DrugEntry
from tidemark.pdf.formatting import format_quantity, join_parts
from tidemark.pdf.sections import build_section
from tidemark.pdf.tables import Cell, Column, LabeledValue, build_table, build_value_grid
from tidemark.pdf.text_lines import StyledText
from tidemark.pdf.theme import ALERT_STYLE, BODY_STYLE, MUTED_STYLE, STRONG_STYLE, align_right
from tidemark.records.chart_record import ChartRecord
from tidemark.records.labels import DRUG_ROUTES

COLUMNS = (
    Column("Drug", 86, STRONG_STYLE),
    Column("Time", 92),
    Column("Dose", 96),
    Column("Route", 62),
    Column("Charted by", 76),
    Column("Total", 60, align_right(STRONG_STYLE)),
    Column("Per kg", 68, align_right(BODY_STYLE)),
)


def build_drugs_section(record: ChartRecord) -> list[Flowable]:
    entries_by_drug: dict[str, list[ChartedDrugEntry]] = {}
    for entry in record.chart.drug_entries:
        entries_by_drug.setdefault(entry.drug.lower(), []).append(entry)
    rows = [row for entries in entries_by_drug.values() for row in _build_drug_rows(record, entries)]
    if not rows:
        return build_section("Drugs, gases and fluids")
    return build_section("Drugs, gases and fluids", build_table(COLUMNS, rows), *_build_limit_summary(record))


def _build_drug_rows(record: ChartRecord, entries: list[ChartedDrugEntry]) -> list[list[Cell]]:
    """Return one row per entry, with the totals in the first. Each names the drug, for page breaks."""
    drug = entries[0].drug
    totals = dose_totals.compute_dose_totals(entries, record.dose_context)
    total_text = "\n".join(
        "Needs weight" if total.amount is None else format_quantity(total.amount, total.unit)
        for total in totals
    )
    per_kg_text = "\n".join(_format_total_per_kg(total, record.chart.weight_kg) for total in totals)
    rows: list[list[Cell]] = [[drug, *_build_entry_cells(record, entries[0]), total_text, per_kg_text]]
    for entry in entries[1:]:
        rows.append([StyledText(drug, MUTED_STYLE), *_build_entry_cells(record, entry), "", ""])
    return rows


def _build_entry_cells(record: ChartRecord, entry: ChartedDrugEntry) -> list[str]:
    return [
        _format_entry_time(record, entry),
        join_parts(_format_dose(entry), _describe_status(record, entry), separator="\n"),
        DRUG_ROUTES[entry.route],
        record.get_user_name(entry.author_id),
    ]


def _format_entry_time(record: ChartRecord, entry: DrugEntry) -> str:
    if entry.start is None:
        return "Pending"
    start_time = record.format_time(entry.start)
    if entry.type == "bolus" or not dose_totals.is_given(entry, record.dose_context):
        return start_time
    end = dose_totals.get_infusion_end(entry, record.dose_context)
    end_time = "running" if end == record.printed_at else record.format_time(max(entry.start, end))
    is_same_day = end.astimezone(record.zone).date() == record.service_date
    return f"{start_time} – {end_time}" if is_same_day else f"{start_time} –\n{end_time}"


def _format_dose(entry: DrugEntry) -> str:
    if entry.amount is None:
        return format_quantity(entry.amount_per_kg, f"{entry.unit} per kg") if entry.amount_per_kg else ""
    dose = format_quantity(entry.amount, entry.unit)
    if entry.cartridge_count is None:
        return dose
    cartridge_unit = "cartridge" if entry.cartridge_count == 1 else "cartridges"
    return f"{dose} ({format_quantity(entry.cartridge_count, cartridge_unit)})"


def _describe_status(record: ChartRecord, entry: DrugEntry) -> str | None:
    if not dose_totals.is_given(entry, record.dose_context):
        return "Not given, not counted"
    return None if entry.is_confirmed else "Template, unconfirmed"


def _format_total_per_kg(total: DoseTotal, weight_kg: float | None) -> str:
    if total.amount is None or weight_kg is None:
        return ""
    return format_quantity(float(f"{total.amount / weight_kg:.3g}"), f"{total.unit}/kg")


def _build_limit_summary(record: ChartRecord) -> list[Flowable]:
    entries, context = record.chart.drug_entries, record.dose_context
    if not any(entry.limit and dose_totals.is_given(entry, context) for entry in entries):
        return []
    label = "Local anesthetics, all agents combined"
    fraction = dose_totals.compute_limit_fraction(entries, context)
    if fraction is None:
        return build_value_grid([LabeledValue(label, "The limit needs the patient’s weight")])
    share = f"{fraction:.0%} of the limit used"
    if dose_totals.round_amount(fraction) > 1:
        return build_value_grid([LabeledValue(label, f"{share} (over the limit)", style=ALERT_STYLE)])
    return build_value_grid([LabeledValue(label, share)])
