"""Sends schemathesis's valid and invalid requests to every operation, as a provider.

The run is deterministic. Set `FUZZ_EXAMPLE_COUNT` for a longer one.
"""

import os
from functools import cached_property
from random import Random

import pytest
from fastapi.testclient import TestClient
from pydantic.alias_generators import to_snake

from tests.access.record_ids import RecordIds
from tests.access.rules import RULES
from tests.access.samples import DOCUMENT
from tests.support.billing_client import BillingClient, GatewayClient
from tests.support.chart_client import ChartClient
from tests.system.generated_requests import generate_requests, send_request

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "4"))


class CaseIds(RecordIds):
    """The appointment and the chart are one billable case, so each report reads what the writes stored."""

    def __init__(self, practice):
        super().__init__(practice)
        # A generated write, such as a new rate, could make a later creation fail.
        self._ids = {name: getattr(self, name) for name in dir(self) if name.endswith("_id")}

    def has_id(self, field_name):
        return isinstance(self._ids.get(to_snake(field_name).removesuffix("s")), str)

    @cached_property
    def chart(self):
        return BillingClient(self.practice, patientId=self.patient_id).chart

    @property
    def chart_id(self):
        return self.chart.id

    appointment_id = chart_id


@pytest.fixture
def client(app):
    """The in-process app has a gateway and identity keys, and raises its unhandled exceptions."""
    with TestClient(app) as test_client:
        yield test_client


def list_rules(*methods):
    return [rule for rule in RULES if rule.method in methods and rule.path in DOCUMENT["paths"]]


def check_operations(rules, record_ids, subtests):
    for rule in rules:
        # Some operations end their caller's session.
        user = record_ids.practice.add_user("provider")
        with subtests.test(str(rule)):
            for request in generate_requests(rule, record_ids, EXAMPLE_COUNT, Random(str(rule))):
                response = send_request(user, rule, request)
                assert response.status_code < 500, f"{request=}, {response.text=}"


def check_chart_send(record_ids):
    """A generated send never has the chart's version. A long run outlasts the first provider's session."""
    chart = ChartClient(record_ids.practice.add_user("provider"), record_ids.chart.appointment)
    chart.set_times("10:00", "11:15")
    assert chart.send_chart().status_code < 500


def test_no_generated_request_causes_a_server_error(practice, subtests):
    GatewayClient(practice)
    record_ids = CaseIds(practice)

    check_operations(list_rules("POST", "PUT", "PATCH"), record_ids, subtests)
    check_chart_send(record_ids)
    check_operations(list_rules("GET"), record_ids, subtests)
    check_operations(list_rules("DELETE"), record_ids, subtests)
