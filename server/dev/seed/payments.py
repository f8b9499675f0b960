from dev.seed.practice import Practice


def seed_payments(practice: Practice) -> None:
    pass
