class BillingIds:
    pass
