"""Lists what a chart lacks. Blockers prevent sending; warnings need an acknowledgment."""

from datetime import datetime

from tidemark.charts.schemas.chart import ChartResponse
from tidemark.charts.vitals import COLUMN_DURATION, floor_to_column
from tidemark.submissions.schemas import ChartReview, ReviewFinding


def review_chart(chart: ChartResponse) -> ChartReview:
    blockers = []
    if chart.anes_start is None:
        blockers.append(ReviewFinding(code="noStart"))
    if chart.anes_end is None:
        blockers.append(ReviewFinding(code="noEnd"))
    warnings = []
    if empty_columns := _find_empty_columns(chart):
        warnings.append(ReviewFinding(code="vitalsGap", columns=empty_columns))
    return ChartReview(version=chart.version, blockers=blockers, warnings=warnings)


def _find_empty_columns(chart: ChartResponse) -> list[datetime]:
    if chart.anes_start is None or chart.anes_end is None:
        return []
    filled_columns = {reading.column for reading in chart.vital_readings if not reading.is_artifact}
    empty_columns = []
    column = floor_to_column(chart.anes_start)
    while column < chart.anes_end:
        if column not in filled_columns:
            empty_columns.append(column)
        column += COLUMN_DURATION
    return empty_columns
