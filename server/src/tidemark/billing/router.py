"""Each route that changes billing returns the appointment's whole billing."""

from http import HTTPStatus
from uuid import UUID

from tidemark.appointments.service import get_appointment
from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access, record_event
from tidemark.auth.access import Coordinator, Database, ProtectedRouter
from tidemark.billing import gateway_accounts, invoice_router, payment_router, service
from tidemark.billing.dependencies import OptionalMerchant
from tidemark.billing.models import Payment
from tidemark.billing.schemas import (
    BillingResponse,
    BillingTotals,
    GatewayKeyRequest,
    GatewaySettingsResponse,
)
from tidemark.billing.settlement import settle_before_read
from tidemark.core.context import Context
from tidemark.core.schemas import CalendarDate

router = ProtectedRouter(tags=["billing"])
router.include_router(payment_router.router)
router.include_router(invoice_router.router)


@router.get("/appointments/{appointment_id}/billing")
def get_billing(
    appointment_id: UUID, actor: Coordinator, db: Database, merchant: OptionalMerchant
) -> BillingResponse:
    """First asks the gateway about each pending or unknown payment."""
    appointment = get_appointment(db, appointment_id)
    settle_before_read(db, merchant, Payment.appointment_id == appointment_id)
    record_access(db, actor, AuditAction.READ, "billing", appointment.patient_id)
    return service.get_billing(db, merchant, appointment_id)


@router.get("/billing/day")
def get_day_billing(date: CalendarDate, actor: Coordinator, db: Database) -> dict[UUID, BillingTotals]:
    """The totals of a day's appointments, by appointment id."""
    ledgers = service.list_day_ledgers(db, date)
    record_access(db, actor, AuditAction.READ, "billing", *(item.appointment.patient_id for item in ledgers))
    return {ledger.appointment.id: BillingTotals.model_validate(ledger) for ledger in ledgers}


@router.get("/billing/gateway")
def get_gateway_settings(
    _actor: Coordinator, context: Context, merchant: OptionalMerchant
) -> GatewaySettingsResponse:
    is_available = context.adapters.payment_gateway is not None
    return GatewaySettingsResponse(is_available=is_available, is_connected=merchant is not None)


@router.put("/billing/gateway", status_code=HTTPStatus.NO_CONTENT)
def set_gateway_key(request: GatewayKeyRequest, actor: Coordinator, db: Database, context: Context) -> None:
    """Checks the key with the gateway and stores it encrypted. No route returns it."""
    gateway_accounts.set_api_key(db, context.adapters.payment_gateway, actor.user.org_id, request.api_key)
    record_event(db, actor, AuditAction.UPDATE, "paymentKey")


@router.delete("/billing/gateway", status_code=HTTPStatus.NO_CONTENT)
def remove_gateway_key(actor: Coordinator, db: Database) -> None:
    gateway_accounts.remove_api_key(db)
    record_event(db, actor, AuditAction.DELETE, "paymentKey")
