import pytest

from tests.support.chart_client import ChartClient
from tests.support.rates import set_insurance_minimum
from tests.support.times import CASE_DATE

AMOUNT_CENTS = 7_512_345


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/appointments/{id}"),
        ("PATCH", "/appointments/{id}"),
        ("GET", f"/schedule?date={CASE_DATE}"),
        ("GET", "/schedule/cases/{id}"),
        ("GET", "/patients/{patientId}/visits"),
        ("GET", "/submissions/outstanding?today=2025-01-11"),
        ("GET", "/organization"),
    ],
)
def test_amount_reaches_a_provider_but_not_an_assistant(practice, provider, method, path):
    assistant = practice.add_user("anesAssistant")
    chart = ChartClient.open_new(practice, depositCents=AMOUNT_CENTS, anesAssistantIds=[assistant.id])
    set_insurance_minimum(practice, AMOUNT_CENTS)

    responses = [
        user.send_request(method, path.format(**chart.appointment), {}).raise_for_status()
        for user in (provider, assistant)
    ]

    assert [str(AMOUNT_CENTS) in response.text for response in responses] == [True, False]
