"""Walks every route and socket of the application, with `tables/` as the expected access rules."""

import re

import pytest
from fastapi.routing import iter_route_contexts

from tests.access.record_ids import RecordIds
from tests.access.rules import AUDIENCES, ROLES_BY_AUDIENCE, RULES, SESSION_RULES
from tests.access.samples import (
    ID_NAME_PATTERN,
    build_request,
    build_request_schema,
    list_id_locations,
    list_path_parameters,
)
from tests.support.files import PDF_CONTENT
from tests.support.kit_client import KitClient
from tests.support.practice import generate_id
from tests.support.responses import receive_close_frame
from tidemark.accounts.models import Role
from tidemark.auth.sockets import CLOSE_CODE_BASE

KIT_RULES = [rule for rule in RULES if rule.audience == "kit"]
CREATE_RULES = [
    rule
    for rule in SESSION_RULES
    if "id" in build_request_schema(rule)["properties"].get("body", {}).get("properties", {})
]


def list_id_cases(rules):
    return [
        pytest.param(rule, location, id=f"{rule} {'.'.join(map(str, location))}")
        for rule in rules
        for location in list_id_locations(rule)
    ]


def send_request(client, rule, token, request):
    """Return the HTTP status, or the one that a socket's close code stands for, and the response text."""
    path = rule.path.format(**request["path"])
    if rule.method == "WS":
        with client.websocket_connect(path) as socket:
            socket.send_json({"token": token} if token else {})
            close_code, reason = receive_close_frame(socket)
        return close_code - CLOSE_CODE_BASE, reason
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    body = request.get("body")
    is_multipart = body is not None and body.pop("file", None) is not None
    content = {"data": body, "files": {"file": PDF_CONTENT}} if is_multipart else {"json": body}
    response = client.request(rule.method, path, headers=headers, params=request.get("query"), **content)
    return response.status_code, response.text


def get_status(client, rule, token, request=None):
    """Without `request`, send random path ids and no body."""
    request = request or {"path": {name: generate_id() for name in list_path_parameters(rule.path)}}
    return send_request(client, rule, token, request)[0]


@pytest.fixture
def app_routes(app):
    return {
        f"{method} {route.path}"
        for route in iter_route_contexts(app.routes)
        for method in (route.methods or {"WS"}) - {"HEAD"}
    }


def test_every_route_has_a_rule(app_routes):
    entries = "".join(f'\n"{route}" = "<audience>"' for route in sorted(app_routes - set(map(str, RULES))))

    assert not entries, (
        f"Add these lines to a file in tests/access/tables/. <audience> is one of {AUDIENCES}.{entries}"
    )


def test_every_rule_has_a_route(app_routes):
    assert set(map(str, RULES)) - app_routes == set(), "Remove these routes from tests/access/tables/."


def test_every_path_parameter_is_named_as_an_id():
    names = {name for rule in SESSION_RULES for name in list_path_parameters(rule.path)}

    assert {name for name in names if not ID_NAME_PATTERN.search(name)} == set(), (
        "Rename these path parameters to <record>_id, so that they are tested with another organization's id."
    )


@pytest.mark.parametrize("rule", [*SESSION_RULES, *KIT_RULES], ids=str)
def test_route_refuses_a_request_without_a_token(client, rule):
    assert get_status(client, rule, token=None) == 401


@pytest.mark.parametrize("rule", SESSION_RULES, ids=str)
def test_route_allows_only_its_roles(client, practice, rule):
    statuses = {role: get_status(client, rule, practice.add_user(role).session_token) for role in Role}

    assert {role for role, status in statuses.items() if status not in (401, 403)} == ROLES_BY_AUDIENCE[
        rule.audience
    ]


@pytest.mark.parametrize(("rule", "location"), list_id_cases(SESSION_RULES))
def test_id_of_another_organization_is_not_found(client, practice, other_practice, rule, location):
    request = build_request(rule, RecordIds(practice), location, RecordIds(other_practice))

    assert get_status(client, rule, practice.provider.session_token, request) == 404


@pytest.mark.parametrize(
    ("rule", "location"), list_id_cases(rule for rule in SESSION_RULES if rule.method != "WS")
)
def test_same_request_with_own_ids_is_found(client, practice, rule, location):
    record_ids = RecordIds(practice)
    request = build_request(rule, record_ids, location, record_ids)

    _, text = send_request(client, rule, practice.provider.session_token, request)

    assert not re.search(r'"code":"(notFound|invalidRequest)"', text), (
        f'Give "{rule}" a valid `body` or `query` in tests/access/tables/. {text}'
    )


@pytest.mark.parametrize("rule", CREATE_RULES, ids=str)
def test_create_cannot_reuse_an_id_of_another_organization(client, practice, other_practice, rule):
    record_id = generate_id()

    def create_record(owner):
        request = build_request(rule, RecordIds(owner))
        request["body"]["id"] = record_id
        return get_status(client, rule, owner.provider.session_token, request)

    assert create_record(other_practice) in (200, 201)
    assert create_record(practice) == 404


@pytest.mark.parametrize("rule", KIT_RULES, ids=str)
def test_kit_route_refuses_every_token_but_that_of_its_kit(client, practice, other_practice, rule):
    request = build_request(rule, RecordIds(practice))
    tokens = [practice.provider.session_token, KitClient(other_practice).token]

    assert [get_status(client, rule, token, request) for token in tokens] == [401, 401]
