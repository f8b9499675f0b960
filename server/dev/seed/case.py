from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid5

from dev.fakes.vitals_script import VitalsScript
from dev.seed.patients import ADULT_AGE
from tidemark.appointments.models import Appointment
from tidemark.core.models import JsonObject


@dataclass(frozen=True)
class Case:
    """The timeline of one anesthetic. Each `minute` parameter is an offset from `anes_start`."""

    appointment: Appointment
    anes_start: datetime
    duration_minutes: int

    @property
    def anes_end(self) -> datetime:
        return self.get_time(self.duration_minutes)

    @property
    def is_adult(self) -> bool:
        return self.anes_start.date() - self.appointment.patient.dob >= ADULT_AGE

    @property
    def weight_kg(self) -> float:
        return self.appointment.patient.weight_kg or (75 if self.is_adult else 20)

    @property
    def vitals_script(self) -> VitalsScript:
        return VitalsScript(self.anes_start, self.is_adult, phase_radians=self.appointment.id.int % 100)

    def get_time(self, minute: int) -> datetime:
        return self.anes_start + timedelta(minutes=minute)

    def derive_id(self, key: str) -> UUID:
        return uuid5(self.appointment.id, key)

    def build_operation(self, operation_type: str, key: str, minute: int, **content: object) -> JsonObject:
        """`key` is unique within the case and `operation_type`, so the operation is applied only once."""
        operation_id = self.derive_id(f"{operation_type}/{key}")
        return {"id": operation_id, "type": operation_type, "edited_at": self.get_time(minute), **content}
