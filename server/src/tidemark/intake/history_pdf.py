from reportlab.platypus import Flowable

from tidemark.intake.answers import IntakeAnswers
from tidemark.intake.labels import CONDITION_LABELS, FOLLOW_UP_LABELS, LANGUAGE_LABELS, LAST_TAKEN_LABELS
from tidemark.intake.models import IntakeLanguage
from tidemark.intake.signed_documents import SignedIntake, render_signed_document
from tidemark.pdf import theme
from tidemark.pdf.formatting import format_date, format_quantity, join_parts
from tidemark.pdf.sections import NOTE_STYLE, build_section
from tidemark.pdf.tables import Cell, Column, LabeledValue, build_table, build_value_grid
from tidemark.pdf.text import build_paragraph
from tidemark.pdf.text_lines import StyledText

ALLERGY_COLUMNS = [Column("Allergic to", style=theme.ALERT_STYLE), Column("Reaction", 2)]
MEDICATION_COLUMNS = [Column("Medication", style=theme.STRONG_STYLE), Column("Dose"), Column("Last taken")]
CONDITION_COLUMNS = [Column("Question", 5), Column("Answer"), Column("Details", 5)]


def render_health_history(intake: SignedIntake) -> bytes:
    answers = intake.answers
    allergy_rows: list[list[Cell]] = [[item.substance, item.reaction] for item in answers.allergies]
    medication_rows: list[list[Cell]] = [
        [item.name, item.dose, LAST_TAKEN_LABELS[item.last_taken]] for item in answers.medications
    ]
    content = [
        *build_section("Patient, as entered", *_build_details(intake)),
        *_build_table_section("Allergies", ALLERGY_COLUMNS, allergy_rows),
        *_build_table_section("Medications", MEDICATION_COLUMNS, medication_rows),
        *_build_table_section("Health questions", CONDITION_COLUMNS, _list_condition_rows(answers)),
    ]
    if answers.notes.strip():
        content += build_section("Notes for the provider", build_paragraph(answers.notes, NOTE_STYLE))
    return render_signed_document(intake, "Health history", content, IntakeLanguage.ENGLISH)


def _build_details(intake: SignedIntake) -> list[Flowable]:
    details = intake.answers.details
    return build_value_grid(
        [
            LabeledValue("Name", details.name),
            LabeledValue("Date of birth", format_date(details.dob)),
            LabeledValue("Sex", details.sex.capitalize()),
            LabeledValue("Weight", format_quantity(details.weight_kg, "kg") if details.weight_kg else None),
        ],
        [
            LabeledValue("Phone", details.phone),
            LabeledValue("Email", details.email),
            LabeledValue("Insurance", join_parts(details.insurance_carrier, details.insurance_member_id)),
            LabeledValue("Answered in", LANGUAGE_LABELS[intake.form.language]),
        ],
    )


def _build_table_section(title: str, columns: list[Column], rows: list[list[Cell]]) -> list[Flowable]:
    return build_section(
        title, build_table(columns, rows) if rows else build_paragraph("None reported", NOTE_STYLE)
    )


def _list_condition_rows(answers: IntakeAnswers) -> list[list[Cell]]:
    rows: list[list[Cell]] = [
        [
            StyledText(CONDITION_LABELS[condition.key], theme.STRONG_STYLE),
            StyledText("Yes", theme.STRONG_STYLE),
            join_parts(*(FOLLOW_UP_LABELS[key] for key in condition.follow_ups), condition.note),
        ]
        for condition in answers.conditions
    ]
    rows.extend([CONDITION_LABELS[key], "No", ""] for key in answers.denied_conditions)
    return rows
