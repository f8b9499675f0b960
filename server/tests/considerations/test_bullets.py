from typing import get_args

import pytest

from tests.support.chart_client import ChartClient
from tests.support.considerations_client import ConsiderationsClient
from tests.support.times import build_time
from tidemark.intake.answers import FOLLOW_UPS_BY_CONDITION, ConditionKey

CONDITION_CASES = {
    "recentIllness": (
        "airway",
        "Recent cold, cough or fever: had a fever, wet cough, still sick (as of Jan 10, 2025)",
    ),
    "asthma": ("airway", "Asthma: rescue inhaler every week, ER or hospital in the last year"),
    "sleepApnea": ("airway", "Sleep apnea: pauses in breathing, uses CPAP, large tonsils"),
    "prematureBirth": ("airway", "Born premature: NICU stay, breathing support as a newborn"),
    "reflux": ("airway", "Reflux"),
    "anesthesiaProblems": ("anesthesia", "Earlier anesthesia problem: PONV, difficult airway, slow to wake"),
    "malignantHyperthermia": ("anesthesia", "Malignant hyperthermia in the patient"),
    "heartDisease": (
        "medical",
        "Heart or blood pressure condition: congenital defect, hypertension, heart attack or stent, "
        "pacemaker or defibrillator, chest pain or fainting",
    ),
    "seizures": ("medical", "Seizures: one in the last 6 months"),
    "diabetes": ("medical", "Diabetes: uses insulin, insulin pump"),
    "bleeding": ("medical", "Bleeding problem"),
    "kidneyOrLiverDisease": ("medical", "Kidney or liver disease: on dialysis"),
    "developmentalNeeds": ("medical", "Developmental or behavioral needs: autism, ADHD, Down syndrome"),
    "pregnancy": ("medical", "Pregnant or may be pregnant (as of Jan 10, 2025)"),
    "substanceUse": ("medical", "Substance use: tobacco, alcohol, cannabis, other drugs"),
}


@pytest.fixture
def earlier_chart(practice, visit):
    chart = ChartClient.open_new(
        practice, patientId=visit.patient["id"], scheduledStart=build_time("09:00", "2025-01-09")
    )
    chart.set_times("01:00", "02:00")
    return chart


@pytest.mark.parametrize("key", get_args(ConditionKey))
def test_condition_and_its_follow_ups_become_one_bullet(visit, key):
    section_key, expected_text = CONDITION_CASES[key]

    visit.submit_intake(conditions=[{"key": key, "followUps": FOLLOW_UPS_BY_CONDITION.get(key, [])}])

    assert visit.list_texts(section_key) == [expected_text]


def test_snoring_without_a_diagnosis_is_not_called_sleep_apnea(visit):
    visit.submit_intake(conditions=[{"key": "sleepApnea", "note": "Only with a cold"}])

    assert visit.list_texts("airway") == ["Snoring. “Only with a cold”"]


@pytest.mark.parametrize(
    ("section_key", "condition", "expected"),
    [
        ("anesthesia", {"key": "malignantHyperthermia"}, True),
        ("anesthesia", {"key": "anesthesiaProblems", "followUps": ["difficultAirway"]}, True),
        ("anesthesia", {"key": "anesthesiaProblems", "followUps": ["ponv"]}, False),
        ("medical", {"key": "pregnancy"}, True),
    ],
)
def test_high_risk_answer_is_critical(visit, section_key, condition, expected):
    visit.submit_intake(conditions=[condition])

    assert visit.list_bullets(section_key)[0]["isCritical"] is expected


def test_critical_bullet_leads_its_section(visit):
    visit.submit_intake(conditions=[{"key": "anesthesiaProblems"}, {"key": "malignantHyperthermia"}])

    assert visit.list_texts("anesthesia")[0] == "Malignant hyperthermia in the family"


def test_glp1_drugs_add_one_fasting_bullet(visit):
    visit.submit_intake(medications=[{"name": "Ozempic"}, {"name": "Mounjaro"}])

    assert visit.list_texts("airway") == ["Takes a GLP-1 drug: stomach may empty slowly"]


def test_healthy_intake_says_that_nothing_was_reported(visit):
    visit.submit_intake()

    assert visit.list_texts("allergies") + visit.list_texts("medical") == [
        "No known allergies",
        "No conditions reported",
    ]


def test_missing_intake_is_not_read_as_healthy(visit):
    assert visit.get_considerations()["sections"] == []


def test_intake_notes_are_quoted(visit):
    visit.submit_intake(notes="Afraid of masks\n")

    assert visit.list_texts("notes") == ["From the intake: “Afraid of masks”"]


def test_recorded_allergy_is_listed_without_an_intake(practice):
    assert ConsiderationsClient(practice, allergies=["latex"]).list_texts("allergies") == ["Latex"]


def test_allergies_of_the_record_and_the_intake_are_merged(practice):
    visit = ConsiderationsClient(practice, allergies=["latex", "eggs"])

    visit.submit_intake(allergies=[{"substance": "Latex", "reaction": "hives"}])

    assert visit.list_texts("allergies") == ["Latex: hives", "Eggs"]


def test_last_visit_gives_its_outcome_and_problems(visit, earlier_chart):
    earlier_chart.update_fields(ponv=True, complications="Slow emergence")
    earlier_chart.add_event("airwayPlaced", "01:05", attemptCount=3)
    earlier_chart.add_event("complication", "01:50", note="Laryngospasm")

    assert visit.list_texts("anesthesia") == [
        "Last visit, Jan 9, 2025: completed, PONV, complication noted",
        "Complications then: Slow emergence",
        "The airway took 3 attempts",
        "Complications then: Laryngospasm",
    ]


def test_complications_recorded_as_none_add_no_bullet(visit, earlier_chart):
    earlier_chart.update_fields(complications="None")

    assert visit.list_texts("anesthesia") == ["Last visit, Jan 9, 2025: completed"]


def test_cancelled_visit_does_not_hide_the_anesthesia_before_it(practice, visit, earlier_chart):
    earlier_chart.update_fields(ponv=True)
    practice.create_appointment(
        patientId=visit.patient["id"], scheduledStart=build_time("07:00"), status="cancelled"
    )

    assert visit.list_texts("anesthesia") == [
        "Last visit, Jan 10, 2025: cancelled",
        "Last anesthesia, Jan 9, 2025: completed, PONV",
    ]
