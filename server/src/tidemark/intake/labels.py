"""The wording of signed documents. The health history is in English, because staff read it."""

from typing import NamedTuple

from tidemark.intake.answers import ConditionKey, FollowUpKey, LastTaken, Relationship
from tidemark.intake.models import ConsentKind, IntakeLanguage


class SignatureLabels(NamedTuple):
    title: str
    signer: str
    relationship: str
    signed_at: str
    dob: str
    relationships: dict[Relationship, str]


SIGNATURE_LABELS = {
    IntakeLanguage.ENGLISH: SignatureLabels(
        title="Signature",
        signer="Signed by",
        relationship="Relationship to the patient",
        signed_at="Signed electronically",
        dob="Born",
        relationships={
            "self": "Patient",
            "mother": "Mother",
            "father": "Father",
            "parent": "Parent",
            "legalGuardian": "Legal guardian",
        },
    ),
    IntakeLanguage.SPANISH: SignatureLabels(
        title="Firma (Signature)",
        signer="Firmado por (Signed by)",
        relationship="Relación con el paciente (Relationship)",
        signed_at="Firmado electrónicamente (Signed electronically)",
        dob="Nacimiento (Born)",
        relationships={
            "self": "Paciente (Patient)",
            "mother": "Madre (Mother)",
            "father": "Padre (Father)",
            "parent": "Madre o padre (Parent)",
            "legalGuardian": "Tutor legal (Legal guardian)",
        },
    ),
}
LANGUAGE_LABELS = {IntakeLanguage.ENGLISH: "English", IntakeLanguage.SPANISH: "Spanish"}
CONSENT_FILE_NAMES = {
    ConsentKind.ANESTHESIA: "Anesthesia consent",
    ConsentKind.FINANCIAL: "Financial agreement",
    ConsentKind.PRIVACY: "Privacy notice",
}
CONDITION_LABELS: dict[ConditionKey, str] = {
    "recentIllness": "A cold, cough or fever in the last 4 weeks",
    "asthma": "Asthma or wheezing",
    "sleepApnea": "Loud snoring or sleep apnea",
    "prematureBirth": "Born more than 3 weeks early",
    "heartDisease": "A heart or blood pressure problem",
    "seizures": "Seizures",
    "diabetes": "Diabetes",
    "reflux": "Acid reflux or frequent heartburn",
    "bleeding": "Easy bleeding or a blood disorder",
    "kidneyOrLiverDisease": "Kidney or liver disease",
    "developmentalNeeds": "Developmental or behavioral needs",
    "pregnancy": "Pregnant now, or might be",
    "anesthesiaProblems": "A problem with anesthesia in the past",
    "malignantHyperthermia": "Malignant hyperthermia in the patient or a blood relative",
    "substanceUse": "Tobacco, alcohol or drug use",
}
FOLLOW_UP_LABELS: dict[FollowUpKey, str] = {
    "fever": "Had a fever",
    "wetCough": "Cough with mucus",
    "stillSick": "Still sick today",
    "weeklyRescueInhaler": "Needs a rescue inhaler every week",
    "asthmaHospitalVisit": "ER or hospital visit for asthma in the last year",
    "apneaDiagnosed": "A doctor diagnosed sleep apnea",
    "breathingPauses": "Stops breathing or gasps while asleep",
    "usesCpap": "Uses a CPAP machine",
    "largeTonsils": "Has large tonsils",
    "nicuStay": "Stayed in newborn intensive care",
    "newbornBreathingSupport": "Needed oxygen or help breathing",
    "congenitalHeartDefect": "Born with a heart defect",
    "highBloodPressure": "High blood pressure",
    "heartAttackOrStent": "Heart attack or stent",
    "pacemaker": "Pacemaker or defibrillator",
    "chestPainOrFainting": "Chest pain or fainting",
    "recentSeizure": "A seizure in the last 6 months",
    "usesInsulin": "Uses insulin",
    "insulinPump": "Wears an insulin pump",
    "dialysis": "On dialysis",
    "autism": "Autism",
    "adhd": "ADHD",
    "downSyndrome": "Down syndrome",
    "ponv": "Nausea or vomiting afterward",
    "difficultAirway": "The breathing tube was hard to place",
    "slowWaking": "Very slow to wake up",
    "hyperthermiaInPatient": "It happened to the patient",
    "tobacco": "Smoking or vaping",
    "alcohol": "Alcohol",
    "cannabis": "Marijuana",
    "otherDrugs": "Other drugs",
}
LAST_TAKEN_LABELS: dict[LastTaken, str] = {
    "today": "On the day of signing",
    "yesterday": "1 day before signing",
    "twoDaysAgo": "2 days before signing",
    "threeDaysAgo": "3 days before signing",
    "fourDaysAgo": "4 days before signing",
    "withinWeek": "5 to 7 days before signing",
    "overWeekAgo": "Over a week before signing",
    "unknown": "Not sure",
}
