from collections import Counter
from collections.abc import Iterable
from datetime import date

from dev.seed.offices import OfficeProfile, get_office_id
from dev.seed.practice import Practice
from tidemark.schedule.models import DayDesignation


def seed_designations(practice: Practice, local_date: date, offices: Iterable[OfficeProfile]) -> None:
    """`offices` lists an office once for each provider who works there on `local_date`."""
    for office, provider_count in Counter(offices).items():
        conditions = {
            "dualProvider": provider_count > 1,
            "adultOffice": office.treats_adults,
            "newOffice": office.is_new,
        }
        tags = [tag for tag, is_applicable in conditions.items() if is_applicable]
        office_id = get_office_id(practice, office)
        if tags and practice.db.get(DayDesignation, (office_id, local_date)) is None:
            practice.db.add(DayDesignation(office_id=office_id, local_date=local_date, tags=tags))
