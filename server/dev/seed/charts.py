import time_machine

from dev.seed.case import Case
from dev.seed.chart_drugs import build_drug_operations
from dev.seed.chart_events import build_event_operations
from dev.seed.chart_fields import build_field_operations
from dev.seed.practice import Practice
from tidemark.accounts.models import User
from tidemark.auth.models import Device
from tidemark.auth.sessions import Actor
from tidemark.charts.models import Chart
from tidemark.charts.schemas.operations import OperationBatchRequest
from tidemark.charts.service import open_chart
from tidemark.core.models import JsonObject
from tidemark.core.queries import get_record
from tidemark.workflows.service import apply_operations

# Distinguishes the seed's operations from a developer's in a chart's edit history.
SEED_DEVICE_NAME = "Practice iPad"


def get_actor(practice: Practice, case: Case) -> Actor:
    provider = get_record(practice.db, User, case.appointment.provider_ids[0])
    return Actor(user=provider, device=Device(name=SEED_DEVICE_NAME))


def seed_chart(practice: Practice, case: Case) -> Chart:
    """Chart the case's fields, doses and events up to the current time."""
    open_chart(practice.db, case.appointment.id, case.appointment.patient_id)
    operations = [*build_field_operations(case), *build_drug_operations(case), *build_event_operations(case)]
    return apply_due_operations(practice, case, operations)


def apply_due_operations(practice: Practice, case: Case, operations: list[JsonObject]) -> Chart:
    due_operations = [operation for operation in operations if operation["edited_at"] <= practice.now]
    request = OperationBatchRequest.model_validate({"operations": due_operations})
    with time_machine.travel(max(operation["edited_at"] for operation in due_operations), tick=False):
        result = apply_operations(practice.db, get_actor(practice, case), case.appointment.id, request)
    if result.rejections:
        raise RuntimeError(f"The seed's operations for chart_id={result.chart.id} have {result.rejections=}")
    return result.chart
