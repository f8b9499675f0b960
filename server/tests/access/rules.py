"""Loads `tables/*.toml`, which say who may call each route.

An entry is `"METHOD /path" = "<audience>"`. When the schema alone does not yield a valid request, it is
`"METHOD /path" = { audience = "<audience>", body = { ... }, query = { ... } }`.
Its `id_sources` maps a field to another property of `RecordIds` than the one with its name.
Its `unchecked_ids` lists the fields that are named like ids, but that never load a record.
"""

import tomllib
from dataclasses import dataclass, field
from pathlib import Path

ROLES_BY_AUDIENCE = {
    "member": {"provider", "anesAssistant", "officeStaff", "admin"},
    "clinician": {"provider", "anesAssistant"},
    "coordinator": {"provider", "officeStaff", "admin"},
    "manager": {"provider", "admin"},
    "provider": {"provider"},
}
AUDIENCES = [*ROLES_BY_AUDIENCE, "kit", "public"]


@dataclass(frozen=True)
class Rule:
    method: str
    path: str
    audience: str
    body: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    id_sources: dict = field(default_factory=dict)
    unchecked_ids: list = field(default_factory=list)

    def __str__(self):
        return f"{self.method} {self.path}"


def parse_rule(route, entry):
    rule = Rule(*route.split(), **({"audience": entry} if isinstance(entry, str) else entry))
    if rule.audience not in AUDIENCES:
        raise ValueError(f"{route} has audience={rule.audience!r}; expected one of {AUDIENCES}")
    return rule


RULES = [
    parse_rule(route, entry)
    for path in sorted(Path(__file__).with_name("tables").glob("*.toml"))
    for route, entry in tomllib.loads(path.read_text()).items()
]
SESSION_RULES = [rule for rule in RULES if rule.audience in ROLES_BY_AUDIENCE]
