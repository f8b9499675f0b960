import tomllib
from importlib.resources import files
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.core.queries import apply_changes, insert_once, lock_record
from tidemark.intake.models import ConsentKind, ConsentText, IntakeLanguage
from tidemark.intake.schemas import ConsentTextRequest, ConsentTextResponse

STARTER_TEXTS = tomllib.loads(files("tidemark.intake").joinpath("starter_consents.toml").read_text("utf-8"))


def list_consent_texts(db: Session) -> list[ConsentTextResponse]:
    edited_texts = {(text.kind, text.language): text for text in db.scalars(select(ConsentText))}
    return [
        _build_response(edited_texts.get((kind, language)) or _build_starter(kind, language))
        for language in IntakeLanguage
        for kind in ConsentKind
    ]


def save_consent_text(db: Session, org_id: UUID, request: ConsentTextRequest) -> ConsentTextResponse:
    key = (org_id, request.kind, request.language)
    if db.get(ConsentText, key) is None:
        insert_once(db, _build_starter(request.kind, request.language), key)
    text = lock_record(db, ConsentText, key)
    apply_changes(text, {"title": request.title, "body": request.body}, request.version)
    return _build_response(text)


def _build_starter(kind: ConsentKind, language: IntakeLanguage) -> ConsentText:
    return ConsentText(kind=kind, language=language, version=1, **STARTER_TEXTS[language][kind])


def _build_response(text: ConsentText) -> ConsentTextResponse:
    return ConsentTextResponse(
        kind=text.kind,
        language=text.language,
        title=text.title,
        body=text.body,
        version=text.version,
        is_starter=text.body == STARTER_TEXTS[text.language][text.kind]["body"],
    )
