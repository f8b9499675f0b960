from uuid import UUID

from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from tidemark.audit.models import AuditAction
from tidemark.audit.service import AuditActor, record_access
from tidemark.billing import settlement
from tidemark.billing.errors import IdempotencyKeyReusedError, InvoiceClosedError
from tidemark.billing.gateway_accounts import Merchant, require_merchant
from tidemark.billing.guards import check_confirmation
from tidemark.billing.ledger import Debt, lock_ledger, unfreeze_unbilled_rate
from tidemark.billing.models import Invoice, InvoiceCounter, InvoiceState
from tidemark.billing.schemas import InvoiceRequest
from tidemark.core.clock import get_current_time
from tidemark.core.queries import insert_once, lock_record
from tidemark.rates.pricing import freeze_case_rate

FIRST_INVOICE_NUMBER = 1001


def create_invoice(db: Session, actor: AuditActor, appointment_id: UUID, request: InvoiceRequest) -> Invoice:
    ledger = lock_ledger(db, appointment_id)
    invoice = db.get(Invoice, request.idempotency_key)
    if invoice is None:
        check_confirmation(ledger, request, request.amount_cents, ledger.balance_cents)
        invoice = Invoice(
            id=request.idempotency_key,
            appointment_id=appointment_id,
            number=allocate_invoice_number(db, actor.user.org_id),
            amount_cents=request.amount_cents,
        )
        invoice = insert_once(db, invoice, invoice.id)
        ledger.appointment.has_payment = True
        freeze_case_rate(db, ledger.appointment)
        record_access(db, actor, AuditAction.PAYMENT, "invoice", ledger.appointment.patient_id)
    if (invoice.appointment_id, invoice.amount_cents) != (appointment_id, request.amount_cents):
        raise IdempotencyKeyReusedError(invoice.id)
    return invoice


def void_invoice(db: Session, actor: AuditActor, merchant: Merchant | None, invoice: Invoice) -> None:
    ledger = lock_ledger(db, invoice.appointment_id)
    state = ledger.get_invoice_state(invoice)
    if state is InvoiceState.VOID:
        return
    if state is InvoiceState.PAID:
        raise InvoiceClosedError(f"Invoice with id={invoice.id} is paid")
    if link := ledger.find_open_link(Debt.from_invoice(invoice)):
        settlement.cancel_link(db, require_merchant(merchant), link)
        # Cancelling released the row lock, so every check runs again.
        void_invoice(db, actor, merchant, invoice)
    else:
        invoice.voided_at = get_current_time()
        unfreeze_unbilled_rate(db, ledger.appointment)
        record_access(db, actor, AuditAction.PAYMENT, "invoiceVoid", ledger.appointment.patient_id)


def allocate_invoice_number(db: Session, org_id: UUID) -> int:
    """The counter's row stays locked until the commit, so numbers have no gaps or duplicates."""
    statement = insert(InvoiceCounter).values(org_id=org_id, last_number=FIRST_INVOICE_NUMBER)
    db.execute(statement.on_duplicate_key_update(last_number=InvoiceCounter.last_number + 1))
    return lock_record(db, InvoiceCounter, org_id).last_number
