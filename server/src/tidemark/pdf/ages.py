from datetime import date

INFANT_MONTHS = 24


def count_whole_months(dob: date, on_date: date) -> int:
    return (on_date.year - dob.year) * 12 + on_date.month - dob.month - (on_date.day < dob.day)


def format_age(dob: date, on_date: date) -> str | None:
    """Return "6 y", "18 mo" under two years, or None when `on_date` is before `dob`."""
    if on_date < dob:
        return None
    month_count = count_whole_months(dob, on_date)
    return f"{month_count} mo" if month_count < INFANT_MONTHS else f"{month_count // 12} y"
