from dataclasses import dataclass
from datetime import timedelta
from random import Random
from uuid import UUID

from dev.seed.practice import Practice
from tidemark.patients.models import Patient, Sex
from tidemark.patients.schemas import PatientCreateRequest
from tidemark.patients.service import create_patient

CHILD_NAMES = {
    Sex.FEMALE: ["Amara", "Chloe", "Harper", "Isla", "Layla", "Lucia", "Mei", "Nora", "Sofia", "Zoe"],
    Sex.MALE: ["Arjun", "Caleb", "Diego", "Finn", "Jonah", "Kai", "Leo", "Malik", "Mateo", "Theo"],
}
ADULT_NAMES = {
    Sex.FEMALE: ["Alicia", "Carmen", "Dana", "Joanne", "Monica", "Rachel", "Simone", "Teresa"],
    Sex.MALE: ["Andre", "Brian", "Carlos", "David", "Martin", "Omar", "Peter", "Victor"],
}
SURNAMES = [
    *["Abbott", "Alvarez", "Banerjee", "Brooks", "Campbell", "Delgado", "Dubois", "Ellison", "Fischer"],
    *["Foster", "Gallagher", "Haddad", "Hayes", "Ibrahim", "Jensen", "Kim", "Kowalski", "Lawson"],
    *["Mendoza", "Morgan", "Nakamura", "Nguyen", "O'Connor", "Patel", "Quinn", "Ramirez", "Rossi"],
    *["Santos", "Sullivan", "Thompson", "Underwood", "Vasquez", "Walker", "Yamamoto", "Zimmerman"],
]
ALLERGENS = ["amoxicillin", "penicillin", "latex", "peanuts", "sulfa drugs", "adhesive tape"]
INSURANCE_CARRIERS = ["Bayview Health Plan", "Golden Coast Dental", "Redwood Mutual"]
ALLERGY_PROBABILITY = 0.2
ADULT_AGE = timedelta(days=18 * 365.25)


@dataclass(frozen=True)
class PatientProfile:
    name: str
    age_years: int
    sex: Sex
    weight_kg: float
    allergies: tuple[str, ...] = ()
    dob_confirmed: bool = True


NOAH = PatientProfile("Noah Bennett", 4, Sex.MALE, 17)
MAYA = PatientProfile("Maya Torres", 6, Sex.FEMALE, 21, allergies=("amoxicillin",))
ELI = PatientProfile("Eli Whitaker", 9, Sex.MALE, 29)
AVA = PatientProfile("Ava Lindqvist", 5, Sex.FEMALE, 18.5)
GRACE = PatientProfile("Grace Okafor", 54, Sex.FEMALE, 78, allergies=("latex",), dob_confirmed=False)


def generate_patient_profile(random: Random, *, is_adult: bool) -> PatientProfile:
    sex = random.choice([Sex.FEMALE, Sex.MALE])
    first_name = random.choice((ADULT_NAMES if is_adult else CHILD_NAMES)[sex])
    age_years = random.randint(24, 68) if is_adult else random.randint(3, 10)
    median_weight_kg = 78 if is_adult else 2.5 * age_years + 6.5
    return PatientProfile(
        name=f"{first_name} {random.choice(SURNAMES)}",
        age_years=age_years,
        sex=sex,
        weight_kg=round(median_weight_kg * random.uniform(0.86, 1.16), 1),
        allergies=(random.choice(ALLERGENS),) if random.random() < ALLERGY_PROBABILITY else (),
    )


def get_patient_id(practice: Practice, profile: PatientProfile) -> UUID:
    """The name identifies a patient, so a name that is generated twice is a repeat visit."""
    return practice.derive_id("patient", profile.name)


def seed_patient(practice: Practice, profile: PatientProfile) -> Patient:
    random = Random(profile.name)
    age = timedelta(days=round(profile.age_years * 365.25) + random.randint(45, 300))
    guardian_first_name = random.choice(ADULT_NAMES[Sex.FEMALE] + ADULT_NAMES[Sex.MALE])
    guardian_name = "" if age >= ADULT_AGE else f"{guardian_first_name} {profile.name.split()[-1]}"
    email_local_part = (guardian_name or profile.name).replace(" ", ".").replace("'", "")
    request = PatientCreateRequest(
        id=get_patient_id(practice, profile),
        name=profile.name,
        dob=practice.today - age,
        dob_confirmed=profile.dob_confirmed,
        sex=profile.sex,
        weight_kg=profile.weight_kg,
        allergies=list(profile.allergies),
        guardian_name=guardian_name,
        # 555-0100 to 555-0199 are reserved for fiction.
        phone=f"(415) 555-01{random.randint(0, 99):02d}",
        email=f"{email_local_part}@example.com",
        insurance_carrier=random.choice(INSURANCE_CARRIERS),
        insurance_member_id=f"M{random.randint(10_000_000, 99_999_999)}",
        insurance_group_number=str(random.randint(10_000, 99_999)),
    )
    return create_patient(practice.db, request)
