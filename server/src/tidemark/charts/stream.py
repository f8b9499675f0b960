from uuid import UUID

from sqlalchemy.orm import Session

from tidemark.charts.models import Chart
from tidemark.charts.schemas.cells import MonitorCell
from tidemark.charts.schemas.chart import CellsMessage, VersionMessage
from tidemark.core.events import publish_after_commit


def get_chart_channel(chart_id: UUID) -> str:
    return f"chart:{chart_id}"


def publish_version(db: Session, chart: Chart) -> None:
    publish_after_commit(db, get_chart_channel(chart.id), VersionMessage.model_validate(chart))


def publish_cells(db: Session, chart: Chart, cells: list[MonitorCell]) -> None:
    message = CellsMessage(monitor_revision=chart.monitor_revision, cells=cells)
    publish_after_commit(db, get_chart_channel(chart.id), message)
