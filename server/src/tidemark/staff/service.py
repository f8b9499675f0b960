from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from tidemark.accounts.errors import EmailInUseError
from tidemark.accounts.models import Role, User
from tidemark.accounts.schemas import UserResponse
from tidemark.accounts.service import list_users
from tidemark.auth.access import MANAGER_ROLES
from tidemark.auth.devices import publish_access_change
from tidemark.auth.errors import ForbiddenError
from tidemark.auth.models import Device
from tidemark.core.clock import get_current_time
from tidemark.core.errors import NotFoundError
from tidemark.core.queries import apply_changes, insert_once, lock_record
from tidemark.staff.errors import EmailLockedError, LastManagerError, SelfPromotionError
from tidemark.staff.schemas import (
    AccountUpdateRequest,
    StaffCreateRequest,
    StaffMemberResponse,
    StaffUpdateRequest,
)

# The roles that add no permission. An assistant opens charts, which an admin may not.
SELF_ASSIGNABLE_ROLES = {Role.PROVIDER: set(Role), Role.ADMIN: {Role.ADMIN, Role.OFFICE_STAFF}}


def list_staff(db: Session) -> list[StaffMemberResponse]:
    signed_in_ids = _list_signed_in_ids(db)
    return [_build_response(user, signed_in_ids) for user in list_users(db)]


def describe_member(db: Session, user: User) -> StaffMemberResponse:
    return _build_response(user, _list_signed_in_ids(db))


def create_member(db: Session, request: StaffCreateRequest) -> User:
    try:
        return insert_once(db, User(**dict(request)), request.id)
    except NotFoundError:
        # The duplicate key is the email or another organization's id. The connection is unscoped.
        if db.connection().scalar(select(User.id).where(User.id == request.id)) is not None:
            raise
        raise EmailInUseError("A user with this email already exists") from None


def update_account(db: Session, user_id: UUID, request: AccountUpdateRequest) -> User:
    user = lock_record(db, User, user_id)
    apply_changes(user, request.get_changes(), request.version)
    return user


def update_member(db: Session, manager: User, user_id: UUID, request: StaffUpdateRequest) -> User:
    staff = _lock_staff(db)
    # A concurrent request can demote `manager` between authentication and the lock.
    if not _can_manage_staff(manager):
        raise ForbiddenError(f"User with id={manager.id} no longer manages staff")
    user = lock_record(db, User, user_id)
    changes = {name: value for name, value in request.get_changes().items() if getattr(user, name) != value}
    signed_in_ids = _list_signed_in_ids(db)

    if user.id == manager.id and changes.get("role", user.role) not in SELF_ASSIGNABLE_ROLES[user.role]:
        raise SelfPromotionError(f"role={user.role} may not assign itself role={request.role}")
    if "email" in changes:
        # Otherwise a manager could take over a provider's account and sign charts in their name.
        if user.id in signed_in_ids:
            raise EmailLockedError(f"User with id={user_id} has signed in; email is fixed")
        changes["invited_at"] = None

    apply_changes(user, changes, request.version)
    # An invited manager does not count, because their email may be mistyped.
    if not any(_can_manage_staff(member) and member.id in signed_in_ids for member in staff):
        raise LastManagerError(f"User with id={user_id} is the last one who manages staff")
    try:
        db.flush()
    except IntegrityError:
        raise EmailInUseError("A user with this email already exists") from None
    # Reactivation revokes too, in case a sign-in raced with the deactivation.
    if "is_active" in changes:
        _revoke_devices(db, user_id)
    publish_access_change(db, user_id)
    return user


def _lock_staff(db: Session) -> Sequence[User]:
    """Lock and refresh every user of the organization, which serializes staff changes."""
    statement = select(User).order_by(User.id).with_for_update()
    return db.scalars(statement.execution_options(populate_existing=True)).all()


def _can_manage_staff(user: User) -> bool:
    return user.is_active and user.role in MANAGER_ROLES


def _list_signed_in_ids(db: Session) -> set[UUID]:
    return set(db.scalars(select(User.id).where(User.id.in_(select(Device.user_id)))))


def _revoke_devices(db: Session, user_id: UUID) -> None:
    statement = update(Device).where(Device.user_id == user_id, Device.revoked_at.is_(None))
    db.execute(statement.values(revoked_at=get_current_time()))


def _build_response(user: User, signed_in_ids: set[UUID]) -> StaffMemberResponse:
    return StaffMemberResponse(
        **dict(UserResponse.model_validate(user)),
        invited_at=user.invited_at,
        has_signed_in=user.id in signed_in_ids,
    )
