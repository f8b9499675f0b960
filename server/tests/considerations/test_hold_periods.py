import pytest


@pytest.mark.parametrize(
    ("name", "last_taken", "expected_warning"),
    [
        ("Lisinopril", "today", "takenInHoldPeriod"),
        ("Lisinopril", "yesterday", None),
        ("Lisinopril", "unknown", "lastDoseUnknown"),
        ("Jardiance", "twoDaysAgo", "takenInHoldPeriod"),
        ("Jardiance", "threeDaysAgo", None),
        ("Jardiance for my sugar", "twoDaysAgo", "takenInHoldPeriod"),
        ("Steglatro", "threeDaysAgo", "takenInHoldPeriod"),
        ("Steglatro", "fourDaysAgo", None),
        ("Metoprolol", "today", None),
        ("Metoprolol", "unknown", None),
    ],
)
def test_last_dose_is_checked_against_the_hold_period(visit, name, last_taken, expected_warning):
    visit.submit_intake(medications=[{"name": name, "lastTaken": last_taken}])

    assert visit.list_medications("holdWarning") == [(expected_warning,)]


def test_last_dose_counts_from_the_day_of_signing(visit):
    visit.submit_intake(date="2025-01-09", medications=[{"name": "Jardiance", "lastTaken": "yesterday"}])

    assert visit.list_medications("lastTakenOn", "holdWarning") == [("2025-01-08", "takenInHoldPeriod")]


def test_intake_from_an_earlier_day_leaves_the_last_dose_unknown(visit):
    visit.submit_intake(date="2025-01-03", medications=[{"name": "Jardiance", "lastTaken": "today"}])

    assert visit.list_medications("holdWarning") == [("lastDoseUnknown",)]


def test_approximate_answer_gives_no_date(visit):
    visit.submit_intake(medications=[{"name": "Jardiance", "lastTaken": "overWeekAgo"}])

    assert visit.list_medications("lastTakenOn", "holdWarning") == [(None, None)]


def test_medication_that_the_provider_holds_is_checked(visit):
    visit.submit_intake(medications=[{"name": "Furosemide", "lastTaken": "today"}])

    visit.edit_first_medication("hold")

    assert visit.list_medications("holdWarning") == [("takenInHoldPeriod",)]


def test_medication_that_the_provider_continues_has_no_hold_period(visit):
    visit.submit_intake(medications=[{"name": "Lisinopril", "lastTaken": "today"}])

    visit.edit_first_medication("continue")

    assert visit.list_medications("holdWarning") == [(None,)]
