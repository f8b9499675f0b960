"""The bullet that each health history answer becomes."""

from dataclasses import dataclass

from tidemark.considerations.schemas import SectionKey
from tidemark.intake.answers import ConditionKey, FollowUpKey


@dataclass(frozen=True)
class ConditionRule:
    section: SectionKey
    label: str
    is_critical: bool = False
    # The bullet names the intake's date, so removing it does not hide a later episode.
    is_dated: bool = False


@dataclass(frozen=True)
class FollowUpRule:
    label: str
    replaces_label: bool = False
    is_critical: bool = False


CONDITION_RULES: dict[ConditionKey, ConditionRule] = {
    "recentIllness": ConditionRule("airway", "Recent cold, cough or fever", is_dated=True),
    "asthma": ConditionRule("airway", "Asthma"),
    "sleepApnea": ConditionRule("airway", "Snoring"),
    "prematureBirth": ConditionRule("airway", "Born premature"),
    "reflux": ConditionRule("airway", "Reflux"),
    "anesthesiaProblems": ConditionRule("anesthesia", "Earlier anesthesia problem"),
    "malignantHyperthermia": ConditionRule(
        "anesthesia", "Malignant hyperthermia in the family", is_critical=True
    ),
    "heartDisease": ConditionRule("medical", "Heart or blood pressure condition"),
    "seizures": ConditionRule("medical", "Seizures"),
    "diabetes": ConditionRule("medical", "Diabetes"),
    "bleeding": ConditionRule("medical", "Bleeding problem"),
    "kidneyOrLiverDisease": ConditionRule("medical", "Kidney or liver disease"),
    "developmentalNeeds": ConditionRule("medical", "Developmental or behavioral needs"),
    "pregnancy": ConditionRule("medical", "Pregnant or may be pregnant", is_critical=True, is_dated=True),
    "substanceUse": ConditionRule("medical", "Substance use"),
}

FOLLOW_UP_RULES: dict[FollowUpKey, FollowUpRule] = {
    "fever": FollowUpRule("had a fever"),
    "wetCough": FollowUpRule("wet cough"),
    "stillSick": FollowUpRule("still sick"),
    "weeklyRescueInhaler": FollowUpRule("rescue inhaler every week"),
    "asthmaHospitalVisit": FollowUpRule("ER or hospital in the last year"),
    "apneaDiagnosed": FollowUpRule("Sleep apnea", replaces_label=True),
    "breathingPauses": FollowUpRule("pauses in breathing"),
    "usesCpap": FollowUpRule("uses CPAP"),
    "largeTonsils": FollowUpRule("large tonsils"),
    "nicuStay": FollowUpRule("NICU stay"),
    "newbornBreathingSupport": FollowUpRule("breathing support as a newborn"),
    "congenitalHeartDefect": FollowUpRule("congenital defect"),
    "highBloodPressure": FollowUpRule("hypertension"),
    "heartAttackOrStent": FollowUpRule("heart attack or stent"),
    "pacemaker": FollowUpRule("pacemaker or defibrillator"),
    "chestPainOrFainting": FollowUpRule("chest pain or fainting"),
    "recentSeizure": FollowUpRule("one in the last 6 months"),
    "usesInsulin": FollowUpRule("uses insulin"),
    "insulinPump": FollowUpRule("insulin pump"),
    "dialysis": FollowUpRule("on dialysis"),
    "autism": FollowUpRule("autism"),
    "adhd": FollowUpRule("ADHD"),
    "downSyndrome": FollowUpRule("Down syndrome"),
    "ponv": FollowUpRule("PONV"),
    "difficultAirway": FollowUpRule("difficult airway", is_critical=True),
    "slowWaking": FollowUpRule("slow to wake"),
    "hyperthermiaInPatient": FollowUpRule("Malignant hyperthermia in the patient", replaces_label=True),
    "tobacco": FollowUpRule("tobacco"),
    "alcohol": FollowUpRule("alcohol"),
    "cannabis": FollowUpRule("cannabis"),
    "otherDrugs": FollowUpRule("other drugs"),
}
