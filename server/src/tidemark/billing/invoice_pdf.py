"""Prints an invoice. It travels by email, so it has no procedure, times or other clinical detail."""

from reportlab.platypus import Flowable

from tidemark.accounts.models import Organization
from tidemark.billing.ledger import Debt, Ledger
from tidemark.billing.models import Invoice, InvoiceState
from tidemark.core.downloads import ExportedFile, build_file_name
from tidemark.pdf import theme
from tidemark.pdf.document import DocumentInfo, render_document
from tidemark.pdf.formatting import format_date, format_money, join_parts
from tidemark.pdf.sections import build_section
from tidemark.pdf.tables import Cell, Column, LabeledValue, build_table, build_value_grid
from tidemark.pdf.text_lines import StyledText

CHARGE_COLUMNS = (
    Column("Date of service", 1),
    Column("Description", 3),
    Column("Amount", 1, theme.align_right(theme.BODY_STYLE)),
)
STATE_LABELS = {InvoiceState.OPEN: "Due on receipt", InvoiceState.PAID: "Paid", InvoiceState.VOID: "Void"}


def render_invoice(organization: Organization, ledger: Ledger, invoice: Invoice) -> ExportedFile:
    patient = ledger.appointment.patient
    state = ledger.get_invoice_state(invoice)
    title = f"Invoice {invoice.number}"
    sender = join_parts(
        organization.name, organization.address, organization.phone, organization.email, separator="\n"
    )
    parties = [
        LabeledValue("From", sender),
        LabeledValue("Bill to", patient.guardian_name or patient.name),
        LabeledValue("Patient", patient.name),
    ]
    content = [
        *build_section("Details", *build_value_grid(parties)),
        *build_section("Charges", build_table(CHARGE_COLUMNS, _list_charge_rows(ledger, invoice, state))),
    ]
    if state is InvoiceState.OPEN:
        content += _build_payment_section(organization, ledger, invoice)
    issue_date = invoice.created_at.astimezone(ledger.appointment.office.zone_info)
    info = DocumentInfo(
        title=title,
        practice_name=organization.name,
        subject=STATE_LABELS[state],
        subject_details=f"Issued {format_date(issue_date)}",
        footer=title,
    )
    return ExportedFile(build_file_name(title, "pdf"), render_document(info, content))


def _list_charge_rows(ledger: Ledger, invoice: Invoice, state: InvoiceState) -> list[list[Cell]]:
    service_date = format_date(ledger.appointment.local_date)
    rows: list[list[Cell]] = [
        [service_date, "Professional services not covered by a deposit", format_money(invoice.amount_cents)]
    ]
    if state is not InvoiceState.OPEN:
        rows.append(["", STATE_LABELS[state], format_money(-invoice.amount_cents)])
    due_cents = invoice.amount_cents if state is InvoiceState.OPEN else 0
    amount_due = StyledText(format_money(due_cents), theme.align_right(theme.TITLE_STYLE))
    return [*rows, ["", StyledText("Amount due", theme.TITLE_STYLE), amount_due]]


def _build_payment_section(organization: Organization, ledger: Ledger, invoice: Invoice) -> list[Flowable]:
    check_text = f"Make it out to {organization.name}, and write invoice {invoice.number} on it."
    rows = [[LabeledValue("By check", check_text)]]
    if (link := ledger.find_open_link(Debt.from_invoice(invoice))) and link.link_url:
        rows.insert(0, [LabeledValue("By card", link.link_url)])
    return build_section("How to pay", *build_value_grid(*rows))
