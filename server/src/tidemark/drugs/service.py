import tomllib
from functools import cache
from importlib.resources import files
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.accounts.models import Organization
from tidemark.core.queries import apply_changes, insert_once, lock_record
from tidemark.drugs.errors import DrugNameInUseError
from tidemark.drugs.models import PracticeDrug
from tidemark.drugs.schemas import DrugResponse, DrugSaveRequest

UNEDITED_VERSION = 0


@cache
def load_default_drugs() -> tuple[DrugResponse, ...]:
    document = tomllib.loads(files("tidemark.drugs").joinpath("defaults.toml").read_text(encoding="utf-8"))
    drugs = []
    for name, fields in document["drugs"].items():
        class_terms = document["allergy_classes"].get(fields.pop("allergy_class", None), [])
        fields["allergy_terms"] = [*fields.get("allergy_terms", []), *class_terms]
        drug_id = uuid5(NAMESPACE_URL, f"tidemark:drug:{name}")
        drugs.append(DrugResponse(id=drug_id, version=UNEDITED_VERSION, name=name, **fields))
    return tuple(drugs)


def list_drugs(db: Session) -> list[DrugResponse]:
    """Return the default drugs with the practice's changes and additions, by name."""
    drugs = {drug.id: drug for drug in load_default_drugs()}
    for row in db.scalars(select(PracticeDrug)):
        drugs[row.id] = DrugResponse(id=row.id, version=row.version, **row.definition)
    return sorted(drugs.values(), key=lambda drug: drug.name.casefold())


def save_drug(db: Session, org_id: UUID, drug_id: UUID, request: DrugSaveRequest) -> DrugResponse:
    # Serializes the practice's saves, so that two of them cannot take one name.
    lock_record(db, Organization, org_id)
    if any(drug.name.casefold() == request.name.casefold() and drug.id != drug_id for drug in list_drugs(db)):
        raise DrugNameInUseError(f"Another drug has name={request.name!r}")
    primary_key = (org_id, drug_id)
    insert_once(db, PracticeDrug(id=drug_id, version=UNEDITED_VERSION, definition={}), primary_key)
    row = lock_record(db, PracticeDrug, primary_key)
    apply_changes(row, {"definition": request.model_dump(mode="json", exclude={"version"})}, request.version)
    return DrugResponse(id=row.id, version=row.version, **row.definition)
