from uuid import UUID

from tidemark.accounts.models import Role
from tidemark.appointments.service import get_appointment
from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Coordinator, Database, ProtectedRouter, Provider, check_role
from tidemark.billing import payments, service, settlement
from tidemark.billing.dependencies import Emails, OptionalMerchant
from tidemark.billing.errors import LinkClosedError
from tidemark.billing.gateway_accounts import require_merchant
from tidemark.billing.ledger import Debt, load_ledger
from tidemark.billing.models import Payment, PaymentKind
from tidemark.billing.schemas import (
    BillingEmailRequest,
    BillingResponse,
    DepositPaymentRequest,
    OveragePaymentRequest,
    PaymentResponse,
    RefundRequest,
)
from tidemark.core.queries import get_record

router = ProtectedRouter()


@router.post("/appointments/{appointment_id}/deposit-payments")
def collect_deposit(
    appointment_id: UUID,
    request: DepositPaymentRequest,
    actor: Coordinator,
    db: Database,
    merchant: OptionalMerchant,
) -> BillingResponse:
    """Creates a payment link, or records a payment after cancelling the open link."""
    payments.collect_payment(db, actor, merchant, Debt(appointment_id, PaymentKind.DEPOSIT), request)
    return service.get_billing(db, merchant, appointment_id)


@router.post("/appointments/{appointment_id}/overage-payments")
def collect_overage(
    appointment_id: UUID,
    request: OveragePaymentRequest,
    actor: Provider,
    db: Database,
    merchant: OptionalMerchant,
) -> BillingResponse:
    """A decline or a gateway timeout is a 200 response whose payment is `failed` or `unknown`."""
    payments.collect_payment(db, actor, merchant, Debt(appointment_id, PaymentKind.OVERAGE), request)
    return service.get_billing(db, merchant, appointment_id)


@router.get("/payments/{payment_id}")
def get_payment(
    payment_id: UUID, actor: Coordinator, db: Database, merchant: OptionalMerchant
) -> PaymentResponse:
    """First asks the gateway if the payment is pending or unknown."""
    payment = get_record(db, Payment, payment_id)
    settlement.settle_before_read(db, merchant, Payment.id == payment_id)
    appointment = get_appointment(db, payment.appointment_id)
    record_access(db, actor, AuditAction.READ, "billing", appointment.patient_id)
    return service.build_payment_response(load_ledger(db, appointment), payment)


@router.post("/payments/{payment_id}/refunds")
def refund_payment(
    payment_id: UUID, request: RefundRequest, actor: Coordinator, db: Database, merchant: OptionalMerchant
) -> BillingResponse:
    """Office staff and admins may refund only deposits."""
    payment = get_record(db, Payment, payment_id)
    if payment.kind is not PaymentKind.DEPOSIT:
        check_role(actor, (Role.PROVIDER,))
    payments.refund_payment(db, actor, merchant, payment, request)
    return service.get_billing(db, merchant, payment.appointment_id)


@router.post("/payments/{payment_id}/cancel")
def cancel_deposit_link(
    payment_id: UUID, actor: Coordinator, db: Database, merchant: OptionalMerchant
) -> BillingResponse:
    link = payments.get_deposit_link(db, payment_id)
    settlement.cancel_link(db, require_merchant(merchant), link)
    patient_id = get_appointment(db, link.appointment_id).patient_id
    record_access(db, actor, AuditAction.PAYMENT, "linkCancellation", patient_id)
    return service.get_billing(db, merchant, link.appointment_id)


@router.post("/payments/{payment_id}/emails")
def email_deposit_link(
    payment_id: UUID,
    request: BillingEmailRequest,
    _actor: Coordinator,
    db: Database,
    merchant: OptionalMerchant,
    emails: Emails,
) -> BillingResponse:
    link = payments.get_deposit_link(db, payment_id)
    if link.link_url is None:
        raise LinkClosedError(f"Payment with id={payment_id} has no open link")
    emails.add_email(request.idempotency_key, link, request.email)
    return service.get_billing(db, merchant, link.appointment_id)
