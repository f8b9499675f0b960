from collections.abc import Sequence
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.core.queries import apply_changes, insert_once, lock_record
from tidemark.payers.errors import DefaultPayerRequiredError
from tidemark.payers.models import Payer, PayerKind
from tidemark.payers.schemas import PayerCreateRequest, PayerUpdateRequest

INITIAL_PAYER_KINDS = {
    "Self-pay": PayerKind.SELF_PAY,
    "Insurance": PayerKind.INSURANCE,
    "Medicaid": PayerKind.INSURANCE,
}


def list_payers(db: Session, org_id: UUID) -> Sequence[Payer]:
    """Return the default payer, then the others by name. The first call stores the initial payers."""
    query = select(Payer).order_by(Payer.is_default.desc(), Payer.name)
    payers = db.scalars(query).all()
    if any(payer.is_default for payer in payers):
        return payers
    _create_initial_payers(db, org_id)
    return db.scalars(query).all()


def create_payer(db: Session, request: PayerCreateRequest) -> Payer:
    return insert_once(db, Payer(**dict(request)), request.id)


def update_payer(db: Session, payer_id: UUID, request: PayerUpdateRequest) -> Payer:
    payer = lock_record(db, Payer, payer_id)
    if payer.is_default and (request.is_archived or request.kind is PayerKind.INSURANCE):
        raise DefaultPayerRequiredError(f"Default payer with id={payer_id} must stay active and self-pay")
    apply_changes(payer, request.get_changes(), request.version)
    return payer


def _create_initial_payers(db: Session, org_id: UUID) -> None:
    for name, kind in INITIAL_PAYER_KINDS.items():
        is_self_pay = kind is PayerKind.SELF_PAY
        # A derived id makes concurrent first calls insert the same row.
        payer_id = uuid5(org_id, f"payer/{name}")
        payer = Payer(id=payer_id, name=name, kind=kind, can_bill_overage=is_self_pay, is_default=is_self_pay)
        insert_once(db, payer, payer_id)
