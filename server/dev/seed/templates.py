"""Two templates for each provider. They are sample data, not dosing guidance."""

from dev.seed.practice import Practice
from tidemark.core.models import JsonObject
from tidemark.templates.models import Template
from tidemark.templates.schemas import TemplateDose, TemplateSaveRequest
from tidemark.templates.service import save_template

PEDIATRIC_TEMPLATE: JsonObject = {
    "name": "Pediatric general anesthesia",
    "targets": {
        "hr": {"low": 70, "high": 130},
        "sbp": {"low": 80, "high": 120},
        "dbp": {"low": 40, "high": 80},
        "spo2": {"low": 94},
        "etco2": {"low": 30, "high": 50},
        "rr": {"low": 14, "high": 30},
        "temp": {"low": 36, "high": 38},
    },
    "default_values": {"rr": 20, "temp": 36.6},
    "doses": [
        TemplateDose(drug="Oxygen", amount=2, unit="L/min", route="inhaled"),
        TemplateDose(drug="Propofol", amount=1.5, unit="mg", is_per_kg=True, offset_min=2),
        TemplateDose(drug="Fentanyl", amount=0.5, unit="mcg", is_per_kg=True, offset_min=3),
        TemplateDose(drug="Propofol", amount=150, unit="mcg/kg/min", offset_min=5),
        TemplateDose(drug="Dexamethasone", amount=0.2, unit="mg", is_per_kg=True, offset_min=10),
    ],
}
ADULT_TEMPLATE: JsonObject = {
    "name": "Adult deep sedation",
    "targets": {
        "hr": {"low": 50, "high": 100},
        "sbp": {"low": 90, "high": 160},
        "dbp": {"low": 50, "high": 95},
        "spo2": {"low": 92},
        "etco2": {"low": 30, "high": 50},
        "rr": {"low": 8, "high": 20},
    },
    "default_values": {"rr": 12},
    "doses": [
        TemplateDose(drug="Oxygen", amount=3, unit="L/min", route="inhaled"),
        TemplateDose(drug="Midazolam", amount=2, unit="mg"),
        TemplateDose(drug="Fentanyl", amount=50, unit="mcg", offset_min=2),
        TemplateDose(drug="Propofol", amount=100, unit="mcg/kg/min", offset_min=5),
        TemplateDose(drug="Dexamethasone", amount=8, unit="mg", offset_min=10),
    ],
}


def seed_templates(practice: Practice) -> None:
    for provider in practice.providers:
        for content in (PEDIATRIC_TEMPLATE, ADULT_TEMPLATE):
            template_id = practice.derive_id("template", provider.id, content["name"])
            if practice.db.get(Template, template_id) is None:
                save_template(practice.db, template_id, TemplateSaveRequest(owner_id=provider.id, **content))
