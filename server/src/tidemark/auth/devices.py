from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.auth.models import Device
from tidemark.auth.schemas import DeviceResponse
from tidemark.auth.sessions import DEVICE_IDLE_TIMEOUT, Actor
from tidemark.core.clock import get_current_time
from tidemark.core.errors import NotFoundError
from tidemark.core.events import publish_after_commit
from tidemark.core.queries import get_record


class AccessChange(BaseModel):
    """Tells a user's open sockets to check their sessions now."""


def get_access_channel(user_id: UUID) -> str:
    return f"access:{user_id}"


def publish_access_change(db: Session, user_id: UUID) -> None:
    publish_after_commit(db, get_access_channel(user_id), AccessChange())


def list_devices(db: Session, actor: Actor) -> list[DeviceResponse]:
    """Return the actor's devices that can still unlock, most recently used first."""
    devices = db.scalars(
        select(Device)
        .where(
            Device.user_id == actor.user.id,
            Device.revoked_at.is_(None),
            Device.last_used_at >= get_current_time() - DEVICE_IDLE_TIMEOUT,
        )
        .order_by(Device.last_used_at.desc())
    )
    return [
        DeviceResponse(
            id=device.id,
            name=device.name,
            created_at=device.created_at,
            last_used_at=device.last_used_at,
            is_current=device.id == actor.device_id,
        )
        for device in devices
    ]


def revoke_device(db: Session, actor: Actor, device_id: UUID) -> None:
    device = get_record(db, Device, device_id)
    if device.user_id != actor.user.id:
        raise NotFoundError(Device.__name__, device_id)
    device.revoked_at = device.revoked_at or get_current_time()
    publish_access_change(db, device.user_id)
