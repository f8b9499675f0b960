from collections.abc import Iterable

from pydantic_core import to_json
from sqlalchemy.orm import Session

from tidemark.charts.monitor_cells import Measurement
from tidemark.core.events import publish_json_after_commit


def get_kit_channel(kit_id: str) -> str:
    return f"kit:{kit_id}"


def publish_measurements(db: Session, kit_id: str, measurements: Iterable[Measurement]) -> None:
    """Publish each one in the JSON form of `Reading`. Building that model would validate it a second time."""
    messages = [
        to_json({"measuredAt": measured_at, "kind": str(kind), "value": value, "held": False}).decode()
        for measured_at, kind, value in measurements
    ]
    publish_json_after_commit(db, get_kit_channel(kit_id), messages)
