"""The header and the signature section that every intake document has."""

from collections.abc import Sequence
from dataclasses import dataclass
from zoneinfo import ZoneInfo

from reportlab.platypus import Flowable

from tidemark.intake.answers import IntakeAnswers
from tidemark.intake.labels import SIGNATURE_LABELS
from tidemark.intake.models import IntakeForm, IntakeLanguage
from tidemark.intake.schemas import SIGNATURE_HEIGHT, SIGNATURE_WIDTH, SignatureStroke
from tidemark.patients.models import Patient
from tidemark.pdf import theme
from tidemark.pdf.document import DocumentInfo, render_document
from tidemark.pdf.formatting import format_date, format_timestamp
from tidemark.pdf.sections import build_section
from tidemark.pdf.shapes import set_stroke
from tidemark.pdf.tables import LabeledValue, build_value_grid

POINTS_PER_PAD_UNIT = 0.3
INK_WIDTH = 1.2
ROUND_LINE_STYLE = 1
SIGNATURE_SECTION_HEIGHT = 130


@dataclass(frozen=True)
class SignedIntake:
    form: IntakeForm
    answers: IntakeAnswers
    signature: list[SignatureStroke]
    patient: Patient
    practice_name: str


class SignatureDrawing(Flowable):
    def __init__(self, strokes: list[SignatureStroke]) -> None:
        super().__init__()
        self.strokes = strokes
        self.width = SIGNATURE_WIDTH * POINTS_PER_PAD_UNIT
        self.height = SIGNATURE_HEIGHT * POINTS_PER_PAD_UNIT

    def draw(self) -> None:
        set_stroke(self.canv, theme.TEXT, INK_WIDTH)
        self.canv.setLineCap(ROUND_LINE_STYLE)
        self.canv.setLineJoin(ROUND_LINE_STYLE)
        path = self.canv.beginPath()
        for stroke in self.strokes:
            points = [
                (point.x * POINTS_PER_PAD_UNIT, self.height - point.y * POINTS_PER_PAD_UNIT)
                for point in stroke
            ]
            path.moveTo(*points[0])
            # The segment to the first point draws a stroke of one point as a dot.
            for x, y in points:
                path.lineTo(x, y)
        self.canv.drawPath(path)


def render_signed_document(
    intake: SignedIntake, title: str, content: Sequence[Flowable], language: IntakeLanguage
) -> bytes:
    labels = SIGNATURE_LABELS[language]
    form, signer = intake.form, intake.answers.signer
    info = DocumentInfo(
        title=title,
        practice_name=intake.practice_name,
        subject=intake.patient.name,
        subject_details=f"{labels.dob} {format_date(intake.patient.dob)}",
        footer=f"Intake {form.id}",
    )
    signer_grid = build_value_grid(
        [
            LabeledValue(labels.signer, signer.name, style=theme.STRONG_STYLE),
            LabeledValue(labels.relationship, labels.relationships[signer.relationship]),
            LabeledValue(labels.signed_at, format_timestamp(form.submitted_at, ZoneInfo(form.timezone))),
        ]
    )
    signature = build_section(
        labels.title, SignatureDrawing(intake.signature), *signer_grid, min_height=SIGNATURE_SECTION_HEIGHT
    )
    return render_document(info, [*content, *signature])
