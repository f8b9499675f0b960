from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.accounts.models import User
from tidemark.auth.errors import DeviceRevokedError, SessionExpiredError, UnauthenticatedError
from tidemark.auth.models import Device, UserSession
from tidemark.auth.schemas import SessionResponse, SignInResponse
from tidemark.core.clock import get_current_time
from tidemark.core.database import scope_to_organization
from tidemark.core.encryption import hash_token
from tidemark.core.settings import Settings

IDLE_TIMEOUT = timedelta(minutes=15)
DEVICE_IDLE_TIMEOUT = timedelta(days=30)
ACTIVITY_WRITE_INTERVAL = timedelta(seconds=20)


@dataclass(frozen=True)
class Actor:
    """The user who makes a request, and the device that it comes from."""

    user: User
    device: Device

    @property
    def device_id(self) -> UUID:
        return self.device.id


def register_device(db: Session, user: User, device_name: str, device_token: str) -> Device:
    device = Device(user=user, name=device_name, token_hash=hash_token(device_token))
    db.add(device)
    db.flush()
    return device


def find_device(db: Session, device_token: str) -> Device | None:
    return db.scalar(select(Device).where(Device.token_hash == hash_token(device_token)))


def open_sign_in_session(
    db: Session, settings: Settings, device: Device, device_token: str
) -> SignInResponse:
    _check_device(device)
    session_token = _open_session(db, settings, device)
    return SignInResponse(session_token=session_token, device_token=device_token, user=device.user)


def unlock_device(db: Session, settings: Settings, device_token: str) -> SessionResponse:
    device = find_device(db, device_token)
    if device is None or get_current_time() - device.last_used_at > DEVICE_IDLE_TIMEOUT:
        raise DeviceRevokedError("device_token is unknown or expired")
    _check_device(device)
    device.last_used_at = get_current_time()
    return SessionResponse(session_token=_open_session(db, settings, device), user=device.user)


def authenticate_session(db: Session, settings: Settings, session_token: str, *, is_activity: bool) -> Actor:
    session = load_session(db, settings, session_token)
    if is_activity:
        extend_session(session)
    if db.dirty:
        # Committed now, so that the row locks do not serialize this session's requests.
        db.commit()
    return Actor(user=session.device.user, device=session.device)


def load_session(db: Session, settings: Settings, session_token: str) -> UserSession:
    """Resolve `session_token` and scope `db` to its user's organization."""
    try:
        claims = jwt.decode(session_token, _get_signing_key(settings))
    except jwt.InvalidTokenError:
        raise UnauthenticatedError("session_token is invalid") from None
    session = db.get(UserSession, UUID(claims["sid"]))
    if session is None:
        raise SessionExpiredError("The session does not exist")
    _check_device(session.device)
    if get_current_time() - session.last_active_at > IDLE_TIMEOUT:
        raise SessionExpiredError(f"The session was idle for longer than {IDLE_TIMEOUT}")
    scope_to_organization(db, session.device.user.org_id)
    return session


def extend_session(session: UserSession) -> None:
    now = get_current_time()
    if now - session.last_active_at > ACTIVITY_WRITE_INTERVAL:
        session.last_active_at = session.device.last_used_at = now


def _check_device(device: Device) -> None:
    if device.revoked_at is not None or not device.user.is_active:
        raise DeviceRevokedError(f"Device with id={device.id} is revoked, or its user is inactive")


def _open_session(db: Session, settings: Settings, device: Device) -> str:
    session = UserSession(device=device)
    db.add(session)
    db.flush()
    return jwt.encode({"sid": str(session.id)}, _get_signing_key(settings))


def _get_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), "HS256")
