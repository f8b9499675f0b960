from tidemark.accounts.models import Organization
from tidemark.auth.access import Database, Member, ProtectedRouter
from tidemark.core.queries import get_record
from tidemark.organizations.schemas import OrganizationResponse

router = ProtectedRouter(prefix="/organization", tags=["organization"])


@router.get("")
def get_organization(actor: Member, db: Database) -> OrganizationResponse:
    return OrganizationResponse.model_validate(get_record(db, Organization, actor.user.org_id))
