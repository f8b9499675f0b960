def get_payer_id(practice, payer_name):
    payers = practice.provider.get("/payers").raise_for_status().json()
    return next(payer["id"] for payer in payers if payer["name"] == payer_name)


def set_rate(practice, amount_cents=1250, unit="minute", payer_name="Self-pay", min_age=None):
    """Without `min_age`, set the rate of every age band. An `amount_cents` of None removes it."""
    rate = None if amount_cents is None else {"amountCents": amount_cents, "unit": unit}
    body = {"payerId": get_payer_id(practice, payer_name), "minAge": min_age, "rate": rate}
    return practice.provider.put("/rates", body).raise_for_status().json()


def set_insurance_minimum(practice, minimum_cents):
    practice.provider.patch("/organization", {"insuranceMinimum": minimum_cents}).raise_for_status()


def set_overage_permission(practice, can_bill_overage, payer_name="Self-pay"):
    path = f"/payers/{get_payer_id(practice, payer_name)}"
    practice.provider.patch(path, {"canBillOverage": can_bill_overage}).raise_for_status()
