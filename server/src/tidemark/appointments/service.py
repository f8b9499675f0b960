from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from tidemark.accounts.models import Role, User
from tidemark.appointments.errors import (
    AppointmentHasChartError,
    AppointmentHasPaymentError,
    AppointmentNotDeletableError,
    OfficeArchivedError,
    PayerArchivedError,
)
from tidemark.appointments.models import Appointment, AppointmentStatus
from tidemark.appointments.schemas import (
    AppointmentCreateRequest,
    AppointmentResponse,
    AppointmentUpdateRequest,
)
from tidemark.auth.errors import ForbiddenError
from tidemark.core.clock import get_current_time
from tidemark.core.errors import NotFoundError
from tidemark.core.queries import apply_changes, get_record, insert_once, lock_record
from tidemark.offices.models import Office
from tidemark.patients.models import Patient
from tidemark.payers.models import Payer

STATUS_FIELDS = {"status", "cancel_reason"}


def get_appointment(db: Session, appointment_id: UUID) -> Appointment:
    return _reject_deleted(get_record(db, Appointment, appointment_id))


def lock_appointment(db: Session, appointment_id: UUID) -> Appointment:
    return _reject_deleted(lock_record(db, Appointment, appointment_id))


def create_appointment(db: Session, request: AppointmentCreateRequest) -> Appointment:
    if existing_appointment := db.get(Appointment, request.id):
        return existing_appointment
    _check_references(db, dict(request))
    return insert_once(db, Appointment(**dict(request)), request.id)


def update_appointment(
    db: Session, user: User, appointment_id: UUID, request: AppointmentUpdateRequest
) -> Appointment:
    changes = request.get_changes()
    if user.role is Role.ANES_ASSISTANT and not changes.keys() <= STATUS_FIELDS:
        raise ForbiddenError(f"role={user.role} may change only status and cancelReason")
    appointment = lock_appointment(db, appointment_id)
    # An appointment may keep an office or payer that was archived after it was booked.
    _check_references(
        db, {name: value for name, value in changes.items() if getattr(appointment, name) != value}
    )
    if changes.get("patient_id", appointment.patient_id) != appointment.patient_id:
        _check_patient_changeable(appointment)
    if changes.get("status", appointment.status) is not AppointmentStatus.CANCELLED:
        changes["cancel_reason"] = None
    apply_changes(appointment, changes, request.version)
    return appointment


def delete_appointment(db: Session, appointment_id: UUID) -> Appointment:
    """Soft-delete the appointment. A repeated request succeeds."""
    appointment = lock_record(db, Appointment, appointment_id)
    if not appointment.is_deletable:
        raise AppointmentNotDeletableError(f"Appointment with id={appointment_id} has a chart or a payment")
    appointment.deleted_at = appointment.deleted_at or get_current_time()
    return appointment


def advance_status(db: Session, appointment_id: UUID, status: AppointmentStatus) -> None:
    """Follow the chart's progress. A completed or cancelled appointment keeps its status."""
    appointment = lock_appointment(db, appointment_id)
    if appointment.status not in (AppointmentStatus.COMPLETED, AppointmentStatus.CANCELLED):
        apply_changes(appointment, {"status": status}, expected_version=None)


def build_appointment_response(user: User, appointment: Appointment) -> AppointmentResponse:
    response = AppointmentResponse.model_validate(appointment)
    redact_money(user, [response])
    return response


def redact_money(user: User, responses: Iterable[AppointmentResponse]) -> None:
    """Clear the money fields of `responses` if `user` may not see them."""
    if not user.can_see_money:
        for response in responses:
            response.deposit_cents = response.payment_method_ref = None


def _check_patient_changeable(appointment: Appointment) -> None:
    if appointment.has_chart:
        raise AppointmentHasChartError(
            f"Appointment with id={appointment.id} has a chart; patient_id is fixed"
        )
    if appointment.has_payment:
        raise AppointmentHasPaymentError(
            f"Appointment with id={appointment.id} has a payment; patient_id is fixed"
        )


def _reject_deleted(appointment: Appointment) -> Appointment:
    if appointment.deleted_at is not None:
        raise NotFoundError(Appointment.__name__, appointment.id)
    return appointment


def _check_references(db: Session, values: Mapping[str, Any]) -> None:
    """Refuse archived records and those of another organization, which a foreign key would accept."""
    if "patient_id" in values:
        get_record(db, Patient, values["patient_id"])
    if (office_id := values.get("office_id")) and get_record(db, Office, office_id).is_archived:
        raise OfficeArchivedError(f"Office with id={office_id} is archived")
    if (payer_id := values.get("payer_id")) and get_record(db, Payer, payer_id).is_archived:
        raise PayerArchivedError(f"Payer with id={payer_id} is archived")
    for user_id in [*values.get("provider_ids", []), *values.get("anes_assistant_ids", [])]:
        get_record(db, User, user_id)
