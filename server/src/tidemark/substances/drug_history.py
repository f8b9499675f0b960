"""Decides whether a drug was controlled at the time of a case, whatever the drug list says now."""

from collections import defaultdict
from datetime import UTC, datetime
from typing import NamedTuple, get_args

from sqlalchemy import Connection, event, insert, select
from sqlalchemy.orm import Session
from sqlalchemy.orm.attributes import get_history

from tidemark.charts.schemas.drugs import DoseUnit
from tidemark.core.clock import get_current_time
from tidemark.drugs.models import PracticeDrug
from tidemark.drugs.schemas import DrugDefinition
from tidemark.drugs.service import list_drugs, load_default_drugs
from tidemark.substances.models import SupersededDrug
from tidemark.substances.schemas import ControlledDrug

MAX_TIME = datetime.max.replace(tzinfo=UTC)


class DrugVersion(NamedTuple):
    definition: DrugDefinition
    superseded_at: datetime


class DrugHistory:
    """Every definition that each drug name has had in one practice, oldest first."""

    def __init__(self, db: Session) -> None:
        versions = [
            DrugVersion(DrugDefinition.model_validate(row.definition), row.superseded_at)
            for row in db.scalars(select(SupersededDrug).order_by(SupersededDrug.id))
        ]
        versions += [DrugVersion(drug, MAX_TIME) for drug in list_drugs(db)]
        self._versions_by_name: defaultdict[str, list[DrugVersion]] = defaultdict(list)
        for version in versions:
            self._versions_by_name[version.definition.name.lower()].append(version)

    def find_controlled_drug(self, name: str, start: datetime, end: datetime) -> ControlledDrug | None:
        """Return the drug if it had a schedule at any time from `start` to `end`."""
        for definition in self._list_definitions(name, start, end):
            if definition.controlled_schedule is not None:
                return ControlledDrug(
                    name=definition.name,
                    category=definition.category,
                    schedule=definition.controlled_schedule,
                    concentration_mg_per_ml=definition.concentration_mg_per_ml,
                    unit=_get_log_unit(definition),
                )
        return None

    def _list_definitions(self, name: str, start: datetime, end: datetime) -> list[DrugDefinition]:
        versions = self._versions_by_name[name.lower()]
        definitions = []
        for version in versions:
            if version.superseded_at >= start:
                definitions.append(version.definition)
                if version.superseded_at > end:
                    break
        # A template or an offline device can still chart a renamed drug under its former name.
        return definitions or [version.definition for version in versions[-1:]]


@event.listens_for(PracticeDrug, "after_update")
def record_superseded_drug(_mapper: object, connection: Connection, drug: PracticeDrug) -> None:
    """Store the replaced definition. It is a listener because `drugs` may not import this package."""
    defaults = {default.id: default for default in load_default_drugs()}
    for replaced_definition in get_history(drug, "definition").deleted:
        # A drug's first save replaces an empty definition.
        if replaced_definition or drug.id in defaults:
            connection.execute(
                insert(SupersededDrug).values(
                    org_id=drug.org_id,
                    definition=replaced_definition or defaults[drug.id].model_dump(mode="json"),
                    superseded_at=get_current_time(),
                )
            )


def _get_log_unit(definition: DrugDefinition) -> DoseUnit:
    if definition.dose_units:
        return definition.dose_units[0]
    units: tuple[DoseUnit, ...] = get_args(DoseUnit)
    rate_unit = definition.rate_unit or ""
    return next((unit for unit in units if rate_unit.startswith(f"{unit}/")), "mg")
