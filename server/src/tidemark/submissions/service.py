import hashlib
from uuid import UUID

from sqlalchemy.orm import Session

from tidemark.accounts.models import User
from tidemark.adapters.file_storage import FileStorage
from tidemark.appointments.models import AppointmentStatus
from tidemark.appointments.service import advance_status
from tidemark.charts.models import Chart, ChartState
from tidemark.charts.service import check_draft
from tidemark.charts.stream import publish_version
from tidemark.core.clock import get_current_time
from tidemark.core.errors import VersionConflictError
from tidemark.core.queries import get_record, lock_record
from tidemark.kits.sessions import close_sent_sessions, list_chart_kit_ids, lock_chart_kits
from tidemark.records.chart_pdf import render_chart_pdf
from tidemark.records.chart_record import load_chart_record
from tidemark.submissions.errors import (
    ChartIncompleteError,
    ConcurrentKitConnectError,
    WarningsNotAcknowledgedError,
)
from tidemark.submissions.late_entries import find_last_reading_time
from tidemark.submissions.models import Submission
from tidemark.submissions.review import review_chart
from tidemark.submissions.schemas import ChartReview, ChartSendRequest


def send_chart(
    db: Session, files: FileStorage, user: User, chart_id: UUID, request: ChartSendRequest
) -> Chart:
    """Sign and lock the chart, complete its appointment, release its kit and store its PDF."""
    locked_kit_ids = lock_chart_kits(db, chart_id)
    chart = lock_record(db, Chart, chart_id)
    submission = db.get(Submission, chart_id)
    if submission is not None and submission.reviewed_version == request.version:
        return chart
    check_draft(chart)
    if list_chart_kit_ids(db, chart_id) != locked_kit_ids:
        # Locking the new kit after the chart could deadlock with that kit's ingest.
        raise ConcurrentKitConnectError(f"A kit connected to chart_id={chart_id} during the send")
    review = review_chart(db, chart)
    _check_review(review, request)

    chart.state = ChartState.SENT
    chart.sent_at = get_current_time()
    chart.sent_by_id = user.id
    chart.version += 1
    advance_status(db, chart_id, AppointmentStatus.COMPLETED)
    close_sent_sessions(db, chart)
    publish_version(db, chart)

    pdf = render_chart_pdf(load_chart_record(db, chart))
    submission = Submission(
        chart_id=chart_id,
        reviewed_version=request.version,
        acknowledged_warnings=[warning.code for warning in review.warnings],
        last_reading_at=find_last_reading_time(db, chart_id),
        pdf_storage_key=f"charts/{chart_id}",
        pdf_sha256=hashlib.sha256(pdf).hexdigest(),
    )
    files.write_file(submission.pdf_storage_key, pdf)
    db.add(submission)
    return chart


def read_signed_pdf(db: Session, files: FileStorage, chart_id: UUID) -> bytes:
    submission = get_record(db, Submission, chart_id)
    pdf = files.read_file(submission.pdf_storage_key)
    if hashlib.sha256(pdf).hexdigest() != submission.pdf_sha256:
        raise RuntimeError(f"The stored PDF of chart_id={chart_id} does not match pdf_sha256")
    return pdf


def _check_review(review: ChartReview, request: ChartSendRequest) -> None:
    if request.version != review.version:
        raise VersionConflictError(request.version, review.version)
    if review.blockers:
        raise ChartIncompleteError(f"blockers={[finding.code for finding in review.blockers]}")
    if review.warnings and not request.acknowledge_warnings:
        raise WarningsNotAcknowledgedError(f"warnings={[finding.code for finding in review.warnings]}")
