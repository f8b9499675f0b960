"""The vital signs of an uneventful anesthetic, as a pure function of elapsed time."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple

from tidemark_kit.readings import CUFF_KINDS, Reading

CUFF_INTERVAL_SECONDS = 180
DECAY_TIME_SECONDS = 600


class Curve(NamedTuple):
    """Decays from `initial` to `steady` while it oscillates by up to `amplitude`."""

    initial: float
    steady: float
    amplitude: float
    period_seconds: int
    decimal_count: int = 0


PEDIATRIC_CURVES = {
    "hr": Curve(120, 95, 5, 1370),
    "sbp": Curve(103, 90, 4, 1490),
    "dbp": Curve(61, 49, 4, 1490),
    "spo2": Curve(99, 99.2, 1.1, 830),
    "etco2": Curve(38, 42.5, 2, 1010),
    "rr": Curve(24, 18, 1.8, 710),
    "temp": Curve(36.8, 36.5, 0.12, 3100, decimal_count=1),
}
ADULT_CURVES = PEDIATRIC_CURVES | {
    "hr": Curve(84, 68, 5, 1370),
    "sbp": Curve(134, 112, 7, 1490),
    "dbp": Curve(82, 66, 5, 1490),
    "rr": Curve(16, 12, 1.5, 710),
}


@dataclass(frozen=True)
class VitalsScript:
    started_at: datetime
    is_adult: bool = False
    phase_radians: float = 0

    def build_readings(self, elapsed_seconds: int) -> list[Reading]:
        """Return what the monitor shows. Between cuff cycles it repeats the last pressure as held."""
        measured_at = self.started_at + timedelta(seconds=elapsed_seconds)
        readings = []
        for kind, curve in (ADULT_CURVES if self.is_adult else PEDIATRIC_CURVES).items():
            age_seconds = elapsed_seconds % CUFF_INTERVAL_SECONDS if kind in CUFF_KINDS else 0
            value = self._compute_value(curve, elapsed_seconds - age_seconds)
            readings.append(Reading(measured_at, kind, value, held=age_seconds > 0))
        return readings

    def _compute_value(self, curve: Curve, elapsed_seconds: int) -> float:
        decay = (curve.initial - curve.steady) * math.exp(-elapsed_seconds / DECAY_TIME_SECONDS)
        angle = math.tau * elapsed_seconds / curve.period_seconds + self.phase_radians
        oscillation = 0.5 * math.sin(angle) + 0.3 * math.sin(2.7 * angle) + 0.2 * math.sin(97 * angle)
        return round(curve.steady + decay + curve.amplitude * oscillation, curve.decimal_count)
