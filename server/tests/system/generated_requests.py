"""Generates requests from the OpenAPI document, in the shape that `tests.access.samples` builds."""

import json
from contextlib import suppress

import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis.errors import Unsatisfiable
from schemathesis import GenerationMode

from tests.access.samples import DOCUMENT, build_request, is_record_id
from tests.support.files import PDF_CONTENT

SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)


def generate_cases(rule, mode, example_count):
    cases = []

    @given(SCHEMA[rule.path][rule.method].as_strategy(mode))
    @settings(
        max_examples=example_count,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    def collect_case(case):
        cases.append(case)

    # An operation whose parameters accept any text has no invalid request.
    with suppress(Unsatisfiable):
        collect_case()
    return cases


def insert_record_ids(rule, record_ids, value, name=""):
    """Replace each generated id, which would only get a 404, with that of an existing record."""
    if isinstance(value, dict):
        return {key: insert_record_ids(rule, record_ids, item, key) for key, item in value.items()}
    if isinstance(value, list):
        return [insert_record_ids(rule, record_ids, item, name) for item in value]
    if isinstance(value, str) and is_record_id(rule, name) and record_ids.has_id(name):
        return record_ids.get_id(rule.id_sources.get(name, name))
    return value


def mix_requests(valid_request, generated_request, random):
    """Override a random half of the fields, because a fully generated request seldom passes every rule."""
    request = dict(valid_request)
    for part in ("query", "body"):
        if part in request and isinstance(fields := generated_request[part], dict):
            request[part] = request[part] | {key: fields[key] for key in fields if random.random() < 0.5}
    return request


def generate_requests(rule, record_ids, example_count, random):
    valid_request = build_request(rule, record_ids)
    yield valid_request
    if "body" not in valid_request and not SCHEMA[rule.path][rule.method].query:
        return
    for mode in GenerationMode:
        for case in generate_cases(rule, mode, example_count):
            parts = {"query": case.query} | ({"body": case.body} if case.media_type else {"body": None})
            request = {"path": valid_request["path"]} | insert_record_ids(rule, record_ids, parts)
            yield request
            if mode is GenerationMode.POSITIVE:
                yield mix_requests(build_request(rule, record_ids), request, random)


def send_request(user, rule, request):
    path, body = rule.path.format(**request["path"]), request.get("body")
    if rule.path == "/files" and isinstance(body, dict):
        fields = {key: str(value) for key, value in body.items() if key != "file"}
        options = {"data": fields, "files": {"file": (str(body.get("file")), PDF_CONTENT)}}
    else:
        content = body if isinstance(body, bytes) else json.dumps(body, default=str)
        options = {"content": content, "headers": {"Content-Type": "application/json"}}
    return user.send_request(rule.method, path, params=request["query"], **options)
