from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, contains_eager, load_only

from tidemark.accounts.models import User
from tidemark.accounts.service import list_users
from tidemark.appointments.date_ranges import DATE_INDEX_HINT, build_date_range_filter
from tidemark.appointments.models import Appointment, AppointmentStatus
from tidemark.charts.models import Chart
from tidemark.core.batches import split_into_batches
from tidemark.core.queries import get_record
from tidemark.offices.models import Office
from tidemark.patients.models import Patient
from tidemark.production.schemas import ProductionFilter, ProductionLine, ProductionWorksheet
from tidemark.production.totals import build_worksheet
from tidemark.rates.pricing import CasePrice, count_units, price_cases


class ProductionCase(NamedTuple):
    appointment: Appointment
    patient_name: str
    provider_ids: list[UUID]


def load_worksheet(db: Session, filters: ProductionFilter) -> ProductionWorksheet:
    user_names = {user.id: user.display_name for user in list_users(db)}
    lines = []
    for cases in split_into_batches(_list_cases(db, filters)):
        prices = price_cases(db, [case.appointment for case in cases])
        lines += [_build_line(case, prices[case.appointment.id], user_names) for case in cases]
    return build_worksheet(lines)


def _list_cases(db: Session, filters: ProductionFilter) -> list[ProductionCase]:
    query = (
        select(Appointment, Patient.name, Chart.fields["providerIds"])
        .join(Appointment.patient)
        .join(Appointment.office)
        .outerjoin(Chart, Chart.id == Appointment.id)
        .options(
            load_only(
                Appointment.org_id,
                Appointment.patient_id,
                Appointment.payer_id,
                Appointment.provider_ids,
                Appointment.scheduled_start,
            ),
            contains_eager(Appointment.office).load_only(Office.name, Office.timezone),
        )
        .with_hint(Appointment, DATE_INDEX_HINT)
        .where(build_date_range_filter(db, filters.first_date, filters.last_date))
        .where(Appointment.status != AppointmentStatus.CANCELLED)
    )
    if filters.office_id is not None:
        query = query.where(Appointment.office == get_record(db, Office, filters.office_id))
    # The chart names who worked the case, which can differ from who was scheduled.
    cases = [
        ProductionCase(
            appointment,
            patient_name,
            list(map(UUID, charted_ids)) if charted_ids else appointment.provider_ids,
        )
        for appointment, patient_name, charted_ids in db.execute(query)
    ]
    if filters.provider_id is not None:
        provider = get_record(db, User, filters.provider_id)
        cases = [case for case in cases if provider.id in case.provider_ids]
    # ORDER BY would copy each chart's JSON into MySQL's sort buffer, which a large one overflows.
    return sorted(
        cases,
        key=lambda case: (case.appointment.local_date, case.appointment.scheduled_start, case.appointment.id),
    )


def _build_line(case: ProductionCase, price: CasePrice, user_names: dict[UUID, str]) -> ProductionLine:
    appointment, rate, minutes = case.appointment, price.rate, price.minutes
    return ProductionLine(
        appointment_id=appointment.id,
        date=appointment.local_date,
        patient_id=appointment.patient_id,
        patient_name=case.patient_name,
        office_name=appointment.office.name,
        provider_names=[user_names[user_id] for user_id in case.provider_ids],
        payer_id=price.payer.id,
        payer_name=price.payer.name,
        age_band=price.age_band,
        rate=rate,
        minutes=minutes,
        unit_count=None if rate is None or minutes is None else count_units(rate.unit, minutes),
        amount_cents=price.amount_cents,
        is_raised_to_minimum=price.is_raised_to_minimum,
    )
