from uuid import UUID

from dev.fakes.payment_gateway import FakeOutcome
from tests.support.chart_client import ChartClient
from tests.support.practice import generate_id
from tests.support.rates import set_rate


def build_money_request(amount_cents, **fields):
    return {"idempotencyKey": generate_id(), "amountCents": amount_cents} | fields


class GatewayClient:
    """Connects one practice to the fake gateway, and acts as its bank and its payers."""

    def __init__(self, practice):
        self.fake = practice.context.adapters.payment_gateway
        self.api_key = f"key-{practice.id}"
        practice.provider.put("/billing/gateway", {"apiKey": self.api_key}).raise_for_status()

    def set_outcome(self, outcome):
        self.fake.outcomes_by_api_key[self.api_key] = FakeOutcome(outcome)

    def set_result(self, payment, result):
        self.fake.results[UUID(payment["id"])] = result

    def pay_link(self, link, has_consent=True):
        return self.fake.pay_link(UUID(link["id"]), has_consent=has_consent)

    def list_transfers(self):
        return self.fake.list_transfers(self.api_key)


class BillingClient:
    """A 75-minute case at $12.50 a minute, whose $750 deposit covers 60 minutes and is unpaid."""

    def __init__(self, practice, **appointment_fields):
        set_rate(practice)
        fields = {"depositCents": 75_000, "depositCoversMin": 60} | appointment_fields
        self.chart = ChartClient.open_new(practice, **fields)
        self.chart.set_times("10:00", "11:15")
        self.user = practice.provider
        self.path = f"/appointments/{self.chart.id}"

    def get_billing(self):
        return self.user.get(f"{self.path}/billing").raise_for_status().json()

    def get_last_payment(self):
        return self.get_billing()["payments"][0]

    def get_last_invoice(self):
        return self.get_billing()["invoices"][0]

    def pay_deposit(self, method="cash", amount_cents=75_000, **fields):
        body = build_money_request(amount_cents, method=method, **fields)
        return self.user.post(f"{self.path}/deposit-payments", body)

    def create_deposit_link(self):
        return self.pay_deposit("link").raise_for_status().json()["payments"][0]

    def pay_overage(self, amount_cents=18_750, method="savedCard", **fields):
        body = build_money_request(amount_cents, method=method, **fields)
        return self.user.post(f"{self.path}/overage-payments", body)

    def refund_payment(self, payment, amount_cents, **fields):
        body = build_money_request(amount_cents, fullAmountCents=payment["refundableCents"], **fields)
        return self.user.post(f"/payments/{payment['id']}/refunds", body)

    def send_invoice(self, amount_cents=18_750, email="payer@example.com", **fields):
        return self.user.post(
            f"{self.path}/invoices", build_money_request(amount_cents, email=email, **fields)
        )

    def post_invoice_action(self, action, body=None):
        return self.user.post(f"/invoices/{self.get_last_invoice()['id']}/{action}", body)

    def mark_invoice_paid(self):
        return self.post_invoice_action("payments", build_money_request(18_750, method="check"))
