import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_adapters
from dev.databases import get_database_url
from dev.settings import create_dev_settings
from tests.support.responses import get_problem
from tidemark.main import create_api, create_app

ABSENT_ID = "00000000-0000-4000-8000-000000000000"


def test_domain_error_is_reported_as_problem_details(provider):
    assert provider.get(f"/patients/{ABSENT_ID}").json() == {
        "type": "about:blank",
        "title": "Not Found",
        "status": 404,
        "code": "notFound",
        "detail": f"Patient with id={ABSENT_ID} does not exist",
        "errors": [],
    }


def test_problem_details_have_their_own_media_type(client):
    assert client.get("/me").headers["Content-Type"] == "application/problem+json"


def test_unknown_path_is_not_found(client):
    assert get_problem(client.get("/unknown")) == (404, "notFound")


def test_unsupported_method_is_refused(client):
    assert get_problem(client.delete("/health")) == (405, "methodNotAllowed")


@pytest.mark.parametrize("content", [b"", b"{", b"[]", b"null"])
def test_body_that_is_not_a_json_object_is_refused(provider, content):
    response = provider.post("/patients", content=content, headers={"Content-Type": "application/json"})

    assert get_problem(response) == (422, "invalidRequest")


def test_validation_error_names_the_field_without_repeating_the_input(provider):
    response = provider.post("/patients", {"name": "Maya Torres"})

    assert response.json()["errors"] == [{"field": "dob", "message": "Field required"}]


def test_unexpected_error_hides_its_message():
    api = create_api()

    @api.get("/failure")
    def raise_error():
        raise RuntimeError("Maya Torres")

    response = TestClient(api, raise_server_exceptions=False).get("/failure")

    assert (response.status_code, response.json()["detail"]) == (500, "Unhandled exception")


def test_health_is_ok_when_the_database_answers(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_database_failure_is_reported_as_unavailable(tmp_path):
    app = create_app(create_dev_settings(get_database_url(suffix="_absent")), create_dev_adapters(tmp_path))

    assert get_problem(TestClient(app).get("/health")) == (503, "serviceUnavailable")
