from uuid import UUID

from fastapi import status

from tidemark.auth.access import Coordinator, Database, Member, ProtectedRouter
from tidemark.templates import service
from tidemark.templates.schemas import TemplateResponse, TemplateSaveRequest

router = ProtectedRouter(prefix="/templates", tags=["templates"])


@router.get("")
def list_templates(_actor: Member, db: Database) -> list[TemplateResponse]:
    return [TemplateResponse.model_validate(template) for template in service.list_templates(db)]


@router.put("/{template_id}")
def save_template(
    template_id: UUID, request: TemplateSaveRequest, _actor: Coordinator, db: Database
) -> TemplateResponse:
    return TemplateResponse.model_validate(service.save_template(db, template_id, request))


@router.delete("/{template_id}", status_code=status.HTTP_204_NO_CONTENT)
def delete_template(template_id: UUID, _actor: Coordinator, db: Database) -> None:
    service.delete_template(db, template_id)
