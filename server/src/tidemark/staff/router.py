from uuid import UUID

from fastapi import status

from tidemark.accounts.schemas import UserResponse
from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_event
from tidemark.auth.access import Database, Manager, Member, ProtectedRouter
from tidemark.core.context import Context
from tidemark.staff import invitations, service
from tidemark.staff.schemas import (
    AccountUpdateRequest,
    StaffCreateRequest,
    StaffMemberResponse,
    StaffUpdateRequest,
)

router = ProtectedRouter(tags=["staff"])


@router.get("/staff")
def list_staff(_actor: Member, db: Database) -> list[StaffMemberResponse]:
    return service.list_staff(db)


@router.post("/staff", status_code=status.HTTP_201_CREATED)
def create_staff_member(
    request: StaffCreateRequest, actor: Manager, db: Database, context: Context
) -> StaffMemberResponse:
    user = service.create_member(db, request)
    record_event(db, actor, AuditAction.CREATE, "staffMember")
    invitations.send_first_invitation(db, context.adapters.mailer, actor.user, user.id)
    return service.describe_member(db, user)


@router.patch("/staff/{user_id}")
def update_staff_member(
    user_id: UUID, request: StaffUpdateRequest, actor: Manager, db: Database, context: Context
) -> StaffMemberResponse:
    user = service.update_member(db, actor.user, user_id, request)
    record_event(db, actor, AuditAction.UPDATE, "staffMember")
    if "email" in request.model_fields_set:
        invitations.send_first_invitation(db, context.adapters.mailer, actor.user, user_id)
    return service.describe_member(db, user)


@router.post("/staff/{user_id}/invitation")
def resend_invitation(user_id: UUID, actor: Manager, db: Database, context: Context) -> StaffMemberResponse:
    user = invitations.send_invitation(db, context.adapters.mailer, actor.user, user_id)
    return service.describe_member(db, user)


@router.patch("/me")
def update_current_user(request: AccountUpdateRequest, actor: Member, db: Database) -> UserResponse:
    return UserResponse.model_validate(service.update_account(db, actor.user.id, request))
