from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from tidemark.core.encryption import generate_token, hash_token
from tidemark.core.queries import get_record, lock_record
from tidemark.kits.models import Kit, KitSession
from tidemark.kits.schemas import KitCreateRequest, KitResponse, KitSessionResponse, KitTokenResponse
from tidemark.offices.models import Office


def create_kit(db: Session, request: KitCreateRequest) -> KitTokenResponse:
    """Only the token's hash is stored, so a repeated request issues a new token."""
    office = get_record(db, Office, request.office_id)
    # `insert_once` takes a shared lock on an existing row, so two repeats would deadlock on the update.
    db.execute(insert(Kit).values(org_id=office.org_id, **dict(request)).on_duplicate_key_update(id=Kit.id))
    kit = lock_record(db, Kit, request.id)
    token = generate_token()
    kit.token_hash = hash_token(token)
    return KitTokenResponse(id=kit.id, token=token)


def list_kits(db: Session) -> list[KitResponse]:
    kits = {kit.id: KitResponse.model_validate(kit) for kit in db.scalars(select(Kit).order_by(Kit.name))}
    open_sessions = select(KitSession).where(KitSession.kit_id.in_(kits), KitSession.ended_at.is_(None))
    for session in db.scalars(open_sessions):
        kits[session.kit_id].open_session = KitSessionResponse.model_validate(session)
    return list(kits.values())
