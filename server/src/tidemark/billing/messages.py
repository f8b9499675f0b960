"""The emails that payers receive. Their subjects and bodies name no patient and no procedure."""

from email.message import EmailMessage

from tidemark.accounts.models import Organization
from tidemark.appointments.models import Appointment
from tidemark.billing.invoice_pdf import render_invoice
from tidemark.billing.ledger import Debt, Ledger
from tidemark.billing.models import Invoice, Payment
from tidemark.pdf.formatting import format_date, format_money, join_parts


def build_deposit_message(
    organization: Organization, appointment: Appointment, link: Payment
) -> EmailMessage:
    return _build_message(
        organization,
        f"Your deposit for {organization.name}",
        f"The deposit for your appointment on {format_date(appointment.local_date)} "
        f"is {format_money(link.amount_cents)}.",
        link,
    )


def build_invoice_message(organization: Organization, ledger: Ledger, invoice: Invoice) -> EmailMessage:
    message = _build_message(
        organization,
        f"Invoice {invoice.number} from {organization.name}",
        f"Your invoice for {format_money(invoice.amount_cents)} is attached.",
        ledger.find_open_link(Debt.from_invoice(invoice)),
    )
    file_name, content = render_invoice(organization, ledger, invoice)
    message.add_attachment(content, maintype="application", subtype="pdf", filename=file_name)
    return message


def _build_message(
    organization: Organization, subject: str, summary: str, link: Payment | None
) -> EmailMessage:
    contact = join_parts(organization.phone, organization.email, separator=" or ")
    message = EmailMessage()
    message["Subject"] = subject
    if organization.email:
        message["Reply-To"] = organization.email
    message.set_content(
        join_parts(
            "Hello,",
            summary,
            f"Pay by card:\n{link.link_url}" if link and link.link_url else None,
            contact and f"Questions? Reach us at {contact}.",
            f"Thank you,\n{organization.name}",
            separator="\n\n",
        )
    )
    return message
