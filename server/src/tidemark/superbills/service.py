from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.accounts.models import Organization, User
from tidemark.appointments.models import Appointment, AppointmentStatus
from tidemark.billing.models import Payment, PaymentState
from tidemark.charts.chart_view import build_chart_view
from tidemark.charts.models import Chart
from tidemark.charts.schemas.chart import ChartResponse
from tidemark.core.queries import get_record
from tidemark.rates.pricing import CasePrice, price_cases
from tidemark.superbills.coding import ServiceLine, build_service_lines, select_codes
from tidemark.superbills.errors import (
    SuperbillCaseCancelledError,
    SuperbillRateMissingError,
    SuperbillTimeMissingError,
)


@dataclass(frozen=True)
class Superbill:
    organization: Organization
    appointment: Appointment
    chart: ChartResponse
    providers: list[User]
    price: CasePrice
    service_lines: list[ServiceLine]
    payments: Sequence[Payment]


def load_superbill(db: Session, appointment: Appointment) -> Superbill:
    if appointment.status is AppointmentStatus.CANCELLED:
        raise SuperbillCaseCancelledError(f"appointment_id={appointment.id} is cancelled")
    price = price_cases(db, [appointment])[appointment.id]
    if not price.minutes:
        raise SuperbillTimeMissingError(f"appointment_id={appointment.id} has minutes={price.minutes}")
    if price.rate is None or price.amount_cents is None:
        raise SuperbillRateMissingError(f"appointment_id={appointment.id} has no rate")

    chart = build_chart_view(db, get_record(db, Chart, appointment.id))
    signer_ids = [chart.sent_by_id] if chart.sent_by_id else []
    payments_query = (
        select(Payment)
        .where(Payment.appointment_id == appointment.id, Payment.state == PaymentState.SUCCEEDED)
        .order_by(Payment.settled_at)
    )
    return Superbill(
        organization=get_record(db, Organization, appointment.org_id),
        appointment=appointment,
        chart=chart,
        providers=[get_record(db, User, user_id) for user_id in chart.provider_ids or signer_ids],
        price=price,
        service_lines=build_service_lines(select_codes(chart), price.rate, price.minutes, price.amount_cents),
        payments=db.scalars(payments_query).all(),
    )
