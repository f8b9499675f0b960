from datetime import datetime

from reportlab.platypus import Flowable

from tidemark.billing.models import PaymentKind, PaymentMethod
from tidemark.charts.models import ChartState
from tidemark.pdf import theme
from tidemark.pdf.document import DocumentInfo, render_document
from tidemark.pdf.formatting import format_date, format_money, format_time, join_parts
from tidemark.pdf.sections import NOTE_STYLE, build_section
from tidemark.pdf.tables import Cell, Column, LabeledValue, build_table, build_value_grid
from tidemark.pdf.text import build_paragraph
from tidemark.pdf.text_lines import StyledText
from tidemark.records.labels import AIRWAY_DEVICES, ANESTHESIA_TYPES
from tidemark.superbills.coding import list_airway_devices
from tidemark.superbills.service import Superbill

NUMBER_STYLE = theme.align_right(theme.BODY_STYLE)
SERVICE_COLUMNS = (
    Column("CDT code", 1, theme.STRONG_STYLE),
    Column("Service", 4.6),
    Column("Units", 1, NUMBER_STYLE),
    Column("Fee", 1.3, NUMBER_STYLE),
)
PAYMENT_COLUMNS = (
    Column("Date", 1),
    Column("Payment", 4.6),
    Column("Method", 1, NUMBER_STYLE),
    Column("Amount", 1.3, NUMBER_STYLE),
)
KIND_LABELS = {PaymentKind.DEPOSIT: "Deposit", PaymentKind.OVERAGE: "Balance", PaymentKind.INVOICE: "Invoice"}
NON_CARD_METHOD_LABELS = {PaymentMethod.CASH: "Cash", PaymentMethod.CHECK: "Check"}
MISSING_CODE = StyledText("Not coded", theme.ALERT_STYLE)
MISSING_CODE_NOTE = (
    "The chart has no anesthesia type. The provider must supply the codes before a claim is filed."
)


def render_superbill(superbill: Superbill) -> bytes:
    appointment = superbill.appointment
    info = DocumentInfo(
        title="Superbill",
        practice_name=superbill.organization.name,
        subject=appointment.patient.name,
        subject_details=f"Date of service {format_date(appointment.local_date)}",
        footer="A statement of services for an insurance claim. It is not a request for payment.",
        is_draft=superbill.chart.state is ChartState.DRAFT,
    )
    content = [
        *build_section("Patient", *_build_patient(superbill)),
        *build_section("Provider", *_build_providers(superbill)),
        *build_section("Visit", *_build_visit(superbill)),
        *build_section("Services", *_build_services(superbill)),
        *build_section("Payments", *_build_payments(superbill)),
    ]
    return render_document(info, content)


def _build_patient(superbill: Superbill) -> list[Flowable]:
    patient = superbill.appointment.patient
    return build_value_grid(
        [
            LabeledValue("Name", patient.name, style=theme.STRONG_STYLE),
            LabeledValue("Date of birth", format_date(patient.dob)),
            LabeledValue("Parent or guardian", patient.guardian_name),
        ],
        [
            LabeledValue("Insurance", patient.insurance_carrier),
            LabeledValue("Member ID", patient.insurance_member_id),
            LabeledValue("Group number", patient.insurance_group_number),
        ],
    )


def _build_providers(superbill: Superbill) -> list[Flowable]:
    organization = superbill.organization
    provider_rows = [
        [
            LabeledValue(
                "Name",
                join_parts(user.display_name, user.credentials, separator=", "),
                style=theme.STRONG_STYLE,
            ),
            LabeledValue("NPI", user.npi),
            LabeledValue("License", user.license_number),
        ]
        for user in superbill.providers
    ]
    practice_row = [
        LabeledValue("Practice", organization.name),
        LabeledValue("Tax ID", organization.tax_id),
        LabeledValue(
            "Address and phone", join_parts(organization.address, organization.phone, separator="\n")
        ),
    ]
    return build_value_grid(*provider_rows, practice_row)


def _build_visit(superbill: Superbill) -> list[Flowable]:
    appointment, chart, price = superbill.appointment, superbill.chart, superbill.price
    office = appointment.office

    def format_case_time(instant: datetime | None) -> str | None:
        return format_time(instant, office.zone_info, appointment.local_date) if instant else None

    return build_value_grid(
        [
            LabeledValue("Date of service", format_date(appointment.local_date)),
            LabeledValue("Dentist", chart.dentist or appointment.dentist),
            LabeledValue("Office", join_parts(office.name, office.address, separator="\n")),
        ],
        [
            LabeledValue("Procedure", chart.procedure or appointment.procedure),
            LabeledValue(
                "Anesthesia type", chart.anesthesia_type and ANESTHESIA_TYPES[chart.anesthesia_type]
            ),
            LabeledValue(
                "Airway", ", ".join(AIRWAY_DEVICES[device] for device in list_airway_devices(chart))
            ),
        ],
        [
            LabeledValue("Anesthesia start", format_case_time(price.anes_start)),
            LabeledValue("Anesthesia end", format_case_time(price.anes_end)),
            LabeledValue("Anesthesia time", f"{price.minutes} min"),
        ],
    )


def _build_services(superbill: Superbill) -> list[Flowable]:
    lines = superbill.service_lines
    rows: list[list[Cell]] = [
        [line.code or MISSING_CODE, line.label, str(line.unit_count), format_money(line.fee_cents)]
        for line in lines
    ]
    total_row = _build_total_row("Total fee", sum(line.fee_cents for line in lines))
    table = build_table(SERVICE_COLUMNS, [*rows, total_row])
    return (
        [table]
        if superbill.chart.anesthesia_type
        else [table, build_paragraph(MISSING_CODE_NOTE, NOTE_STYLE)]
    )


def _build_payments(superbill: Superbill) -> list[Flowable]:
    if not superbill.payments:
        return []
    zone = superbill.appointment.office.zone_info
    rows: list[list[Cell]] = [
        [
            format_date((payment.settled_at or payment.created_at).astimezone(zone)),
            "Refund" if payment.is_refund else KIND_LABELS[payment.kind],
            NON_CARD_METHOD_LABELS.get(payment.method, "Card"),
            format_money(payment.received_cents),
        ]
        for payment in superbill.payments
    ]
    total_row = _build_total_row("Total paid", sum(payment.received_cents for payment in superbill.payments))
    return [build_table(PAYMENT_COLUMNS, [*rows, total_row])]


def _build_total_row(label: str, cents: int) -> list[Cell]:
    amount = StyledText(format_money(cents), theme.align_right(theme.HEADING_STYLE))
    return ["", StyledText(label, theme.HEADING_STYLE), "", amount]
