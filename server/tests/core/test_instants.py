import pytest

from tests.support.practice import generate_id
from tests.support.responses import list_rejection_codes


@pytest.mark.parametrize("occurred_at", ["1900-01-01T00:00:00+01:00", "2200-12-31T23:30:00-01:00"])
def test_time_whose_utc_year_is_out_of_range_is_rejected(chart, occurred_at):
    entry = {"id": generate_id(), "kind": "note", "occurredAt": occurred_at}

    assert list_rejection_codes(chart.apply_operation("upsertEvent", entry=entry)) == ["invalidRequest"]
