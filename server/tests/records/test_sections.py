import pytest

from tests.support.chart_client import ChartClient
from tests.support.practice import generate_id
from tests.support.times import build_time


def test_times_are_in_office_zone(practice, export_text):
    chart = ChartClient.open_new(practice, officeId=practice.create_office(timezone="America/Chicago")["id"])
    chart.set_times("15:58", "17:02")

    assert "start 9:58 AM CST Anesthesia end 11:02 AM CST Duration 1 h 4 min" in export_text(chart)


def test_time_after_midnight_has_its_date(chart, export_text):
    chart.update_fields(anesStart=build_time("23:30"), anesEnd=build_time("00:20", date="2025-01-11"))

    assert "Anesthesia end Jan 11, 12:20 AM UTC Duration 50 min" in export_text(chart)


def test_anesthesia_assistants_are_separate_from_office_assistants(practice, chart, export_text):
    assistant = practice.add_user("anesAssistant", display_name="Sam Lee")
    chart.update_fields(anesAssistantIds=[assistant.id], dentist="Dr. Kim", officeAssistants="Priya Shah")

    assert "Anesthesia assistants Sam Lee Dentist Dr. Kim Office assistants Priya Shah" in export_text(chart)


def test_weight_comes_from_chart(chart, export_text):
    chart.update_fields(weightKg=22.5)

    assert "Weight 22.5 kg" in export_text(chart)


@pytest.mark.parametrize(("dob", "expected"), [("2023-01-11", "Age 23 mo"), ("2023-01-10", "Age 2 y")])
def test_age_is_at_date_of_service(practice, export_text, dob, expected):
    chart = ChartClient.open_new(practice, patientId=practice.create_patient(dob=dob)["id"])

    assert expected in export_text(chart)


@pytest.mark.parametrize(
    ("allergies", "expected"),
    [
        (None, "Not recorded"),
        ([], "None known"),
        ([{"substance": "Latex", "reaction": "hives"}], "Latex (hives)"),
    ],
)
def test_chart_allergies_distinguish_unanswered_from_none_known(chart, export_text, allergies, expected):
    chart.update_fields(allergies=allergies)

    assert f"Allergies at pre-op {expected}" in export_text(chart)


def test_patient_record_allergies_are_printed_when_chart_lists_none(practice, export_text):
    chart = ChartClient.open_new(practice, patientId=practice.create_patient(allergies=["Amoxicillin"])["id"])
    chart.update_fields(allergies=[])

    assert "Allergies in the patient record Amoxicillin" in export_text(chart)


@pytest.mark.parametrize(
    ("intake_time", "expected"),
    [
        ("08:00", "8:00 AM · fasted 2 h at start (guideline 2 h)"),
        ("08:01", "8:01 AM · fasted 1 h 59 min at start (under the 2 h guideline)"),
        ("10:30", "10:30 AM · after anesthesia start"),
    ],
)
def test_fasting_is_measured_at_anesthesia_start(chart, export_text, intake_time, expected):
    chart.update_fields(anesStart=build_time("10:00"), lastLiquidsAt=build_time(intake_time))

    assert f"Last clear liquids {expected}" in export_text(chart)


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"painScore": 0}, "Pain 0 of 10"),
        ({"tonsilGrade": 0}, "Tonsils grade 0"),
        ({"ponv": False}, "Nausea or vomiting No Complications"),
    ],
)
def test_zero_and_false_are_recorded_answers(chart, export_text, fields, expected):
    chart.update_fields(**fields)

    assert expected in export_text(chart)


def test_events_are_numbered_in_time_order(chart, export_text):
    chart.add_event("throatPackIn", "10:11")
    chart.add_event("ivPlaced", "10:00", ivGauge=22, ivSite="leftHand")

    assert "1 10:00 AM IV placed 22 G · Left hand Dr. Ana Reyes 2 10:11 AM Throat pack in" in export_text(
        chart
    )


def test_corrected_monitor_value_is_listed(chart, connected_kit, export_text):
    connected_kit.send_reading("hr", 210, measured_at="10:06")
    chart.set_cell("hr", "10:05", value=105)

    assert "10:05 AM HR 210 bpm 210 to 210 105" in export_text(chart)


def test_recovery_score_has_items_and_total(chart, export_text):
    items = {"activity": 2, "breathing": 2, "circulation": 2, "consciousness": 1, "oxygenation": 2}
    chart.apply_operation(
        "upsertRecoveryScore", entry={"id": generate_id(), "scoredAt": build_time("11:10"), **items}
    )

    assert "11:10 AM 2 2 2 1 2 9 of 10 Dr. Ana Reyes" in export_text(chart)


def test_discharge_has_time_and_escort(chart, export_text):
    chart.update_fields(dischargedAt=build_time("11:35"), escortName="Elena", escortRelationship="Mother")

    assert "Discharged 11:35 AM Escort Elena · Mother" in export_text(chart)
