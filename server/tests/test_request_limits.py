"""Walks the OpenAPI schema of every request."""

import re

import pytest

from tests.access.rules import RULES
from tests.access.samples import build_request_schema, list_variants, resolve_reference

BOUNDING_KEYWORDS = {"maxLength", "maxItems", "enum", "const"}
# An upload is bounded by its route's `max_body_size`.
BOUNDED_FORMATS = {"uuid", "date", "date-time", "binary"}
BOUNDED_PATTERN = re.compile(r"\^\[[^]]+\]\{\d+,\d+\}\$")


def is_bounded(schema):
    if schema.get("type") not in ("string", "array") or BOUNDING_KEYWORDS & schema.keys():
        return True
    if schema.get("uniqueItems"):
        return "enum" in resolve_reference(schema["items"])
    return schema.get("format") in BOUNDED_FORMATS or BOUNDED_PATTERN.fullmatch(schema.get("pattern", ""))


def find_unbounded_fields(schema, location):
    schema = resolve_reference(schema)
    if not is_bounded(schema):
        yield location
    for variant in list_variants(schema):
        yield from find_unbounded_fields(variant, location)
    if "items" in schema:
        yield from find_unbounded_fields(schema["items"], f"{location}[]")
    for name, child in schema.get("properties", {}).items():
        yield from find_unbounded_fields(child, f"{location}.{name}")


@pytest.mark.parametrize("part", ["query", "body"])
def test_every_list_and_text_has_a_maximum_length(part):
    schemas_by_route = {str(rule): build_request_schema(rule)["properties"].get(part, {}) for rule in RULES}

    assert [
        field for route, schema in schemas_by_route.items() for field in find_unbounded_fields(schema, route)
    ] == []
