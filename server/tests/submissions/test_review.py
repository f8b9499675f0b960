from tests.support.times import build_time


def get_review(chart):
    return chart.user.get(f"{chart.path}/review").raise_for_status().json()


def list_gap_columns(chart):
    warnings = get_review(chart)["warnings"]
    return [column for warning in warnings if warning["code"] == "vitalsGap" for column in warning["columns"]]


def test_missing_start_and_end_are_blockers(chart):
    assert [blocker["code"] for blocker in get_review(chart)["blockers"]] == ["noStart", "noEnd"]


def test_warning_lists_the_columns_without_vitals(chart):
    chart.set_times("10:02", "10:11")
    chart.set_cell("hr", "10:05", value=90)

    assert list_gap_columns(chart) == [build_time("10:00"), build_time("10:10")]


def test_column_that_starts_at_anesthesia_end_needs_no_vitals(chart):
    chart.set_times("10:00", "10:05")
    chart.set_cell("hr", "10:00", value=90)

    assert list_gap_columns(chart) == []


def test_artifact_does_not_fill_a_column(chart):
    chart.set_times("10:00", "10:05")
    chart.set_cell("hr", "10:00", isArtifact=True)

    assert list_gap_columns(chart) == [build_time("10:00")]
