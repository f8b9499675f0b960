from uuid import UUID

from tidemark.auth.access import Coordinator, Database, Member, ProtectedRouter
from tidemark.drugs import service
from tidemark.drugs.schemas import DrugResponse, DrugSaveRequest

router = ProtectedRouter(prefix="/drugs", tags=["drugs"])


@router.get("")
def list_drugs(_actor: Member, db: Database) -> list[DrugResponse]:
    return service.list_drugs(db)


@router.put("/{drug_id}")
def save_drug(drug_id: UUID, request: DrugSaveRequest, actor: Coordinator, db: Database) -> DrugResponse:
    return service.save_drug(db, actor.user.org_id, drug_id, request)
