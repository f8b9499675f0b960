from typing import Annotated

from fastapi import APIRouter, Depends, Request, status

from dev.fakes.kit import FakeKit, FakeKitConfig, FakeKitRegistry, Fault
from tidemark.auth.errors import UnauthenticatedError
from tidemark.core.schemas import ApiModel
from tidemark_kit.errors import TokenRejectedError

router = APIRouter(prefix="/fake-kits")


class FaultRequest(ApiModel):
    fault: Fault


async def get_registry(request: Request) -> FakeKitRegistry:
    registry: FakeKitRegistry = request.app.state.fake_kits
    return registry


Registry = Annotated[FakeKitRegistry, Depends(get_registry)]


@router.post("", status_code=status.HTTP_204_NO_CONTENT)
async def start_fake_kit(config: FakeKitConfig, registry: Registry) -> None:
    """Respond after the readings since `startedAt` are committed."""
    kit = FakeKit(registry.server_url, config)
    try:
        await kit.send_backfill()
    except TokenRejectedError as error:
        raise UnauthenticatedError(f"token does not match kit_id={config.kit_id}") from error
    registry.start_kit(kit)


@router.delete("/{kit_id}", status_code=status.HTTP_204_NO_CONTENT)
async def stop_fake_kit(kit_id: str, registry: Registry) -> None:
    await registry.stop_kit(kit_id)


@router.post("/{kit_id}/faults", status_code=status.HTTP_204_NO_CONTENT)
async def emit_fault(kit_id: str, request: FaultRequest, registry: Registry) -> None:
    """Respond after the server has acknowledged the faulty reading."""
    await registry.get_kit(kit_id).send_fault(request.fault)
