from uuid import UUID

from sqlalchemy.orm import Session

from tidemark.accounts.models import User
from tidemark.adapters.file_storage import FileStorage
from tidemark.appointments.service import get_appointment
from tidemark.charts.models import Chart
from tidemark.rates.pricing import freeze_case_rate
from tidemark.submissions import service as submissions
from tidemark.submissions.schemas import ChartSendRequest


def send_chart(
    db: Session, files: FileStorage, user: User, chart_id: UUID, request: ChartSendRequest
) -> Chart:
    chart = submissions.send_chart(db, files, user, chart_id, request)
    freeze_case_rate(db, get_appointment(db, chart_id))
    return chart
