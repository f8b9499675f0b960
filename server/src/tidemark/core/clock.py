from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)


def floor_to_second(instant: datetime) -> datetime:
    return instant.replace(microsecond=0)
