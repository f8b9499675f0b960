from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.accounts.errors import EmailInUseError
from tidemark.accounts.models import Organization, Role, User


def find_user_by_email(db: Session, email: str) -> User | None:
    return db.scalar(select(User).where(User.email == email))


def list_users(db: Session) -> Sequence[User]:
    return db.scalars(select(User).order_by(User.display_name)).all()


def create_organization(db: Session, *, name: str, email: str, display_name: str, role: Role) -> User:
    """Create an organization and return its first user."""
    if find_user_by_email(db, email) is not None:
        raise EmailInUseError("A user with this email already exists")
    organization = Organization(name=name)
    db.add(organization)
    db.flush()
    user = User(org_id=organization.id, email=email, display_name=display_name, role=role)
    db.add(user)
    db.flush()
    return user
