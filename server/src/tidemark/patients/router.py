from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Coordinator, Database, ProtectedRouter
from tidemark.core.paging import Page
from tidemark.patients import search
from tidemark.patients.schemas import (
    DuplicateSearchRequest,
    PatientResponse,
    PatientSearchRequest,
)

router = ProtectedRouter(prefix="/patients", tags=["patients"])


@router.post("/search")
def search_patients(request: PatientSearchRequest, actor: Coordinator, db: Database) -> Page[PatientResponse]:
    """Empty `text` lists every patient. This is a POST so that no patient detail is in a URL."""
    page = search.search_patients(db, request.text, request.cursor)
    record_access(db, actor, AuditAction.READ, "patient", *(patient.id for patient in page.items))
    return page


@router.post("/duplicates")
def find_duplicates(
    request: DuplicateSearchRequest, actor: Coordinator, db: Database
) -> list[PatientResponse]:
    """List the patients with this name and date of birth."""
    patients = search.find_duplicates(db, request.name, request.dob)
    record_access(db, actor, AuditAction.READ, "patient", *(patient.id for patient in patients))
    return [PatientResponse.model_validate(patient) for patient in patients]
