class IntakeIds:
    pass
