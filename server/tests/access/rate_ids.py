class RateIds:
    pass
