from tidemark.accounts.models import Organization
from tidemark.auth.access import Coordinator, Database, Member, ProtectedRouter
from tidemark.core.queries import get_record
from tidemark.organizations import service
from tidemark.organizations.schemas import OrganizationResponse, OrganizationUpdateRequest

router = ProtectedRouter(prefix="/organization", tags=["organization"])


@router.get("")
def get_organization(actor: Member, db: Database) -> OrganizationResponse:
    response = OrganizationResponse.model_validate(get_record(db, Organization, actor.user.org_id))
    if not actor.user.can_see_money:
        response.insurance_minimum = None
    return response


@router.patch("")
def update_organization(
    request: OrganizationUpdateRequest, actor: Coordinator, db: Database
) -> OrganizationResponse:
    return OrganizationResponse.model_validate(service.update_organization(db, actor.user.org_id, request))
