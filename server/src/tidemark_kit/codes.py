"""The observation codes and units that the kit decodes, in upper case."""

from collections.abc import Callable
from typing import NamedTuple

from tidemark_kit.errors import MalformedMessageError

VALUE_DECIMALS = 1


class Source(NamedTuple):
    kind: str
    # Of a message's sources for one kind, the lowest rank is used; of equal ranks, the first.
    rank: int = 0


# A number is an MDC code (IHE PCD-01). A code that begins with 0002- is a Philips MDIL code.
SOURCES_BY_CODE = {
    "147842": Source("hr"),
    "0002-4182": Source("hr"),
    # Pulse rates. The cuff's is last, because it is as old as the cuff's last cycle.
    "149530": Source("hr", rank=1),
    "149538": Source("hr", rank=1),
    "0002-480A": Source("hr", rank=1),
    "149514": Source("hr", rank=2),
    "149522": Source("hr", rank=3),
    "149546": Source("hr", rank=4),
    "150021": Source("sbp"),
    "150301": Source("sbp"),
    "0002-4A05": Source("sbp"),
    "150022": Source("dbp"),
    "150302": Source("dbp"),
    "0002-4A06": Source("dbp"),
    "150456": Source("spo2"),
    "0002-4BB8": Source("spo2"),
    "151708": Source("etco2"),
    "151712": Source("etco2"),
    "151728": Source("etco2"),
    "0002-50B0": Source("etco2"),
    "151594": Source("rr"),
    "151570": Source("rr", rank=1),
    "151578": Source("rr", rank=2),
    "151562": Source("rr", rank=3),
    "0002-5000": Source("rr", rank=3),
    "194600": Source("rr", rank=4),
    "150344": Source("temp"),
    "188420": Source("temp"),
    "188496": Source("temp"),
    "192711": Source("temp"),
    "0002-4B60": Source("temp"),
    "0002-F0C7": Source("temp"),
}

# Each unit's MDC, MDIL and UCUM identifiers.
MMHG = ("266016", "0004-0F20", "MM[HG]", "MMHG")
KILOPASCAL = ("265987", "0004-0F03", "KPA")
CELSIUS = ("268192", "0004-17A0", "CEL")
FAHRENHEIT = ("266560", "0004-1140", "[DEGF]")
MMHG_PER_KILOPASCAL = 7.50062

Converters = dict[str, Callable[[float], float]]

PRESSURE_CONVERTERS: Converters = {
    **dict.fromkeys(MMHG, float),
    **dict.fromkeys(KILOPASCAL, lambda value: value * MMHG_PER_KILOPASCAL),
}
# The other kinds have only one unit.
CONVERTERS_BY_KIND: dict[str, Converters] = {
    "sbp": {"": float, **PRESSURE_CONVERTERS},
    "dbp": {"": float, **PRESSURE_CONVERTERS},
    # 5 is a possible EtCO2 in each unit, and converting a percentage needs the barometric pressure.
    "etco2": PRESSURE_CONVERTERS,
    "temp": {
        **dict.fromkeys(("", *CELSIUS), float),
        **dict.fromkeys(FAHRENHEIT, lambda value: (value - 32) / 1.8),
    },
}


def convert_to_chart_unit(kind: str, value: float, unit: str) -> float:
    if kind not in CONVERTERS_BY_KIND:
        return value
    if unit not in CONVERTERS_BY_KIND[kind]:
        supported_units = "°C or °F" if kind == "temp" else "mmHg or kPa"
        raise MalformedMessageError(f"the unit in OBX-6 is not {supported_units}")
    return round(CONVERTERS_BY_KIND[kind][unit](value), VALUE_DECIMALS)
