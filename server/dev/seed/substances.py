"""Logs the controlled drugs of the sample charts that are sent."""

import math
from datetime import timedelta

from sqlalchemy import select

from dev.seed.appointments import get_appointment_id
from dev.seed.practice import Practice
from tidemark.accounts.models import User
from tidemark.appointments.models import Appointment
from tidemark.charts.models import Chart, ChartState
from tidemark.core.queries import get_record
from tidemark.substances.drug_history import DrugHistory
from tidemark.substances.lines import ChartedCase, load_lines
from tidemark.substances.models import SubstanceRevision
from tidemark.substances.schemas import SubstanceEntry, SubstanceLine
from tidemark.substances.service import build_revision

FENTANYL_VIAL_MCG = 100
DISCREPANCY_MCG = 10
RECORDING_DELAY = timedelta(minutes=10)


def seed_substances(practice: Practice) -> None:
    db = practice.db
    is_first_run = db.scalar(select(SubstanceRevision.id).limit(1)) is None
    cases = _list_unlogged_cases(practice)
    lines_by_chart_id = load_lines(db, DrugHistory(db), cases)
    revisions = [
        _build_balanced_revision(practice, case, line)
        for case in cases
        for line in lines_by_chart_id[case.chart.id]
    ]
    if is_first_run:
        for revision, difference in zip(revisions, (DISCREPANCY_MCG, -DISCREPANCY_MCG), strict=False):
            revision.wasted = abs(revision.wasted - difference)
    db.add_all(revisions)


def _list_unlogged_cases(practice: Practice) -> list[ChartedCase]:
    """Return them newest first, without the cases that a developer created."""
    query = (
        select(Chart, Appointment)
        .join(Appointment, Appointment.id == Chart.id)
        .where(Chart.state == ChartState.SENT, Chart.id.not_in(select(SubstanceRevision.chart_id)))
        .order_by(Appointment.scheduled_start.desc())
    )
    return [
        ChartedCase(chart, appointment)
        for chart, appointment in practice.db.execute(query).all()
        if chart.id == get_appointment_id(practice, appointment.local_date, chart.patient_id)
    ]


def _build_balanced_revision(practice: Practice, case: ChartedCase, line: SubstanceLine) -> SubstanceRevision:
    given = line.given.amount or 0
    drawn = math.ceil(given / FENTANYL_VIAL_MCG) * FENTANYL_VIAL_MCG
    witness = practice.assistants[0]
    entry = SubstanceEntry(
        drawn=drawn, wasted=drawn - given, witness_id=witness.id, witness_name=witness.display_name
    )
    provider = get_record(practice.db, User, case.appointment.provider_ids[0])
    revision = build_revision(case.chart.id, line.drug, entry, provider, version=1)
    revision.recorded_at = (case.chart.anes_end or practice.now) + RECORDING_DELAY
    return revision
