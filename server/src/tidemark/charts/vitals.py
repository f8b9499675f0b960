"""The kinds of vital sign, their plausible ranges and the grid's columns."""

from datetime import UTC, datetime, timedelta
from enum import StrEnum

COLUMN_MINUTES = 5
COLUMN_DURATION = timedelta(minutes=COLUMN_MINUTES)


class VitalKind(StrEnum):
    HR = "hr"
    SBP = "sbp"
    DBP = "dbp"
    SPO2 = "spo2"
    ETCO2 = "etco2"
    RR = "rr"
    TEMP = "temp"


class VitalFlag(StrEnum):
    NONE = "none"
    PLUS = "plus"
    SV = "sv"


FLAG_KINDS = (VitalKind.ETCO2, VitalKind.RR)

# Inclusive. Zero is a real value: an EtCO2 of 0 can be apnea.
PLAUSIBLE_RANGES = {
    VitalKind.HR: (0, 350),
    VitalKind.SBP: (0, 350),
    VitalKind.DBP: (0, 300),
    VitalKind.SPO2: (0, 100),
    VitalKind.ETCO2: (0, 150),
    VitalKind.RR: (0, 150),
    VitalKind.TEMP: (30, 43),
}


def is_plausible(kind: VitalKind, value: float) -> bool:
    minimum, maximum = PLAUSIBLE_RANGES[kind]
    return minimum <= value <= maximum


def floor_to_column(instant: datetime) -> datetime:
    utc_instant = instant.astimezone(UTC)
    minute = utc_instant.minute - utc_instant.minute % COLUMN_MINUTES
    return utc_instant.replace(minute=minute, second=0, microsecond=0)
