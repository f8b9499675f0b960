class SubstanceIds:
    pass
