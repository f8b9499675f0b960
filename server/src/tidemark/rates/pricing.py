import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tidemark.accounts.models import Organization
from tidemark.appointments.models import Appointment
from tidemark.core.queries import get_record, insert_once
from tidemark.offices.models import Office
from tidemark.patients.models import Patient
from tidemark.payers.models import Payer, PayerKind
from tidemark.payers.service import list_payers
from tidemark.pdf.ages import count_whole_months
from tidemark.rates.models import FrozenRate, RateUnit
from tidemark.rates.rate_table import load_rate_table
from tidemark.rates.schemas import AgeBand, Rate
from tidemark.submissions.billable_times import load_billable_times
from tidemark.submissions.models import Submission

MINUTES_BY_UNIT = {RateUnit.MINUTE: 1, RateUnit.QUARTER_HOUR: 15}


def count_units(unit: RateUnit, minutes: int) -> int:
    """A started unit counts in full."""
    return math.ceil(minutes / MINUTES_BY_UNIT[unit])


def compute_charge_cents(rate: Rate, minutes: int) -> int:
    return count_units(rate.unit, minutes) * rate.amount_cents


@dataclass(frozen=True)
class CasePrice:
    """`anes_start` and `anes_end` include corrections by addenda. `rate` is None when it is missing."""

    anes_start: datetime | None
    anes_end: datetime | None
    payer: Payer
    age_band: AgeBand
    rate: Rate | None
    minimum_cents: int
    can_bill_overage: bool

    @property
    def minutes(self) -> int | None:
        """Whole minutes of anesthesia, or None until the chart has a start and an end, in that order."""
        if self.anes_start is None or self.anes_end is None or self.anes_end < self.anes_start:
            return None
        return (self.anes_end - self.anes_start) // timedelta(minutes=1)

    @property
    def time_charge_cents(self) -> int | None:
        if self.rate is None or self.minutes is None:
            return None
        return compute_charge_cents(self.rate, self.minutes)

    @property
    def amount_cents(self) -> int | None:
        """The fee for the whole case: the time charge, raised to the minimum."""
        time_charge_cents = self.time_charge_cents
        return None if time_charge_cents is None else max(time_charge_cents, self.minimum_cents)

    @property
    def is_raised_to_minimum(self) -> bool:
        return self.amount_cents != self.time_charge_cents


def price_cases(db: Session, appointments: Sequence[Appointment]) -> dict[UUID, CasePrice]:
    """Return a price for every appointment, by id, in a fixed number of queries."""
    if not appointments:
        return {}
    organization = get_record(db, Organization, appointments[0].org_id)
    appointment_ids = [appointment.id for appointment in appointments]
    payers = list_payers(db, organization.id)
    payers_by_id = {payer.id: payer for payer in payers}
    table = load_rate_table(db, organization.id)
    current_rates = {(rate.payer_id, rate.min_age): rate for rate in table.rates}
    frozen_rates = {
        (frozen.appointment_id, frozen.payer_id): frozen
        for frozen in db.scalars(select(FrozenRate).where(FrozenRate.appointment_id.in_(appointment_ids)))
    }
    payer_ids = {appointment.id: appointment.payer_id or payers[0].id for appointment in appointments}
    unfrozen_ids = [key for key, payer_id in payer_ids.items() if (key, payer_id) not in frozen_rates]
    ages = _load_ages(db, unfrozen_ids) if unfrozen_ids else {}
    times_by_id = load_billable_times(db, appointment_ids)

    def price_case(appointment: Appointment) -> CasePrice:
        payer = payers_by_id[payer_ids[appointment.id]]
        if frozen := frozen_rates.get((appointment.id, payer.id)):
            age_band = AgeBand.model_validate(frozen)
            minimum_cents = frozen.minimum_cents
        else:
            age_band = [band for band in table.age_bands if band.min_age <= ages[appointment.id]][-1]
            minimum_cents = organization.insurance_minimum if payer.kind is PayerKind.INSURANCE else 0
        rate = frozen or current_rates.get((payer.id, age_band.min_age))
        times = times_by_id.get(appointment.id)
        return CasePrice(
            anes_start=times.anes_start if times else None,
            anes_end=times.anes_end if times else None,
            payer=payer,
            age_band=age_band,
            rate=Rate(amount_cents=rate.amount_cents, unit=rate.unit) if rate else None,
            minimum_cents=minimum_cents,
            can_bill_overage=(frozen or payer).can_bill_overage,
        )

    return {appointment.id: price_case(appointment) for appointment in appointments}


def freeze_case_rate(db: Session, appointment: Appointment) -> None:
    """Store the case's current terms. Does nothing if the rate is frozen already, or missing."""
    freeze_case_rates(db, [appointment])


def freeze_case_rates(db: Session, appointments: Sequence[Appointment]) -> None:
    for appointment_id, price in price_cases(db, appointments).items():
        if price.rate is not None:
            frozen = FrozenRate(
                appointment_id=appointment_id,
                payer_id=price.payer.id,
                minimum_cents=price.minimum_cents,
                can_bill_overage=price.can_bill_overage,
                **dict(price.age_band),
                **dict(price.rate),
            )
            insert_once(db, frozen, (appointment_id, price.payer.id))


def unfreeze_case_rate(db: Session, appointment_id: UUID) -> None:
    """Make the case follow the current terms again, unless its chart was sent."""
    if db.get(Submission, appointment_id) is None:
        db.execute(delete(FrozenRate).where(FrozenRate.appointment_id == appointment_id))


def _load_ages(db: Session, appointment_ids: list[UUID]) -> dict[UUID, int]:
    """Return each patient's age in years on the office-local day of service."""
    rows = db.execute(
        select(Appointment.id, Appointment.scheduled_start, Office.timezone, Patient.dob)
        .join(Appointment.patient)
        .join(Appointment.office)
        .where(Appointment.id.in_(appointment_ids))
    )
    return {
        appointment_id: max(0, count_whole_months(dob, start.astimezone(ZoneInfo(timezone)).date()) // 12)
        for appointment_id, start, timezone, dob in rows
    }
