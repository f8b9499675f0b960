"""Builds the smallest valid request for a route from its OpenAPI schemas.

A request is `{"path": ..., "query": ..., "body": ...}`. A location is the property names and union
indexes that lead to one id in it.
"""

import re

from tests.support.practice import generate_id
from tests.support.times import CASE_DATE, build_time
from tidemark.main import create_api

DOCUMENT = create_api().openapi()
ID_NAME_PATTERN = re.compile(r"(_id|Id)s?$")
STRING_FACTORIES = {
    "uuid": generate_id,
    "date": lambda: CASE_DATE,
    "date-time": lambda: build_time("10:00"),
    "email": lambda: f"{generate_id()}@example.com",
    "timezone": lambda: "UTC",
}


def list_path_parameters(path):
    return re.findall(r"\{(\w+)\}", path)


def build_request_schema(rule):
    operation = DOCUMENT["paths"].get(rule.path, {}).get(rule.method.lower(), {})
    path_names = list_path_parameters(rule.path)
    query_parameters = [item for item in operation.get("parameters", []) if item["in"] == "query"]
    parts = {
        "path": {"properties": {name: {"type": "string"} for name in path_names}, "required": path_names},
        "query": {
            "properties": {item["name"]: item["schema"] for item in query_parameters},
            "required": [item["name"] for item in query_parameters if item["required"]],
        },
    }
    for content in operation.get("requestBody", {}).get("content", {}).values():
        parts["body"] = resolve_reference(content["schema"])
    return {"properties": parts, "required": list(parts)}


def resolve_reference(schema):
    return (
        DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]] if "$ref" in schema else schema
    )


def list_variants(schema):
    return [
        variant for variant in schema.get("anyOf", schema.get("oneOf", [])) if variant != {"type": "null"}
    ]


def is_record_id(rule, name):
    return ID_NAME_PATTERN.search(name) is not None and name not in rule.unchecked_ids


def list_id_locations(rule):
    def find_locations(schema, name, position):
        schema = resolve_reference(schema)
        if variants := list_variants(schema):
            for index, variant in enumerate(variants):
                yield from find_locations(variant, name, (*position, index))
        elif "items" in schema:
            yield from find_locations(schema["items"], name, position)
        elif "properties" in schema:
            for key, child in schema["properties"].items():
                yield from find_locations(child, key, (*position, key))
        elif is_record_id(rule, name):
            yield position

    return list(find_locations(build_request_schema(rule), "", ()))


def build_request(rule, record_ids, location=(), location_ids=None):
    """Take the id at `location` from `location_ids`, and every other id from `record_ids`."""

    def build_value(schema, name, position):
        schema = resolve_reference(schema)
        # The next step towards `location`, or nothing if `position` is not on the way to it.
        next_steps = location[len(position) :][:1] if location[: len(position)] == position else ()
        if variants := list_variants(schema):
            index = next_steps[0] if next_steps else 0
            return build_value(variants[index], name, (*position, index))
        if "items" in schema:
            return [build_value(schema["items"], name, position)]
        if "properties" in schema:
            keys = [*schema.get("required", []), *next_steps]
            return {key: build_value(schema["properties"][key], key, (*position, key)) for key in keys}
        if is_record_id(rule, name):
            return (location_ids if position == location else record_ids).get_id(
                rule.id_sources.get(name, name)
            )
        return build_scalar(schema, name)

    request = build_value(build_request_schema(rule), "", ())
    request["query"] |= rule.query
    if rule.body:
        request["body"] |= rule.body
    return request


def build_scalar(schema, name):
    if "const" in schema:
        return schema["const"]
    if "enum" in schema:
        return schema["enum"][0]
    if schema["type"] == "string":
        return STRING_FACTORIES.get(schema.get("format", name), lambda: "Sample")()
    return {"boolean": True, "object": {}}.get(schema["type"], max(1, schema.get("minimum", 1)))
