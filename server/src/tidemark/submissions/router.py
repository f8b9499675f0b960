from uuid import UUID

from fastapi import status

from tidemark.appointments.service import redact_money
from tidemark.audit.models import AuditAction
from tidemark.audit.service import record_access
from tidemark.auth.access import Clinician, Database, ProtectedRouter, Provider
from tidemark.charts.models import Chart
from tidemark.core.paging import Page
from tidemark.core.queries import get_record, lock_record
from tidemark.core.schemas import CalendarDate
from tidemark.submissions import addenda, day_reviews, history, review
from tidemark.submissions.schemas import (
    AddendumContent,
    AddendumResponse,
    CaseReview,
    ChartAddenda,
    ChartReview,
    HistoryItem,
    OutstandingCharts,
)

router = ProtectedRouter(tags=["submissions"])


@router.get("/charts/{chart_id}/review")
def review_chart(chart_id: UUID, actor: Clinician, db: Database) -> ChartReview:
    chart = get_record(db, Chart, chart_id)
    record_access(db, actor, AuditAction.READ, "chart", chart.patient_id)
    return review.review_chart(db, chart)


@router.get("/charts/{chart_id}/history")
def get_chart_history(
    chart_id: UUID, actor: Clinician, db: Database, cursor: UUID | None = None
) -> Page[HistoryItem]:
    chart = get_record(db, Chart, chart_id)
    record_access(db, actor, AuditAction.READ, "chart", chart.patient_id)
    return history.get_history_page(db, chart_id, cursor)


@router.get("/charts/{chart_id}/addenda")
def get_chart_addenda(chart_id: UUID, actor: Clinician, db: Database) -> ChartAddenda:
    chart = get_record(db, Chart, chart_id)
    record_access(db, actor, AuditAction.READ, "addendum", chart.patient_id)
    return addenda.get_chart_addenda(db, chart)


@router.post("/charts/{chart_id}/addenda", status_code=status.HTTP_201_CREATED)
def sign_addendum(
    chart_id: UUID, request: AddendumContent, actor: Provider, db: Database
) -> AddendumResponse:
    chart = lock_record(db, Chart, chart_id)
    addendum = addenda.sign_addendum(db, actor.user, chart, request)
    record_access(db, actor, AuditAction.CREATE, "addendum", chart.patient_id)
    return AddendumResponse.model_validate(addendum)


@router.get("/submissions/day")
def review_day(date: CalendarDate, actor: Provider, db: Database) -> list[CaseReview]:
    reviews = day_reviews.review_day(db, actor.user, date)
    record_access(db, actor, AuditAction.READ, "chart", *(item.scheduled_case.patient_id for item in reviews))
    return reviews


@router.get("/submissions/outstanding")
def list_outstanding_charts(today: CalendarDate, actor: Clinician, db: Database) -> OutstandingCharts:
    unsent = day_reviews.list_unsent_cases(db, actor.user, before_date=today)
    with_late_entries = day_reviews.list_cases_with_late_entries(db, actor.user)
    cases = unsent + with_late_entries
    redact_money(actor.user, cases)
    record_access(db, actor, AuditAction.READ, "schedule", *(case.patient_id for case in cases))
    return OutstandingCharts(unsent=unsent, with_late_entries=with_late_entries)
