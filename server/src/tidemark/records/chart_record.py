from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from tidemark.accounts.models import Organization
from tidemark.accounts.schemas import UserResponse
from tidemark.accounts.service import list_users
from tidemark.charts.chart_view import build_chart_view
from tidemark.charts.dose_totals import DoseContext
from tidemark.charts.models import Chart
from tidemark.charts.schemas.chart import ChartResponse
from tidemark.core.clock import get_current_time
from tidemark.core.queries import get_record
from tidemark.pdf.formatting import format_time
from tidemark.schedule.cases import get_case
from tidemark.schedule.schemas import ScheduledCase


@dataclass(frozen=True)
class ChartRecord:
    """Everything that the anesthesia record prints."""

    practice_name: str
    is_checklist_enabled: bool
    case: ScheduledCase
    chart: ChartResponse
    users_by_id: dict[UUID, UserResponse]
    printed_at: datetime = field(default_factory=get_current_time)

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.case.office.timezone)

    @property
    def service_date(self) -> date:
        return (self.chart.anes_start or self.case.scheduled_start).astimezone(self.zone).date()

    @property
    def dose_context(self) -> DoseContext:
        return DoseContext(weight_kg=self.chart.weight_kg, anes_end=self.chart.anes_end, now=self.printed_at)

    def format_time(self, instant: datetime | None) -> str:
        """Return `instant` in the office's zone, with its date unless that is `service_date`."""
        return format_time(instant, self.zone, self.service_date) if instant else ""

    def get_user_name(self, user_id: UUID) -> str:
        user = self.users_by_id.get(user_id)
        return user.display_name if user else "Unknown user"


def load_chart_record(db: Session, chart: Chart) -> ChartRecord:
    organization = get_record(db, Organization, chart.org_id)
    return ChartRecord(
        practice_name=organization.name,
        is_checklist_enabled=organization.preop_checklist_enabled,
        case=get_case(db, chart.id),
        chart=build_chart_view(db, chart),
        users_by_id={user.id: UserResponse.model_validate(user) for user in list_users(db)},
    )
