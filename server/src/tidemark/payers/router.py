from uuid import UUID

from fastapi import status

from tidemark.auth.access import Coordinator, Database, Member, ProtectedRouter
from tidemark.payers import service
from tidemark.payers.schemas import PayerCreateRequest, PayerResponse, PayerUpdateRequest

router = ProtectedRouter(prefix="/payers", tags=["payers"])


@router.get("")
def list_payers(actor: Member, db: Database) -> list[PayerResponse]:
    return [PayerResponse.model_validate(payer) for payer in service.list_payers(db, actor.user.org_id)]


@router.post("", status_code=status.HTTP_201_CREATED)
def create_payer(request: PayerCreateRequest, _actor: Coordinator, db: Database) -> PayerResponse:
    return PayerResponse.model_validate(service.create_payer(db, request))


@router.patch("/{payer_id}")
def update_payer(
    payer_id: UUID, request: PayerUpdateRequest, _actor: Coordinator, db: Database
) -> PayerResponse:
    return PayerResponse.model_validate(service.update_payer(db, payer_id, request))
