from functools import cached_property

import pytest
from pydantic.alias_generators import to_snake

from tests.support.billing_client import BillingClient
from tests.support.chart_client import ChartClient
from tests.support.files import upload_file
from tests.support.kit_client import KitClient
from tests.support.practice import generate_id


class RecordIds:
    """One practice's records, created on first use. A property is named after the fields that take it."""

    def __init__(self, practice):
        self.practice = practice
        self.provider_id = self.owner_id = practice.provider.id

    def get_id(self, field_name):
        property_name = to_snake(field_name).removesuffix("s")
        if property_name not in dir(self):
            pytest.fail(
                f"Add a `{property_name}` property that creates the record to RecordIds in "
                f"tests/access/record_ids.py, or list {field_name!r} in the rule's `unchecked_ids`."
            )
        return getattr(self, property_name)

    def _get_first_id(self, path):
        return self.practice.provider.get(path).raise_for_status().json()[0]["id"]

    @cached_property
    def user_id(self):
        return self.practice.add_user("officeStaff").id

    @cached_property
    def anes_assistant_id(self):
        return self.practice.add_user("anesAssistant").id

    @cached_property
    def device_id(self):
        return self._get_first_id("/devices")

    @cached_property
    def office_id(self):
        return self.practice.office["id"]

    @cached_property
    def patient_id(self):
        return self.practice.create_patient()["id"]

    @cached_property
    def payer_id(self):
        return self.practice.create_record("/payers", {"name": "Harbor Health"})["id"]

    @cached_property
    def appointment_id(self):
        return self.practice.create_appointment(patientId=self.patient_id)["id"]

    @cached_property
    def chart_id(self):
        return ChartClient.open_new(self.practice, patientId=self.patient_id).id

    @cached_property
    def sent_chart_id(self):
        chart = ChartClient.open_new(self.practice)
        chart.set_times("10:00", "11:00")
        chart.send_chart().raise_for_status()
        return chart.id

    @cached_property
    def kit_id(self):
        return KitClient(self.practice).id

    @cached_property
    def session_id(self):
        response = self.practice.provider.post(f"/kits/{self.kit_id}/connect", {"chartId": self.chart_id})
        return response.raise_for_status().json()["id"]

    @cached_property
    def template_id(self):
        body = {"name": "Pediatric", "ownerId": self.owner_id}
        return self.practice.provider.put(f"/templates/{generate_id()}", body).raise_for_status().json()["id"]

    @cached_property
    def file_id(self):
        return upload_file(self.practice.provider, self.patient_id).raise_for_status().json()["id"]

    @cached_property
    def payment_id(self):
        return BillingClient(self.practice).pay_deposit().raise_for_status().json()["payments"][0]["id"]

    @cached_property
    def invoice_id(self):
        response = BillingClient(self.practice).send_invoice(email=None)
        return response.raise_for_status().json()["invoices"][0]["id"]

    @cached_property
    def witness_id(self):
        return self.practice.add_user("anesAssistant").id
