"""Matches a typed medication name against `medication_rules.toml`, by whole words only."""

import re
import tomllib
import unicodedata
from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from importlib.resources import files

from pydantic import BaseModel

from tidemark.considerations.schemas import MedicationAction

# Digits are dropped as strengths, except in a name such as "B12".
WORD_PATTERN = re.compile(r"\b[a-z]\d+\b|[^\W\d_]+")
COMBINING_MARKS = re.compile(r"[\u0300-\u036f]")
MAX_WORDS_PER_NAME = 2


class MedicationRule(BaseModel, extra="forbid"):
    action: MedicationAction
    instruction: str
    hold_days: int = 0
    covers: list[str] = []
    airway_note: str = ""
    drugs: dict[str, list[str]]


class RuleTable(BaseModel, extra="forbid"):
    modifiers: set[str]
    combination_partners: set[str]
    rules: dict[str, MedicationRule]


@dataclass(frozen=True)
class MedicationMatch:
    generic_names: list[str]
    rules: list[MedicationRule]
    other_words: list[str]

    @property
    def identity(self) -> str:
        """Equal for a drug's brand and generic names, at any strength."""
        return " ".join([*self.generic_names, *self.other_words])

    @property
    def action(self) -> MedicationAction | None:
        """None if the rules disagree, or if an unknown word could name another drug."""
        actions = {rule.action for rule in self.rules}
        has_unknown_word = not load_rule_table().combination_partners.issuperset(self.other_words)
        return actions.pop() if len(actions) == 1 and not has_unknown_word else None

    @property
    def instruction(self) -> str:
        if self.action is not None:
            return ". ".join(dict.fromkeys(rule.instruction for rule in self.rules))
        known_parts = [
            f"{name} ({rule.action})"
            for rule in self.rules
            for name in self.generic_names
            if name in rule.drugs
        ]
        return f"Mentions {', '.join(known_parts)}" if known_parts else ""

    @property
    def hold_days(self) -> int:
        return max((rule.hold_days for rule in self.rules), default=0)


@cache
def load_rule_table() -> RuleTable:
    text = files("tidemark.considerations").joinpath("medication_rules.toml").read_text(encoding="utf-8")
    return RuleTable.model_validate(tomllib.loads(text))


def match_medication(name: str) -> MedicationMatch:
    name_index = _build_name_index()
    words = _split_words(name)
    generic_names: set[str] = set()
    other_words = []
    while words:
        prefixes = (words[:length] for length in range(MAX_WORDS_PER_NAME, 0, -1))
        known_name = next((prefix for prefix in prefixes if prefix in name_index), None)
        if known_name:
            generic_names |= name_index[known_name]
        elif words[0] not in load_rule_table().modifiers:
            other_words.append(words[0])
        words = words[len(known_name) if known_name else 1 :]
    return MedicationMatch(sorted(generic_names), _list_rules(generic_names), other_words)


def _split_words(name: str) -> tuple[str, ...]:
    return tuple(WORD_PATTERN.findall(COMBINING_MARKS.sub("", unicodedata.normalize("NFD", name.casefold()))))


@cache
def _build_name_index() -> dict[tuple[str, ...], set[str]]:
    """Map the words of each listed name to the generic names of its ingredients."""
    name_index = defaultdict(set)
    for rule in load_rule_table().rules.values():
        for generic_name, aliases in rule.drugs.items():
            for name in (generic_name, *aliases):
                name_index[_split_words(name)].add(generic_name)
    return dict(name_index)


def _list_rules(generic_names: set[str]) -> list[MedicationRule]:
    rules = {key: rule for key, rule in load_rule_table().rules.items() if rule.drugs.keys() & generic_names}
    covered_keys = {key for rule in rules.values() for key in rule.covers}
    return [rule for key, rule in rules.items() if key not in covered_keys]
