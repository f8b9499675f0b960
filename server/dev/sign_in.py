from sqlalchemy.orm import Session

from tidemark.accounts.models import User
from tidemark.auth.schemas import SignInResponse
from tidemark.auth.sessions import open_sign_in_session, register_device
from tidemark.core.encryption import generate_token
from tidemark.core.settings import Settings


def sign_in_device(db: Session, settings: Settings, user: User, device_name: str) -> SignInResponse:
    """Sign `user` in with no credentials and no audit event."""
    device_token = generate_token()
    device = register_device(db, user, device_name, device_token)
    return open_sign_in_session(db, settings, device, device_token)
