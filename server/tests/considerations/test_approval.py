from tests.support.responses import get_problem
from tests.support.times import build_time


def test_approval_makes_the_draft_ready_and_names_the_provider(visit):
    visit.approve_draft()

    considerations = visit.get_considerations()

    assert considerations["status"] == "ready"
    assert considerations["approval"]["approverName"] == "Dr. Ana Reyes"


def test_repeated_approval_succeeds(visit):
    visit.approve_draft()

    assert visit.approve_draft().status_code == 204


def test_new_intake_with_the_same_answers_reopens_the_draft(visit):
    visit.submit_intake()
    visit.approve_draft().raise_for_status()

    visit.submit_intake("09:00")

    assert visit.get_status() == "draft"


def test_edit_reopens_the_draft(visit):
    visit.approve_draft().raise_for_status()

    visit.save_bullet("notes", "Premedicate")

    assert visit.get_status() == "draft"


def test_new_allergy_in_the_record_reopens_the_draft(provider, visit):
    visit.approve_draft().raise_for_status()

    provider.patch(visit.patient_path, {"allergies": ["latex"]})

    assert visit.get_status() == "draft"


def test_each_visit_needs_its_own_approval(visit):
    visit.approve_draft().raise_for_status()

    visit.book_visit(scheduledStart=build_time("09:00", "2025-06-01"))

    assert visit.get_status() == "draft"


def test_approval_of_an_outdated_revision_is_refused(visit):
    revision = visit.get_considerations()["revision"]
    visit.submit_intake()

    assert get_problem(visit.approve_draft(revision)) == (409, "considerationsChanged")


def test_approval_is_refused_while_a_medication_has_no_action(visit):
    visit.submit_intake(medications=[{"name": "Melatonin"}])

    assert get_problem(visit.approve_draft()) == (409, "medicationUndecided")
