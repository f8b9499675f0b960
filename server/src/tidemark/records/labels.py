"""The printed wording of the chart's enumerated values."""

from tidemark.charts.schemas.drugs import DrugRoute
from tidemark.charts.schemas.events import AirwayDevice, EventKind, IvSite
from tidemark.charts.schemas.fields import (
    AnesthesiaType,
    ChecklistItem,
    DischargeCriterion,
    EcgRhythm,
    MealType,
)

ANESTHESIA_TYPES: dict[AnesthesiaType, str] = {
    "general": "General anesthesia",
    "deepSedation": "Deep sedation",
    "moderateSedation": "Moderate sedation",
}
ROMAN_NUMERALS = {1: "I", 2: "II", 3: "III", 4: "IV", 5: "V"}
MEAL_TYPES: dict[MealType, str] = {
    "breastMilk": "breast milk",
    "lightMeal": "formula, milk or light meal",
    "fattyMeal": "fatty meal",
}
ECG_RHYTHMS: dict[EcgRhythm, str] = {
    "sinus": "Sinus rhythm",
    "sinusTachycardia": "Sinus tachycardia",
    "sinusBradycardia": "Sinus bradycardia",
    "sinusArrhythmia": "Sinus arrhythmia",
    "other": "Other",
}
DRUG_ROUTES: dict[DrugRoute, str] = {
    "iv": "IV",
    "im": "IM",
    "oral": "Oral",
    "intranasal": "Intranasal",
    "inhaled": "Inhaled",
    "local": "Local",
    "rectal": "Rectal",
    "subcutaneous": "Subcutaneous",
    "topical": "Topical",
}
EVENT_KINDS: dict[EventKind, str] = {
    "timeOut": "Time-out",
    "ivPlaced": "IV placed",
    "airwayPlaced": "Airway placed",
    "eyesProtected": "Eyes protected",
    "throatPackIn": "Throat pack in",
    "throatPackOut": "Throat pack out",
    "procedureStart": "Procedure start",
    "procedureEnd": "Procedure end",
    "airwayRemoved": "Airway removed",
    "complication": "Complication",
    "note": "Note",
}
IV_SITES: dict[IvSite, str] = {
    "leftHand": "Left hand",
    "rightHand": "Right hand",
    "leftArm": "Left arm",
    "rightArm": "Right arm",
    "leftFoot": "Left foot",
    "rightFoot": "Right foot",
}
AIRWAY_DEVICES: dict[AirwayDevice, str] = {
    "nasalTube": "Nasal tube",
    "oralTube": "Oral tube",
    "laryngealMask": "Laryngeal mask",
    "nasalAirway": "Nasal airway",
    "nasalCannula": "Nasal cannula",
}
DISCHARGE_CRITERIA: dict[DischargeCriterion, str] = {
    "stable": "Airway and circulation stable",
    "rousable": "Rouses easily, reflexes intact",
    "talksAndSits": "Talks and sits as age allows",
    "hydrated": "Hydrated",
    "adultPresent": "Responsible adult present",
}
CHECKLIST_ITEMS: dict[ChecklistItem, str] = {
    "medicalHistory": "Medical history reviewed",
    "allergies": "Allergies reviewed",
    "anestheticHistory": "Surgical and anesthetic history reviewed",
    "familyHistory": "Family anesthetic history reviewed",
    "medications": "Medications reviewed",
    "instructions": "Pre-op and post-op instructions given",
    "consults": "Medical consults obtained as needed",
    "physicalStatus": "Physical status and fasting assessed",
    "vitals": "Pre-op vitals taken",
    "airway": "Airway examined",
    "heartAndLungs": "Heart and lungs examined",
    "equipment": "Equipment and emergency drugs checked",
    "patientAndProcedure": "Patient and procedure confirmed",
    "riskFactors": "Pediatric or high-risk factors considered",
}
