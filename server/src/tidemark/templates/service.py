from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.accounts.models import Role, User
from tidemark.core.queries import apply_changes, get_record, insert_once, lock_record
from tidemark.templates.errors import TemplateOwnerNotProviderError
from tidemark.templates.models import Template
from tidemark.templates.schemas import TemplateSaveRequest


def list_templates(db: Session) -> Sequence[Template]:
    return db.scalars(select(Template).order_by(Template.name)).all()


def save_template(db: Session, template_id: UUID, request: TemplateSaveRequest) -> Template:
    owner = get_record(db, User, request.owner_id)
    if owner.role is not Role.PROVIDER:
        raise TemplateOwnerNotProviderError(f"User with id={owner.id} has role={owner.role}")
    values = request.model_dump(mode="json", by_alias=False, exclude={"version"}) | {"owner_id": owner.id}
    if db.get(Template, template_id) is None:
        return insert_once(db, Template(id=template_id, **values), template_id)
    template = lock_record(db, Template, template_id)
    apply_changes(template, values, request.version)
    return template


def delete_template(db: Session, template_id: UUID) -> None:
    db.delete(lock_record(db, Template, template_id))
