import pytest

from tests.support.chart_client import ChartClient, build_operation
from tests.support.responses import get_problem
from tests.support.times import CASE_DATE

NOT_FOUND = (404, "notFound")


@pytest.fixture
def other_provider(other_practice):
    return other_practice.provider


@pytest.fixture(params=["patientId", "officeId", "providerIds", "anesAssistantIds"])
def foreign_reference(request, other_practice):
    """One appointment field that names a record of another organization."""
    references = {
        "patientId": other_practice.create_patient()["id"],
        "officeId": other_practice.office["id"],
        "providerIds": [other_practice.provider.id],
        "anesAssistantIds": [other_practice.provider.id],
    }
    return {request.param: references[request.param]}


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/offices/{officeId}"),
        ("PATCH", "/offices/{officeId}"),
        ("GET", "/patients/{patientId}"),
        ("PATCH", "/patients/{patientId}"),
        ("GET", "/appointments/{id}"),
        ("PATCH", "/appointments/{id}"),
        ("GET", "/schedule/cases/{id}"),
        ("GET", "/charts/{id}"),
        ("POST", "/charts/{id}/operations"),
        ("GET", "/charts/{id}/review"),
        ("POST", "/charts/{id}/send"),
        ("GET", "/exports/chart/{id}"),
    ],
)
def test_path_id_of_another_organization_is_not_found(chart, other_provider, method, path):
    body = {"version": 1, "operations": []}

    response = other_provider.send_request(method, path.format(**chart.appointment), body)

    assert get_problem(response) == NOT_FOUND


def test_chart_cannot_open_on_an_appointment_of_another_organization(practice, other_provider):
    appointment = practice.create_appointment()

    response = other_provider.put(f"/charts/{appointment['id']}", {"patientId": appointment["patientId"]})

    assert get_problem(response) == NOT_FOUND


@pytest.mark.usefixtures("connected_kit")
@pytest.mark.parametrize(
    ("path", "expected_body"),
    [("/offices", []), ("/kits", []), (f"/schedule?date={CASE_DATE}", {"offices": []})],
)
def test_list_omits_records_of_another_organization(other_provider, path, expected_body):
    assert other_provider.get(path).json() == expected_body


@pytest.mark.usefixtures("other_practice")
def test_staff_list_omits_users_of_another_organization(provider):
    assert [user["id"] for user in provider.get("/staff").json()] == [provider.id]


def test_new_appointment_cannot_reference_another_organization(practice, provider, foreign_reference):
    fields = practice.create_appointment() | foreign_reference
    del fields["id"]

    assert get_problem(provider.post("/appointments", fields)) == NOT_FOUND


def test_appointment_update_cannot_reference_another_organization(practice, provider, foreign_reference):
    appointment = practice.create_appointment()

    assert get_problem(provider.patch(f"/appointments/{appointment['id']}", foreign_reference)) == NOT_FOUND


def test_chart_team_cannot_reference_another_organization(chart, provider, other_provider):
    operation = build_operation("updateFields", fields={"providerIds": [other_provider.id]})

    assert get_problem(provider.post(f"{chart.path}/operations", {"operations": [operation]})) == NOT_FOUND


def test_kit_cannot_use_an_office_of_another_organization(practice, other_provider):
    response = other_provider.post("/kits", {"name": "Kit", "officeId": practice.office["id"]})

    assert get_problem(response) == NOT_FOUND


@pytest.mark.parametrize("action", ["connect", "release"])
def test_kit_of_another_organization_is_not_found(kit, other_practice, other_provider, action):
    body = {"chartId": ChartClient.open_new(other_practice).id}

    assert get_problem(other_provider.post(f"{kit.path}/{action}", body)) == NOT_FOUND


@pytest.mark.parametrize("action", ["connect", "release"])
def test_kit_cannot_use_a_chart_of_another_organization(kit, other_practice, provider, action):
    body = {"chartId": ChartClient.open_new(other_practice).id}

    assert get_problem(provider.post(f"{kit.path}/{action}", body)) == NOT_FOUND


def test_office_id_of_another_organization_cannot_be_reused(practice, other_provider):
    assert get_problem(other_provider.post("/offices", practice.office)) == NOT_FOUND


def test_patient_id_of_another_organization_cannot_be_reused(practice, other_provider):
    assert get_problem(other_provider.post("/patients", practice.create_patient())) == NOT_FOUND


def test_appointment_id_of_another_organization_cannot_be_reused(practice, other_practice, other_provider):
    fields = other_practice.create_appointment() | {"id": practice.create_appointment()["id"]}

    assert get_problem(other_provider.post("/appointments", fields)) == NOT_FOUND


def test_kit_id_of_another_organization_cannot_be_reused(kit, other_practice, other_provider):
    fields = {"id": kit.id, "name": "Kit", "officeId": other_practice.office["id"]}

    assert get_problem(other_provider.post("/kits", fields)) == NOT_FOUND
