import re
import unicodedata
from uuid import UUID

from sqlalchemy.orm import Session

from tidemark.accounts.models import User
from tidemark.appointments.models import Appointment
from tidemark.charts.models import Chart
from tidemark.core.clock import get_current_time
from tidemark.core.errors import VersionConflictError
from tidemark.core.queries import get_record, lock_record
from tidemark.substances.drug_history import MAX_TIME, DrugHistory
from tidemark.substances.errors import DrugNotControlledError, WitnessIsRecorderError
from tidemark.substances.lines import ChartedCase, load_lines
from tidemark.substances.models import SubstanceRevision
from tidemark.substances.schemas import ControlledDrug, SubstanceEntry, SubstanceLine, SubstanceSaveRequest

TITLES = frozenset({"dr", "md", "dds", "dmd", "crna", "rn"})


def list_lines(db: Session, chart: Chart) -> list[SubstanceLine]:
    return load_lines(db, DrugHistory(db), [_load_case(db, chart)])[chart.id]


def save_entry(db: Session, recorder: User, chart_id: UUID, request: SubstanceSaveRequest) -> Chart:
    """Append a revision. A request that changes nothing succeeds with any version, so a retry is safe."""
    chart = lock_record(db, Chart, chart_id)
    entry = _resolve_witness(db, recorder, request)
    case, history = _load_case(db, chart), DrugHistory(db)
    lines_by_name = {line.drug.name.lower(): line for line in load_lines(db, history, [case])[chart.id]}
    line = lines_by_name.get(request.drug_name.lower())

    case_start, _ = case.get_interval()
    drug = line.drug if line else history.find_controlled_drug(request.drug_name, case_start, MAX_TIME)
    if drug is None:
        raise DrugNotControlledError("drugName matches no drug with a controlledSchedule")
    current_entry = line.entry if line else None
    if current_entry and drug.unit == request.unit and _has_same_values(current_entry, entry):
        return chart
    current_version = current_entry.version if current_entry else 0
    if request.version != current_version:
        raise VersionConflictError(request.version, current_version)

    drug = drug.model_copy(update={"unit": request.unit})
    db.add(build_revision(chart.id, drug, entry, recorder, version=current_version + 1))
    return chart


def build_revision(
    chart_id: UUID, drug: ControlledDrug, entry: SubstanceEntry, recorder: User, version: int
) -> SubstanceRevision:
    return SubstanceRevision(
        **dict(entry),
        chart_id=chart_id,
        drug=drug.model_dump(mode="json"),
        version=version,
        recorded_by_id=recorder.id,
        recorded_by_name=recorder.display_name,
        recorded_at=get_current_time(),
    )


def _load_case(db: Session, chart: Chart) -> ChartedCase:
    return ChartedCase(chart, get_record(db, Appointment, chart.id))


def _has_same_values(stored_entry: SubstanceEntry, entry: SubstanceEntry) -> bool:
    return all(getattr(stored_entry, name) == value for name, value in entry)


def _resolve_witness(db: Session, recorder: User, request: SubstanceSaveRequest) -> SubstanceEntry:
    """Return the request's entry, with the display name of a witness from the staff list."""
    entry = SubstanceEntry.model_validate(dict(request))
    if entry.witness_id is not None:
        entry.witness_name = get_record(db, User, entry.witness_id).display_name
        is_recorder = entry.witness_id == recorder.id
    else:
        is_recorder = entry.witness_name is not None and is_same_name(
            entry.witness_name, recorder.display_name
        )
    if is_recorder:
        raise WitnessIsRecorderError(f"The witness is the recording user with id={recorder.id}")
    return entry


def is_same_name(first_name: str, second_name: str) -> bool:
    """Ignore letter case, accents, punctuation, titles and word order."""
    return _split_name(first_name) == _split_name(second_name)


def _split_name(name: str) -> set[str]:
    unaccented_name = re.sub(r"[\u0300-\u036f.]", "", unicodedata.normalize("NFD", name.lower()))
    return set(re.findall(r"[^\s,-]+", unaccented_name)) - TITLES
