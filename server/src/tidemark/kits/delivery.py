from datetime import timedelta

from sqlalchemy.orm import Session

from tidemark.charts.models import Chart
from tidemark.core.queries import get_record
from tidemark.kits.models import Kit
from tidemark.kits.recovery import convert_to_kit_time
from tidemark.kits.sessions import list_chart_sessions

HEARTBEAT_TOLERANCE = timedelta(seconds=30)


def has_undelivered_readings(db: Session, chart: Chart) -> bool:
    """Return whether a kit may still be buffering readings from before the case's end."""
    if chart.anes_end is None:
        return False
    for session in list_chart_sessions(db, chart.id):
        kit = get_record(db, Kit, session.kit_id)
        anes_end = convert_to_kit_time(db, chart.anes_end, chart, session)
        end = min(anes_end, session.ended_at or anes_end)
        is_offline = (kit.last_seen_at or session.started_at) + HEARTBEAT_TOLERANCE < end
        has_backlog = kit.oldest_buffered_at is not None and kit.oldest_buffered_at < end
        if session.started_at < end and (is_offline or has_backlog):
            return True
    return False
