from sqlalchemy import event

from tests.support.chart_client import ChartClient
from tests.support.times import CASE_DATE, build_time


def count_queries(practice, path):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(practice.context.engine, "before_cursor_execute", record_statement)
    try:
        practice.provider.get(path, headers={"X-Background-Request": "true"}).raise_for_status()
    finally:
        event.remove(practice.context.engine, "before_cursor_execute", record_statement)
    return len(statements)


def add_repeat_patient(practice, index):
    patient_id = practice.create_patient()["id"]
    for local_date in ["2024-12-02", CASE_DATE]:
        office_id = practice.create_office(name=f"Office {index} {local_date}")["id"]
        start = build_time("09:45", local_date)
        chart = ChartClient.open_new(practice, patientId=patient_id, officeId=office_id, scheduledStart=start)
        chart.update_fields(anesStart=start)
