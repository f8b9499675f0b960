from datetime import timedelta

from sqlalchemy.orm import Session

from tidemark.charts.models import Chart
from tidemark.core.queries import get_record
from tidemark.kits.models import Kit
from tidemark.kits.sessions import list_chart_sessions

HEARTBEAT_TOLERANCE = timedelta(seconds=30)


def has_undelivered_readings(db: Session, chart: Chart) -> bool:
    """Return whether a kit may still be buffering readings from before the case's end."""
    if chart.anes_end is None:
        return False
    for session in list_chart_sessions(db, chart.id):
        last_seen_at = get_record(db, Kit, session.kit_id).last_seen_at or session.started_at
        if last_seen_at + HEARTBEAT_TOLERANCE < min(chart.anes_end, session.ended_at or chart.anes_end):
            return True
    return False
