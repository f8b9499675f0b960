from typing import Annotated
from uuid import UUID

from fastapi import BackgroundTasks, Depends

from tidemark.appointments.service import lock_appointment
from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Database, Member
from tidemark.billing import emails
from tidemark.billing.gateway_accounts import Merchant, find_merchant
from tidemark.billing.models import BillingEmail, Invoice, Payment
from tidemark.core.context import Context


def find_current_merchant(actor: Member, db: Database, context: Context) -> Merchant | None:
    return find_merchant(db, context.adapters.payment_gateway, actor.user.org_id)


OptionalMerchant = Annotated[Merchant | None, Depends(find_current_merchant)]


class EmailQueue:
    """Stores an email with the request's transaction, and publishes its task after the response."""

    def __init__(self, actor: Member, db: Database, context: Context, tasks: BackgroundTasks) -> None:
        self.actor = actor
        self.db = db
        self.context = context
        self.tasks = tasks

    def add_email(self, email_id: UUID, subject: Invoice | Payment, recipient: str) -> None:
        appointment = lock_appointment(self.db, subject.appointment_id)
        if self.db.get(BillingEmail, email_id) is None:
            emails.queue_email(self.db, email_id, subject, recipient)
            resource = "invoice" if isinstance(subject, Invoice) else "paymentLink"
            record_access(self.db, self.actor, AuditAction.SEND, resource, appointment.patient_id)
            self.tasks.add_task(emails.publish_email_task, self.context, email_id)


Emails = Annotated[EmailQueue, Depends()]
