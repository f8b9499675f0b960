from tests.support.chart_client import ChartClient
from tests.support.rates import get_payer_id
from tests.support.times import CASE_DATE, build_time


def request_production(practice, path="/production", **query):
    return practice.provider.get(path, params={"firstDate": CASE_DATE, "lastDate": CASE_DATE} | query)


def get_worksheet(practice, **query):
    return request_production(practice, **query).raise_for_status().json()


def chart_case(practice, start="10:00", end="11:15", payer_name="Self-pay", **patient_fields):
    chart = ChartClient.open_new(
        practice,
        patientId=practice.create_patient(**patient_fields)["id"],
        payerId=get_payer_id(practice, payer_name),
        scheduledStart=build_time(start),
    )
    chart.set_times(start, end)
    return chart
