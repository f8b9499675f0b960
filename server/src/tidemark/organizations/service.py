from uuid import UUID

from sqlalchemy.orm import Session

from tidemark.accounts.models import Organization
from tidemark.core.queries import apply_changes, lock_record
from tidemark.organizations.schemas import OrganizationUpdateRequest


def update_organization(db: Session, org_id: UUID, request: OrganizationUpdateRequest) -> Organization:
    organization = lock_record(db, Organization, org_id)
    apply_changes(organization, request.get_changes(), request.version)
    return organization
