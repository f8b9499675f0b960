from dev.seed.appointments import find_appointment
from dev.seed.patients import MAYA, NOAH
from dev.seed.practice import Practice
from tidemark.considerations.service import approve_considerations, build_considerations


def seed_considerations(practice: Practice) -> None:
    """Approve the considerations of today's started cases. The upcoming cases keep their drafts."""
    for profile in (NOAH, MAYA):
        appointment = find_appointment(practice, practice.today, profile)
        if appointment is None:
            continue
        considerations = build_considerations(practice.db, appointment)
        if all(medication.action for medication in considerations.meds):
            approve_considerations(practice.db, practice.providers[0], appointment, considerations.revision)
