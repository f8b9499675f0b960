from collections.abc import Iterator, Sequence
from zoneinfo import ZoneInfo

from tidemark.core.csv_export import CsvValue, stream_csv
from tidemark.substances.balance import compute_difference
from tidemark.substances.formatting import format_status, format_strength
from tidemark.substances.schemas import SubstanceCase, SubstanceLine

HEADER = (
    *("Date", "Patient", "Office", "Drug", "Schedule", "Strength", "Unit"),
    *("Drawn", "Given", "Wasted", "Returned", "Difference"),
    *("Given by", "Witness", "Status", "Note", "Recorded by", "Recorded at"),
)


def stream_log_csv(cases: Sequence[SubstanceCase]) -> Iterator[bytes]:
    return stream_csv(HEADER, (_build_row(case, line) for case in cases for line in case.lines))


def _build_row(case: SubstanceCase, line: SubstanceLine) -> list[CsvValue]:
    cells: dict[str, CsvValue] = {
        "Date": case.date,
        "Patient": case.patient_name,
        "Office": case.office_name,
        "Drug": line.drug.name,
        "Schedule": line.drug.schedule,
        "Strength": format_strength(line.drug),
        "Unit": line.drug.unit,
        "Given": line.given.amount,
        "Given by": "; ".join(case.provider_names),
        "Status": format_status(line),
    }
    if entry := line.entry:
        cells |= {
            "Drawn": entry.drawn,
            "Wasted": entry.wasted,
            "Returned": entry.returned,
            "Difference": compute_difference(entry, line.given),
            "Witness": entry.witness_name,
            "Note": entry.note,
            "Recorded by": entry.recorded_by_name,
            "Recorded at": entry.recorded_at.astimezone(ZoneInfo(case.timezone)).isoformat(" ", "seconds"),
        }
    return [_remove_trailing_zero(cells.get(title)) for title in HEADER]


def _remove_trailing_zero(value: CsvValue) -> CsvValue:
    """ISMP advises against "1.0", which can be misread as 10."""
    return int(value) if isinstance(value, float) and value.is_integer() else value
