from datetime import datetime
from uuid import UUID

from pydantic import Field

from tidemark.audit.models import AuditAction
from tidemark.core.schemas import ApiModel, Instant


class AuditEventFilter(ApiModel):
    patient_id: UUID | None = None
    user_id: UUID | None = None
    since: Instant | None = Field(None, description="Inclusive.")
    until: Instant | None = Field(None, description="Exclusive.")
    cursor: str | None = Field(None, pattern=r"^[0-9]{1,18}$")


class AuditEventResponse(ApiModel):
    id: int
    occurred_at: datetime
    action: AuditAction
    resource: str = Field(description="A camelCase noun. For a sign-in: email, apple or google.")
    user_id: UUID
    user_name: str | None
    device_id: UUID | None
    device_name: str | None
    patient_id: UUID | None
    patient_name: str | None
