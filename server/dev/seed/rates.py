from dev.seed.practice import Practice


def seed_rates(practice: Practice) -> None:
    pass
