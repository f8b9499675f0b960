"""The steps that every sign-in method shares."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.accounts.models import User
from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_event, record_failed_sign_in
from tidemark.auth import sessions
from tidemark.auth.schemas import SignInResponse
from tidemark.core.settings import Settings
from tidemark.sign_in.errors import UnknownAccountError


def lock_active_user(db: Session, email: str, method: str) -> User:
    """The row lock serializes changes to the user's codes and linked identities."""
    user = db.scalar(select(User).where(User.email == email).with_for_update())
    if user is None:
        raise UnknownAccountError("No user has this email")
    check_active(db, user, method)
    return user


def check_active(db: Session, user: User, method: str) -> None:
    if not user.is_active:
        commit_failed_sign_in(db, user, method)
        # The message does not reveal that the account exists.
        raise UnknownAccountError("No user has this email")


def commit_failed_sign_in(db: Session, user: User, method: str) -> None:
    """Commit the audit event and any attempt count, because the error that follows rolls back."""
    record_failed_sign_in(db, user, method)
    db.commit()


def complete_sign_in(
    db: Session, settings: Settings, user: User, *, method: str, device_name: str, device_token: str
) -> SignInResponse:
    device = sessions.register_device(db, user, device_name, device_token)
    record_event(db, sessions.Actor(user, device), AuditAction.SIGN_IN, method)
    return sessions.open_sign_in_session(db, settings, device, device_token)
