from uuid import UUID

from sqlalchemy import update

from tidemark.charts.models import ChartOperation


def update_row(practice, model, record_id, **values):
    """Set columns that no route writes."""
    with practice.context.session_factory.begin() as db:
        db.execute(update(model).where(model.id == UUID(record_id)).values(**values))


def load_operation_row(practice, chart, operation):
    with practice.context.session_factory() as db:
        return db.get_one(ChartOperation, (UUID(chart.id), UUID(operation["id"])))
