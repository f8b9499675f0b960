from datetime import UTC, datetime

CASE_DATE = "2025-01-10"


def build_time(clock_time, date=CASE_DATE):
    """Return "10:05" on `date`, in UTC, as the API writes it."""
    instant = datetime.fromisoformat(f"{date}T{clock_time}").replace(tzinfo=UTC)
    return instant.isoformat().replace("+00:00", "Z")
