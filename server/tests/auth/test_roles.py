import re

import pytest

from tests.support.practice import generate_id
from tidemark.accounts.models import Role
from tidemark.auth.access import Database, ProtectedRouter
from tidemark.routes import PUBLIC_ROUTERS

ALL_ROLES = {"provider", "anesAssistant", "officeStaff", "admin"}
CLINICAL_ROLES = {"provider", "anesAssistant"}
COORDINATOR_ROLES = {"provider", "officeStaff", "admin"}


def fill_path_ids(path):
    return re.sub(r"\{\w+\}", generate_id(), path)


def test_protected_router_refuses_an_endpoint_without_a_role():
    def list_records(db: Database) -> None: ...

    with pytest.raises(TypeError, match="endpoint=list_records has no parameter"):
        ProtectedRouter().get("/records")(list_records)


def test_every_route_outside_the_public_routers_needs_a_session(app, client):
    public_paths = {route.path for router in PUBLIC_ROUTERS for route in router.routes}

    statuses = {
        client.request(method, fill_path_ids(path)).status_code
        for path, operations in app.openapi()["paths"].items()
        for method in operations
        if path not in public_paths
    }

    assert statuses == {401}


@pytest.mark.parametrize(
    ("method", "path", "expected_roles"),
    [
        ("GET", "/staff", ALL_ROLES),
        ("GET", "/schedule", ALL_ROLES),
        ("GET", "/schedule/cases/{id}", ALL_ROLES),
        ("GET", "/offices", ALL_ROLES),
        ("POST", "/offices", COORDINATOR_ROLES),
        ("PATCH", "/offices/{id}", COORDINATOR_ROLES),
        ("GET", "/patients/{id}", ALL_ROLES),
        ("POST", "/patients", COORDINATOR_ROLES),
        ("PATCH", "/patients/{id}", COORDINATOR_ROLES),
        ("GET", "/appointments/{id}", ALL_ROLES),
        ("POST", "/appointments", COORDINATOR_ROLES),
        ("PATCH", "/appointments/{id}", ALL_ROLES),
        ("PUT", "/charts/{id}", CLINICAL_ROLES),
        ("GET", "/charts/{id}", CLINICAL_ROLES),
        ("POST", "/charts/{id}/operations", CLINICAL_ROLES),
        ("GET", "/charts/{id}/review", CLINICAL_ROLES),
        ("POST", "/charts/{id}/send", {"provider"}),
        ("GET", "/exports/chart/{id}", CLINICAL_ROLES),
        ("GET", "/kits", ALL_ROLES),
        ("POST", "/kits", COORDINATOR_ROLES),
        ("POST", "/kits/{id}/connect", CLINICAL_ROLES),
        ("POST", "/kits/{id}/release", CLINICAL_ROLES),
    ],
)
def test_route_allows_only_its_roles(practice, method, path, expected_roles):
    responses = {role: practice.add_user(role).send_request(method, fill_path_ids(path)) for role in Role}

    assert {role for role, response in responses.items() if response.status_code != 403} == expected_roles
