from dev.seed.practice import Practice


def seed_intakes(practice: Practice) -> None:
    pass
