from uuid import UUID

from tidemark.core.schemas import ApiModel


class OrganizationResponse(ApiModel):
    id: UUID
    version: int
    name: str
    preop_checklist_enabled: bool
    insurance_minimum: int
