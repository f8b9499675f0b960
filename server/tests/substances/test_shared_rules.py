import json
from datetime import UTC, datetime
from pathlib import Path

import pytest

from tests.support.chart_client import build_bolus
from tests.support.times import build_time
from tidemark.charts.dose_totals import DoseContext
from tidemark.charts.schemas.drugs import DrugEntry
from tidemark.substances.balance import list_problems, sum_given_doses
from tidemark.substances.schemas import GivenAmount, SubstanceEntry
from tidemark.substances.service import is_same_name

RULES = json.loads(Path(__file__).with_name("shared_rules.json").read_text(encoding="utf-8"))
ANES_END = datetime(2025, 1, 10, 11, tzinfo=UTC)


def parametrize_cases(rule_name):
    return pytest.mark.parametrize("case", RULES[rule_name], ids=lambda case: case["name"])


@parametrize_cases("givenAmounts")
def test_given_amount_of_a_one_hour_case(case):
    doses = [DrugEntry(**build_bolus(start=build_time("10:00"), **dose)) for dose in case["doses"]]
    context = DoseContext(case["weightKg"], ANES_END, now=ANES_END)

    assert sum_given_doses(doses, case["unit"], context).model_dump() == case["expected"]


@parametrize_cases("problems")
def test_entry_problems(case):
    entry = case["entry"] and SubstanceEntry(**case["entry"])

    assert list_problems(entry, GivenAmount(**case["given"])) == case["expected"]


@parametrize_cases("sameNames")
def test_name_comparison(case):
    assert is_same_name(case["name"], case["otherName"]) == case["expected"]
