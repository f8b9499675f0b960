"""The steps that every sign-in method shares."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.accounts.models import User
from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_event
from tidemark.auth import sessions
from tidemark.auth.schemas import SignInResponse
from tidemark.core.settings import Settings
from tidemark.sign_in.errors import UnknownAccountError


def lock_active_user(db: Session, email: str) -> User:
    """The row lock serializes changes to the user's codes and linked identities."""
    user = db.scalar(select(User).where(User.email == email, User.is_active).with_for_update())
    if user is None:
        raise UnknownAccountError("No active user has this email")
    return user


def complete_sign_in(
    db: Session, settings: Settings, user: User, *, method: str, device_name: str, device_token: str
) -> SignInResponse:
    device = sessions.register_device(db, user, device_name, device_token)
    record_event(db, sessions.Actor(user, device), AuditAction.SIGN_IN, method)
    return sessions.open_sign_in_session(db, settings, device, device_token)
