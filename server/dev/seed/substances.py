from dev.seed.practice import Practice


def seed_substances(practice: Practice) -> None:
    pass
