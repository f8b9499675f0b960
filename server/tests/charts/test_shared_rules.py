"""Runs the model-written cases of the rules that the app repeats offline. The app's tests run them too."""

import json
from dataclasses import asdict
from datetime import datetime
from pathlib import Path

import pytest
from pydantic import TypeAdapter
from pydantic.alias_generators import to_snake

from tests.support.practice import generate_id
from tidemark.charts.dose_totals import DoseContext, compute_dose_totals, compute_limit_fraction
from tidemark.charts.schemas.chart import TimeShift
from tidemark.charts.schemas.drugs import DrugEntry
from tidemark.charts.time_shifts import align_shift, shift_time

SHARED_RULES = json.loads((Path(__file__).parents[1] / "shared_rules.json").read_bytes())


def parametrize_cases(rule_name):
    return pytest.mark.parametrize("case", SHARED_RULES[rule_name], ids=lambda case: case["name"])


def parse_entries(case):
    return [DrugEntry.model_validate({"id": generate_id()} | entry) for entry in case["entries"]]


def parse_context(case):
    values = {to_snake(name): value for name, value in case["context"].items()}
    return TypeAdapter(DoseContext).validate_python(values)


@parametrize_cases("cellValidation")
def test_cell_validation(chart, case):
    content = {name: case[name] for name in ("value", "flag") if name in case}

    result = chart.set_cell(case["kind"], "10:00", **content)

    assert (result["rejections"] == []) is case["isValid"]


@parametrize_cases("timeShifts")
def test_time_shift(case):
    shifts = [TimeShift.model_validate(shift) for shift in case["shifts"]]

    shifted_time = shift_time(datetime.fromisoformat(case["instant"]), shifts)

    assert shifted_time == datetime.fromisoformat(case["expected"])


@parametrize_cases("shiftAlignments")
def test_shift_alignment(case):
    anes_start = case["anesStart"] and datetime.fromisoformat(case["anesStart"])

    shift = align_shift(TimeShift.model_validate(case["shift"]), anes_start)

    assert shift == TimeShift.model_validate(case["expected"])


@parametrize_cases("doseTotals")
def test_dose_totals(case):
    totals = compute_dose_totals(parse_entries(case), parse_context(case))

    assert [asdict(total) for total in totals] == case["expectedTotals"]


@parametrize_cases("limitFractions")
def test_limit_fraction(case):
    fraction = compute_limit_fraction(parse_entries(case), parse_context(case))

    assert fraction == case["expected"]
