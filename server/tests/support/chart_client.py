from tests.support.practice import generate_id
from tests.support.times import build_time
from tidemark.core.clock import get_current_time


def build_operation(operation_type, edited_at=None, **content):
    edited_at = build_time(edited_at) if edited_at else get_current_time().isoformat()
    return {"id": generate_id(), "editedAt": edited_at, "type": operation_type, **content}


def build_bolus(**fields):
    defaults = {"drug": "Propofol", "type": "bolus", "amount": 20, "unit": "mg", "start": build_time("10:01")}
    return {"id": generate_id()} | defaults | fields


class ChartClient:
    """Edits and reads one chart as one user. Times are UTC clock times on `CASE_DATE`."""

    def __init__(self, user, appointment):
        self.user = user
        self.appointment = appointment
        self.id = appointment["id"]
        self.path = f"/charts/{self.id}"

    @classmethod
    def open_new(cls, practice, **appointment_fields):
        chart = cls(practice.provider, practice.create_appointment(**appointment_fields))
        chart.user.put(chart.path, {"patientId": chart.appointment["patientId"]}).raise_for_status()
        return chart

    def get_chart(self):
        return self.user.get(self.path).raise_for_status().json()

    def get_cell(self, kind, column):
        cells = {(cell["kind"], cell["column"]): cell for cell in self.get_chart()["vitalReadings"]}
        return cells.get((kind, build_time(column)))

    def apply_operations(self, *operations):
        return self.user.post(f"{self.path}/operations", {"operations": operations}).raise_for_status().json()

    def apply_operation(self, operation_type, **content):
        return self.apply_operations(build_operation(operation_type, **content))

    def update_fields(self, edited_at=None, **fields):
        return self.apply_operation("updateFields", edited_at=edited_at, fields=fields)

    def set_times(self, start, end=None):
        return self.update_fields(anesStart=build_time(start), anesEnd=end and build_time(end))

    def set_cell(self, kind, column, **content):
        return self.apply_operation(
            "setVitalReading", cell={"kind": kind, "column": build_time(column), **content}
        )

    def add_drug(self, **fields):
        entry = build_bolus(**fields)
        self.apply_operation("upsertDrugEntry", entry=entry)
        return entry

    def add_event(self, kind, occurred_at, **fields):
        entry = {"id": generate_id(), "kind": kind, "occurredAt": build_time(occurred_at), **fields}
        self.apply_operation("upsertEvent", entry=entry)
        return entry

    def send_chart(self, **fields):
        defaults = {"version": self.get_chart()["version"], "acknowledgeWarnings": True}
        return self.user.post(f"{self.path}/send", defaults | fields)
