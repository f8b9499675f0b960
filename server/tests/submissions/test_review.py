import pytest

from tests.support.practice import generate_id
from tests.support.times import build_time

SCORE_ITEMS = ["activity", "breathing", "circulation", "consciousness", "oxygenation"]
SCORE = {"id": generate_id(), "scoredAt": build_time("10:20")} | dict.fromkeys(SCORE_ITEMS, 2)


@pytest.fixture
def complete_chart(chart):
    chart.set_times("10:00", "10:05")
    chart.set_cell("hr", "10:00", value=90)
    chart.update_fields(
        anesthesiaType="general",
        asaClass=1,
        consentConfirmed=True,
        lastSolidsAt=build_time("01:00"),
        lastLiquidsAt=build_time("06:00"),
        dischargedAt=build_time("10:30"),
    )
    chart.apply_operation("upsertRecoveryScore", entry=SCORE)
    return chart


def list_codes(chart, severity):
    return [finding["code"] for finding in get_review(chart)[severity]]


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


def test_complete_chart_has_no_findings(complete_chart):
    review = get_review(complete_chart)

    assert (review["blockers"], review["warnings"]) == ([], [])


def test_end_that_is_only_proposed_has_its_own_blocker(complete_chart):
    complete_chart.update_fields(anesEnd=None, proposedAnesEnd=build_time("10:05"))

    assert list_codes(complete_chart, "blockers") == ["proposedEnd"]


def test_unconfirmed_template_dose_is_a_blocker(complete_chart):
    complete_chart.add_drug(start=None, offsetMin=1, isConfirmed=False)

    assert list_codes(complete_chart, "blockers") == ["unconfirmedDoses"]


@pytest.mark.parametrize(
    ("field_name", "expected_code"),
    [
        ("anesthesiaType", "noAnesthesiaType"),
        ("asaClass", "noAsaClass"),
        ("lastSolidsAt", "noFasting"),
        ("lastLiquidsAt", "noFasting"),
        ("dischargedAt", "noDischarge"),
    ],
)
def test_missing_field_is_a_warning(complete_chart, field_name, expected_code):
    complete_chart.update_fields(**{field_name: None})

    assert list_codes(complete_chart, "warnings") == [expected_code]


def test_missing_recovery_score_is_a_warning(complete_chart):
    complete_chart.apply_operation("deleteRecoveryScore", entryId=SCORE["id"])

    assert list_codes(complete_chart, "warnings") == ["noRecoveryScore"]


def test_warning_lists_the_columns_with_default_values(complete_chart):
    complete_chart.set_cell("spo2", "10:00", value=99, source="default")

    assert get_review(complete_chart)["warnings"] == [
        {"code": "defaultValues", "columns": [build_time("10:00")]}
    ]


@pytest.mark.parametrize(
    ("in_times", "out_times", "expected_codes"),
    [
        (["10:01"], [], ["throatPackNotRemoved"]),
        (["10:01"], ["10:01"], []),
        (["10:02"], ["10:01"], ["throatPackNotRemoved"]),
        (["10:01", "10:03"], ["10:02"], ["throatPackNotRemoved"]),
        (["10:01", "10:03"], ["10:02", "10:04"], []),
    ],
)
def test_each_throat_pack_needs_a_removal(complete_chart, in_times, out_times, expected_codes):
    for time in in_times:
        complete_chart.add_event("throatPackIn", time)
    for time in out_times:
        complete_chart.add_event("throatPackOut", time)

    assert list_codes(complete_chart, "warnings") == expected_codes


def test_kit_that_went_offline_before_the_end_is_a_warning(complete_chart, kit):
    kit.connect_chart(complete_chart, started_at="10:00")

    assert list_codes(complete_chart, "warnings") == ["undeliveredReadings"]
