from collections import defaultdict
from uuid import UUID

from tidemark.production.schemas import (
    AgeBandSubtotal,
    PayerSubtotal,
    ProductionLine,
    ProductionTotal,
    ProductionWorksheet,
)
from tidemark.rates.schemas import AgeBand


def build_worksheet(lines: list[ProductionLine]) -> ProductionWorksheet:
    """Payers are ordered by amount, largest first, and age bands by age."""
    charted_lines = [line for line in lines if line.minutes is not None]
    lines_by_payer_id: dict[UUID, list[ProductionLine]] = defaultdict(list)
    lines_by_band: dict[AgeBand, list[ProductionLine]] = defaultdict(list)
    for line in charted_lines:
        lines_by_payer_id[line.payer_id].append(line)
        lines_by_band[line.age_band].append(line)

    payer_subtotals = [
        PayerSubtotal(payer_id=payer_id, payer_name=group[0].payer_name, **dict(_sum_lines(group)))
        for payer_id, group in lines_by_payer_id.items()
    ]
    band_subtotals = [
        AgeBandSubtotal(age_band=band, **dict(_sum_lines(group))) for band, group in lines_by_band.items()
    ]
    return ProductionWorksheet(
        lines=lines,
        total=_sum_lines(charted_lines),
        payer_subtotals=sorted(payer_subtotals, key=lambda item: item.amount_cents or 0, reverse=True),
        age_band_subtotals=sorted(band_subtotals, key=lambda item: item.age_band.min_age),
    )


def _sum_lines(charted_lines: list[ProductionLine]) -> ProductionTotal:
    amounts = [line.amount_cents for line in charted_lines if line.amount_cents is not None]
    return ProductionTotal(
        amount_cents=None if charted_lines and not amounts else sum(amounts),
        minutes=sum(line.minutes or 0 for line in charted_lines),
        charted_count=len(charted_lines),
        missing_rate_count=len(charted_lines) - len(amounts),
    )
