"""Queues and delivers invoices and deposit links."""

import asyncio
import logging
from datetime import timedelta
from email.message import EmailMessage
from uuid import UUID, uuid5

from kombu.exceptions import OperationalError
from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.accounts.models import Organization
from tidemark.adapters.mailer import MailDeliveryError
from tidemark.appointments.service import get_appointment
from tidemark.billing import settlement
from tidemark.billing.gateway_accounts import Merchant, find_merchant
from tidemark.billing.ledger import Debt, load_ledger, lock_ledger
from tidemark.billing.messages import build_deposit_message, build_invoice_message
from tidemark.billing.models import (
    BillingEmail,
    BillingEmailState,
    Invoice,
    InvoiceState,
    Payment,
    PaymentMethod,
    PaymentState,
)
from tidemark.core.clock import get_current_time
from tidemark.core.context import AppContext
from tidemark.core.database import scope_to_organization
from tidemark.core.queries import get_record, insert_once, lock_record

logger = logging.getLogger(__name__)

SEND_EMAIL_TASK = "send_billing_email"
DELIVERY_DEADLINE = timedelta(hours=6)


def queue_email(db: Session, email_id: UUID, subject: Invoice | Payment, recipient: str) -> None:
    email = BillingEmail(
        id=email_id,
        appointment_id=subject.appointment_id,
        subject_id=subject.id,
        recipient=recipient,
        state=BillingEmailState.QUEUED,
    )
    insert_once(db, email, email_id)


def publish_email_task(context: AppContext, email_id: UUID) -> None:
    try:
        context.adapters.task_queue.tasks[SEND_EMAIL_TASK].delay(str(email_id))
    except OperationalError:
        logger.warning(
            "The broker is unavailable; the email with id=%s waits for the periodic task", email_id
        )


def deliver_queued_emails(context: AppContext) -> None:
    with context.session_factory() as db:
        query = select(BillingEmail.id).where(BillingEmail.state == BillingEmailState.QUEUED)
        email_ids = db.scalars(query).all()
    for email_id in email_ids:
        publish_email_task(context, email_id)


def deliver_email(context: AppContext, email_id: UUID) -> None:
    """The email's row stays locked throughout, so a second run waits and then finds it sent."""
    with context.session_factory.begin() as db:
        email = lock_record(db, BillingEmail, email_id)
        if email.state is not BillingEmailState.QUEUED:
            return
        message = _prepare_message(context, email)
        if message is None:
            email.state = BillingEmailState.FAILED
            return
        message["To"] = email.recipient
        try:
            asyncio.run(context.adapters.mailer.send_message(message))
            email.state = BillingEmailState.SENT
        except MailDeliveryError as error:
            logger.warning("The email with id=%s was not delivered: %s", email_id, error)
            if get_current_time() > email.created_at + DELIVERY_DEADLINE:
                email.state = BillingEmailState.FAILED


def _prepare_message(context: AppContext, email: BillingEmail) -> EmailMessage | None:
    """Return None if the invoice or link has closed. Creating a link commits, so this has its own session."""
    with context.session_factory() as db:
        scope_to_organization(db, email.org_id)
        organization = get_record(db, Organization, email.org_id)
        appointment = get_appointment(db, email.appointment_id)
        invoice = db.get(Invoice, email.subject_id)
        if invoice is None:
            link = get_record(db, Payment, email.subject_id)
            return build_deposit_message(organization, appointment, link) if link.link_url else None
        if merchant := find_merchant(db, context.adapters.payment_gateway, email.org_id):
            _open_invoice_link(db, merchant, invoice, link_id=uuid5(email.id, "link"))
        ledger = load_ledger(db, appointment)
        is_open = ledger.get_invoice_state(invoice) is InvoiceState.OPEN
        return build_invoice_message(organization, ledger, invoice) if is_open else None


def _open_invoice_link(db: Session, merchant: Merchant, invoice: Invoice, link_id: UUID) -> None:
    """Try once for each `link_id`. If the gateway fails, the invoice goes out without a link."""
    ledger = lock_ledger(db, invoice.appointment_id)
    debt = Debt.from_invoice(invoice)
    is_payable = ledger.is_payable_by_link(debt, invoice.amount_cents)
    if not is_payable or ledger.find_open_link(debt) or db.get(Payment, link_id):
        db.commit()
        return
    link = Payment(
        id=link_id,
        **debt._asdict(),
        method=PaymentMethod.LINK,
        amount_cents=invoice.amount_cents,
        state=PaymentState.PENDING,
    )
    db.add(link)
    settlement.submit_link(db, merchant, link)
