from functools import cached_property

from tests.support.billing_client import BillingClient


class BillingIds:
    @cached_property
    def payment_id(self):
        return BillingClient(self.practice).pay_deposit().raise_for_status().json()["payments"][0]["id"]

    @cached_property
    def invoice_id(self):
        response = BillingClient(self.practice).send_invoice(email=None)
        return response.raise_for_status().json()["invoices"][0]["id"]
