"""No font has these characters, so each prints as a code point of nine characters."""

import pytest

from tests.support.addenda import finish_chart
from tests.support.chart_client import ChartClient
from tests.support.times import CASE_DATE

LONGEST_NAME = "𠮷" * 120


@pytest.mark.parametrize("path", ["/exports/chart/{chart_id}", "/exports/day-pdf"])
def test_longest_names_leave_room_for_the_content(practice, path):
    practice.provider.patch("/organization", {"name": LONGEST_NAME}).raise_for_status()
    office = practice.create_office(name=LONGEST_NAME)
    patient = practice.create_patient(name=LONGEST_NAME)
    chart = finish_chart(ChartClient.open_new(practice, patientId=patient["id"], officeId=office["id"]))

    response = practice.provider.get(
        path.format(chart_id=chart.id), params={"date": CASE_DATE, "officeId": office["id"]}
    )

    assert response.status_code == 200
