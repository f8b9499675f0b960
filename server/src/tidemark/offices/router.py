from uuid import UUID

from fastapi import status

from tidemark.auth.access import Coordinator, Database, Member, ProtectedRouter
from tidemark.core.queries import get_record
from tidemark.offices import service
from tidemark.offices.models import Office
from tidemark.offices.schemas import OfficeCreateRequest, OfficeResponse, OfficeUpdateRequest

router = ProtectedRouter(prefix="/offices", tags=["offices"])


@router.get("")
def list_offices(_actor: Member, db: Database) -> list[OfficeResponse]:
    return [OfficeResponse.model_validate(office) for office in service.list_offices(db)]


@router.post("", status_code=status.HTTP_201_CREATED)
def create_office(request: OfficeCreateRequest, _actor: Coordinator, db: Database) -> OfficeResponse:
    return OfficeResponse.model_validate(service.create_office(db, request))


@router.get("/{office_id}")
def get_office(office_id: UUID, _actor: Member, db: Database) -> OfficeResponse:
    return OfficeResponse.model_validate(get_record(db, Office, office_id))


@router.patch("/{office_id}")
def update_office(
    office_id: UUID, request: OfficeUpdateRequest, _actor: Coordinator, db: Database
) -> OfficeResponse:
    return OfficeResponse.model_validate(service.update_office(db, office_id, request))


@router.delete("/{office_id}", status_code=status.HTTP_204_NO_CONTENT)
def delete_office(office_id: UUID, _actor: Coordinator, db: Database) -> None:
    service.delete_office(db, office_id)
