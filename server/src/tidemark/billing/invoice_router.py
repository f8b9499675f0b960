from uuid import UUID

from tidemark.accounts.models import Organization
from tidemark.appointments.service import get_appointment
from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Coordinator, Database, ProtectedRouter, Provider
from tidemark.billing import invoices, payments, service
from tidemark.billing.dependencies import Emails, OptionalMerchant
from tidemark.billing.errors import InvoiceClosedError
from tidemark.billing.invoice_pdf import render_invoice
from tidemark.billing.ledger import Debt, load_ledger, lock_ledger
from tidemark.billing.models import Invoice, InvoiceState
from tidemark.billing.schemas import (
    BillingEmailRequest,
    BillingResponse,
    InvoicePaymentRequest,
    InvoiceRequest,
)
from tidemark.core.downloads import PdfResponse, build_download_headers
from tidemark.core.queries import get_record

router = ProtectedRouter()


@router.post("/appointments/{appointment_id}/invoices")
def create_invoice(
    appointment_id: UUID,
    request: InvoiceRequest,
    actor: Provider,
    db: Database,
    merchant: OptionalMerchant,
    emails: Emails,
) -> BillingResponse:
    """`amountCents` must equal the balance. The invoice's id is the `idempotencyKey`."""
    invoice = invoices.create_invoice(db, actor, appointment_id, request)
    if request.email:
        emails.add_email(invoice.id, invoice, request.email)
    return service.get_billing(db, merchant, appointment_id)


@router.post("/invoices/{invoice_id}/payments")
def mark_invoice_paid(
    invoice_id: UUID,
    request: InvoicePaymentRequest,
    actor: Provider,
    db: Database,
    merchant: OptionalMerchant,
) -> BillingResponse:
    """First cancels the invoice's link and confirms that it is unpaid."""
    invoice = get_record(db, Invoice, invoice_id)
    payments.collect_payment(db, actor, merchant, Debt.from_invoice(invoice), request)
    return service.get_billing(db, merchant, invoice.appointment_id)


@router.post("/invoices/{invoice_id}/void")
def void_invoice(
    invoice_id: UUID, actor: Provider, db: Database, merchant: OptionalMerchant
) -> BillingResponse:
    """First cancels the invoice's link and confirms that it is unpaid."""
    invoice = get_record(db, Invoice, invoice_id)
    invoices.void_invoice(db, actor, merchant, invoice)
    return service.get_billing(db, merchant, invoice.appointment_id)


@router.post("/invoices/{invoice_id}/emails")
def email_invoice(
    invoice_id: UUID,
    request: BillingEmailRequest,
    _actor: Provider,
    db: Database,
    merchant: OptionalMerchant,
    emails: Emails,
) -> BillingResponse:
    invoice = get_record(db, Invoice, invoice_id)
    state = lock_ledger(db, invoice.appointment_id).get_invoice_state(invoice)
    if state is not InvoiceState.OPEN:
        raise InvoiceClosedError(f"Invoice with id={invoice_id} has state={state}")
    emails.add_email(request.idempotency_key, invoice, request.email)
    return service.get_billing(db, merchant, invoice.appointment_id)


@router.get("/exports/invoice/{invoice_id}", response_class=PdfResponse)
def export_invoice(invoice_id: UUID, actor: Coordinator, db: Database) -> PdfResponse:
    invoice = get_record(db, Invoice, invoice_id)
    ledger = load_ledger(db, get_appointment(db, invoice.appointment_id))
    record_access(db, actor, AuditAction.EXPORT, "invoice", ledger.appointment.patient_id)
    file_name, content = render_invoice(get_record(db, Organization, invoice.org_id), ledger, invoice)
    return PdfResponse(content, headers=build_download_headers(file_name))
