import pytest

from tests.support.query_counts import add_repeat_patient, count_queries
from tests.support.times import CASE_DATE


@pytest.mark.parametrize("path", [f"/schedule?date={CASE_DATE}", f"/schedule/month?date={CASE_DATE}"])
def test_query_count_does_not_grow_with_appointments(practice, path):
    add_repeat_patient(practice, 0)
    initial_count = count_queries(practice, path)

    for index in range(1, 6):
        add_repeat_patient(practice, index)

    assert count_queries(practice, path) - initial_count == 0
