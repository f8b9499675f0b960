from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Spacer

from tidemark.intake.schemas import Consent
from tidemark.intake.signed_documents import SignedIntake, render_signed_document
from tidemark.pdf import theme
from tidemark.pdf.text import build_paragraph

TEXT_MARGIN = 14
TEXT_STYLE = ParagraphStyle("Consent text", theme.BODY_STYLE, fontSize=11, leading=15, spaceAfter=TEXT_MARGIN)


def render_consent(intake: SignedIntake, consent: Consent) -> bytes:
    content = [Spacer(0, TEXT_MARGIN), build_paragraph(consent.body, TEXT_STYLE)]
    return render_signed_document(intake, consent.title, content, intake.form.language)
