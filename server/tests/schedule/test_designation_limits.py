from tests.support.responses import list_invalid_fields
from tests.support.times import CASE_DATE


def test_validation_stops_at_the_first_unknown_tag(practice):
    body = {"officeId": practice.office["id"], "date": CASE_DATE, "tags": ["unknown"] * 1000}

    assert list_invalid_fields(practice.provider.put("/schedule/designations", body)) == ["tags.0"]
