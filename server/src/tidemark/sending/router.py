from uuid import UUID

from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Database, ProtectedRouter, Provider
from tidemark.charts.chart_view import build_chart_view
from tidemark.charts.schemas.chart import ChartResponse
from tidemark.core.context import Context
from tidemark.sending import service
from tidemark.submissions.schemas import ChartSendRequest

router = ProtectedRouter(tags=["submissions"])


@router.post("/charts/{chart_id}/send")
def send_chart(
    chart_id: UUID, request: ChartSendRequest, actor: Provider, db: Database, context: Context
) -> ChartResponse:
    chart = service.send_chart(db, context.files, actor.user, chart_id, request)
    record_access(db, actor, AuditAction.SEND, "chart", chart.patient_id)
    return build_chart_view(db, chart)
