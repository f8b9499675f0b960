from dev.seed.practice import Practice


def seed_considerations(practice: Practice) -> None:
    pass
