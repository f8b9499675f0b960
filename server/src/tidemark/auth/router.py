from uuid import UUID

from fastapi import APIRouter, status

from tidemark.accounts.schemas import UserResponse
from tidemark.auth import devices, sessions
from tidemark.auth.access import Database, Member, ProtectedRouter
from tidemark.auth.schemas import DeviceResponse, SessionResponse, UnlockRequest
from tidemark.core.context import Context, UnscopedDatabase

public_router = APIRouter(prefix="/auth", tags=["auth"])
router = ProtectedRouter(tags=["auth"])


@public_router.post("/unlock")
def unlock_device(request: UnlockRequest, db: UnscopedDatabase, context: Context) -> SessionResponse:
    return sessions.unlock_device(db, context.settings, request.device_token)


@router.post("/auth/sign-out", status_code=status.HTTP_204_NO_CONTENT)
def sign_out_device(actor: Member, db: Database) -> None:
    devices.revoke_device(db, actor, actor.device_id)


@router.get("/devices")
def list_devices(actor: Member, db: Database) -> list[DeviceResponse]:
    return devices.list_devices(db, actor)


@router.delete("/devices/{device_id}", status_code=status.HTTP_204_NO_CONTENT)
def revoke_device(device_id: UUID, actor: Member, db: Database) -> None:
    devices.revoke_device(db, actor, device_id)


@router.get("/me")
def get_current_user(actor: Member) -> UserResponse:
    return UserResponse.model_validate(actor.user)
