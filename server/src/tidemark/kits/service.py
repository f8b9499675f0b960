from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session, selectinload

from tidemark.core.encryption import generate_token, hash_token
from tidemark.core.queries import get_record, lock_record
from tidemark.kits.errors import KitRevokedError
from tidemark.kits.models import Kit, KitSession
from tidemark.kits.schemas import (
    KitCreateRequest,
    KitReleaseRequest,
    KitResponse,
    KitSessionResponse,
    KitTokenResponse,
    KitUpdateRequest,
)
from tidemark.kits.sessions import list_sessions, release_kit
from tidemark.offices.models import Office


def create_kit(db: Session, request: KitCreateRequest) -> KitTokenResponse:
    """Only the token's hash is stored, so a repeated request issues a new token, unless it was revoked."""
    office = get_record(db, Office, request.office_id)
    token = generate_token()
    statement = insert(Kit).values(org_id=office.org_id, token_hash=hash_token(token), **dict(request))
    # `insert_once` takes a shared lock on an existing row, so two repeats would deadlock on the update.
    db.execute(statement.on_duplicate_key_update(id=Kit.id))
    kit = lock_record(db, Kit, request.id)
    if kit.is_revoked:
        raise KitRevokedError(f"Kit with id={kit.id} is revoked")
    kit.token_hash = hash_token(token)
    return KitTokenResponse(id=kit.id, token=token)


def update_kit(db: Session, kit_id: str, request: KitUpdateRequest) -> None:
    kit = lock_record(db, Kit, kit_id)
    kit.name = request.name or kit.name
    kit.office_id = get_record(db, Office, request.office_id or kit.office_id).id


def revoke_token(db: Session, kit_id: str) -> None:
    """Also release the kit, so that it does not chart to an old case when it gets a new token."""
    lock_record(db, Kit, kit_id).token_hash = None
    for session in list_sessions(db, KitSession.kit_id == kit_id, KitSession.released_at.is_(None)):
        release_kit(db, kit_id, KitReleaseRequest(chart_id=session.chart_id))


def rotate_token(db: Session, kit_id: str) -> KitTokenResponse:
    kit = lock_record(db, Kit, kit_id)
    token = generate_token()
    kit.token_hash = hash_token(token)
    return KitTokenResponse(id=kit.id, token=token)


def list_kits(db: Session) -> list[KitResponse]:
    kits = {kit.id: KitResponse.model_validate(kit) for kit in db.scalars(select(Kit).order_by(Kit.name))}
    open_sessions = select(KitSession).where(
        KitSession.kit_id.in_(kits), KitSession.released_at.is_(None), KitSession.ended_at.is_(None)
    )
    for session in db.scalars(open_sessions.options(selectinload(KitSession.chart))):
        kits[session.kit_id].open_session = KitSessionResponse.model_validate(session)
    return list(kits.values())
