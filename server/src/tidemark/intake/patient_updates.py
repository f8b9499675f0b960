"""What an intake changes in the patient's record. It removes nothing, and never changes who they are."""

from tidemark.core.models import JsonObject
from tidemark.intake.answers import IntakeAnswers
from tidemark.patients.models import Patient, Sex


def build_safety_changes(patient: Patient, answers: IntakeAnswers) -> JsonObject:
    allergies = list(patient.allergies)
    for allergy in answers.allergies:
        if allergy.substance.casefold() not in map(str.casefold, allergies):
            allergies.append(allergy.substance)
    return {
        "allergies": allergies,
        "dob_confirmed": patient.dob_confirmed and answers.details.dob == patient.dob,
    }


def build_detail_changes(patient: Patient, answers: IntakeAnswers) -> JsonObject:
    # One difference can be a typing error. With both, the answers describe someone else, such as a sibling.
    if answers.details.dob != patient.dob and answers.details.name.casefold() != patient.name.casefold():
        return {}
    details = answers.details.model_dump(by_alias=False, exclude={"name", "dob"})
    if answers.signer.relationship != "self":
        details["guardian_name"] = answers.signer.name
    return {name: value for name, value in details.items() if value and value is not Sex.UNKNOWN}
